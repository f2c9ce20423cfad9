import { currencyPlaces, dec, groupDigits, type Numeric } from '@fire/core';
import type { Language } from '../i18n';

export const NO_VALUE = '—';

type Figure = Numeric | null | undefined;

export interface SignOption {
  /** Shows + on a positive figure. */
  signed?: boolean;
}

const CURRENCY_SIGNS: Record<string, string> = { KRW: '₩', USD: '$', EUR: '€', GBP: '£', JPY: '¥' };

export function currencySign(currency: string): string {
  return CURRENCY_SIGNS[currency] ?? currency;
}

const currencyPrefix = (currency: string) => CURRENCY_SIGNS[currency] ?? `${currency}\u00a0`;

interface Style extends SignOption {
  minPlaces?: number;
  maxPlaces: number;
  prefix?: string;
  suffix?: string;
}

const NUMBER_TEXT = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d{1,3})?$/;

const isKnown = (value: Figure): value is Numeric =>
  typeof value === 'string' ? NUMBER_TEXT.test(value) : value != null && dec(value).isFinite();

function written(value: Figure, { minPlaces = 0, maxPlaces, signed, prefix = '', suffix = '' }: Style): string {
  if (!isKnown(value)) return NO_VALUE;
  const rounded = dec(value).toDecimalPlaces(maxPlaces);
  const digits = groupDigits(rounded.abs().toFixed(Math.max(minPlaces, rounded.decimalPlaces())));
  const sign = rounded.isZero() ? '' : rounded.isNegative() ? '-' : signed ? '+' : '';
  return sign + prefix + digits + suffix;
}

export function money(amount: Figure, currency: string, options?: SignOption): string {
  const places = currencyPlaces(currency);
  return written(amount, { ...options, minPlaces: places, maxPlaces: places, prefix: currencyPrefix(currency) });
}

/** A price or an average cost: as money from 1,000 up, two places more below that, and up to eight under 1. */
export function price(amount: Figure, currency: string, options?: { maxPlaces: number }): string {
  const minPlaces = currencyPlaces(currency);
  const isUnder = (size: number) => isKnown(amount) && dec(amount).abs().lt(size);
  const maxPlaces = options?.maxPlaces ?? (isUnder(1) ? 8 : isUnder(1000) ? minPlaces + 2 : minPlaces);
  return written(amount, { minPlaces, maxPlaces, prefix: currencyPrefix(currency) });
}

/** An amount that the user entered, with none of its digits rounded away. */
export function asEntered(amount: Figure, currency: string): string {
  return price(amount, currency, { maxPlaces: 16 });
}

export function quantity(value: Figure, options?: SignOption): string {
  return written(value, { ...options, maxPlaces: 8 });
}

export function number(value: Figure, maxPlaces = 0): string {
  return written(value, { maxPlaces });
}

/** An exchange rate: 1,400.25 or 0.00071416. */
export function rate(value: Figure): string {
  return written(value, { maxPlaces: isKnown(value) && dec(value).abs().lt(1) ? 8 : 4 });
}

/** `value` is in percent: 17.647 gives "17.65%". With `trim`, 7 gives "7%" rather than "7.00%". */
export function percent(value: Figure, options: SignOption & { places?: number; trim?: boolean } = {}): string {
  const { places = 2, trim, signed } = options;
  return written(value, { signed, minPlaces: trim ? 0 : places, maxPlaces: places, suffix: '%' });
}

const UNITS: Record<Language, { power: number; names: string[] }> = {
  en: { power: 3, names: ['', 'K', 'M', 'B', 'T'] },
  ko: { power: 4, names: ['', '만', '억', '조', '경'] },
};

const timesTenTo = (exponent: number) => `×10${String(exponent).replace(/\d/g, (digit) => '⁰¹²³⁴⁵⁶⁷⁸⁹'[+digit]!)}`;

export interface CompactOptions extends SignOption {
  currency?: string;
  /** The distance to the neighbouring figure, on an axis. Digits are kept until the two read differently. */
  step?: number;
}

/** "1.25M" or "125만": three significant digits, or as many as `step` needs. Past the last unit, "4×10³⁰". */
export function compact(value: Figure, language: Language, { currency, step, signed }: CompactOptions = {}): string {
  if (!isKnown(value)) return NO_VALUE;
  const { power, names } = UNITS[language];
  const rounded = step ? dec(value).toNearest(step) : dec(value).toSignificantDigits(3);
  const unit = Math.max(0, Math.floor(rounded.e / power));
  const prefix = currency ? currencyPrefix(currency) : '';
  const suffix = names[unit];
  const exponent = suffix === undefined ? rounded.e : unit * power;
  const digits = rounded.div(dec(10).pow(exponent));
  return written(digits, { signed, maxPlaces: 12, prefix, suffix: suffix ?? timesTenTo(exponent) });
}

const BRIEF_LETTERS = 7;

/** Money without its sign for a narrow cell: in full while that is short, and otherwise compact. */
export function brief(amount: Figure, currency: string, language: Language): string {
  const places = currencyPlaces(currency);
  const full = written(amount, { minPlaces: places, maxPlaces: places });
  return full.length <= BRIEF_LETTERS ? full : compact(amount, language);
}
