import { decimalText, roundMoney } from '../money';
import type { GrowthReport } from './report';

export const GROWTH_COLUMNS = [
  'date',
  'since',
  'baseCurrency',
  'total',
  'invested',
  'change',
  'market',
  'currency',
  'added',
  'returnPct',
  'source',
] as const;

export type GrowthRow = Record<(typeof GROWTH_COLUMNS)[number], string>;

const RETURN_PLACES = 4;

/** The report's figures as they are shown, oldest first. Gaps have no row. */
export function growthRows({ slots }: GrowthReport): GrowthRow[] {
  return slots.flatMap(({ point, step }) => {
    if (!point) return [];
    const { change, market, currency, added } = step?.rounded ?? {};
    return {
      date: point.date,
      since: step?.from.date ?? '',
      baseCurrency: point.currency,
      total: decimalText(roundMoney(point.total, point.currency)),
      invested: decimalText(roundMoney(point.invested, point.currency)),
      change: change ? decimalText(change) : '',
      market: market ? decimalText(market) : '',
      currency: currency ? decimalText(currency) : '',
      added: added ? decimalText(added) : '',
      returnPct: step?.returnPct === undefined ? '' : decimalText(step.returnPct.toFixed(RETURN_PLACES)),
      source: point.estimated ? 'estimate' : point.atLatestRate ? 'snapshot at latest rate' : 'snapshot',
    };
  });
}
