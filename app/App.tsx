import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ConfirmProvider } from './src/contexts/ConfirmContext';
import { DataProvider } from './src/contexts/DataProvider';
import { PreferencesProvider } from './src/contexts/PreferencesContext';
import { ToastProvider } from './src/contexts/ToastContext';
import { useSystemChrome } from './src/hooks/useSystemChrome';
import { ErrorBoundary } from './src/navigation/ErrorBoundary';
import { SessionGate } from './src/navigation/SessionGate';
import { reportError } from './src/utils/crashReports';

function Screens() {
  useSystemChrome();
  return (
    <ToastProvider>
      <ConfirmProvider>
        <StatusBar style="light" />
        <ErrorBoundary>
          <SessionGate />
        </ErrorBoundary>
      </ConfirmProvider>
    </ToastProvider>
  );
}

/** The data comes first, as the providers below it each wait for an answer before they draw their children. */
export function App() {
  return (
    <DataProvider onError={reportError}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <PreferencesProvider>
            <Screens />
          </PreferencesProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </DataProvider>
  );
}
