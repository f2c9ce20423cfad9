import type { ScreenEntry } from '../../navigation/types';
import { NeedsAttentionScreen } from './NeedsAttentionScreen';

export type SyncRoutes = {
  NeedsAttention: undefined;
};

export const syncScreens: ScreenEntry[] = [
  { kind: 'page', name: 'NeedsAttention', component: NeedsAttentionScreen, title: 'sync.title' },
];
