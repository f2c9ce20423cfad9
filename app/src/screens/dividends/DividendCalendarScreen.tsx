import { DIVIDEND_DATE_KINDS, isDay, monthOf, type DatedDividend, type Day, type Month } from '@fire/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Inline, LoadingState, MonthGrid, MonthSwitcher, Notice } from '../../components/common';
import { RowGroup, Screen, SectionTitle, Text } from '../../components/common';
import { useDividendMonth } from '../../hooks/useDividends';
import { useFormat } from '../../hooks/useFormat';
import { useServer } from '../../hooks/useServer';
import { useToday } from '../../hooks/useToday';
import { useAppNavigation, useParams } from '../../navigation/hooks';
import { StatusLine } from '../sync/StatusLine';
import { DateMark } from './DateMark';
import { dividendKey, DividendRow } from './DividendRow';
import { MissingDividends } from './MissingDividends';

export function DividendCalendarScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const { navigate } = useAppNavigation();
  const { date } = useParams<'DividendCalendar'>();
  const [{ month, day }, show] = useState<{ month: Month; day?: Day }>(
    date && isDay(date) ? { month: monthOf(date), day: date } : { month: monthOf(today) },
  );
  const { data, loading, problem, refetch } = useDividendMonth(month);
  const { refresh } = useServer();

  const dividendsOn = (cell: Day) => data.days.get(cell) ?? [];
  const listed = day ? dividendsOn(day) : data.dividends;
  const editorOf = ({ event: { source, symbol, exDate } }: DatedDividend) =>
    source === 'typed' ? () => navigate('DividendEditor', { symbol, date: exDate }) : undefined;

  return (
    <Screen
      header={<MonthSwitcher month={month} onChange={(next) => show({ month: next })} />}
      add={{ label: t('dividends.editor.add'), onPress: () => navigate('DividendEditor', { date: day }) }}
      onRefresh={refresh}
    >
      <StatusLine prices={false} />
      <MonthGrid
        month={month}
        today={today}
        selected={day}
        onSelect={(cell) => show({ month, day: cell === day ? undefined : cell })}
        renderDay={(cell) => <DayMarks dividends={dividendsOn(cell)} />}
        describeDay={(cell) =>
          dividendsOn(cell)
            .map(({ event, kind }) => `${event.symbol} ${t(`dividends.${kind}`)}`)
            .join(', ')
        }
      />
      <Legend />
      {problem && (
        <Notice
          tone="warning"
          message={t('dividends.incomplete')}
          action={{ label: t('common.retry'), onPress: refetch }}
        />
      )}
      <SectionTitle
        title={day ? format.dayLong(day) : format.month(month)}
        action={day ? { label: t('dividends.wholeMonth'), onPress: () => show({ month }) } : undefined}
      />
      {listed.length > 0 && (
        <>
          <RowGroup testID="listed-dividends">
            {listed.map((dividend) => (
              <DividendRow
                key={dividendKey(dividend)}
                dividend={dividend}
                withBothDates={!day}
                onPress={editorOf(dividend)}
              />
            ))}
          </RowGroup>
          <Text variant="caption" color="textSecondary">
            {t('dividends.beforeTax')}
          </Text>
        </>
      )}
      {loading && <LoadingState />}
      {!loading && listed.length === 0 && (
        <Card>
          <Text variant="small" color="textSecondary">
            {t(day ? 'dividends.noneOnDay' : 'dividends.noneInMonth')}
          </Text>
        </Card>
      )}
      {!loading && !problem && data.withoutData.length > 0 && (
        <MissingDividends payers={data.withoutData} month={month} />
      )}
    </Screen>
  );
}

function DayMarks({ dividends }: { dividends: readonly DatedDividend[] }) {
  const kinds = DIVIDEND_DATE_KINDS.filter((kind) => dividends.some((dividend) => dividend.kind === kind));
  return (
    <Inline gap="xs" style={{ marginTop: 2 }}>
      {kinds.map((kind) => (
        <DateMark key={kind} kind={kind} />
      ))}
    </Inline>
  );
}

function Legend() {
  const { t } = useTranslation();
  return (
    <Inline wrap gap="md" justify="center">
      {DIVIDEND_DATE_KINDS.map((kind) => (
        <Inline key={kind}>
          <DateMark kind={kind} />
          <Text variant="small" color="textSecondary">
            {t(`dividends.${kind}`)}
          </Text>
        </Inline>
      ))}
    </Inline>
  );
}
