import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import Papa from 'papaparse';
import { parseRecord, type Quote, type Transaction } from '../../src';

/** Real market files and figures worked out elsewhere. They are not part of the project, so their tests are optional. */
export const REFERENCE_DIR = process.env.REFERENCE_DIR || undefined;

export const referencePath = (path: string) => join(REFERENCE_DIR!, path);
export const referenceJson = (path: string) => JSON.parse(readFileSync(referencePath(path), 'utf8'));

const referenceRows = (path: string) =>
  Papa.parse<Record<string, string>>(readFileSync(referencePath(path), 'utf8'), { header: true, skipEmptyLines: true })
    .data;

/** Each account's id is its name. */
export function householdTransactions(): Transaction[] {
  return referenceRows('cases/household.csv').map((row, index) =>
    parseRecord(
      'transactions',
      { ...row, id: `row${index}`, accountId: row.account, createdAt: new Date(1e12 + index).toISOString() },
      { latestDay: '2999-01-01' },
    ),
  );
}

export function referenceCloses(path: string, symbol: string, currency: string): Quote[] {
  const closes = referenceRows(path)
    .map((row) => ({ date: Object.values(row)[0]!, price: row.Close ?? row.종가 ?? row.DEXKOUS! }))
    .filter(({ price }) => price !== '');
  const adjustedThrough = closes.at(-1)!.date;
  return closes.map((close) => ({ ...close, symbol, currency, adjustedThrough, source: 'server' }));
}

export function householdQuotes(): Quote[] {
  return Object.entries<any>(referenceJson('cases/household.expected.json').marketFiles).flatMap(
    ([symbol, { file, currency = 'KRW' }]) => referenceCloses(file, symbol, currency),
  );
}
