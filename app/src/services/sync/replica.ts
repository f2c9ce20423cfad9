import { applyChanges, KIND_NAMES, NO_RECORDS, type Kind, type RecordSet, type StoredChange } from '@fire/core';
import { reusing } from './content';

/** Feedback is only ever sent. */
const KEPT_KINDS = KIND_NAMES.filter((kind) => kind !== 'feedback');

const noRevisions = () => new Map(KEPT_KINDS.map((kind) => [kind as Kind, new Map<string, number>()]));

/** The server's records as far as this device has heard. Of two versions of a row, the higher revision stands. */
export class Replica {
  records = NO_RECORDS;
  /** Every change up to this revision is here. Undefined until the first sync has finished. */
  cursor: number | undefined;
  /** The highest revision of a synced row. An answer to an edit can take it past the cursor. */
  newestRevision = 0;
  private revisions = noRevisions();

  /** Of the row or its tombstone. Null for a row that the server never had. */
  revisionOf(kind: Kind, id: string): number | null {
    return this.revisions.get(kind)?.get(id) ?? null;
  }

  /** Returns the changes that were news. Their order, and repeats, make no difference. */
  merge(changes: Iterable<StoredChange>, shown: RecordSet): StoredChange[] {
    const news: StoredChange[] = [];
    for (const change of changes) {
      const revisions = this.revisions.get(change.kind);
      if (!revisions || change.revision <= (revisions.get(change.id) ?? -1)) continue;
      revisions.set(change.id, change.revision);
      if (change.kind !== 'snapshots') this.newestRevision = Math.max(this.newestRevision, change.revision);
      news.push(reusing(shown, change));
    }
    if (news.length > 0) this.records = applyChanges(this.records, news);
    return news;
  }

  /** Every row and tombstone. */
  rows(): StoredChange[] {
    return [...this.revisions].flatMap(([kind, revisions]) =>
      [...revisions].map(
        ([id, revision]) => ({ kind, id, revision, record: this.records[kind].get(id) ?? null }) as StoredChange,
      ),
    );
  }

  reset() {
    this.records = NO_RECORDS;
    this.cursor = undefined;
    this.newestRevision = 0;
    this.revisions = noRevisions();
  }
}
