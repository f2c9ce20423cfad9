import { compareText, KINDS, type Edit, type Problem } from '@fire/core';
import { parseStored, type DeviceStore } from '../storage/deviceStore';
import { sameContent } from './content';

export interface QueuedEdit {
  /** Its key on the device. A fix, or a day's next snapshot, takes over the key and so replaces it in one write. */
  id: string;
  /** What the server knows it by. */
  editId: string;
  /** Counted rather than timed, so a wrong clock changes nothing. */
  order: number;
  epoch: number;
  queuedAt: string;
  edit: Edit;
  /** The row as the user saw it before this edit. Null where there was none. */
  madeOn: Edit['record'];
  /** The server's revision of the row when the edit, or the first of those beneath it, was made. */
  baseRevision: number | null;
  /** On the deletion that ends a move: the id under which the row was saved again. */
  movedTo?: string;
  refusal?: Problem;
}

/** What is stored under one of the queue's keys, where that is not an edit. */
export interface DamagedEntry {
  id: string;
  text: string;
}

const isEdit = ({ kind, id, record }: Edit) => kind in KINDS && !!id && (record === null || record.id === id);

function entryUnder(key: string, text: string): QueuedEdit | undefined {
  return parseStored<QueuedEdit>(
    text,
    ({ id, editId, order, epoch, edit }) =>
      id === key && !!editId && Number.isInteger(order) && Number.isInteger(epoch) && !!edit && isEdit(edit),
  );
}

type Keyed = Pick<QueuedEdit, 'id'>;

function without<T extends Keyed>(entries: readonly T[], unwanted: readonly Keyed[]): T[] {
  const ids = new Set(unwanted.map(({ id }) => id));
  return entries.filter(({ id }) => !ids.has(id));
}

/** Edits that the server has not accepted, each under a key of its own. Memory changes only after the disk has. */
export class EditQueue {
  /** In the order in which they were made. */
  entries: readonly QueuedEdit[] = [];
  damaged: readonly DamagedEntry[] = [];

  constructor(private readonly store: DeviceStore) {}

  get nextOrder(): number {
    return (this.entries.at(-1)?.order ?? 0) + 1;
  }

  /** Whether this very edit is still queued, and has not been replaced. */
  holds({ editId }: QueuedEdit): boolean {
    return this.entries.some((entry) => entry.editId === editId);
  }

  /** An unreadable entry is left where it is, and costs none of the others. */
  async read() {
    const keys = await this.store.keys();
    const texts = await this.store.read(keys);
    const stored = keys.flatMap((id, index) => {
      const text = texts[index];
      // Another tab has just removed it.
      return text === undefined ? [] : { id, text, entry: entryUnder(id, text) };
    });
    this.keep(stored.flatMap(({ entry }) => entry ?? []));
    this.damaged = stored.filter(({ entry }) => !entry);
  }

  async put(entries: readonly QueuedEdit[]) {
    await this.store.write(entries.map((entry) => [entry.id, JSON.stringify(entry)]));
    this.keep([...without(this.entries, entries), ...entries]);
    this.damaged = without(this.damaged, entries);
  }

  async remove(entries: readonly Keyed[]) {
    await this.store.remove(entries.map(({ id }) => id));
    this.keep(without(this.entries, entries));
    this.damaged = without(this.damaged, entries);
  }

  /** The list stays the same object while its content is the same, so that it is not applied again. */
  private keep(entries: QueuedEdit[]) {
    entries.sort((a, b) => a.order - b.order || compareText(a.id, b.id));
    if (!sameContent(entries, this.entries)) this.entries = entries;
  }
}
