import { problem, type Edit, type Problem } from '@fire/core';
import { isConflict } from './conflicts';
import { latestEditOf, type RefusedEdit } from './overlay';
import type { DamagedEntry } from './queue';

export interface RefusedItem {
  /** An editor's `fixEditId`. */
  id: string;
  /** The user's latest version of the row. */
  edit: Edit;
  madeOn: Edit['record'];
  problem: Problem;
  isConflict: boolean;
  queuedAt: string;
}

export interface DamagedItem extends DamagedEntry {
  problem: Problem;
}

export type AttentionItem = RefusedItem | DamagedItem;

export function itemOfRefused(refused: RefusedEdit): RefusedItem {
  const { id, madeOn, refusal, queuedAt } = refused.entry;
  return { id, edit: latestEditOf(refused), madeOn, problem: refusal, isConflict: isConflict(refusal), queuedAt };
}

export function itemOfDamaged({ id, text }: DamagedEntry): DamagedItem {
  return { id, text, problem: problem('damagedEdit') };
}
