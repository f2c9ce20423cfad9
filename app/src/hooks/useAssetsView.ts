import { ALLOCATION_BASES, ASSET_ORDERS, GROUPINGS } from '@fire/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useCallback, useEffect, useState } from 'react';
import { boolean, object, string, type InferType } from 'yup';
import { reportError } from '../utils/crashReports';

const STORAGE_KEY = 'assets-view';

const viewSchema = object({
  grouping: string().oneOf(GROUPINGS).default('account'),
  order: string().oneOf(ASSET_ORDERS).default('own'),
  showsClosed: boolean().default(false),
  allocation: string().oneOf(ALLOCATION_BASES).default('class'),
});

export type AssetsView = InferType<typeof viewSchema>;

export interface ViewControl {
  view: AssetsView;
  changeView: (change: Partial<AssetsView>) => void;
}

const readView = async () => viewSchema.validate(JSON.parse((await AsyncStorage.getItem(STORAGE_KEY)) ?? '{}'));

/** How Assets is grouped and sorted, kept on this device. There is no view until the device has been read. */
export function useAssetsView() {
  const [view, setView] = useState<AssetsView>();
  useEffect(() => {
    readView().then(setView, () => setView(viewSchema.getDefault()));
  }, []);
  const changeView = useCallback(
    (change: Partial<AssetsView>) => {
      const next = viewSchema.cast({ ...view, ...change });
      setView(next);
      AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(next)).catch(reportError);
    },
    [view],
  );
  return { view, changeView };
}
