import type { ScreenEntry } from '../../navigation/types';

export type HomeRoutes = {
  Home: undefined;
};

export const homeScreens: ScreenEntry[] = [];
