import { columnKey, keysOf, TRANSACTION_COLUMNS } from './columnNames';
import { excerptOf, vocabulary, wordKey, type Cell } from './table';

/** What a column's name says of the numbers below it. */
export interface ColumnUnit {
  /** A currency code, or `$`. */
  unit?: string;
  /** What they are counted in: 10,000 for `금액(만원)`. */
  scale?: string;
  /** Where each row names their currency, as `Currency (Total)` does for `Total`. */
  currencyColumn?: number;
}

const SIGNS = new Map(
  Object.entries({
    $: '$',
    US$: 'USD',
    달러: 'USD',
    '₩': 'KRW',
    // Korean code pages keep the won sign where ASCII has the backslash.
    '\\': 'KRW',
    원: 'KRW',
    원화: 'KRW',
    '€': 'EUR',
    '£': 'GBP',
    // Pence and cents, which would otherwise pass for pounds and rand.
    GBp: 'GBX',
    ZAc: 'ZAC',
  }),
);

const SCALES = vocabulary<string>({
  '1000': '천|thousands|in thousands|000|000s',
  '10000': '만',
  '1000000': '백만|millions|in millions',
  '10000000': '천만',
  '100000000': '억',
});

const CURRENCY_KEYS = keysOf(TRANSACTION_COLUMNS.currency);

/** The currency that a sign, a word or a code stands for. */
export function currencyOfUnit(unit: string): string | undefined {
  return SIGNS.get(unit) ?? (/^[A-Z]{3}$/.test(unit) ? unit : undefined);
}

/** What a currency column's cell means. Text that is no currency is passed on, for validation to refuse. */
export function currencyOfCell(cell: Cell): string | undefined {
  const text = excerptOf(cell).normalize('NFKC');
  const currency = currencyOfUnit(text) ?? currencyOfUnit(text.toUpperCase()) ?? text;
  return currency === '$' ? 'USD' : currency || undefined;
}

export const usesDollarSign = (currency: string) => /D$|^(MXN|CLP|COP|ARS|BRL)$/.test(currency);

export const fitsCurrency = (unit: string, currency: string) =>
  unit === '$' ? usesDollarSign(currency) : unit === currency;

let currencyCodes: ReadonlySet<string> | undefined;
// Listed on first use: the app loads this module too, and Hermes has no such list.
const isCurrencyCode = (text: string) =>
  (currencyCodes ??= new Set([...Intl.supportedValuesOf('currency'), 'GBX'])).has(text);

/** As `currencyOfUnit`, for places that hold other abbreviations too, such as `Price (AVG)`. */
function namedCurrency(text: string): string | undefined {
  const currency = currencyOfUnit(text);
  return currency && (SIGNS.has(text) || isCurrencyCode(text)) ? currency : undefined;
}

const bracketed = (name: Cell) => /[([]\s?(?:단위\s?:?\s?)?(.*?)\s?[)\]]$/.exec(excerptOf(name))?.[1] ?? '';

function unitIn(text: string): ColumnUnit {
  const unit = namedCurrency(text);
  if (unit) return { unit };
  // Korean banks quote the yen by the hundred.
  if (/^100\s?(엔|yen|JPY)/i.test(text)) return { scale: '0.01' };
  const [, before = '', words = '', after = ''] = /^(\$|[A-Z]{3})?(.*?)(원|달러|[A-Z]{3})?$/.exec(text) ?? [];
  const scale = SCALES.get(wordKey(words));
  return scale ? { scale, unit: namedCurrency(before || after) } : {};
}

export function columnUnitsOf(header: readonly Cell[]): ColumnUnit[] {
  const subjects = header.map((name) => (CURRENCY_KEYS.includes(columnKey(name)) ? wordKey(bracketed(name)) : ''));
  return header.map((name) => {
    const column = wordKey(name) ? subjects.indexOf(wordKey(name)) : -1;
    return { ...unitIn(bracketed(name)), currencyColumn: column < 0 ? undefined : column };
  });
}

/** A title such as `(단위: 천원)`, which does not say which columns it means. */
export function isScaleTitle(cell: Cell): boolean {
  const stated =
    /단위\s?:?\s?([^\s,)\]]+)/.exec(String(cell))?.[1] ?? /in (thousands|millions)/i.exec(String(cell))?.[1];
  return stated !== undefined && unitIn(stated).scale !== undefined;
}

const CASH_WORD = /^(\$?cash|현금|예수금)/i;

/** Whether a cash row's symbol only says that it is cash, and the currency that it names: `USD`, `$CASH-EUR`, `현금`. */
export function cashInSymbol(text: string): { unit?: string } | undefined {
  const rest = text.replace(CASH_WORD, '');
  const unit = namedCurrency(rest.replace(/[\s\-_()]/g, '').toUpperCase());
  return unit || rest !== text ? { unit } : undefined;
}

/** As `cashInSymbol`, where the text could also be a ticker or a company: ALL and TRY are, though they are currencies. */
export const isCashWord = (text: string) => /^(\$?cash\b|현금|예수금|원화$|달러$|USD$|KRW$|EUR$|JPY$)/i.test(text);
