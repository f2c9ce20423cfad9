import { PROBLEM_MESSAGES } from '@fire/core';
import { assets } from './assets';
import { auth } from './auth';
import { backtest } from './backtest';
import { budget } from './budget';
import { common } from './common';
import { dividends } from './dividends';
import { goal } from './goal';
import { growth } from './growth';
import { home } from './home';
import { imports } from './imports';
import { prices } from './prices';
import { settings } from './settings';
import { sync } from './sync';
import { tools } from './tools';
import { transactions } from './transactions';

export const en = {
  common,
  auth,
  home,
  assets,
  transactions,
  prices,
  imports,
  growth,
  goal,
  budget,
  dividends,
  backtest,
  settings,
  sync,
  tools,
  problems: PROBLEM_MESSAGES,
};
