import type { ScreenEntry } from '../../navigation/types';
import { HomeScreen } from './HomeScreen';

export type HomeRoutes = {
  Home: undefined;
};

export const homeScreens: ScreenEntry[] = [
  { kind: 'tab', name: 'Home', component: HomeScreen, title: 'common.tabs.Home', ownHeader: true },
];
