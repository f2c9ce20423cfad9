import type { Day } from '../dates';
import { dec, type Dec, type Numeric } from '../money';

export interface Ratio {
  newShares: Dec;
  oldShares: Dec;
}

/** A symbol's recorded splits, oldest first. */
export type SplitHistory = readonly (Ratio & { date: Day })[];

/** `10:1` and `10 for 1` as they are stored: `10-for-1`. */
export function ratioTextOf(written: string): string {
  return written.toLowerCase().replace(/\s*(?:-?\s*for\s*-?|:)\s*/, '-for-');
}

export function parseRatio(text: string): Ratio | undefined {
  const [, first, second] = /^(\d{1,9}(?:\.\d{1,8})?)-for-(\d{1,9}(?:\.\d{1,8})?)$/.exec(text) ?? [];
  if (!first || !second) return undefined;
  const [newShares, oldShares] = [dec(first), dec(second)];
  return newShares.gt(0) && oldShares.gt(0) && !newShares.eq(oldShares) ? { newShares, oldShares } : undefined;
}

/** A per-share amount given in the shares of one day, restated in the shares of another. */
export function perShareOn(day: Day, amount: Numeric, givenAsOf: Day, splits: SplitHistory = []): Dec {
  let restated = dec(amount);
  for (const { date, newShares, oldShares } of splits) {
    if (date > day && date <= givenAsOf) restated = restated.times(newShares).div(oldShares);
    else if (date > givenAsOf && date <= day) restated = restated.times(oldShares).div(newShares);
  }
  return restated;
}

/** A number of shares of one day, restated in the shares of another. */
export function sharesOn(day: Day, quantity: Numeric, givenAsOf: Day, splits: SplitHistory = []): Dec {
  return perShareOn(givenAsOf, quantity, day, splits);
}
