import type { Scope } from '@fire/core';
import type { EditorParams, ScreenEntry } from '../../navigation/types';
import { AccountEditorScreen } from './AccountEditorScreen';
import { AccountsScreen } from './AccountsScreen';
import { AssetsScreen } from './AssetsScreen';
import { BreakdownScreen } from './BreakdownScreen';
import { HoldingDetailScreen } from './HoldingDetailScreen';

export type AssetsRoutes = {
  Assets: undefined;
  Accounts: undefined;
  AccountEditor: EditorParams<{ id?: string }>;
  Breakdown: Scope | undefined;
  HoldingDetail: { symbol: string; accountId?: string };
};

export const assetsScreens: ScreenEntry[] = [
  { kind: 'tab', name: 'Assets', component: AssetsScreen, title: 'common.tabs.Assets' },
  { kind: 'page', name: 'Accounts', component: AccountsScreen, title: 'assets.accounts.title' },
  { kind: 'editor', name: 'AccountEditor', component: AccountEditorScreen, title: 'assets.account.add' },
  { kind: 'page', name: 'Breakdown', component: BreakdownScreen, title: 'assets.breakdown' },
  { kind: 'page', name: 'HoldingDetail', component: HoldingDetailScreen, title: 'assets.holding.title' },
];
