import type { ScreenEntry } from '../../navigation/types';
import { GrowthScreen } from './GrowthScreen';

export type GrowthRoutes = {
  Growth: undefined;
};

export const growthScreens: ScreenEntry[] = [
  { kind: 'page', name: 'Growth', component: GrowthScreen, title: 'growth.title' },
];
