import type { PastImport } from '@fire/core';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { fetchPastImports, undoImport } from '../services/api/files';
import { attempt } from '../services/outcome';
import { useFetched } from './fetched';
import { useServer } from './useServer';

const KEY = ['imports'];
const NONE: readonly PastImport[] = [];

export function usePastImports() {
  const { api } = useServer();
  const query = useQuery({ queryKey: KEY, queryFn: () => fetchPastImports(api), staleTime: 0, gcTime: 0 });
  return useFetched(query.data ?? NONE, query);
}

export function useUndoImport() {
  const { api, sync, refresh } = useServer();
  const queries = useQueryClient();
  return useCallback(
    async (id: string) => {
      // A sell that is still queued may depend on the import.
      await sync();
      const outcome = await attempt(() => undoImport(api, id));
      await Promise.all([refresh(), queries.invalidateQueries({ queryKey: KEY })]);
      return outcome;
    },
    [api, sync, refresh, queries],
  );
}
