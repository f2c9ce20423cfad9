import { searchTextOf, type Instrument } from '@fire/core';
import { sql } from 'kysely';
import { batchesOf } from '../db/batches';
import type { CloseRow, Database, DividendRow, Series } from '../db/schema';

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
  for (const batch of batchesOf(closes)) {
    const series = new Map(
      batch.map(({ ownerId, symbol, currency }) => [`${ownerId}@${symbol}@${currency}`, { ownerId, symbol, currency }]),
    );
    await trx
      .insertInto('series')
      .values([...series.values()])
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    await trx
      .insertInto('closes')
      .values(batch)
      .onConflict((conflict) =>
        conflict.columns([...SERIES_KEY, 'date']).doUpdateSet(({ ref }) => ({
          close: ref('excluded.close'),
          adjustedThrough: ref('excluded.adjustedThrough'),
        })),
      )
      .execute();
  }
}

/** Merges by ex-date, and keeps a known pay date. */
export async function storeDividends(trx: Database, dividends: readonly DividendRow[]): Promise<void> {
  for (const batch of batchesOf(dividends)) {
    await trx
      .insertInto('dividends')
      .values(batch)
      .onConflict((conflict) =>
        conflict.columns([...SERIES_KEY, 'exDate']).doUpdateSet(({ ref }) => ({
          amountPerShare: ref('excluded.amountPerShare'),
          adjustedThrough: ref('excluded.adjustedThrough'),
          payDate: sql`coalesce(excluded."payDate", dividends."payDate")`,
        })),
      )
      .execute();
  }
}

export async function storeInstruments(trx: Database, ownerId: string, instruments: readonly Instrument[]) {
  const columns = ['name', 'nameKo', 'exchange', 'assetClass', 'currency', 'searchText'] as const;
  const rows = instruments.map((instrument) => {
    const { symbol, name, nameKo = null, exchange, assetClass, currency } = instrument;
    return { ownerId, symbol, name, nameKo, exchange, assetClass, currency, searchText: searchTextOf(instrument) };
  });
  for (const batch of batchesOf(rows)) {
    await trx
      .insertInto('instruments')
      .values(batch)
      .onConflict((conflict) =>
        conflict
          .columns(['ownerId', 'symbol'])
          .doUpdateSet(({ ref }) => Object.fromEntries(columns.map((name) => [name, ref(`excluded.${name}`)]))),
      )
      .execute();
  }
}
