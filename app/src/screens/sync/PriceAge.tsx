import { isStale, priceDatesOf, yearOf, type Day } from '@fire/core';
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

  const dayText = (day: Day) => (yearOf(day) === yearOf(today) ? format.dayShort(day) : format.day(day));
  const days = dates && [...new Set([dates.from, dates.to])].map(dayText).join(' – ');
  const parts = [
    days && t('sync.pricesAsOf', { days }),
    offline && fetchTime && t(days ? 'sync.checked' : 'sync.asOf', { time: format.time(fetchTime) }),
  ].filter(Boolean);
  if (parts.length === 0) return null;
  return (
    <Text variant="caption" color={dates && isStale(dates.from, today) ? 'warning' : 'textSecondary'}>
      {parts.join(' · ')}
    </Text>
  );
}
