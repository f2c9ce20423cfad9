import type { EditorParams, ScreenEntry } from '../../navigation/types';

export type SettingsRoutes = {
  Settings: undefined;
  ProfileEditor: EditorParams;
  Feedback: EditorParams;
  ChangePassword: undefined;
  DeleteData: undefined;
};

export const settingsScreens: ScreenEntry[] = [];
