import type { RateBook } from '../market/rates';
import { roundMoney, sumOf, type Dec } from '../money';
import { isSplit } from '../records/transaction';
import { currencyGainOf, isOpening, tradeDateRate, yearlyReturnPctOf } from '../valuation/performance';
import type { Assets, Holding } from '../valuation/portfolio';
import type { Statement } from './statement';

/** Why a figure that depends on history shows a dash. */
export type Unknown = 'openingPosition' | 'noTradeDateRate' | 'underAYear';

export interface Performance {
  /** In the base currency: the sum of each holding's, as that is shown. */
  currencyGain: Dec | Unknown;
  yearlyReturnPct: number | Unknown;
}

const hasOpening = ({ position }: Holding) => position.steps.some(isOpening);

const lacksTradeDateRate = ({ position, currency }: Holding, rates: RateBook, into: string) =>
  position.steps.some(({ date, transaction }) => !isSplit(transaction) && !tradeDateRate(rates, currency, into, date));

/** `rates` must reach back to the trades. The yearly return is measured in `currency`. */
export function performanceOf(
  { portfolio }: Statement,
  { holdings }: Assets,
  rates: RateBook,
  currency: string,
): Performance {
  const gains = holdings.map((holding) => currencyGainOf([holding], rates, portfolio));
  const withoutGain = holdings.filter((_, index) => !gains[index]);
  const view = { baseCurrency: currency, day: portfolio.day };
  const whyNoReturn = (): Unknown => {
    if (holdings.some(hasOpening)) return 'openingPosition';
    return holdings.some((holding) => lacksTradeDateRate(holding, rates, currency)) ? 'noTradeDateRate' : 'underAYear';
  };
  const whyNoGain = (): Unknown => (withoutGain.some(hasOpening) ? 'openingPosition' : 'noTradeDateRate');
  return {
    currencyGain:
      withoutGain.length > 0 ? whyNoGain() : sumOf(gains, (gain) => roundMoney(gain!, portfolio.baseCurrency)),
    yearlyReturnPct: yearlyReturnPctOf(holdings, rates, view) ?? whyNoReturn(),
  };
}
