import { randomUUID } from 'node:crypto';
import { blockedTransactionReport, isSet, latestDayOnEarth, madeBy, planTransactions, QuestionError } from '@fire/core';
import type { Answers, Kind, TransactionPlan, TransactionReport } from '@fire/core';
import type { User } from '../auth/sessions';
import type { Database } from '../db/schema';
import { refuse } from '../http/errors';
import { wholeDirectory } from '../market/instruments';
import { readRecordSet } from '../records/read';
import { withUserLock } from '../records/userLock';
import type { Services } from '../services';
import { rememberImport, repeatedImport } from './pastImports';
import { timeSharing } from './pause';
import { readTable } from './readTable';
import { isRefused } from './refusal';

const KINDS_READ: Kind[] = ['accounts', 'transactions', 'own-instruments', 'typed-prices'];

async function changedSince(db: Database, { id, revision }: User): Promise<boolean> {
  const changed = await db
    .selectFrom('records')
    .select('kind')
    .distinct()
    .where('userId', '=', id)
    .where('revision', '>', revision)
    .execute();
  return changed.some(({ kind }) => KINDS_READ.includes(kind));
}

async function planAndSave({ db, now }: Services, user: User, bytes: Buffer, answers: Answers) {
  const table = await readTable(bytes, answers);
  const planOn = async (source: Database): Promise<TransactionPlan> => {
    const { report, changes } = await planTransactions(table, {
      answers,
      records: await readRecordSet(
        source,
        user.id,
        KINDS_READ.map((kind) => ({ kind })),
      ),
      directory: await wholeDirectory(source, user.id),
      now: now(),
      latestDay: latestDayOnEarth(now()),
      newId: randomUUID,
      pause: timeSharing(),
    });
    return { changes, report: { ...report, encoding: table.encoding } };
  };

  // Planned before the lock, which on SQLite holds up every user, and again under it only if the records moved.
  const early = await planOn(db);
  if (isSet(answers.dryRun)) return early.report;
  return withUserLock(db, user, async (locked): Promise<TransactionReport> => {
    const repeated = await repeatedImport(locked.trx, user.id, answers.importId);
    if (repeated) return repeated;
    const { report, changes } = (await changedSince(locked.trx, user)) ? await planOn(locked.trx) : early;
    if (isRefused(report, answers)) return { ...report, added: 0, newAccounts: [] };
    if (answers.expectAdded && Number(answers.expectAdded) !== report.added) throw refuse('previewOutdated');
    if (report.added === 0) return report;

    const saved = { ...report, importId: answers.importId ?? randomUUID() };
    await locked.write(changes);
    await rememberImport(locked, { report: saved, fileName: answers.fileName }, madeBy(changes), now());
    return saved;
  });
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
