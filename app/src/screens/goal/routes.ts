import type { EditorParams, ScreenEntry } from '../../navigation/types';

export type GoalRoutes = {
  Goal: undefined;
  GoalEditor: EditorParams;
  Forecast: undefined;
};

export const goalScreens: ScreenEntry[] = [];
