import { searchTextOf, type Instrument } from '@fire/core';
import { sql } from 'kysely';
import type { CloseRow, Database, DividendRow, Series } from '../db/schema';
import { upsert } from '../db/upsert';

/* Each of these takes a transaction, and rows with no repeat of a date or symbol among them. */

export type Close = Omit<CloseRow, keyof Series>;

const SERIES_KEY = ['ownerId', 'symbol', 'currency'] as const;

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
  await upsert(trx, 'series', SERIES_KEY, series.values());
  await upsert(trx, 'closes', [...SERIES_KEY, 'date'], closes);
}

/** Merges by ex-date, and keeps a known pay date. */
export function storeDividends(trx: Database, dividends: readonly DividendRow[]): Promise<void> {
  const payDate = sql`coalesce(excluded."payDate", dividends."payDate")`;
  return upsert(trx, 'dividends', [...SERIES_KEY, 'exDate'], dividends, { payDate });
}

export function storeInstruments(trx: Database, ownerId: string, instruments: readonly Instrument[]): Promise<void> {
  const rows = instruments.map((instrument) => {
    const { symbol, name, nameKo = null, exchange, assetClass, currency } = instrument;
    return { ownerId, symbol, name, nameKo, exchange, assetClass, currency, searchText: searchTextOf(instrument) };
  });
  return upsert(trx, 'instruments', ['ownerId', 'symbol'], rows);
}
