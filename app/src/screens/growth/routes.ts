import type { ScreenEntry } from '../../navigation/types';

export type GrowthRoutes = {
  Growth: undefined;
};

export const growthScreens: ScreenEntry[] = [];
