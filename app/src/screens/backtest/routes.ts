import type { ScreenEntry } from '../../navigation/types';
import { BacktestScreen } from './BacktestScreen';

export type BacktestRoutes = {
  Backtest: undefined;
};

export const backtestScreens: ScreenEntry[] = [
  { kind: 'page', name: 'Backtest', component: BacktestScreen, title: 'backtest.title' },
];
