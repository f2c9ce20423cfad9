import { sql, type Expression } from 'kysely';
import { batchesOf } from './batches';
import { compiledOnce } from './compiledOnce';
import { isPostgres } from './dialect';
import type { Database, Tables } from './schema';

type Column<T extends keyof Tables> = keyof Tables[T] & string;

/** JSON.stringify writes half a surrogate pair as an escape that PostgreSQL refuses. */
function jsonOf(rows: unknown[]): string {
  return JSON.stringify(rows).replace(/\\\\|\\ud[89a-f]../g, (escape) => (escape === '\\\\' ? escape : '\ufffd'));
}

/**
 * Makes the function that inserts rows with no repeated key. A stored row of the same key takes their `values`, or
 * those of `merged`. Each batch travels as one JSON parameter: building and parsing thousands of parameters costs more
 * than the writing.
 */
export function upsertInto<T extends keyof Tables>(
  table: T,
  key: readonly Column<T>[],
  values: readonly Column<T>[],
  merged: Partial<Record<Column<T>, Expression<unknown>>> = {},
) {
  const columns = [...key, ...values];
  const list = (names: readonly string[]) => sql.join(names.map((name) => sql.id(name)));
  const updates = values.map((name) => sql`${sql.id(name)} = ${merged[name] ?? sql.id('excluded', name)}`);
  const store = compiledOnce((db, json: string) => {
    const source = isPostgres(db)
      ? sql`${list(columns)} from json_populate_recordset(null::${sql.id(table)}, ${json})`
      : sql`${sql.join(columns.map((name) => sql`value ->> ${sql.lit(name)}`))} from jsonb_each(${json})`;
    // Without a where clause, SQLite would read `on` as the start of a join.
    const statement = sql`insert into ${sql.id(table)} (${list(columns)}) select ${source} where true
      on conflict (${list(key)}) do ${updates.length > 0 ? sql`update set ${sql.join(updates)}` : sql`nothing`}`;
    return { compile: () => statement.compile(db) };
  });
  return async (db: Database, rows: Iterable<Tables[T]>): Promise<void> => {
    for (const batch of batchesOf(rows)) await store(db, jsonOf(batch));
  };
}
