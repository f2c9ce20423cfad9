import { ALLOCATION_BASES, ASSET_ORDERS, GROUPINGS } from '@fire/core';
import { boolean, object, string, type InferType } from 'yup';
import { useDeviceSettings } from './useDeviceSettings';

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

/** How Assets is grouped and sorted. */
export function useAssetsView() {
  const [view, changeView] = useDeviceSettings('assets-view', viewSchema);
  return { view, changeView };
}
