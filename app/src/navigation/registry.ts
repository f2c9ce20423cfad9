import { assetsScreens } from '../screens/assets/routes';
import { backtestScreens } from '../screens/backtest/routes';
import { budgetScreens } from '../screens/budget/routes';
import { dividendsScreens } from '../screens/dividends/routes';
import { goalScreens } from '../screens/goal/routes';
import { growthScreens } from '../screens/growth/routes';
import { homeScreens } from '../screens/home/routes';
import { importsScreens } from '../screens/imports/routes';
import { pricesScreens } from '../screens/prices/routes';
import { settingsScreens } from '../screens/settings/routes';
import { syncScreens } from '../screens/sync/routes';
import { toolsScreens } from '../screens/tools/routes';
import { transactionsScreens } from '../screens/transactions/routes';
import { TAB_NAMES } from './tabs';

const screens = [
  assetsScreens,
  backtestScreens,
  budgetScreens,
  dividendsScreens,
  goalScreens,
  growthScreens,
  homeScreens,
  importsScreens,
  pricesScreens,
  settingsScreens,
  syncScreens,
  toolsScreens,
  transactionsScreens,
].flat();

export const tabRoots = TAB_NAMES.flatMap((tab) =>
  screens.filter((screen) => screen.kind === 'tab').filter(({ name }) => name === tab),
);
export const pages = screens.filter(({ kind }) => kind === 'page');

/** Pages are here too, so that one opened from an editor goes back to that editor. */
export const aboveTabs = screens.filter(({ kind }) => kind !== 'tab');
