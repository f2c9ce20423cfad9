import type { EditorParams, ScreenEntry } from '../../navigation/types';
import { BudgetScreen } from './BudgetScreen';
import { CategoriesScreen } from './CategoriesScreen';
import { CategoryEditorScreen } from './CategoryEditorScreen';
import { EntryEditorScreen } from './EntryEditorScreen';

export type BudgetRoutes = {
  Budget: undefined;
  EntryEditor: EditorParams<{ id?: string; date?: string }>;
  Categories: undefined;
  CategoryEditor: EditorParams<{ id?: string; kind?: string }>;
};

export const budgetScreens: ScreenEntry[] = [
  { kind: 'tab', name: 'Budget', component: BudgetScreen, title: 'common.tabs.Budget' },
  { kind: 'editor', name: 'EntryEditor', component: EntryEditorScreen, title: 'budget.entry.add' },
  { kind: 'page', name: 'Categories', component: CategoriesScreen, title: 'budget.categories.title' },
  { kind: 'editor', name: 'CategoryEditor', component: CategoryEditorScreen, title: 'budget.categories.add' },
];
