import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Keychain from 'react-native-keychain';
import type { Device } from './types';

declare const process: { env: { EXPO_PUBLIC_SERVER_ADDRESS?: string } };

const service = 'fire-asset-tracker.sign-in';

export const device: Device = {
  defaultAddress: process.env.EXPO_PUBLIC_SERVER_ADDRESS ?? '',
  store: {
    keys: () => AsyncStorage.getAllKeys(),
    read: async (keys) => (await AsyncStorage.multiGet(keys)).map(([, text]) => text ?? undefined),
    write: (entries) => AsyncStorage.multiSet(entries),
    remove: (keys) => AsyncStorage.multiRemove(keys),
  },
  vault: {
    async read() {
      const stored = await Keychain.getGenericPassword({ service });
      return stored ? stored.password : undefined;
    },
    async write(secret) {
      const accessible = Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
      await Keychain.setGenericPassword('sign-in', secret, { service, accessible });
    },
    async clear() {
      await Keychain.resetGenericPassword({ service });
    },
  },
  // A phone runs one copy of the app.
  tabs: { exclusively: (_name, task) => task(), announce: () => undefined, listen: () => () => undefined },
};
