import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { QueryClient } from '@tanstack/react-query';
import { persistQueryClientRestore, persistQueryClientSave } from '@tanstack/react-query-persist-client';
import type { PersistedClient } from '@tanstack/react-query-persist-client';
import type { DeviceStore } from '../storage/deviceStore';
import { KEPT } from './queries';

/** Android cannot read back a value over 2 MB. */
const MOST_CHARACTERS = 900_000;
const DIVIDEND_ANSWERS = 6;
const BY_IMPORTANCE: unknown[] = ['latest', 'names', 'dividends', 'rateHistory'];

type StoredQuery = PersistedClient['clientState']['queries'][number];

const importance = ({ queryKey }: StoredQuery) => BY_IMPORTANCE.indexOf(queryKey[0]);

/** As much as fits, the most needed first. An answer is kept as an answer even if its refresh has since failed. */
function serialize({ clientState, ...client }: PersistedClient): string {
  let room = MOST_CHARACTERS;
  let dividendAnswers = 0;
  const queries = clientState.queries
    .sort((a, b) => importance(a) - importance(b) || b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .filter(({ queryKey }) => queryKey[0] !== 'dividends' || ++dividendAnswers <= DIVIDEND_ANSWERS)
    .map(({ promise, state, ...query }) => ({
      ...query,
      state: { ...state, status: 'success', error: null, fetchFailureReason: null },
    }))
    .filter((query) => (room -= JSON.stringify(query).length) > 0);
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

/** Restores the market data, however old, and stores each new answer. Resolves to the way to stop. */
export async function keepOnDevice(queryClient: QueryClient, store: DeviceStore): Promise<() => void> {
  const persister = createAsyncStoragePersister({
    key: 'queries',
    throttleTime: 0,
    serialize,
    storage: {
      getItem: async (key) => (await store.read([key]))[0],
      setItem: (key, text) => store.write([[key, text]]),
      removeItem: (key) => store.remove([key]),
    },
  });
  const hydrateOptions = { defaultOptions: { queries: KEPT } };
  // A damaged cache has been removed by the time that this rejects, and is simply fetched again.
  await persistQueryClientRestore({ queryClient, persister, maxAge: Infinity, hydrateOptions }).catch(() => undefined);

  return queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'success' || event.query.gcTime !== KEPT.gcTime) return;
    void persistQueryClientSave({
      queryClient,
      persister,
      dehydrateOptions: {
        shouldDehydrateQuery: ({ gcTime, state }) => gcTime === KEPT.gcTime && state.data !== undefined,
      },
    });
  });
}
