import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { Screen } from '../../components/common';
import { usePreferences } from '../../contexts/PreferencesContext';

/** A screen with no blue at its top, where the status bar must stand out against the page. */
export function BareScreen({ children }: { children: ReactNode }) {
  return (
    <Screen>
      <StatusBar style={usePreferences().theme === 'dark' ? 'light' : 'dark'} />
      {children}
    </Screen>
  );
}
