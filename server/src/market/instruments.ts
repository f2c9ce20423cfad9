import { mergeInstruments, searchInstruments, searchWordsOf, WELL_KNOWN_INSTRUMENTS } from '@fire/core';
import { normaliseSymbol, type Instrument } from '@fire/core';
import { sql } from 'kysely';
import { selectInBatches } from '../db/batches';
import { OPERATOR, type Database, type Tables } from '../db/schema';
import { readRecords } from '../records/read';
import { ownersSeenBy, type Viewer } from './viewer';

/** How many of the stored matches are ranked. The query puts the likeliest first. */
const CANDIDATES = 300;

function directoryOf(db: Database, userId: string) {
  return db
    .selectFrom('instruments')
    .select(['ownerId', 'symbol', 'name', 'nameKo', 'exchange', 'assetClass', 'currency'])
    .where('ownerId', 'in', ownersSeenBy(userId));
}

/** The user's own rows before the operator's, so that they win. */
function instrumentsOf(rows: Omit<Tables['instruments'], 'searchText'>[]): Instrument[] {
  return rows
    .toSorted((a, b) => Number(a.ownerId === OPERATOR) - Number(b.ownerId === OPERATOR))
    .map(({ symbol, name, nameKo, exchange, assetClass, currency }) => {
      return { symbol, name, nameKo: nameKo ?? undefined, exchange, assetClass, currency };
    });
}

/** What the built-in and imported directories know of these symbols. */
export async function findInstruments(db: Database, userId: string, symbols: Iterable<string>) {
  const wanted = new Set(symbols);
  const rows = await selectInBatches(wanted, (batch) => directoryOf(db, userId).where('symbol', 'in', batch).execute());
  const wellKnown = WELL_KNOWN_INSTRUMENTS.filter(({ symbol }) => wanted.has(symbol));
  return new Map(mergeInstruments(wellKnown, instrumentsOf(rows)).map((found) => [found.symbol, found]));
}

/** Every symbol that the built-in and imported directories know, for a file that may name any of them. */
export async function wholeDirectory(db: Database, userId: string): Promise<Instrument[]> {
  return mergeInstruments(WELL_KNOWN_INSTRUMENTS, instrumentsOf(await directoryOf(db, userId).execute()));
}

export async function searchDirectory({ db, userId, typed }: Viewer, text: string, limit: number) {
  // Search words hold only letters and digits, so none needs escaping in a pattern.
  const words = searchWordsOf(text);
  const joined = words.join('');
  const likelihood = sql`case when symbol = ${normaliseSymbol(text)} then 0
    when "searchText" like ${`${joined}%`} then 1 when "searchText" like ${`% ${joined}%`} then 2 else 3 end`;
  const rows = await directoryOf(db, userId)
    .where((eb) => eb.and(words.map((word) => eb('searchText', 'like', `%${word}%`))))
    .orderBy(likelihood)
    .orderBy(sql`length(symbol)`)
    .orderBy('symbol')
    .limit(words.length > 0 ? CANDIDATES : 0)
    .execute();
  const own = typed ? await readRecords(db, userId, { kind: 'own-instruments' }) : [];
  const known = mergeInstruments(
    own.map(({ id, ...instrument }) => instrument),
    WELL_KNOWN_INSTRUMENTS,
    instrumentsOf(rows),
  );
  return searchInstruments(known, text, limit);
}
