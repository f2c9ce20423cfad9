import type { EditorParams, ScreenEntry } from '../../navigation/types';

export type TransactionsRoutes = {
  Transactions: { accountId?: string; symbol?: string; from?: string; to?: string } | undefined;
  TransactionEditor: EditorParams<{
    id?: string;
    accountId?: string;
    symbol?: string;
    type?: 'buy' | 'sell' | 'deposit' | 'withdraw' | 'dividend' | 'split';
  }>;
};

export const transactionsScreens: ScreenEntry[] = [];
