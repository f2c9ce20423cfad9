import type { EditAnswer, EditRequest } from '@fire/core';
import { expect } from 'vitest';

/** An edit that the app took in, and what became of it. */
export interface Intent {
  edit: any;
  epoch: number;
  /** The mark of the version that the user was looking at when they made it. */
  openedOn: string | undefined;
  /** The user was told that it was saved, or that it was refused. Undefined where the app died first. */
  told?: 'saved' | 'refused';
  /** The user saw it under Needs attention and fixed or discarded it. */
  resolved?: boolean;
  /** Another device deleted the row while this deletion of it was queued. */
  overtaken?: boolean;
  /** The revision of its row in each answer that accepted it. */
  revisions: Set<number | undefined>;
}

/** Every record that the simulated user types carries a text that no other has. */
export function markOf(record: any): string | undefined {
  return record ? String(record.note ?? record.memo ?? record.name ?? record.targetAmount ?? record.price) : undefined;
}

/** Watches every answer to an edit, lost ones too, and so knows each version that each row has had. */
export class ServerLog {
  epoch = 0;
  readonly intents = new Map<string, Intent>();
  readonly appliedMarks = new Set<string | undefined>();
  private readonly rows = new Map<string, { revision: number; mark: string | undefined }>();

  dataDeleted() {
    this.epoch += 1;
    this.rows.clear();
    this.appliedMarks.clear();
  }

  accepted({ editId, kind, id, record }: EditRequest, { changes }: EditAnswer) {
    const intent = this.intents.get(editId);
    const own = changes.find((change) => change.kind === kind && change.id === id);
    const before = this.rows.get(`${kind}/${id}`);
    if (intent) {
      expect(intent.epoch, 'an edit from before the deletion was applied').toBe(this.epoch);
      intent.revisions.add(own?.revision);
      const isFirstEffect = own && own.revision > (before?.revision ?? 0);
      // An edit may also stand on an earlier one of the same device that the server never took.
      const stoodOnAccepted = intent.openedOn === undefined || this.appliedMarks.has(intent.openedOn);
      if (isFirstEffect && stoodOnAccepted && kind !== 'profile' && (record || before?.mark)) {
        expect(before?.mark, `${kind}/${id} was overwritten or revived unseen`).toBe(intent.openedOn);
      }
    }
    for (const change of changes) {
      const key = `${change.kind}/${change.id}`;
      if (change.revision <= (this.rows.get(key)?.revision ?? 0)) continue;
      this.rows.set(key, { revision: change.revision, mark: markOf(change.record) });
      this.appliedMarks.add(markOf(change.record));
      for (const other of change.record ? [] : this.intents.values()) {
        if (!other.edit.record && `${other.edit.kind}/${other.edit.id}` === key) other.overtaken = true;
      }
    }
  }
}
