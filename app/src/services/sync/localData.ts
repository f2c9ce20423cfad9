import { NO_RECORDS, problem, ProblemError, type RecordSet } from '@fire/core';
import { takeTurns } from '../inTurn';
import { Observable } from '../observable';
import type { Platform } from '../platform/types';
import { rememberLast } from '../rememberLast';
import type { UserStorage } from '../storage/userStorage';
import { itemOfDamaged, itemOfRefused, type AttentionItem } from './attention';
import { isSameRow, sameContent } from './content';
import type { CheckedEdit } from './drafts';
import { afterFix, overlayOf, type Overlay } from './overlay';
import { EditQueue, type QueuedEdit } from './queue';
import { RecordCache } from './recordCache';

export interface LocalState {
  records: RecordSet;
  /** False until a first sync has finished: before that, "no records" means nothing. */
  isLoaded: boolean;
  /** Waiting ones included; snapshots and refused edits not. */
  unsentCount: number;
  waitingCount: number;
  needsAttention: readonly AttentionItem[];
}

const SNAPSHOT_PREFIX = 'snapshot-';

export const isSnapshot = ({ edit }: CheckedEdit) => edit.kind === 'snapshots';

/** One user's stored records and queue, and what screens see of the two. It never calls the server. */
export class LocalData {
  readonly state = new Observable<LocalState>({
    records: NO_RECORDS,
    isLoaded: false,
    unsentCount: 0,
    waitingCount: 0,
    needsAttention: [],
  });
  readonly cache: RecordCache;
  overlay: Overlay = overlayOf(NO_RECORDS, [], NO_RECORDS);
  /** Edits whose editor is still open. It shows their refusal itself. */
  readonly awaited = new Set<string>();
  private readonly queue: EditQueue;
  private readonly inTurn = takeTurns();
  private readonly applyQueue = rememberLast((stored: RecordSet, queue: readonly QueuedEdit[]) =>
    overlayOf(stored, queue, this.overlay.records),
  );

  constructor(
    private readonly platform: Platform,
    private readonly storage: UserStorage,
    private readonly epoch: number,
  ) {
    this.queue = new EditQueue(storage.queue);
    this.cache = new RecordCache(storage.records, platform.newId, () => this.overlay.records);
  }

  /** The queue first: another tab stores an accepted row before it drops the edit, so one of the two is seen. */
  read(): Promise<void> {
    return this.inTurn(async () => {
      await this.queue.read();
      await this.queue.remove(this.queue.entries.filter(({ epoch }) => epoch < this.epoch));
      await this.cache.read();
      this.publish();
    });
  }

  /** `check` sees the records that the edits will join. With `replaces`, its edit of that row stands in for a refused one. */
  enqueue(check: (records: RecordSet) => CheckedEdit[], replaces?: string): Promise<QueuedEdit[]> {
    return this.changeQueue(async () => {
      const refused = this.overlay.refused.find(({ entry }) => entry.id === replaces);
      if (replaces && !refused) throw new ProblemError(problem('alreadyResolved'));
      const checked = check(this.overlay.records);
      const entries = checked.map((edit, index) => this.entryFor(edit, this.queue.nextOrder + index));
      const fix = refused && (entries.find(({ edit }) => isSameRow(edit, refused.entry.edit)) ?? entries[0]);
      if (fix) fix.id = refused.entry.id;
      const { behind = [], needless = [] } = fix ? afterFix(this.overlay, refused, fix) : {};
      const moved = behind.map((entry, index) => ({ ...entry, order: this.queue.nextOrder + entries.length + index }));

      const write = () => this.queue.put([...moved, ...entries]);
      // A snapshot is not worth the records that the app needs offline.
      await this.storage.makingRoom(write, entries.every(isSnapshot) ? [] : undefined);
      await this.queue.remove(needless);
      for (const entry of entries) if (!isSnapshot(entry)) this.awaited.add(entry.id);
      return entries;
    });
  }

  /** Does nothing if the edit has been replaced or discarded meanwhile. */
  amend(entry: QueuedEdit, change: Partial<QueuedEdit>): Promise<void> {
    return this.changeQueue(async () => {
      if (this.queue.holds(entry)) await this.storage.makingRoom(() => this.queue.put([{ ...entry, ...change }]));
    });
  }

  drop(entries: readonly QueuedEdit[]): Promise<void> {
    return this.changeQueue(() => this.queue.remove(entries.filter((entry) => this.queue.holds(entry))));
  }

  dropDamaged(id: string): Promise<void> {
    return this.changeQueue(() => this.queue.remove(this.queue.damaged.filter((entry) => entry.id === id)));
  }

  publish() {
    const { replica } = this.cache;
    this.overlay = this.applyQueue(replica.records, this.queue.entries);
    const { records, sendable, waiting, refused } = this.overlay;
    const before = this.state.get().needsAttention;
    const items = [
      ...refused.filter(({ entry }) => !this.awaited.has(entry.id)).map(itemOfRefused),
      ...this.queue.damaged.filter(({ id }) => !id.startsWith(SNAPSHOT_PREFIX)).map(itemOfDamaged),
    ];
    this.state.update({
      records,
      isLoaded: replica.cursor !== undefined,
      unsentCount: [...sendable, ...waiting].filter((entry) => !isSnapshot(entry)).length,
      waitingCount: waiting.length,
      needsAttention: sameContent(items, before) ? before : items,
    });
  }

  private changeQueue<T>(change: () => Promise<T>): Promise<T> {
    return this.inTurn(async () => {
      const result = await change();
      this.publish();
      this.platform.tabs.announce(this.storage.name);
      return result;
    });
  }

  private entryFor(checked: CheckedEdit, order: number): QueuedEdit {
    const { edit } = checked;
    const editId = this.platform.newId();
    const beneath = this.overlay.sendable.find((entry) => isSameRow(entry.edit, edit));
    const entry: QueuedEdit = {
      ...checked,
      id: isSnapshot(checked) ? SNAPSHOT_PREFIX + edit.id : editId,
      editId,
      order,
      epoch: this.epoch,
      queuedAt: this.platform.now().toISOString(),
      baseRevision: beneath ? beneath.baseRevision : this.cache.replica.revisionOf(edit.kind, edit.id),
    };
    if (edit.kind !== 'snapshots') return entry;
    // A day has one queued snapshot, the latest valuation. It is never stale, so what it was made on is not kept.
    const shown = this.overlay.records.snapshots.get(edit.id);
    const isOutdated = shown && edit.record && shown.valuedAt > edit.record.valuedAt;
    return { ...entry, madeOn: null, edit: isOutdated ? { ...edit, record: shown } : edit };
  }
}
