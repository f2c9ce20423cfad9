import { LIMITS } from '@fire/core';
import type { Database } from '../db/schema';
import { refuse } from '../http/errors';

interface Counts {
  values: number;
  series: number;
  listings: number;
}

export function refuseOverQuota({ values, series, listings }: Counts): void {
  const { marketValuesPerUser: mostValues, marketSymbolsPerUser: mostSymbols } = LIMITS;
  if (values > mostValues) throw refuse('tooManyMarketValues', { max: mostValues.toLocaleString('en-US') });
  if (Math.max(series, listings) > mostSymbols) {
    throw refuse('tooManyMarketSymbols', { max: mostSymbols.toLocaleString('en-US') });
  }
}

/** What a user has uploaded. Count it after storing a file, since the same file again adds nothing. */
export async function storedCounts(trx: Database, userId: string): Promise<Counts> {
  const count = async (table: 'closes' | 'dividends' | 'series' | 'instruments') => {
    const rows = trx.selectFrom(table).where('ownerId', '=', userId);
    return Number((await rows.select(trx.fn.countAll().as('rows')).executeTakeFirstOrThrow()).rows);
  };
  return {
    values: (await count('closes')) + (await count('dividends')),
    series: await count('series'),
    listings: await count('instruments'),
  };
}
