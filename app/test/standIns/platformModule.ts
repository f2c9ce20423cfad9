import type { Platform } from '../../src/services/platform/types';
import { StandInBackend } from './backend';
import { StandInDevice } from './device';
import { StandInMarket } from './market';

/** Takes the place of `src/services/platform` in tests that render the app. */
export const platform = {} as Platform;

/** A new device and an empty server, for the next app that is rendered. */
export function resetStandIns() {
  const market = new StandInMarket();
  const backend = new StandInBackend(market);
  const device = new StandInDevice(backend.connect);
  Object.assign(platform, device.platform());
  return { backend, market, device };
}

resetStandIns();
