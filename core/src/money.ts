import Decimal from 'decimal.js';

const Exact = Decimal.clone({ precision: 40, rounding: Decimal.ROUND_HALF_UP });

export type Dec = Decimal;
export type Numeric = Dec | string | number;

export interface Money {
  amount: Dec;
  currency: string;
}

export const ZERO: Dec = new Exact(0);
export const ONE: Dec = new Exact(1);

export function dec(value: Numeric): Dec {
  return typeof value === 'object' ? value : new Exact(value);
}

export function sumOf<T>(items: Iterable<T>, amountOf: (item: T) => Numeric): Dec {
  let total: Dec | undefined;
  for (const item of items) total = total ? total.plus(amountOf(item)) : dec(amountOf(item));
  return total ?? ZERO;
}

const DIGITS_PER_WORD = 7;
const WORDS_IN_A_FLOAT = 4;

/** For series of thousands of amounts. `toNumber` is nearer by a bit or two, but goes through text. */
export function floatOf({ d: words, e: exponent, s: sign }: Dec): number {
  const used = Math.min(words.length, WORDS_IN_A_FLOAT);
  let digits = 0;
  for (let index = 0; index < used; index++) digits = digits * 10 ** DIGITS_PER_WORD + words[index]!;
  const places = DIGITS_PER_WORD * (used - 1 - Math.floor(exponent / DIGITS_PER_WORD));
  return sign * (places > 0 ? digits / 10 ** places : digits * 10 ** -places);
}

/** Plain digits with no exponent: the form in which decimals are stored and sent. */
export function decimalText(value: Numeric): string {
  return dec(value).toFixed();
}

export function isDecimalText(text: string): boolean {
  return /^-?\d{1,40}(\.\d{1,60})?$/.test(text);
}

export function roundDown(value: Dec, places: number): Dec {
  return value.toDecimalPlaces(places, Decimal.ROUND_DOWN);
}

export function roundUp(value: Dec, places: number): Dec {
  return value.toDecimalPlaces(places, Decimal.ROUND_UP);
}

const WHOLE_UNIT_CURRENCIES = new Set(['KRW', 'JPY', 'VND', 'ISK', 'CLP']);

export function currencyPlaces(currency: string): number {
  return WHOLE_UNIT_CURRENCIES.has(currency) ? 0 : 2;
}

/** The least amount that a currency is written in. */
export function coinOf(currency: string): number {
  return 10 ** -currencyPlaces(currency);
}

/** Rounds to the currency's smallest unit. For display only. */
export function roundMoney(amount: Numeric, currency: string): Dec {
  return dec(amount).toDecimalPlaces(currencyPlaces(currency));
}

/** `part` as a percentage of `whole`, or undefined where `whole` is not above zero. */
export function percentOf(part: Dec, whole: Dec): number | undefined {
  return whole.gt(0) ? part.div(whole).toNumber() * 100 : undefined;
}

/** One entry per currency, without those that come to zero. */
export function totalsByCurrency(amounts: Iterable<Money>): Money[] {
  const totals = new Map<string, Dec>();
  for (const { amount, currency } of amounts) totals.set(currency, amount.plus(totals.get(currency) ?? ZERO));
  return [...totals].filter(([, amount]) => !amount.isZero()).map(([currency, amount]) => ({ amount, currency }));
}

/** 1234567.5 as 1,234,567.5. Not by `Intl`, whose first use loads locale data and would slow the app's start. */
export function groupDigits(plain: string | number): string {
  return String(plain).replace(/^-?\d+/, (whole) => whole.replace(/\B(?=(\d{3})+$)/g, ','));
}
