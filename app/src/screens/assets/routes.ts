import type { EditorParams, ScreenEntry } from '../../navigation/types';

export type AssetsRoutes = {
  Assets: undefined;
  AccountEditor: EditorParams<{ id?: string }>;
  HoldingDetail: { symbol: string; accountId?: string };
};

export const assetsScreens: ScreenEntry[] = [];
