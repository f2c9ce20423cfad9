import type { backtest as english } from '../en/backtest';
import type { Translation } from '../translation';

export const backtest: Translation<typeof english> = {};
