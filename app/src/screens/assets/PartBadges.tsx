import { isStale, type Part } from '@fire/core';
import { useTranslation } from 'react-i18next';
import { Badge, Inline } from '../../components/common';
import { useFormat } from '../../hooks/useFormat';
import { useToday } from '../../hooks/useToday';

/** What a reader should know before trusting the part's value. */
export function PartBadges({ part: { shares, assets, isClosed, missingRates } }: { part: Part }) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const quote = isClosed ? undefined : shares?.quote;
  const badges = [
    shares && isClosed && <Badge key="closed" label={t('assets.badge.closed')} />,
    assets.holdings.some(({ isOpen, quote }) => isOpen && !quote) && (
      <Badge key="unpriced" tone="warning" label={t('assets.badge.noPrice')} />
    ),
    quote && isStale(quote.date, today) && (
      <Badge key="stale" icon="time-outline" label={t('assets.badge.priceOf', { date: format.day(quote.date) })} />
    ),
    missingRates.length > 0 && <Badge key="rate" tone="warning" label={t('assets.badge.noRate')} />,
    assets.cash.some(({ balance }) => balance.lt(0)) && (
      <Badge key="overdrawn" tone="warning" label={t('assets.badge.negativeCash')} />
    ),
  ].filter(Boolean);
  return badges.length > 0 ? (
    <Inline wrap gap="xs">
      {badges}
    </Inline>
  ) : null;
}
