/** Drops what floats add to a decimal figure: 0.30000000000000004 gives 0.3. */
export const withoutNoise = (value: number) => Number(value.toPrecision(14));

/** The smallest of 1, 2, 5, 10, 20… that is at least `rough`: a step for an axis or a slider. */
export function roundStep(rough: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(rough));
  return withoutNoise(magnitude * ([1, 2, 5].find((factor) => factor * magnitude >= rough) ?? 10));
}
