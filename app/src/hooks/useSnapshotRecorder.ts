import { fingerprintOf } from '@fire/core';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useMarketStatus } from './useMarket';
import { useLiveValuation } from './useRecordedPoints';
import { useSave } from './useSave';
import { useServer } from './useServer';
import { useSnapshots } from './useSnapshots';
import { useToday } from './useToday';

// Lets an edit's new totals reach the screen first, and makes one write of a burst of changes.
const WRITE_DELAY_MS = 300;

/** Records and prices have been fetched today, or could not be. An app left open overnight fetches them again. */
function useCaughtUp(): boolean {
  const today = useToday();
  const { settled } = useMarketStatus();
  const { refresh } = useServer();
  const [refreshedOn, setRefreshedOn] = useState(today);
  useEffect(() => {
    if (refreshedOn !== today) void refresh().then(() => setRefreshedOn(today));
  }, [refreshedOn, today, refresh]);
  return settled && refreshedOn === today;
}

/** Keeps today's snapshot equal to the live valuation. */
export function useSnapshotRecorder(): void {
  const today = useToday();
  const valuation = useLiveValuation();
  const caughtUp = useCaughtUp();
  const { data, loading } = useSnapshots({ from: today, to: today });
  const { put } = useSave();
  const stored = useMemo(() => data[0] && fingerprintOf(data[0]), [data]);
  // Each valuation is offered once, so two devices that disagree do not overwrite each other for ever.
  const offered = useRef<string>(undefined);

  useEffect(() => {
    if (!valuation || !caughtUp || loading) return;
    const timer = setTimeout(async () => {
      const fingerprint = fingerprintOf(valuation);
      if (fingerprint === offered.current) return;
      offered.current = fingerprint;
      if (fingerprint !== stored && !(await put('snapshots', valuation)).ok) offered.current = undefined;
    }, WRITE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [valuation, caughtUp, loading, stored, put]);
}
