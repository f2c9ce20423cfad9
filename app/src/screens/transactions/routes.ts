import type { TransactionType } from '@fire/core';
import type { EditorParams, ScreenEntry } from '../../navigation/types';
import { CashBalanceEditorScreen } from './CashBalanceEditorScreen';
import { HoldingMoveScreen } from './HoldingMoveScreen';
import { PrivateAssetEditorScreen } from './PrivateAssetEditorScreen';
import { TransactionEditorScreen } from './TransactionEditorScreen';
import { TransactionsScreen } from './TransactionsScreen';

export type TransactionsRoutes = {
  Transactions: { accountId?: string; symbol?: string; from?: string; to?: string } | undefined;
  TransactionEditor: EditorParams<{
    id?: string;
    accountId?: string;
    symbol?: string;
    type?: TransactionType | 'opening';
  }>;
  CashBalanceEditor: { accountId?: string; currency?: string } | undefined;
  PrivateAssetEditor: { accountId?: string; symbol?: string } | undefined;
  HoldingMove: { accountId?: string; symbol?: string };
};

export const transactionsScreens: ScreenEntry[] = [
  { kind: 'page', name: 'Transactions', component: TransactionsScreen, title: 'transactions.title' },
  { kind: 'editor', name: 'TransactionEditor', component: TransactionEditorScreen, title: 'transactions.add' },
  { kind: 'editor', name: 'CashBalanceEditor', component: CashBalanceEditorScreen, title: 'assets.add.cash' },
  { kind: 'editor', name: 'PrivateAssetEditor', component: PrivateAssetEditorScreen, title: 'assets.add.private' },
  { kind: 'editor', name: 'HoldingMove', component: HoldingMoveScreen, title: 'transactions.move.title' },
];
