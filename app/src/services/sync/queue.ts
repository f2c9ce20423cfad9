import { compareText, KINDS, type Edit, type Problem } from '@fire/core';
import { parseStored, type DeviceStore } from '../storage/deviceStore';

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
  refusal?: Problem;
}

const isSound = ({ id, editId, order, edit }: Partial<QueuedEdit>) =>
  !!id && !!editId && Number.isInteger(order) && !!edit?.id && edit.kind in KINDS && edit.record !== undefined;

/** Edits that the server has not accepted, each under a key of its own. Memory changes only after the disk has. */
export class EditQueue {
  /** In the order in which they were made. */
  entries: readonly QueuedEdit[] = [];

  constructor(private readonly store: DeviceStore) {}

  get nextOrder(): number {
    return (this.entries.at(-1)?.order ?? 0) + 1;
  }

  /** Whether this very edit is still queued, and has not been replaced. */
  holds({ editId }: QueuedEdit): boolean {
    return this.entries.some((entry) => entry.editId === editId);
  }

  /** One unreadable entry is left where it is, and costs none of the others. */
  async read() {
    const texts = await this.store.read(await this.store.keys());
    this.keep(texts.flatMap((text) => parseStored<QueuedEdit>(text, isSound) ?? []));
  }

  async put(entries: readonly QueuedEdit[]) {
    await this.store.write(entries.map((entry) => [entry.id, JSON.stringify(entry)]));
    this.keep([...this.without(entries), ...entries]);
  }

  async remove(entries: readonly QueuedEdit[]) {
    await this.store.remove(entries.map(({ id }) => id));
    this.keep(this.without(entries));
  }

  private without(entries: readonly QueuedEdit[]): QueuedEdit[] {
    const ids = new Set(entries.map(({ id }) => id));
    return this.entries.filter(({ id }) => !ids.has(id));
  }

  private keep(entries: QueuedEdit[]) {
    this.entries = entries.sort((a, b) => a.order - b.order || compareText(a.id, b.id));
  }
}
