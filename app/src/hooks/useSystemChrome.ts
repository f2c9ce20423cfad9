import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { Appearance } from 'react-native';
import { usePreferences } from '../contexts/PreferencesContext';
import { useColors } from './useTheme';

/** Makes what the system draws (keyboards, pickers, the window behind the app) follow the chosen theme. */
export function useSystemChrome(): void {
  const { theme } = usePreferences().choices;
  const { page } = useColors();
  useEffect(() => Appearance.setColorScheme(theme === 'auto' ? 'unspecified' : theme), [theme]);
  useEffect(() => void setBackgroundColorAsync(page), [page]);
}
