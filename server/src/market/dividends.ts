import { addDays, eventOfTyped, mergeDividendEvents, type Day, type DayRange, type DividendEvent } from '@fire/core';
import { selectInBatches } from '../db/batches';
import { compiledOnce } from '../db/compiledOnce';
import { FIRST_DAY, LAST_DAY } from '../db/schema';
import { readRecords } from '../records/read';
import { ownersSeenBy, sourceOf, type Viewer } from './viewer';

const LONGEST_WAIT_FOR_PAY_DAYS = 366;

const exDatesBetween = compiledOnce((db, userId: string, symbols: string[], from: Day, to: Day) =>
  db
    .selectFrom('dividends')
    .selectAll()
    .where('ownerId', 'in', ownersSeenBy(userId))
    .where('symbol', 'in', symbols)
    .where('exDate', '>=', from)
    .where('exDate', '<=', to),
);

/** The dividends whose ex-date or pay date is in the range. */
export async function readDividends(viewer: Viewer, symbols: string[], range: Partial<DayRange>) {
  const { db, userId } = viewer;
  const { from = FIRST_DAY, to = LAST_DAY } = range;
  // Earlier ex-dates are read too: the source that wins may not be the one that knows the pay date.
  const earliest = range.from ? addDays(from, -LONGEST_WAIT_FOR_PAY_DAYS) : FIRST_DAY;
  const rows = await selectInBatches(symbols, (batch) => exDatesBetween(db, userId, batch, earliest, to));
  const stored = rows.map(
    ({ ownerId, symbol, currency, exDate, payDate, amountPerShare, adjustedThrough }): DividendEvent => {
      const source = sourceOf(ownerId);
      return { symbol, currency, exDate, payDate: payDate ?? undefined, amountPerShare, adjustedThrough, source };
    },
  );
  const typed = viewer.typed
    ? await readRecords(db, userId, { kind: 'typed-dividends', where: { field: 'symbol', values: symbols } })
    : [];
  return mergeDividendEvents([...stored, ...typed.map(eventOfTyped)])
    .filter(({ exDate, payDate }) => [exDate, payDate].some((day) => day && day >= from && day <= to))
    .map((event) => ({ ...event, amountPerShare: Number(event.amountPerShare) }));
}
