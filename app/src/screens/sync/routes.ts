import type { ScreenEntry } from '../../navigation/types';

export type SyncRoutes = {
  NeedsAttention: undefined;
};

export const syncScreens: ScreenEntry[] = [];
