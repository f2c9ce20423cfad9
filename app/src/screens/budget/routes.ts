import type { EditorParams, ScreenEntry } from '../../navigation/types';

export type BudgetRoutes = {
  Budget: undefined;
  EntryEditor: EditorParams<{ id?: string; date?: string }>;
  Categories: EditorParams;
};

export const budgetScreens: ScreenEntry[] = [];
