import { isDay } from '../dates';
import { currencyInSymbol } from '../market/symbols';
import { tidySymbol } from './symbolCells';

const CURRENCY = '(USD|KRW|EUR|JPY|GBP|CNY|CAD|AUD|CHF|HKD)';
const RATE = new RegExp(`(?:^|[^A-Z])${CURRENCY}[-_ ]?${CURRENCY}(?![A-Z])`);
const COIN = /(?:^|[^A-Z])([A-Z]{2,6})[-_](USD|KRW|EUR)(?![A-Z])/;

function symbolIn(stem: string, isKnown: (symbol: string) => boolean): string | undefined {
  const [rate, coin] = [RATE.exec(stem.toUpperCase()), COIN.exec(stem.toUpperCase())];
  if (rate) return `${rate[1]}/${rate[2]}`;
  if (coin) return `${coin[1]}-${coin[2]}`;
  const words = [...stem.split(/[_\s(),]+/), ...stem.split(/[^\p{L}\p{N}]+/u)];
  const word =
    words.find((text) => /^[A-Z\d.-]+$/.test(text) && isKnown(tidySymbol(text))) ??
    words.find((text) => /^[A-Z]{1,5}$/.test(text) || currencyInSymbol(tidySymbol(text))) ??
    words.find((text) => text.length > 1 && isKnown(tidySymbol(text)));
  return word && tidySymbol(word);
}

/** What a file's name suggests. It only prefills a question: files get renamed, and names are often wrong. */
export function hintsInFileName(name: string, isKnown: (symbol: string) => boolean) {
  const stem = name.replace(/\.(csv|tsv|txt|xlsx)$/i, '');
  const [, year, month, day] = /(?:^|\D)(\d{4})[-.]?(\d\d)[-.]?(\d\d)(?!\d)/.exec(stem) ?? [];
  const date = `${year}-${month}-${day}`;
  return { symbol: symbolIn(stem, isKnown), date: isDay(date) ? date : undefined };
}
