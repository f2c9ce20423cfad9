import type { Day } from '../dates';
import { dec, ONE, type Dec, type Money } from '../money';
import { PriceBook, type Quote } from './prices';
import { rateSymbol } from './symbols';

/** What one unit of `base` is worth in `quote`. */
export interface Rate {
  base: string;
  quote: string;
  rate: Dec;
  /** Of a crossed rate, its older leg's. */
  date: Day;
  /** The stored quotes that it was worked out from: none, one, or two where it is crossed. */
  legs: readonly Quote[];
}

export const CROSSING_CURRENCIES = ['USD', 'EUR'] as const;

/** The newest, and on a tie the first. */
function newest(candidates: (Rate | undefined)[]): Rate | undefined {
  return candidates.reduce((best, rate) => (rate && (!best || rate.date > best.date) ? rate : best), undefined);
}

/** Exchange rates from quotes under symbols such as `USD/KRW`: direct, inverted or crossed. */
export class RateBook {
  private readonly quotes: PriceBook;
  private readonly answers = new Map<string, Rate | undefined>();

  constructor(quotes: readonly Quote[] = []) {
    this.quotes = new PriceBook(quotes);
  }

  /** The newest rate on or before `day`. Where none is known there is none: never 1. */
  rateOn(base: string, quote: string, day: Day): Rate | undefined {
    if (base === quote) return { base, quote, rate: ONE, date: day, legs: [] };
    const question = base + quote + day;
    if (!this.answers.has(question)) {
      const crossed = CROSSING_CURRENCIES.map((via) => this.crossed(base, via, quote, day));
      this.answers.set(question, newest([this.uncrossed(base, quote, day), ...crossed]));
    }
    return this.answers.get(question);
  }

  convert({ amount, currency }: Money, into: string, day: Day): Dec | undefined {
    return currency === into ? amount : this.rateOn(currency, into, day)?.rate.times(amount);
  }

  private uncrossed(base: string, quote: string, day: Day): Rate | undefined {
    const direct = this.quotes.quoteOn(rateSymbol(base, quote), quote, day);
    const inverse = this.quotes.quoteOn(rateSymbol(quote, base), base, day);
    return newest([
      direct && { base, quote, rate: dec(direct.price), date: direct.date, legs: [direct] },
      inverse && { base, quote, rate: ONE.div(inverse.price), date: inverse.date, legs: [inverse] },
    ]);
  }

  private crossed(base: string, via: string, quote: string, day: Day): Rate | undefined {
    if (via === base || via === quote) return undefined;
    const first = this.uncrossed(base, via, day);
    const second = first && this.uncrossed(via, quote, day);
    if (!first || !second) return undefined;
    const date = first.date < second.date ? first.date : second.date;
    return { base, quote, rate: first.rate.times(second.rate), date, legs: [...first.legs, ...second.legs] };
  }
}

/** Every stored pair that converting between these currencies can draw on. */
export function rateSymbolsFor(currencies: Iterable<string>): string[] {
  const all = [...new Set([...currencies, ...CROSSING_CURRENCIES])];
  return all.flatMap((base) => all.filter((quote) => quote !== base).map((quote) => rateSymbol(base, quote)));
}
