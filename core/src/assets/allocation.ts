import { sumOf, type Dec } from '../money';
import { partsOf, SCOPE_OF, type Scope } from './grouping';
import type { Statement } from './statement';

export const ALLOCATION_BASES = ['class', 'currency', 'account'] as const;
export type AllocationBasis = (typeof ALLOCATION_BASES)[number];

export interface AllocationSlice {
  key: string;
  scope: Scope;
  value: Dec;
}

export interface Allocation {
  slices: AllocationSlice[];
  /** The sum of the parts that are worth less than nothing, which a pie cannot draw. */
  overdrawn: Dec;
}

/** Largest first, in the base currency. */
export function allocationOf(statement: Statement, basis: AllocationBasis): Allocation {
  const parts = partsOf(statement, { scope: {}, assets: statement.portfolio }, SCOPE_OF[basis])
    .map(({ key, scope, base }) => ({ key, scope, value: base.value }))
    .sort((a, b) => b.value.comparedTo(a.value));
  return {
    slices: parts.filter(({ value }) => value.gt(0)),
    overdrawn: sumOf(parts, ({ value }) => (value.lt(0) ? value : 0)),
  };
}
