import { applyChanges, effectsOf, KINDS, localDayOf, normaliseSymbol, ownChange, parseRecord } from '@fire/core';
import { ProblemError, refusalOf, transactionsOfAccount, wellKnownInstrument, withDefaults } from '@fire/core';
import type { Edit, Kind, RecordSet } from '@fire/core';
import type { Platform } from '../platform/types';
import type { QueuedEdit } from './queue';

export type RemovalOptions = Pick<Edit, 'reassignTo' | 'transactionCount'>;

/** What a screen asks for: a form's values, or the id of a row to delete. */
export type Draft =
  | ({ kind: Kind; input: object } & Pick<Edit, 'withHolding'>)
  | ({ kind: Kind; remove: string } & RemovalOptions & Pick<QueuedEdit, 'movedTo'>);

export type CheckedEdit = Pick<QueuedEdit, 'edit' | 'madeOn' | 'movedTo'>;

type Surroundings = Pick<Platform, 'now' | 'newId'>;

/** Throws a ProblemError where a field is invalid. */
export function editOfDraft(records: RecordSet, draft: Draft, { now, newId }: Surroundings): Edit {
  const { kind } = draft;
  if ('remove' in draft) {
    const { remove: id, reassignTo } = draft;
    const seenCount = kind === 'accounts' ? transactionsOfAccount(records, id).length : undefined;
    return { kind, id, record: null, reassignTo, transactionCount: draft.transactionCount ?? seenCount };
  }
  const input: Record<string, unknown> = { ...draft.input };
  if (!KINDS[kind].naturalId) input.id ||= newId();
  const instrument = typeof input.symbol === 'string' ? wellKnownInstrument(normaliseSymbol(input.symbol)) : undefined;
  const filled = withDefaults(kind, input, { records, now: now(), instrument });
  const record = parseRecord(kind, filled, { latestDay: localDayOf(now()) });
  return { ...ownChange(records, { kind, id: record.id, record } as Edit), withHolding: draft.withHolding };
}

/** Checks each draft on top of those before it. Throws a ProblemError at the first that cannot stand. */
export function checkDrafts(shown: RecordSet, drafts: readonly Draft[], surroundings: Surroundings): CheckedEdit[] {
  let records = shown;
  return drafts.map((draft, index) => {
    const edit = editOfDraft(records, draft, surroundings);
    const refusal = refusalOf(records, edit);
    if (refusal) throw new ProblemError(refusal);
    const madeOn = records[edit.kind].get(edit.id) ?? null;
    if (index < drafts.length - 1) records = applyChanges(records, effectsOf(records, edit));
    return { edit, madeOn, movedTo: 'remove' in draft ? draft.movedTo : undefined };
  });
}
