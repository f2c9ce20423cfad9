import { applyChanges, KIND_NAMES, KINDS, NO_RECORDS, putChange } from '@fire/core';
import type { ChangesPage, Day, Kind, RangeQuery, RecordQuery, RecordSet, RecordTypes, StoredChange } from '@fire/core';
import { sql } from 'kysely';
import type { User } from '../auth/sessions';
import { selectInBatches } from '../db/batches';
import { compiledOnce } from '../db/compiledOnce';
import { FIRST_DAY, LAST_DAY, type Database, type RecordRow } from '../db/schema';

export const PAGE_SIZE = 2000;

export const SYNCED_KINDS = KIND_NAMES.filter((kind) => !KINDS[kind].fetchedApart);

function changeOf({ kind, id, revision, data }: Pick<RecordRow, 'kind' | 'id' | 'revision' | 'data'>): StoredChange {
  return { kind, id, revision, record: data === null ? null : JSON.parse(data) } as StoredChange;
}

/** Every read starts here, and so is scoped to one user. */
const rowsOf = (db: Database, userId: string) => db.selectFrom('records').where('userId', '=', userId);

const changesOf = (db: Database, userId: string) => rowsOf(db, userId).select(['kind', 'id', 'revision', 'data']);

const liveRowsOf = (db: Database, userId: string, kind: Kind) =>
  rowsOf(db, userId).where('kind', '=', kind).where('data', 'is not', null);

const rowById = compiledOnce((db, userId: string, kind: Kind, id: string) =>
  changesOf(db, userId).where('kind', '=', kind).where('id', '=', id),
);

const dataOfKind = compiledOnce((db, userId: string, kind: Kind) => liveRowsOf(db, userId, kind).select('data'));

const rowsOfKinds = compiledOnce((db, userId: string, kinds: Kind[]) =>
  rowsOf(db, userId).where('kind', 'in', kinds).where('data', 'is not', null).select(['kind', 'data']),
);

const dataWhere = (field: NonNullable<RecordQuery['where']>['field']) =>
  compiledOnce((db, userId: string, kind: Kind, values: string[]) =>
    liveRowsOf(db, userId, kind).select('data').where(field, 'in', values),
  );

const dataBy = {
  id: dataWhere('id'),
  symbol: dataWhere('symbol'),
  accountId: dataWhere('accountId'),
  categoryId: dataWhere('categoryId'),
  type: dataWhere('type'),
};

const syncedRows = compiledOnce((db, userId: string, since: number, through: number, limit: number) =>
  changesOf(db, userId)
    .where('revision', '>', since)
    .where('revision', '<=', through)
    // The concatenation keeps the planner on the index of revisions, which already has the order.
    .where(sql<Kind>`kind || ''`, 'in', SYNCED_KINDS)
    .orderBy('revision')
    .limit(limit),
);

/** The row or its tombstone. */
export async function readRow(db: Database, userId: string, kind: Kind, id: string) {
  const [row] = await rowById(db, userId, kind, id);
  return row && changeOf(row);
}

export async function readRecords<K extends Kind>(db: Database, userId: string, query: RecordQuery & { kind: K }) {
  const { kind, where } = query;
  const rows = await (where
    ? selectInBatches(where.values, (values) => dataBy[where.field](db, userId, kind, values))
    : dataOfKind(db, userId, kind));
  return rows.map(({ data }) => JSON.parse(data!) as RecordTypes[K]);
}

/** Whole kinds, in one statement and so as of one moment: no transaction comes without its account. */
export async function readKinds(db: Database, userId: string, kinds: Kind[]): Promise<RecordSet> {
  const rows = await rowsOfKinds(db, userId, kinds);
  return applyChanges(
    NO_RECORDS,
    rows.map(({ kind, data }) => putChange(kind, JSON.parse(data!))),
  );
}

/** Rows above the revision that the user had when the call began wait for the next call, so none is ever skipped. */
export async function readChanges(db: Database, user: User, since: number, limit: number): Promise<ChangesPage> {
  const rows = since < user.revision ? await syncedRows(db, user.id, since, user.revision, limit + 1) : [];
  const changes = rows.slice(0, limit).map(changeOf);
  const more = rows.length > limit;
  return { epoch: user.epoch, changes, revision: more ? changes.at(-1)!.revision : user.revision, more };
}

export interface PageQuery extends RangeQuery {
  after?: string;
  limit: number;
}

const liveChangesOf = (db: Database, userId: string, kind: Kind) =>
  liveRowsOf(db, userId, kind).select(['kind', 'id', 'revision', 'data']);

const pageOfKind = compiledOnce((db, userId: string, kind: Kind, after: string, limit: number) =>
  liveChangesOf(db, userId, kind).where('id', '>', after).orderBy('id').limit(limit),
);

const pageOfRange = (onlyMonthEnds: boolean) =>
  compiledOnce((db, userId: string, kind: Kind, from: Day, to: Day, after: string, limit: number) => {
    const inRange = liveRowsOf(db, userId, kind).where('id', '>=', from).where('id', '<=', to);
    const monthEnds = inRange.select(sql<string>`max(id)`.as('id')).groupBy(sql`substr(id, 1, 7)`);
    return (onlyMonthEnds ? liveRowsOf(db, userId, kind).where('id', 'in', monthEnds) : inRange)
      .select(['kind', 'id', 'revision', 'data'])
      .where('id', '>', after)
      .orderBy('id')
      .limit(limit);
  });

const [pageOfDays, pageOfMonthEnds] = [pageOfRange(false), pageOfRange(true)];

const lastBefore = compiledOnce((db, userId: string, kind: Kind, from: Day) =>
  liveChangesOf(db, userId, kind).where('id', '<', from).orderBy('id', 'desc').limit(sql.lit(1)),
);

/** In the order of ids. A range is a range of ids, which for snapshots are dates. */
export async function readPage(db: Database, userId: string, kind: Kind, page: PageQuery) {
  const { after = '', limit, from, to, lastOf, lead } = page;
  const [rows, leading] = await Promise.all([
    from || to || lastOf
      ? (lastOf ? pageOfMonthEnds : pageOfDays)(db, userId, kind, from ?? FIRST_DAY, to ?? LAST_DAY, after, limit + 1)
      : pageOfKind(db, userId, kind, after, limit + 1),
    lead && from && !after ? lastBefore(db, userId, kind, from) : [],
  ]);
  return {
    changes: [...leading, ...rows.slice(0, limit)].map(changeOf),
    next: rows.length > limit ? rows[limit - 1]!.id : undefined,
  };
}
