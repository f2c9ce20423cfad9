import { putChange } from '@fire/core';
import type { ChangesPage, EditAnswer, EditRequest, ListPage, RangeQuery, Snapshot, StoredChange } from '@fire/core';
import type { Api } from './client';

/** A first sync moves megabytes, perhaps over a slow connection. */
const PAGE_TIMEOUT_MS = 60_000;

export function sendEdit(api: Api, body: EditRequest): Promise<EditAnswer> {
  return api.call({ method: 'POST', path: '/edits', body });
}

/** Every page at once, so that half of a cascade is never shown. */
export async function fetchChanges(api: Api, since: number): Promise<ChangesPage> {
  const pages: ChangesPage[] = [];
  let page: ChangesPage | undefined;
  do {
    const query = { since: page?.revision ?? since };
    page = await api.call<ChangesPage>({ path: '/changes', query, timeoutMs: since > 0 ? undefined : PAGE_TIMEOUT_MS });
    pages.push(page);
  } while (page.more);
  return { ...page, changes: pages.flatMap(({ changes }) => [...changes]) };
}

export async function fetchSnapshots(api: Api, range: RangeQuery): Promise<StoredChange[]> {
  const changes: StoredChange[] = [];
  let after: string | undefined;
  do {
    const page = await api.call<ListPage<Snapshot>>({ path: '/snapshots', query: { ...range, after } });
    for (const { userId, revision, ...snapshot } of page.items) {
      changes.push({ ...putChange('snapshots', snapshot), revision });
    }
    after = page.next;
  } while (after);
  return changes;
}
