import { uniformFloat32 } from 'pure-rand/distribution/uniformFloat32';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';
import { skipN } from 'pure-rand/utils/skipN';
import { finishLine, hasArrived, MAX_GOAL_MONTHS, monthlyGrowth, MONTHS_PER_YEAR, nextValue } from './recurrence';
import type { GoalPlan, Wait } from './recurrence';

export const SIMULATED_PATHS = 1000;
export const USUAL_VOLATILITY_PCT = 15;
export const VOLATILITY_SCALE = { min: 0, max: 50, step: 1 } as const;

const SEED = 20_240_229;
// The generator's first numbers still resemble its seed.
const WARM_UP_DRAWS = 100;

const RANKS = { low: SIMULATED_PATHS * 0.1, middle: SIMULATED_PATHS * 0.5, high: SIMULATED_PATHS * 0.9 };

export interface Simulation {
  /** By when 10%, 50% and 90% of the paths have reached the target. */
  earlier: Wait;
  middle: Wait;
  later: Wait;
  /** The 10th and 90th percentile of value. */
  band: { month: number; low: number; high: number }[];
}

/**
 * Yields after each month, so that a caller can spread the work between frames. A month's growth is log-normal with
 * the plan's growth as its median. Paths come in mirrored pairs, and every run meets the same luck, so two plans
 * differ only by what was changed.
 */
export function* simulateGoal(
  plan: GoalPlan,
  volatilityPct: number,
  bandMonths: readonly number[] = [],
): Generator<void, Simulation> {
  const random = xoroshiro128plus(SEED);
  skipN(random, WARM_UP_DRAWS);
  const growth = monthlyGrowth(plan);
  const spread = volatilityPct / 100 / Math.sqrt(MONTHS_PER_YEAR);
  const values = new Float64Array(SIMULATED_PATHS).fill(plan.current);
  const isReached = plan.current >= plan.target;
  const hasFinished = new Uint8Array(SIMULATED_PATHS).fill(Number(isReached));
  const arrivals: number[] = isReached ? Array.from(values, () => 0) : [];
  const band: Simulation['band'] = [];

  const advance = (path: number, luck: number, month: number, line: number) => {
    const before = values[path]!;
    const after = (values[path] = nextValue(before, growth * luck, plan.monthly));
    if (hasFinished[path] || !hasArrived(before, after, line)) return;
    hasFinished[path] = 1;
    arrivals.push(month);
  };

  for (let month = 0; month <= MAX_GOAL_MONTHS; month++) {
    const line = finishLine(plan, month);
    for (let path = 0; month > 0 && path < SIMULATED_PATHS; path += 2) {
      // Box and Muller's transform of two uniform numbers into a normal one.
      const radius = Math.sqrt(-2 * Math.log(1 - uniformFloat32(random)));
      const luck = Math.exp(spread * radius * Math.cos(2 * Math.PI * uniformFloat32(random)));
      advance(path, luck, month, line);
      advance(path + 1, 1 / luck, month, line);
    }
    if (month === bandMonths[band.length]) {
      const sorted = values.slice().sort();
      band.push({ month, low: sorted[RANKS.low - 1]!, high: sorted[RANKS.high - 1]! });
    }
    if (arrivals.length >= RANKS.high && band.length === bandMonths.length) break;
    yield;
  }

  const [earlier, middle, later] = [RANKS.low, RANKS.middle, RANKS.high].map((rank) => arrivals[rank - 1]);
  return { earlier, middle, later, band };
}
