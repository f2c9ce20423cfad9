import type { Compilable, CompiledQuery } from 'kysely';
import { isPostgres, keepPrepared } from './dialect';
import type { Database } from './schema';

type Argument = string | number | string[];

/** Stands where a value will go while a query is built. */
class Slot {
  constructor(readonly position: number) {}
}

/** Repeating an item leaves an `in` list's meaning alone, and keeps the lengths, and so the statements, few. */
function padded(list: string[]): string[] {
  return [...list, ...Array<string>(2 ** Math.ceil(Math.log2(list.length)) - list.length).fill(list[0]!)];
}

/**
 * For the queries of every request, where building the SQL costs more than running it. `build` runs once per database
 * kind and length of list, on stand-ins for its arguments, so it may only hand them to Kysely and never look at them.
 * A list is for `in`, and is not empty.
 */
export function compiledOnce<A extends Argument[], R>(build: (db: Database, ...args: A) => Compilable<R>) {
  const compiled = new Map<string, CompiledQuery<R>>();

  function compile(db: Database, args: A): CompiledQuery<R> {
    let position = 0;
    const slot = () => new Slot(position++);
    const slots = args.map((arg) => (Array.isArray(arg) ? arg.map(slot) : slot())) as unknown as A;
    const query = build(db, ...slots).compile();
    keepPrepared(query.sql);
    return query;
  }

  return async (db: Database, ...given: A): Promise<R[]> => {
    const args = given.map((arg) => (Array.isArray(arg) ? padded(arg) : arg)) as A;
    const shape = [isPostgres(db), ...args.map((arg) => (Array.isArray(arg) ? arg.length : ''))].join();
    const query = compiled.get(shape) ?? compile(db, args);
    compiled.set(shape, query);
    const values = args.flat();
    const parameters = query.parameters.map((value) => (value instanceof Slot ? values[value.position] : value));
    return (await db.executeQuery<R>({ ...query, parameters })).rows;
  };
}
