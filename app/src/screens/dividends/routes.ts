import type { EditorParams, ScreenEntry } from '../../navigation/types';

export type DividendsRoutes = {
  DividendCalendar: { date?: string } | undefined;
  DividendEditor: EditorParams<{ symbol?: string; date?: string }>;
};

export const dividendsScreens: ScreenEntry[] = [];
