export * from './backtest';
export * from './results';
