import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { App } from './App';
import { startCrashReports } from './src/utils/crashReports';
import { loadFonts } from './src/utils/loadFonts';

startCrashReports();
loadFonts();
void preventAutoHideAsync();
registerRootComponent(App);
