import { GROWTH_VIEWS } from '@fire/core';
import { boolean, object, string, type InferType } from 'yup';
import { useDeviceSettings } from './useDeviceSettings';

const optionsSchema = object({
  view: string().oneOf(GROWTH_VIEWS).default('daily'),
  estimating: boolean().default(false),
  /** For the monthly view with the estimate. */
  sinceFirstTrade: boolean().default(true),
});

export type GrowthOptions = InferType<typeof optionsSchema>;

export const useGrowthOptions = () => useDeviceSettings('growth-view', optionsSchema);
