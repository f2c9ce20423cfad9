import type { EditorParams, ScreenEntry } from '../../navigation/types';
import { DividendCalendarScreen } from './DividendCalendarScreen';
import { DividendEditorScreen } from './DividendEditorScreen';

export type DividendsRoutes = {
  DividendCalendar: { date?: string } | undefined;
  /** `date` is the ex-date. Where the user already typed a dividend for both, it is edited. */
  DividendEditor: EditorParams<{ symbol?: string; date?: string }>;
};

export const dividendsScreens: ScreenEntry[] = [
  { kind: 'page', name: 'DividendCalendar', component: DividendCalendarScreen, title: 'dividends.title' },
  { kind: 'editor', name: 'DividendEditor', component: DividendEditorScreen, title: 'dividends.editor.add' },
];
