import { byDate } from '../collections';
import { addDays, addMonths, countThrough, lastThrough, type Day } from '../dates';
import type { Position } from '../ledger/position';
import { perShareOn, type SplitHistory } from '../ledger/splits';
import type { Quote } from '../market/prices';
import { isOpening } from '../valuation/performance';

const MONTHS_IN_RANGE = { '1M': 1, '6M': 6, '1Y': 12, '5Y': 60, all: undefined };
export type PriceRange = keyof typeof MONTHS_IN_RANGE;
export const PRICE_RANGES = Object.keys(MONTHS_IN_RANGE) as PriceRange[];

export interface PricePoint {
  date: Day;
  price: number;
}

export interface TradeMark extends PricePoint {
  type: 'buy' | 'sell';
  quantity: number;
}

/** Every price and quantity is in today's shares, so a split leaves no cliff. All lists are oldest first. */
export interface HoldingChart {
  closes: PricePoint[];
  trades: TradeMark[];
  /** From each date on, until the next. It has no price while nothing is held. */
  averageCost: { date: Day; price?: number }[];
}

/** What one share of each day is worth for every 1 that it was then, in the shares of `today`. */
function splitFactors(today: Day, splits: SplitHistory = []) {
  const factors = new Map<number, number>();
  return (day: Day) => {
    const era = countThrough(splits, day);
    if (!factors.has(era)) factors.set(era, perShareOn(today, 1, day, splits).toNumber());
    return factors.get(era)!;
  };
}

/** The whole history of one symbol in the given positions. `quotes` are oldest first, one a day. */
export function holdingChartOf(
  positions: readonly Position[],
  quotes: readonly Quote[],
  splits: SplitHistory | undefined,
  today: Day,
): HoldingChart {
  const factorOf = splitFactors(today, splits);
  const steps = positions.flatMap((position) => position.steps.map((step) => ({ ...step, position }))).sort(byDate);

  const trades: TradeMark[] = [];
  const averageCost: HoldingChart['averageCost'] = [];
  const held = new Map<Position, { cost: number; quantity: number }>();
  for (const step of steps) {
    const { date, transaction } = step;
    if (transaction.type === 'dividend') continue;
    const factor = factorOf(date);
    if ((transaction.type === 'buy' || transaction.type === 'sell') && !isOpening(step)) {
      const [price, quantity] = [Number(transaction.price) * factor, Number(transaction.quantity) / factor];
      trades.push({ date, type: transaction.type, price, quantity });
    }
    held.set(step.position, { cost: step.cost.toNumber(), quantity: step.quantity.toNumber() / factor });
    const total = (field: 'cost' | 'quantity') => [...held.values()].reduce((sum, part) => sum + part[field], 0);
    if (averageCost.at(-1)?.date === date) averageCost.pop();
    averageCost.push({ date, price: total('quantity') > 0 ? total('cost') / total('quantity') : undefined });
  }

  const closes = quotes
    .slice(0, countThrough(quotes, today))
    .map(({ date, price, adjustedThrough }) => ({ date, price: Number(price) * factorOf(adjustedThrough) }));
  return { closes, trades, averageCost };
}

/**
 * The last part of a chart. A range ends at the newest close or trade rather than today, so that prices imported a
 * while ago still draw. The average cost gets a point at each close and on the eve of each change, so it draws as steps.
 */
export function chartWithin(chart: HoldingChart, range: PriceRange): HoldingChart {
  const dates = [chart.closes, chart.averageCost].flatMap((list) => [list[0]?.date ?? [], list.at(-1)?.date ?? []]);
  const edges = dates.flat().sort();
  const [first, last] = [edges[0], edges.at(-1)];
  if (!first || !last) return chart;
  const months = MONTHS_IN_RANGE[range];
  const from = months ? [first, addMonths(last, -months)].sort()[1]! : first;
  const since = <T extends { date: Day }>(list: readonly T[]) => list.filter(({ date }) => date >= from);

  const closes = since(chart.closes);
  const changes = chart.averageCost.flatMap(({ date }) => [addDays(date, -1), date]);
  const days = new Set([from, ...closes.map(({ date }) => date), ...changes.filter((day) => day > from), last]);
  const averageCost = [...days].sort().map((date) => ({ date, price: lastThrough(chart.averageCost, date)?.price }));
  return { closes, trades: since(chart.trades), averageCost };
}

/** From the first close to the last, as a percentage. */
export function priceChangePct({ closes }: HoldingChart): number | undefined {
  const [first, last] = [closes[0], closes.at(-1)];
  return first && last && first !== last && first.price > 0 ? (last.price / first.price - 1) * 100 : undefined;
}
