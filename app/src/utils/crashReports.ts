import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { anonymousError } from './anonymousError';

type Crashlytics = typeof import('@react-native-firebase/crashlytics');

let record: ((error: Error) => void) | undefined;

/** Does nothing in a build without Firebase's config file, where the native module is not linked. */
export function startCrashReports(): void {
  if (!Constants.expoConfig?.extra?.crashReports?.[Platform.OS]) return;
  try {
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- importing it would load the native module
    const { getCrashlytics, recordError }: Crashlytics = require('@react-native-firebase/crashlytics');
    const crashlytics = getCrashlytics();
    record = (error) => recordError(crashlytics, error);

    // Crashlytics has just made itself the handler of uncaught errors, and would send their messages.
    const sendCrash = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((error, fatal) => sendCrash(__DEV__ ? error : anonymousError(error), fatal));
  } catch (error) {
    console.warn('Crash reports are off.', error);
  }
}

/** Sends a non-fatal error. It never throws and is never waited for: a report that cannot be sent is dropped. */
export function reportError(error: unknown): void {
  if (__DEV__) console.warn(error);
  Promise.resolve()
    .then(() => record?.(anonymousError(error)))
    .catch(() => {});
}
