import { readAmount } from '../imports/numberCells';
import { tidySymbol } from '../imports/symbolCells';
import { LIMITS } from '../limits';
import { decimalText } from '../money';
import { nameKey } from '../records/account';
import type { PriceNeed } from './priceList';

export const PASTE_LIMIT = { lines: 2_000, lineLength: 4 * LIMITS.symbolLength + 120 };

export type PasteFault =
  'unknownSymbol' | 'noPrice' | 'severalNumbers' | 'ambiguousNumber' | 'otherCurrency' | 'repeated' | 'tooManyLines';

export interface PastedPrices {
  /** Plain decimal text, by symbol. */
  prices: Map<string, string>;
  refused: { line: number; text: string; fault: PasteFault }[];
}

/** A number as it reads with each decimal mark, where it can. */
interface Reading {
  need: PriceNeed;
  point?: string;
  comma?: string;
}

const unquoted = (cell: string) => cell.trim().replace(/^"(.*)"$/, '$1');

/** The longest start of the line that names a need, so that the 200 of "KODEX 200" is not taken for a price. */
function splitLine(text: string, needOf: (label: string) => PriceNeed | undefined) {
  for (const { index } of [...text.matchAll(/[\s,;:=]|$/g)].reverse()) {
    const need = needOf(unquoted(text.slice(0, index)));
    if (need) return { need, separator: text[index], rest: text.slice(index + 1) };
  }
  return undefined;
}

function readLine(text: string, needOf: (label: string) => PriceNeed | undefined): Reading | PasteFault {
  const parts = text.length <= PASTE_LIMIT.lineLength ? splitLine(text, needOf) : undefined;
  if (!parts) return 'unknownSymbol';
  const { need, separator, rest } = parts;
  const cells =
    separator === ',' ? (rest.match(/\s*"[^"]*"|[^,]+/g) ?? []) : rest.replace(/^\s*[:=]/, '').split(/[\t;]/);
  const numbers = cells.map(unquoted).flatMap((cell) => {
    const [point, comma] = [readAmount(cell, 'point'), readAmount(cell, 'comma')];
    return point || comma ? [{ cell, point, comma }] : [];
  });
  if (numbers.length > 1 || (numbers.length === 0 && /\d\s+\d/.test(rest))) return 'severalNumbers';
  if (!numbers[0]) return 'noPrice';
  const { cell, point, comma } = numbers[0];
  if (/\d\s+\d/.test(cell)) return 'severalNumbers';
  const { unit, value } = (point ?? comma)!;
  if (value.startsWith('-')) return 'noPrice';
  if (unit && (unit === '$' ? !need.currency.endsWith('D') : unit !== need.currency)) return 'otherCurrency';
  // Won is not written with a decimal comma.
  const isGroupedWon = need.currency === 'KRW' && point && cell.includes(',');
  return { need, point: point?.value, comma: isGroupedWon ? undefined : comma?.value };
}

/**
 * Reads lines of a symbol, or one of its names, and a price. A number such as 1,234 or 1.234 is taken only where the
 * other lines show which decimal mark is in use.
 */
export function readPastedPrices(
  pasted: string,
  needs: readonly PriceNeed[],
  namesOf: (symbol: string) => readonly string[] = () => [],
): PastedPrices {
  const lines = pasted.split(/\r\n?|\n/, PASTE_LIMIT.lines + 1);
  if (lines.length > PASTE_LIMIT.lines) {
    return { prices: new Map(), refused: [{ line: lines.length, text: '', fault: 'tooManyLines' }] };
  }
  const bySymbol = new Map(needs.map((need) => [need.symbol, need]));
  const byName = new Map<string, PriceNeed | undefined>();
  for (const need of needs) {
    for (const name of new Set(namesOf(need.symbol).map(nameKey)))
      byName.set(name, byName.has(name) ? undefined : need);
  }
  const needOf = (label: string) => bySymbol.get(tidySymbol(label)) ?? byName.get(nameKey(label));

  const read = lines
    .map((text, index) => ({ line: index + 1, text: text.trim() }))
    .filter(({ text }) => text !== '')
    .map((place) => ({ ...place, reading: readLine(place.text, needOf) }));
  const readings = read.flatMap(({ reading }) => (typeof reading === 'string' ? [] : reading));
  const [pointIsUsed, commaIsUsed] = [readings.some(({ comma }) => !comma), readings.some(({ point }) => !point)];
  const priceOf = ({ point, comma }: Reading) => {
    if (!point || !comma || point === comma) return point ?? comma;
    return pointIsUsed === commaIsUsed ? undefined : pointIsUsed ? point : comma;
  };

  const result: PastedPrices = { prices: new Map(), refused: [] };
  for (const { reading, ...place } of read) {
    const refuse = (fault: PasteFault) => result.refused.push({ ...place, fault });
    const price = typeof reading === 'string' ? undefined : priceOf(reading);
    if (typeof reading === 'string') refuse(reading);
    else if (!price) refuse('ambiguousNumber');
    else if (readings.some((other) => other.need === reading.need && priceOf(other) !== price)) refuse('repeated');
    else result.prices.set(reading.need.symbol, decimalText(price));
  }
  return result;
}
