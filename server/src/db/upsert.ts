import { sql, type Expression } from 'kysely';
import { batchesOf } from './batches';
import { isPostgres } from './dialect';
import type { Database, Tables } from './schema';

type Column<T extends keyof Tables> = keyof Tables[T] & string;

/** JSON.stringify writes half a surrogate pair as an escape that PostgreSQL refuses. */
function jsonOf(rows: unknown[]): string {
  return JSON.stringify(rows).replace(/\\\\|\\ud[89a-f]../g, (escape) => (escape === '\\\\' ? escape : '\ufffd'));
}

/**
 * Inserts rows with no repeated key. A stored row of the same key takes their values, or those of `merged`.
 * Each batch travels as one JSON parameter: building and parsing thousands of parameters costs more than the writing.
 */
export async function upsert<T extends keyof Tables>(
  db: Database,
  table: T,
  key: readonly Column<T>[],
  rows: Iterable<Tables[T]>,
  merged: Partial<Record<Column<T>, Expression<unknown>>> = {},
): Promise<void> {
  const list = (names: readonly string[]) => sql.join(names.map((name) => sql.id(name)));
  for (const batch of batchesOf(rows)) {
    const columns = Object.keys(batch[0]!) as Column<T>[];
    const source = isPostgres(db)
      ? sql`${list(columns)} from json_populate_recordset(null::${sql.id(table)}, ${jsonOf(batch)})`
      : sql`${sql.join(columns.map((name) => sql`value ->> ${sql.lit(name)}`))} from jsonb_each(${jsonOf(batch)})`;
    const updates = columns
      .filter((name) => !key.includes(name))
      .map((name) => sql`${sql.id(name)} = ${merged[name] ?? sql.id('excluded', name)}`);
    // Without a where clause, SQLite would read `on` as the start of a join.
    await sql`insert into ${sql.id(table)} (${list(columns)}) select ${source} where true
      on conflict (${list(key)}) do ${updates.length > 0 ? sql`update set ${sql.join(updates)}` : sql`nothing`}`.execute(
      db,
    );
  }
}
