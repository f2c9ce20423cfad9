import AsyncStorage from '@react-native-async-storage/async-storage';
import { useCallback, useEffect, useState } from 'react';
import type { AnyObjectSchema, InferType } from 'yup';
import { reportError } from '../utils/crashReports';

/**
 * Choices kept on this device, whoever is signed in. There are none until the device has been read. A change applies at
 * once, and resolves to whether it was also stored.
 */
export function useDeviceSettings<Schema extends AnyObjectSchema>(key: string, schema: Schema) {
  const [settings, setSettings] = useState<InferType<Schema>>();
  useEffect(() => {
    AsyncStorage.getItem(key)
      .then((text) => schema.validateSync(JSON.parse(text ?? '{}')))
      .then(setSettings, () => setSettings(schema.getDefault()));
  }, [key, schema]);
  const change = useCallback(
    (changed: Partial<InferType<Schema>>) => {
      const next = schema.cast({ ...settings, ...changed });
      setSettings(next);
      return AsyncStorage.setItem(key, JSON.stringify(next)).then(
        () => true,
        (error) => {
          reportError(error);
          return false;
        },
      );
    },
    [key, schema, settings],
  );
  return [settings, change] as const;
}
