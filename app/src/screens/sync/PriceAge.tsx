import { isStale, priceDatesOf, yearOf } from '@fire/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../components/common';
import { useFormat } from '../../hooks/useFormat';
import { useFetchTime, useMarket } from '../../hooks/useMarket';
import { usePortfolio } from '../../hooks/usePortfolio';
import { useToday } from '../../hooks/useToday';

/** The prices' own dates, which may be weeks before the last fetch. Offline, the time of that fetch too. */
export function PriceAge({ offline }: { offline: boolean }) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const portfolio = usePortfolio();
  const { rates } = useMarket();
  const dates = useMemo(() => priceDatesOf(portfolio, rates), [portfolio, rates]);
  const fetchTime = useFetchTime();

  const dayText = dates && yearOf(dates.from) === yearOf(today) ? format.dayShort : format.day;
  return (
    <>
      {dates && (
        <Text variant="caption" color={isStale(dates.from, today) ? 'warning' : 'textSecondary'}>
          {t('sync.pricesAsOf', { days: [...new Set([dates.from, dates.to])].map(dayText).join(' – ') })}
        </Text>
      )}
      {offline && fetchTime && (
        <Text variant="caption" color="textSecondary">
          {t(dates ? 'sync.checked' : 'sync.asOf', { time: format.time(fetchTime) })}
        </Text>
      )}
    </>
  );
}
