import type { ScreenEntry } from '../../navigation/types';

export type BacktestRoutes = {
  Backtest: undefined;
};

export const backtestScreens: ScreenEntry[] = [];
