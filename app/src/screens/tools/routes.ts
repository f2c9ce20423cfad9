import type { ScreenEntry } from '../../navigation/types';
import { ToolsScreen } from './ToolsScreen';

export type ToolsRoutes = {
  Tools: undefined;
};

export const toolsScreens: ScreenEntry[] = [
  { kind: 'tab', name: 'Tools', component: ToolsScreen, title: 'common.tabs.Tools' },
];
