import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ConfirmProvider } from './src/contexts/ConfirmContext';
import { PreferencesProvider } from './src/contexts/PreferencesContext';
import { ToastProvider } from './src/contexts/ToastContext';
import { Navigation } from './src/navigation/Navigation';
import { loadFonts } from './src/utils/loadFonts';

loadFonts();

export function App() {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <PreferencesProvider>
          <StatusBar style="light" />
          <ToastProvider>
            <ConfirmProvider>
              <Navigation />
            </ConfirmProvider>
          </ToastProvider>
        </PreferencesProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
