import { applyChanges, effectsOf, invalidFields, latestDayOnEarth, normaliseSymbol, parseRecord } from '@fire/core';
import { NO_RECORDS, problem, ProblemError, putChange, recordsNeededFor, refusalOf } from '@fire/core';
import { stalenessOf, withDefaults } from '@fire/core';
import type { Edit, EditAnswer, Kind, Problem, RecordQuery, RecordSet } from '@fire/core';
import type { User } from '../auth/sessions';
import { compiledOnce } from '../db/compiledOnce';
import { refuse } from '../http/errors';
import { findInstruments } from '../market/instruments';
import type { Services } from '../services';
import { readRecords, readRow } from './read';
import { withUserLock, type LockedUser } from './userLock';

/** An edit as it arrives: `input` is unchecked and may lack whatever has a default. Null deletes. */
export interface EditInput extends Pick<Edit, 'reassignTo' | 'transactionCount' | 'withHolding'> {
  kind: Kind;
  id: string;
  input: Record<string, unknown> | null;
  editId?: string;
  epoch?: number;
  baseRevision?: number | null;
}

type Outcome = { answer: EditAnswer } | { refusal: Problem };

/** Gathers a part of the user's records, reading no query twice. */
function recordGatherer({ trx, userId }: LockedUser) {
  const asked = new Set<string>();
  let records = NO_RECORDS;
  return async (queries: RecordQuery[]): Promise<RecordSet> => {
    for (const query of queries) {
      const key = JSON.stringify([query.kind, query.where?.field, [...new Set(query.where?.values)]]);
      if (asked.has(key)) continue;
      asked.add(key);
      const found = await readRecords(trx, userId, query);
      records = applyChanges(
        records,
        found.map((record) => putChange(query.kind, record)),
      );
    }
    return records;
  };
}

type Gather = ReturnType<typeof recordGatherer>;

const needsDirectory = (input: Record<string, unknown>) => !input.currency || !input.assetClass;

function queriesForDefaults(kind: Kind, input: Record<string, unknown>, symbols: string[]): RecordQuery[] {
  const queries: RecordQuery[] = [{ kind: 'transactions', where: { field: 'symbol', values: symbols } }];
  if (!input.currency) queries.push({ kind: kind === 'transactions' ? 'accounts' : 'profile' });
  if (needsDirectory(input)) queries.push({ kind: 'own-instruments', where: { field: 'id', values: symbols } });
  return queries;
}

const isUuid = (id: string) => /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i.test(id);

async function parseEdit({ trx, userId }: LockedUser, request: EditInput, gather: Gather, now: Date): Promise<Edit> {
  const { kind, id, input, reassignTo, transactionCount, withHolding } = request;
  if (!input) return { kind, id, record: null, reassignTo, transactionCount };

  // PostgreSQL cannot even look for a NUL. Parsing refuses it below.
  const symbols =
    typeof input.symbol === 'string' && !input.symbol.includes('\0') ? [normaliseSymbol(input.symbol)] : [];
  const records = await gather(queriesForDefaults(kind, input, symbols));
  const [instrument] = needsDirectory(input) ? (await findInstruments(trx, userId, symbols)).values() : [];
  const filled = withDefaults(kind, { ...input, id }, { records, now, instrument });
  const record = parseRecord(kind, filled, { latestDay: latestDayOnEarth(now) });

  // Where the content decides the id, a made-up one gives way to it. One that names another row is a mistake.
  if (record.id !== id && !isUuid(id)) {
    throw new ProblemError(invalidFields({ id: problem('idDiffers', { id: record.id }) }));
  }
  return { kind, id: record.id, record, withHolding } as Edit;
}

/** Throws any refusal before it writes anything. */
async function checkAndWrite(locked: LockedUser, request: EditInput, now: Date): Promise<EditAnswer> {
  const gather = recordGatherer(locked);
  const edit = await parseEdit(locked, request, gather, now);
  const stored = await readRow(locked.trx, locked.userId, edit.kind, edit.id);
  const unchanged = { changes: stored ? [stored] : [] };

  const stale = stalenessOf(edit, request.baseRevision, stored && { ...stored, deleted: !stored.record });
  if (stale) throw new ProblemError(stale);
  if (!edit.record && !stored?.record) return unchanged;

  const records = applyChanges(await gather(recordsNeededFor(edit, stored?.record ?? undefined)), unchanged.changes);
  const refusal = refusalOf(records, edit);
  if (refusal) throw new ProblemError(refusal);
  const effects = effectsOf(records, edit);
  return effects.length > 0 ? { changes: await locked.write(effects, records) } : unchanged;
}

async function outcomeOf(locked: LockedUser, request: EditInput, now: Date): Promise<Outcome> {
  try {
    return { answer: await checkAndWrite(locked, request, now) };
  } catch (error) {
    if (error instanceof ProblemError) return { refusal: error.problem };
    throw error;
  }
}

const findReceipt = compiledOnce((db, userId: string, editId: string) =>
  db.selectFrom('receipts').select('outcome').where('userId', '=', userId).where('editId', '=', editId),
);

const keepReceipt = compiledOnce((db, userId: string, editId: string, outcome: string, createdAt: string) =>
  db
    .insertInto('receipts')
    .values({ userId, editId, outcome, createdAt })
    .onConflict((conflict) => conflict.doNothing())
    .returning('editId'),
);

/** Thrown to undo whatever an edit did the second time. Repeats are rare, so no edit pays for looking first. */
class Repeated {
  constructor(readonly first: Outcome) {}
}

/** A refusal gets a receipt too: a delayed copy of an edit that the user has seen refused must not apply later. */
async function outcomeOnce(locked: LockedUser, editId: string, request: EditInput, now: Date): Promise<Outcome> {
  const { trx, userId } = locked;
  const outcome = await outcomeOf(locked, request, now);
  const [kept] = await keepReceipt(trx, userId, editId, JSON.stringify(outcome), now.toISOString());
  if (kept) return outcome;
  const [receipt] = await findReceipt(trx, userId, editId);
  throw new Repeated(JSON.parse(receipt!.outcome) as Outcome);
}

/** The one path by which a single record of any kind is written or deleted. */
export async function applyEdit({ db, now }: Services, user: User, request: EditInput): Promise<EditAnswer> {
  const { editId, epoch = user.epoch } = request;
  if (epoch !== user.epoch) throw refuse('dataDeleted');
  const outcome = await withUserLock(db, user, (locked) =>
    editId ? outcomeOnce(locked, editId, request, now()) : outcomeOf(locked, request, now()),
  ).catch((error: unknown) => (error instanceof Repeated ? error.first : Promise.reject(error)));
  if ('refusal' in outcome) throw new ProblemError(outcome.refusal);
  return outcome.answer;
}
