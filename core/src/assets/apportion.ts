import { dec, sumOf, type Dec } from '../money';

/**
 * Rounds amounts to `places` so that they add up to `total`, itself already rounded. Those that are closest to the
 * next unit go up and the rest go down, so an amount that needs no rounding stays as it is.
 */
export function apportion(amounts: readonly Dec[], total: Dec, places: number): Dec[] {
  const scale = dec(10).pow(places);
  const parts = amounts.map((amount) => {
    const exact = amount.times(scale);
    const units = exact.floor();
    return { units, remainder: exact.minus(units).toNumber() };
  });
  let short = total
    .times(scale)
    .minus(sumOf(parts, ({ units }) => units))
    .toNumber();
  for (const part of [...parts].sort((a, b) => b.remainder - a.remainder)) {
    if (short <= 0 || part.remainder === 0) break;
    part.units = part.units.plus(1);
    short -= 1;
  }
  if (short !== 0 && parts.length > 0) {
    const largest = parts.reduce((best, part) => (part.units.abs().gt(best.units.abs()) ? part : best));
    largest.units = largest.units.plus(short);
  }
  return parts.map(({ units }) => units.div(scale));
}
