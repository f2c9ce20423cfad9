import { byDate, type RangeQuery, type Snapshot, withinRange } from '@fire/core';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useByValue, useFetched, type Fetched } from './fetched';
import { useRecords } from './useRecords';
import { useWorkspace } from './useWorkspace';

/** Oldest first. Fetched ones join the stored records, so they are there offline, under any that are queued. */
export function useSnapshots(range: RangeQuery): Fetched<readonly Snapshot[]> {
  const workspace = useWorkspace();
  const asked = useByValue(range);
  const query = useQuery({
    queryKey: ['snapshots', range],
    queryFn: () => workspace.loadSnapshots(range).then(() => true),
  });
  const stored = useRecords('snapshots');
  const snapshots = useMemo(() => withinRange([...stored.values()].sort(byDate), asked), [stored, asked]);
  return useFetched(snapshots, query);
}
