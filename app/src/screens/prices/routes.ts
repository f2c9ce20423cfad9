import type { EditorParams, ScreenEntry } from '../../navigation/types';

export type PricesRoutes = {
  UpdatePrices: EditorParams<{ symbol?: string }>;
};

export const pricesScreens: ScreenEntry[] = [];
