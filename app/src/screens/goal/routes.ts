import type { EditorParams, ScreenEntry } from '../../navigation/types';
import { ForecastScreen } from './ForecastScreen';
import { GoalEditorScreen } from './GoalEditorScreen';
import { GoalScreen } from './GoalScreen';

export type GoalRoutes = {
  Goal: undefined;
  GoalEditor: EditorParams;
  Forecast: undefined;
};

export const goalScreens: ScreenEntry[] = [
  { kind: 'page', name: 'Goal', component: GoalScreen, title: 'goal.title' },
  { kind: 'editor', name: 'GoalEditor', component: GoalEditorScreen, title: 'goal.editor.title' },
  { kind: 'page', name: 'Forecast', component: ForecastScreen, title: 'goal.forecast.title' },
];
