export * from './forecast';
export * from './practice';
export { MAX_GOAL_MONTHS, MONTHS_PER_YEAR, monthsToGoal, realReturnPct, valueAfter } from './recurrence';
export type { GoalPlan, Wait } from './recurrence';
export * from './revision';
export * from './simulation';
export * from './standing';
export * from './timeline';
export * from './whatIf';
