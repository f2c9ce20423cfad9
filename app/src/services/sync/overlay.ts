import { effectsOf, KIND_NAMES, refusalOf } from '@fire/core';
import type { Edit, Kind, Problem, RecordChange, RecordSet, RecordTypes } from '@fire/core';
import { isSameRow, reusing, sameContent } from './content';
import type { QueuedEdit } from './queue';

/** A refused edit, with the later edits of the same row that were made on top of it. */
export interface RefusedEdit {
  entry: QueuedEdit & { refusal: Problem };
  followers: QueuedEdit[];
}

export interface Overlay {
  /** What screens show: the stored records with the sendable edits applied. */
  records: RecordSet;
  sendable: QueuedEdit[];
  refused: RefusedEdit[];
  /** Edits that depend on a refused one, followers included. */
  waiting: QueuedEdit[];
}

/** Copies a kind's map once, however many edits touch it. */
class WorkingCopy {
  readonly records: { -readonly [K in Kind]: RecordSet[K] };
  private readonly copies = new Map<Kind, Map<string, RecordTypes[Kind]>>();

  constructor(
    original: RecordSet,
    private readonly shown: RecordSet,
  ) {
    this.records = { ...original };
  }

  apply(edit: Edit) {
    for (const change of effectsOf(this.records, edit)) this.set(reusing(this.shown, change));
  }

  private set({ kind, id, record }: RecordChange) {
    const rows = this.copies.get(kind) ?? new Map<string, RecordTypes[Kind]>(this.records[kind]);
    this.copies.set(kind, rows);
    Object.assign(this.records, { [kind]: rows });
    if (record) rows.set(id, record);
    else rows.delete(id);
  }
}

function sameRows(a: ReadonlyMap<string, unknown>, b: ReadonlyMap<string, unknown>): boolean {
  if (a === b) return true;
  if (a.size !== b.size) return false;
  for (const [id, record] of a) if (b.get(id) !== record) return false;
  return true;
}

/** An edit that moves from the queue to the stored records changes nothing on screen, so it keeps the maps. */
function keepingUnchanged(records: RecordSet, shown: RecordSet): RecordSet {
  const changed = KIND_NAMES.filter((kind) => !sameRows(records[kind], shown[kind]));
  return changed.length === 0
    ? shown
    : { ...shown, ...Object.fromEntries(changed.map((kind) => [kind, records[kind]])) };
}

export const latestEditOf = ({ entry, followers }: RefusedEdit): Edit => (followers.at(-1) ?? entry).edit;

/** Whether `entry` deletes a row only because `saved` stores it under another id. */
export const endsMoveTo = (entry: QueuedEdit, saved: QueuedEdit) =>
  entry.edit.kind === saved.edit.kind && entry.movedTo === saved.edit.id;

/** Of the waiting edits, those that go behind a refused edit's fix, and those that the fix makes needless. */
export function afterFix({ waiting }: Overlay, { entry: refused, followers }: RefusedEdit, fix: QueuedEdit) {
  const isMovedBack = (entry: QueuedEdit) => endsMoveTo(entry, refused) && isSameRow(entry.edit, fix.edit);
  const needless = [...followers, ...waiting.filter(isMovedBack)];
  const behind = waiting
    .filter((entry) => !needless.includes(entry))
    .map((entry) => (endsMoveTo(entry, refused) ? { ...entry, movedTo: fix.edit.id } : entry));
  return { behind, needless };
}

/**
 * An edit waits if it was made on a held edit's row, if it ends a held edit's move, or if it can stand only with the
 * held edits in place.
 */
export function overlayOf(stored: RecordSet, queue: readonly QueuedEdit[], shown: RecordSet): Overlay {
  const applied = new WorkingCopy(stored, shown);
  const overlay: Omit<Overlay, 'records'> = { sendable: [], refused: [], waiting: [] };
  const withHeld = queue.some(({ refusal }) => refusal) ? new WorkingCopy(stored, shown) : undefined;

  for (const entry of queue) {
    const { edit, refusal, madeOn } = entry;
    const isMadeOn = (held: Edit) => isSameRow(held, edit) && sameContent(held.record, madeOn);
    const needsHeld = (records: RecordSet) =>
      overlay.refused.some((held) => endsMoveTo(entry, held.entry)) ||
      overlay.waiting.some((held) => isMadeOn(held.edit) || endsMoveTo(entry, held)) ||
      (refusalOf(applied.records, edit) !== undefined && refusalOf(records, edit) === undefined);
    const leader = overlay.refused.find((refused) => isMadeOn(latestEditOf(refused)));

    if (refusal) overlay.refused.push({ entry: { ...entry, refusal }, followers: [] });
    else if (leader || (withHeld && overlay.refused.length > 0 && needsHeld(withHeld.records))) {
      leader?.followers.push(entry);
      overlay.waiting.push(entry);
    } else {
      overlay.sendable.push(entry);
      applied.apply(edit);
    }
    withHeld?.apply(edit);
  }
  return { ...overlay, records: keepingUnchanged(applied.records, shown) };
}
