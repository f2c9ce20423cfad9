import type { ComponentType } from 'react';
import type { TextKey } from '../i18n';
import type { AssetsRoutes } from '../screens/assets/routes';
import type { BacktestRoutes } from '../screens/backtest/routes';
import type { BudgetRoutes } from '../screens/budget/routes';
import type { DividendsRoutes } from '../screens/dividends/routes';
import type { GoalRoutes } from '../screens/goal/routes';
import type { GrowthRoutes } from '../screens/growth/routes';
import type { HomeRoutes } from '../screens/home/routes';
import type { ImportsRoutes } from '../screens/imports/routes';
import type { PricesRoutes } from '../screens/prices/routes';
import type { SettingsRoutes } from '../screens/settings/routes';
import type { SyncRoutes } from '../screens/sync/routes';
import type { ToolsRoutes } from '../screens/tools/routes';
import type { TransactionsRoutes } from '../screens/transactions/routes';
import type { TabName } from './tabs';

export type Routes = AssetsRoutes &
  BacktestRoutes &
  BudgetRoutes &
  DividendsRoutes &
  GoalRoutes &
  GrowthRoutes &
  HomeRoutes &
  ImportsRoutes &
  PricesRoutes &
  SettingsRoutes &
  SyncRoutes &
  ToolsRoutes &
  TransactionsRoutes;

export type RouteName = keyof Routes;

/** With `fixEditId`, an editor opens on the values of that refused edit. Params live in the URL, so all are text. */
export type EditorParams<Params = unknown> = (Params & { fixEditId?: string }) | undefined;

interface Entry<Kind, Name> {
  kind: Kind;
  name: Name;
  component: ComponentType;
  title: TextKey;
  /** The screen draws its own top, as Home does. */
  ownHeader?: boolean;
}

/** A tab is a root of the tab bar, a page opens inside the current tab, and an editor covers the tab bar. */
export type ScreenEntry = Entry<'tab', TabName> | Entry<'page' | 'editor', Exclude<RouteName, TabName>>;
