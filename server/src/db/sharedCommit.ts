import { CompiledQuery } from 'kysely';
import { isPostgres } from './dialect';
import { inOneGo } from './inOneGo';
import type { Database } from './schema';

type Work<T = unknown> = (trx: Database) => Promise<T>;
type Outcome = PromiseSettledResult<unknown>;

/** A failure that has cost the whole transaction, such as a full disk, leaves no savepoint, and so fails every work. */
async function undoneIfItFails(trx: Database, work: Work): Promise<Outcome> {
  const run = (statement: string) => trx.executeQuery(CompiledQuery.raw(statement));
  await run('savepoint work');
  const [outcome] = await Promise.allSettled([work(trx)]);
  if (outcome.status === 'rejected') await run('rollback to work');
  await run('release work');
  return outcome;
}

function commitTogether(db: Database, works: Work[]): Promise<Outcome[]> {
  if (works.length === 1) return Promise.allSettled([db.transaction().execute(works[0]!)]);
  return db.transaction().execute(async (trx) => {
    const outcomes = [];
    for (const work of works) outcomes.push(await undoneIfItFails(trx, work));
    return outcomes;
  });
}

const committers = new WeakMap<Database, (work: Work) => Promise<Outcome>>();

/**
 * Runs `work` whole or not at all, and settles once it is on disk. SQLite's sync to disk stops the whole server, so
 * writes that arrive together share one. PostgreSQL groups its commits itself.
 */
export async function committed<T>(db: Database, work: Work<T>): Promise<T> {
  if (isPostgres(db)) return db.transaction().execute(work);
  const commit =
    committers.get(db) ?? inOneGo({ later: process.nextTick }, (works: Work[]) => commitTogether(db, works));
  committers.set(db, commit);
  const outcome = await commit(work);
  if (outcome.status === 'rejected') throw outcome.reason;
  return outcome.value as T;
}
