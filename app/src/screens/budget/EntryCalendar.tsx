import { monthOf, type Day } from '@fire/core';
import { useTranslation } from 'react-i18next';
import { Card, FitText, MonthGrid, RowGroup, SectionTitle, Text } from '../../components/common';
import { useBudgetMonth } from '../../hooks/useBudget';
import { useFormat } from '../../hooks/useFormat';
import { useBaseCurrency } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { EntryRow } from './EntryRow';
import { LeftOutNotice } from './LeftOutNotice';
import { KIND_COLORS } from './looks';

const SIGNS = { income: '+', expense: '-' };

export function EntryCalendar({ day, onSelect }: { day: Day; onSelect: (day: Day) => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const currency = useBaseCurrency();
  const { days, totals } = useBudgetMonth(monthOf(day));
  const bookOn = (cell: Day) => days.find(({ date }) => date === cell);
  const entries = bookOn(day)?.entries ?? [];

  const sumsOn = (cell: Day) =>
    (['income', 'expense'] as const).flatMap((kind) => {
      const sum = bookOn(cell)?.totals[kind];
      return sum && !sum.isZero() ? [{ kind, sum }] : [];
    });
  const renderDay = (cell: Day) => {
    const sums = sumsOn(cell);
    // A day with entries in other currencies only has no total, but must not look empty.
    if (sums.length === 0)
      return (
        bookOn(cell) && (
          <FitText variant="caption" color="textSecondary">
            •
          </FitText>
        )
      );
    return sums.map(({ kind, sum }) => (
      <FitText key={kind} variant="cell" color={KIND_COLORS[kind]} align="center" tabular={false}>
        {SIGNS[kind] + format.brief(sum, currency)}
      </FitText>
    ));
  };
  const describeDay = (cell: Day) => {
    const count = bookOn(cell)?.entries.length;
    const sums = sumsOn(cell).map(({ kind, sum }) => `${t(`budget.kind.${kind}`)} ${format.money(sum, currency)}`);
    return count ? [t('budget.entryCount', { count }), ...sums].join(', ') : undefined;
  };

  return (
    <>
      <MonthGrid
        month={monthOf(day)}
        today={today}
        selected={day}
        onSelect={onSelect}
        renderDay={renderDay}
        describeDay={describeDay}
      />
      <LeftOutNotice count={totals.leftOut} />
      <SectionTitle title={format.dayLong(day)} />
      {entries.length > 0 ? (
        <RowGroup>
          {entries.map((entry) => (
            <EntryRow key={entry.id} entry={entry} />
          ))}
        </RowGroup>
      ) : (
        <Card>
          <Text variant="small" color="textSecondary">
            {t('budget.emptyDay')}
          </Text>
        </Card>
      )}
    </>
  );
}
