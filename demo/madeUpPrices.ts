import { currencyPlaces, daysBetween, type Day, type Quote } from '@fire/core';
import { uniformFloat32 } from 'pure-rand/distribution/uniformFloat32';
import { mersenne } from 'pure-rand/generator/mersenne';

export function seededRandom(seed: number): () => number {
  const generator = mersenne(seed);
  return () => uniformFloat32(generator);
}

export interface Walk {
  symbol: string;
  currency: string;
  start: number;
  yearlyGrowth: number;
  volatility: number;
}

/** A random walk with a close on each of `days`. */
export function madeUpPrices(walk: Walk, days: Day[], random: () => number): Quote[] {
  const { symbol, currency, start, yearlyGrowth, volatility } = walk;
  const adjustedThrough = days[days.length - 1];
  const yearsPerStep = daysBetween(days[0], adjustedThrough) / 365 / days.length;
  const places = currencyPlaces(currency);
  let level = start;
  return days.map((date) => {
    // Three uniform draws have a standard deviation of one half.
    const shock = (random() + random() + random() - 1.5) * 2;
    level = Math.max(1, level * Math.exp(yearlyGrowth * yearsPerStep + volatility * Math.sqrt(yearsPerStep) * shock));
    return { symbol, currency, date, price: Number(level.toFixed(places)), adjustedThrough, source: 'imported' };
  });
}
