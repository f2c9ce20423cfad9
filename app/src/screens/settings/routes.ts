import type { EditorParams, ScreenEntry } from '../../navigation/types';
import { ChangePasswordScreen } from './ChangePasswordScreen';
import { DeleteDataScreen } from './DeleteDataScreen';
import { FeedbackScreen } from './FeedbackScreen';
import { ProfileEditorScreen } from './ProfileEditorScreen';
import { SettingsScreen } from './SettingsScreen';

export type SettingsRoutes = {
  Settings: undefined;
  ProfileEditor: EditorParams;
  Feedback: EditorParams;
  ChangePassword: undefined;
  DeleteData: undefined;
};

export const settingsScreens: ScreenEntry[] = [
  { kind: 'tab', name: 'Settings', component: SettingsScreen, title: 'common.tabs.Settings' },
  { kind: 'editor', name: 'ProfileEditor', component: ProfileEditorScreen, title: 'settings.profile' },
  { kind: 'editor', name: 'Feedback', component: FeedbackScreen, title: 'settings.links.Feedback' },
  { kind: 'editor', name: 'ChangePassword', component: ChangePasswordScreen, title: 'settings.links.ChangePassword' },
  { kind: 'editor', name: 'DeleteData', component: DeleteDataScreen, title: 'settings.deletion.title' },
];
