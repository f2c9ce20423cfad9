import { randomUUID } from 'node:crypto';
import { searchTextOf, type Instrument } from '@fire/core';
import { sql } from 'kysely';
import type { CloseRow, Database, DividendRow, Series } from '../db/schema';
import { upsertInto } from '../db/upsert';

/* Each of these takes a transaction, and rows with no repeat of a date or symbol among them. */

export type Close = Omit<CloseRow, keyof Series>;

const SERIES_KEY = ['ownerId', 'symbol', 'currency'] as const;

const upsertSeries = upsertInto('series', SERIES_KEY, []);
const upsertCloses = upsertInto('closes', [...SERIES_KEY, 'date'], ['close', 'adjustedThrough']);
const upsertInstruments = upsertInto(
  'instruments',
  ['ownerId', 'symbol'],
  ['name', 'nameKo', 'exchange', 'assetClass', 'currency', 'searchText'],
);
const upsertDividends = upsertInto(
  'dividends',
  [...SERIES_KEY, 'exDate'],
  ['payDate', 'amountPerShare', 'adjustedThrough'],
  { payDate: sql`coalesce(excluded."payDate", dividends."payDate")` },
);
const upsertEditions = upsertInto('editions', ['ownerId'], ['edition']);

/** Outdates the answers that any server has kept. */
function startEdition(trx: Database, changed: readonly Series[]): Promise<void> {
  const owners = [...new Set(changed.map(({ ownerId }) => ownerId))];
  return upsertEditions(
    trx,
    owners.map((ownerId) => ({ ownerId, edition: randomUUID() })),
  );
}

/** Oldest first. */
export function storedCloses(db: Database, series: Series): Promise<Close[]> {
  return db
    .selectFrom('closes')
    .select(['date', 'close', 'adjustedThrough'])
    .where((eb) => eb.and(series))
    .orderBy('date')
    .execute();
}

export async function deleteCloses(trx: Database, series: Series): Promise<void> {
  await startEdition(trx, [series]);
  for (const table of ['closes', 'series'] as const) {
    await trx
      .deleteFrom(table)
      .where((eb) => eb.and(series))
      .execute();
  }
}

/** Adds closes of any number of series, overwriting those of the same dates. */
export async function storeCloses(trx: Database, closes: readonly CloseRow[]): Promise<void> {
  const series = new Map<string, Series>();
  for (const { ownerId, symbol, currency } of closes) {
    series.set(`${ownerId}@${symbol}@${currency}`, { ownerId, symbol, currency });
  }
  await startEdition(trx, closes);
  await upsertSeries(trx, series.values());
  await upsertCloses(trx, closes);
}

/** Merges by ex-date, and keeps a known pay date. */
export async function storeDividends(trx: Database, dividends: readonly DividendRow[]): Promise<void> {
  await startEdition(trx, dividends);
  await upsertDividends(trx, dividends);
}

export function storeInstruments(trx: Database, ownerId: string, instruments: readonly Instrument[]): Promise<void> {
  const rows = instruments.map((instrument) => {
    const { symbol, name, nameKo = null, exchange, assetClass, currency } = instrument;
    return { ownerId, symbol, name, nameKo, exchange, assetClass, currency, searchText: searchTextOf(instrument) };
  });
  return upsertInstruments(trx, rows);
}
