export interface CashFlow {
  /** See `dayNumber`. */
  day: number;
  /** Money put in is negative. */
  amount: number;
}

export const DAYS_PER_YEAR = 365;

// Bounds on ln(1 + rate), tried outwards from zero so that of several roots the one nearest to no return is found.
const BRACKET_ENDS = [0.05, 0.1, 0.2, 0.4, 0.8, 1.6, 3.2, 6.4, 12.8, 25.6];

/** The yearly rate (actual/365, 0.1 for 10%) at which the flows are worth nothing, or undefined where there is none. */
export function xirr(flows: Iterable<CashFlow>): number | undefined {
  const byDay = new Map<number, number>();
  for (const { day, amount } of flows) byDay.set(day, (byDay.get(day) ?? 0) + amount);
  const dated = [...byDay].filter(([, amount]) => amount !== 0).sort(([a], [b]) => a - b);
  if (!dated.some(([, amount]) => amount < 0)) return undefined;
  if (!dated.some(([, amount]) => amount > 0)) return -1;

  const years = dated.map(([day]) => (day - dated[0]![0]) / DAYS_PER_YEAR);
  const amounts = dated.map(([, amount]) => amount);
  const isWorthSomething = (logRate: number) => {
    // Discounting from whichever end keeps every exponent at or below zero avoids overflow, and keeps the sign.
    const origin = logRate < 0 ? years[years.length - 1]! : 0;
    let worth = 0;
    for (let index = 0; index < years.length; index++) {
      worth += amounts[index]! * Math.exp(logRate * (origin - years[index]!));
    }
    return worth > 0;
  };

  const atZero = isWorthSomething(0);
  const likelySide = atZero ? 1 : -1;
  let far = [likelySide, -likelySide]
    .flatMap((side) => BRACKET_ENDS.map((end) => end * side))
    .find((end) => isWorthSomething(end) !== atZero);
  if (far === undefined) return undefined;
  let near = 0;
  while (Math.abs(far - near) > 1e-11) {
    const middle: number = (near + far) / 2;
    if (isWorthSomething(middle) === atZero) near = middle;
    else far = middle;
  }
  return Math.expm1((near + far) / 2);
}
