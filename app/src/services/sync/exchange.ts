import { problem, ProblemError, type Problem, type StoredChange } from '@fire/core';
import { ApiError, type Api } from '../api/client';
import { fetchChanges, sendEdit } from '../api/records';
import type { Platform } from '../platform/types';
import { isStaleRefusal } from './conflicts';
import { sameContent } from './content';
import { isSnapshot, type LocalData } from './localData';
import type { QueuedEdit } from './queue';

/** One round with the server: fetch what changed, then send the queue in order. */
export class Exchange {
  constructor(
    private readonly platform: Pick<Platform, 'newId'>,
    private readonly api: Api,
    private readonly local: LocalData,
    private readonly epoch: number,
  ) {}

  /** Throws at the first failure that a later round may get past. Only one tab may run it at a time. */
  async run() {
    await this.local.read();
    await this.pull();
    for (let entry = this.next(); entry; entry = this.next()) await this.push(entry);
  }

  private next(): QueuedEdit | undefined {
    const { sendable } = this.local.overlay;
    return sendable.find((entry) => !isSnapshot(entry)) ?? sendable[0];
  }

  private async pull() {
    const { cache } = this.local;
    const { cursor = 0, newestRevision } = cache.replica;
    let page = await fetchChanges(this.api, cursor);
    const wasRestoredFromBackup = page.revision < Math.max(cursor, newestRevision);
    if (wasRestoredFromBackup) page = await fetchChanges(this.api, 0);
    if (page.epoch !== this.epoch)
      throw new ProblemError(problem(page.epoch > this.epoch ? 'dataDeleted' : 'notSignedIn'));
    if (wasRestoredFromBackup) cache.reset();
    cache.replica.cursor = page.revision;
    await this.take(page.changes);
  }

  private async take(changes: readonly StoredChange[]) {
    this.local.cache.merge(changes);
    this.local.publish();
    // The records can be fetched again, so a device with no room for them still syncs.
    await this.local.cache.write().catch(() => undefined);
  }

  private async push(entry: QueuedEdit) {
    const baseRevision = this.baseRevisionFor(entry);
    try {
      const answer = await sendEdit(this.api, { ...entry.edit, editId: entry.editId, epoch: this.epoch, baseRevision });
      await this.take(answer.changes);
      await this.local.drop([entry]);
    } catch (error) {
      if (!(error instanceof ApiError && error.isRefusal) || error.problem.code === 'dataDeleted') throw error;
      await this.settleRefusal(entry, error.problem, baseRevision);
    }
  }

  /**
   * While the stored row reads as it did when the edit was made, the edit is not stale, whatever the revision has
   * become. That carries it over this user's own earlier edits and their cascades, and over nobody else's.
   */
  private baseRevisionFor({ edit: { kind, id }, madeOn, baseRevision }: QueuedEdit): number | null {
    const { replica } = this.local.cache;
    return sameContent(replica.records[kind].get(id), madeOn) ? replica.revisionOf(kind, id) : baseRevision;
  }

  private async settleRefusal(entry: QueuedEdit, refusal: Problem, sentBase: number | null) {
    if (isSnapshot(entry)) return this.local.drop([entry]);
    if (isStaleRefusal(refusal)) {
      await this.pull();
      const { replica } = this.local.cache;
      const { kind, id, record } = entry.edit;
      const stored = replica.records[kind].get(id);
      if (sameContent(stored, record)) return this.local.drop([entry]);
      if (sameContent(stored, entry.madeOn) && replica.revisionOf(kind, id) !== sentBase) {
        return this.local.amend(entry, { editId: this.platform.newId() });
      }
    }
    await this.local.amend(entry, { refusal });
  }
}
