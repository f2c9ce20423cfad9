import { randomUUID } from 'node:crypto';
import { blockedTransactionReport, isSet, latestDayOnEarth, madeBy, NO_RECORDS } from '@fire/core';
import { planTransactions, QuestionError } from '@fire/core';
import type { Answers, Kind, TransactionPlan, TransactionReport } from '@fire/core';
import type { User } from '../auth/sessions';
import type { Database } from '../db/schema';
import { refuse } from '../http/errors';
import { wholeDirectory } from '../market/instruments';
import { readKinds } from '../records/read';
import { withUserLock, type LockedUser } from '../records/userLock';
import type { Services } from '../services';
import { rememberImport, repeatedImport } from './pastImports';
import { timeSharing } from '../timeSharing';
import { readTable } from './readTable';
import { isRefused } from './refusal';

const KINDS_READ: Kind[] = ['accounts', 'transactions', 'own-instruments', 'typed-prices'];
/** After this many plans that an edit has overtaken, the next is made under the lock. */
const PLANS_WITHOUT_LOCK = 3;

async function revisionOf(db: Database, userId: string): Promise<number> {
  const user = await db.selectFrom('users').select('revision').where('id', '=', userId).executeTakeFirst();
  return user?.revision ?? 0;
}

async function changedSince({ trx, userId }: LockedUser, revision: number): Promise<boolean> {
  const changed = await trx
    .selectFrom('records')
    .select('kind')
    .distinct()
    .where('userId', '=', userId)
    .where('revision', '>', revision)
    .execute();
  return changed.some(({ kind }) => KINDS_READ.includes(kind));
}

async function save(locked: LockedUser, { report, changes }: TransactionPlan, answers: Answers, now: Date) {
  if (isRefused(report, answers)) return { ...report, added: 0, newAccounts: [] };
  if (answers.expectAdded && Number(answers.expectAdded) !== report.added) throw refuse('previewOutdated');
  if (report.added === 0) return report;

  const saved = { ...report, importId: answers.importId ?? randomUUID() };
  // An import only adds transactions, under new ids.
  await locked.write(changes, NO_RECORDS);
  await rememberImport(locked, { report: saved, fileName: answers.fileName }, madeBy(changes), now);
  return saved;
}

async function planAndSave({ db, now }: Services, user: User, bytes: Buffer, answers: Answers) {
  const table = await readTable(bytes, answers);
  const planOn = async (source: Database): Promise<TransactionPlan> => {
    const { report, changes } = await planTransactions(table, {
      answers,
      records: await readKinds(source, user.id, KINDS_READ),
      directory: await wholeDirectory(source, user.id),
      now: now(),
      latestDay: latestDayOnEarth(now()),
      newId: randomUUID,
      pause: timeSharing(),
    });
    return { changes, report: { ...report, encoding: table.encoding } };
  };
  if (isSet(answers.dryRun)) return (await planOn(db)).report;

  // Planned before the lock, which on SQLite holds up every user, and again if the records have moved meanwhile.
  for (let plans = 0; ; plans++) {
    const revision = await revisionOf(db, user.id);
    const early = plans < PLANS_WITHOUT_LOCK ? await planOn(db) : undefined;
    const report = await withUserLock(db, user, async (locked): Promise<TransactionReport | undefined> => {
      const repeated = await repeatedImport(locked.trx, user.id, answers.importId);
      if (repeated) return repeated;
      if (early && (await changedSince(locked, revision))) return undefined;
      return save(locked, early ?? (await planOn(locked.trx)), answers, now());
    });
    if (report) return report;
  }
}

/** Saves every row or none. With `skipErrors`, every row that can be saved; with `dryRun`, none. */
export async function importTransactions(services: Services, user: User, bytes: Buffer, answers: Answers) {
  try {
    return await planAndSave(services, user, bytes, answers);
  } catch (error) {
    if (error instanceof QuestionError) return blockedTransactionReport(error);
    throw error;
  }
}
