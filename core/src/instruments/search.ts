import { compareText } from '../collections';
import { normaliseSymbol, type Instrument } from '../market/symbols';
import { WELL_KNOWN_INSTRUMENTS } from './wellKnown';

const PLACE_BY_FAME = new Map(WELL_KNOWN_INSTRUMENTS.map(({ symbol }, index) => [symbol, index]));

/** Lower-case runs of letters and digits, so that case, spaces and punctuation never decide a match. */
export function searchWordsOf(text: string): string[] {
  return normaliseSymbol(text)
    .toLowerCase()
    .split(/[^\p{L}\p{N}]+/u)
    .filter(Boolean);
}

const squashed = (text: string) => searchWordsOf(text).join('');

const searchTexts = new WeakMap<Instrument, string>();

/** The symbol and each name, squashed. An instrument matches when this holds every word of the query. */
export function searchTextOf(instrument: Instrument): string {
  const { symbol, name, nameKo = '' } = instrument;
  if (!searchTexts.has(instrument)) searchTexts.set(instrument, [symbol, name, nameKo].map(squashed).join(' '));
  return searchTexts.get(instrument)!;
}

/** One instrument per symbol: that of the first list to have it. */
export function mergeInstruments(...lists: Iterable<Instrument>[]): Instrument[] {
  const bySymbol = new Map<string, Instrument>();
  for (const list of lists) {
    for (const instrument of list) if (!bySymbol.has(instrument.symbol)) bySymbol.set(instrument.symbol, instrument);
  }
  return [...bySymbol.values()];
}

/** Lower is better. Undefined where the instrument does not match. */
function closeness(instrument: Instrument, words: string[]): number | undefined {
  const text = searchTextOf(instrument);
  if (!words.every((word) => text.includes(word))) return undefined;
  const query = words.join('');
  const [symbol = '', ...names] = text.split(' ');
  if (symbol === query) return 0;
  const isCoinCode = instrument.assetClass === 'crypto' && searchWordsOf(instrument.symbol)[0] === query;
  if (isCoinCode || names.includes(query)) return 1;
  if (symbol.startsWith(query) || names.some((name) => name.startsWith(query))) return 2;
  const nameWords = searchWordsOf(`${instrument.name} ${instrument.nameKo ?? ''}`);
  return words.every((word) => nameWords.some((nameWord) => nameWord.startsWith(word))) ? 3 : 4;
}

/**
 * The best matches by symbol, name or Korean name: exact ones, then those that start with the query, then the rest.
 * Among equals the well-known come first. An empty query gives the start of the list as it is.
 */
export function searchInstruments(instruments: Iterable<Instrument>, query: string, limit = 20): Instrument[] {
  if (query.trim() === '') return [...instruments].slice(0, limit);
  const words = searchWordsOf(query);
  if (words.length === 0) return [];
  return [...instruments]
    .flatMap((instrument) => {
      const rank = closeness(instrument, words);
      const { symbol } = instrument;
      return rank === undefined
        ? []
        : { instrument, symbol, rank, place: PLACE_BY_FAME.get(symbol) ?? PLACE_BY_FAME.size };
    })
    .sort(
      (a, b) =>
        a.rank - b.rank || a.place - b.place || a.symbol.length - b.symbol.length || compareText(a.symbol, b.symbol),
    )
    .slice(0, limit)
    .map(({ instrument }) => instrument);
}
