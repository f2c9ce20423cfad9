import { setImmediate } from 'node:timers/promises';

const SLICE_MS = 2;

/** Await the result often during a long job: every few milliseconds it lets the requests of others be served. */
export function timeSharing(): () => Promise<void> {
  let resumedAt = performance.now();
  return async () => {
    if (performance.now() - resumedAt < SLICE_MS) return;
    await setImmediate();
    resumedAt = performance.now();
  };
}
