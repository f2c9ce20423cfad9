import { isStale, moveFrom, ratePairOf, type Day, type Numeric, type PriceNeed } from '@fire/core';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { useSymbolNames } from '../../hooks/useSymbolNames';
import { useToday } from '../../hooks/useToday';

/** How a price or a rate is named and written. */
export function usePriceWords() {
  const { t } = useTranslation();
  const format = useFormat();
  const namesOf = useSymbolNames();
  const today = useToday();
  const figureOf = ({ symbol, currency }: Pick<PriceNeed, 'symbol' | 'currency'>, price: Numeric) =>
    ratePairOf(symbol) ? format.rate(price) : format.price(price, currency);
  return {
    figureOf,
    titleOf: (symbol: string) => (ratePairOf(symbol) ? symbol : namesOf(symbol).title),
    originOf: ({ latest, assetClass }: PriceNeed) =>
      latest
        ? `${format.day(latest.date)} · ${t(`common.priceSource.${latest.source}`)}`
        : t(assetClass ? 'assets.badge.noPrice' : 'assets.badge.noRate'),
    isOld: ({ latest }: PriceNeed) => !latest || isStale(latest.date, today),
    /** What to tell someone who is typing a price for `date`. */
    remarkOn(need: PriceNeed, typed: string, date: Day): { text: string; isWarning: boolean } | undefined {
      const move = moveFrom(need.latest?.price, typed);
      if (move === undefined) return undefined;
      if (need.latest!.date > date) return { text: t('prices.newerKnown'), isWarning: false };
      const isWarning = move.isSurprising;
      const percent = format.percent(move.pct, { signed: true });
      return { text: isWarning ? t('prices.bigMove', { percent }) : percent, isWarning };
    },
  };
}
