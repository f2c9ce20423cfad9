import { useLayoutEffect } from 'react';
import { usePreferences } from '../contexts/PreferencesContext';
import { useColors } from './useTheme';

export function useSystemChrome(): void {
  const { theme, language } = usePreferences();
  const { page } = useColors();
  useLayoutEffect(() => {
    document.documentElement.lang = language;
    Object.assign(document.documentElement.style, { colorScheme: theme, backgroundColor: page });
  }, [theme, language, page]);
}
