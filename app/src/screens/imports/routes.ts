import type { ScreenEntry } from '../../navigation/types';
import { ExportDataScreen } from './ExportDataScreen';
import { ImportMarketScreen } from './ImportMarketScreen';
import { ImportTransactionsScreen } from './ImportTransactionsScreen';

export type ImportsRoutes = {
  ImportTransactions: undefined;
  ImportMarket: { symbol?: string; currency?: string } | undefined;
  ExportData: undefined;
};

export const importsScreens: ScreenEntry[] = [
  {
    kind: 'editor',
    name: 'ImportTransactions',
    component: ImportTransactionsScreen,
    title: 'imports.transactions.title',
  },
  { kind: 'editor', name: 'ImportMarket', component: ImportMarketScreen, title: 'imports.market.title' },
  { kind: 'page', name: 'ExportData', component: ExportDataScreen, title: 'imports.export.title' },
];
