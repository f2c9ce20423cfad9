import { problem, ProblemError, type Edit, type Problem, type RecordSet } from '@fire/core';
import { attempt, type Outcome } from '../outcome';
import type { Platform } from '../platform/types';
import { isConflict, transactionCountIn } from './conflicts';
import { sameContent } from './content';
import { checkDrafts, type Draft } from './drafts';
import { isSnapshot, type LocalData } from './localData';
import { endsMoveTo, latestEditOf } from './overlay';
import type { QueuedEdit } from './queue';
import type { Syncer } from './syncer';

export type SaveResult = Outcome<{ ids: string[] }>;

export interface SaveOptions {
  /** The needs-attention item that these drafts fix. */
  replaces?: string;
  /** Runs on the records that the drafts will join, and refuses by throwing a ProblemError. */
  precondition?(records: RecordSet): void;
}

const SERVER_WAIT_MS = 1000;

const draftOf = ({ kind, id, record, ...options }: Edit): Draft =>
  record ? { kind, input: record, ...options } : { kind, remove: id, ...options };

/** Everything that a user does to the queue. */
export class Saver {
  constructor(
    private readonly platform: Platform,
    private readonly local: LocalData,
    private readonly syncer: Syncer,
  ) {}

  save(drafts: readonly Draft[], { replaces, precondition }: SaveOptions = {}): Promise<SaveResult> {
    return attempt(async () => {
      const entries = await this.local.enqueue((records) => {
        precondition?.(records);
        return checkDrafts(records, drafts, this.platform);
      }, replaces);
      const awaited = entries.filter((entry) => !isSnapshot(entry));
      try {
        await this.waitForServer(awaited);
        await this.withdrawRefused(awaited, replaces);
      } finally {
        for (const { id } of awaited) this.local.awaited.delete(id);
        this.local.publish();
      }
      return { ids: entries.map(({ edit }) => edit.id) };
    });
  }

  /** Sends a refused edit as it is. After a conflict that is "keep mine": it goes over the other device's version. */
  async retry(id: string): Promise<SaveResult> {
    const refused = this.refused(id);
    if (!refused) return { ok: false, problem: problem('alreadyResolved') };
    const { entry } = refused;
    const edit = latestEditOf(refused);
    const current = this.local.overlay.records[edit.kind].get(edit.id) ?? null;
    if (!isConflict(entry.refusal) && !sameContent(current, entry.madeOn)) {
      return this.refuseAnew(entry, { refusal: problem(current ? 'staleCopy' : 'deletedElsewhere') });
    }
    // "Delete anyway" agrees to the loss of the transactions that the user was told of, and of no others.
    const transactionCount = transactionCountIn(entry.refusal) ?? edit.transactionCount;
    const result = await this.save([draftOf({ ...edit, transactionCount })], { replaces: id });
    if (result.ok || result.problem.code === 'deviceFull') return result;
    return this.refuseAnew(entry, { refusal: result.problem, madeOn: current });
  }

  /**
   * A row that it would have moved stays where it is. Other edits that waited for it are then sent, and each is
   * accepted or needs attention in its turn.
   */
  async discard(id: string): Promise<void> {
    const refused = this.refused(id);
    if (!refused) return this.local.dropDamaged(id);
    const endsOfMove = this.local.overlay.waiting.filter((entry) => endsMoveTo(entry, refused.entry));
    await this.local.drop([...endsOfMove, ...refused.followers, refused.entry]);
    void this.syncer.sync();
  }

  /** The item then shows the reason that stands now, with the choices that go with that. */
  private refuseAnew(entry: QueuedEdit, change: Partial<QueuedEdit> & { refusal: Problem }): Promise<SaveResult> {
    return attempt(async () => {
      await this.local.amend(entry, change);
      throw new ProblemError(change.refusal);
    });
  }

  private refused(id: string) {
    return this.local.overlay.refused.find(({ entry }) => entry.id === id);
  }

  private async waitForServer(entries: readonly QueuedEdit[]) {
    const { online } = this.syncer.connection.get();
    const round = this.syncer.sync();
    if (!online || entries.length === 0) return;
    await new Promise<void>((resolve) => {
      const cancel = this.platform.after(SERVER_WAIT_MS, resolve);
      void round.then(cancel).then(resolve);
    });
  }

  /** A refusal that comes while the editor is open shows there, and leaves nothing new in the queue. */
  private async withdrawRefused(entries: readonly QueuedEdit[], replaces: string | undefined) {
    const isOwn = (entry: QueuedEdit) => entries.some(({ id }) => id === entry.id);
    const { refused, waiting } = this.local.overlay;
    const own = refused.map(({ entry }) => entry).filter(isOwn);
    if (!own[0]) return;
    await this.local.drop([...waiting.filter(isOwn), ...own].filter(({ id }) => id !== replaces));
    throw new ProblemError(own[0].refusal);
  }
}
