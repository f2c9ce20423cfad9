import type { ScreenEntry } from '../../navigation/types';

export type ImportsRoutes = {
  ImportTransactions: undefined;
  ImportMarket: { symbol?: string; currency?: string } | undefined;
  ExportData: undefined;
};

export const importsScreens: ScreenEntry[] = [];
