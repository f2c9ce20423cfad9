import type { Compilable, CompiledQuery } from 'kysely';
import { isPostgres } from './dialect';
import type { Database } from './schema';

type Argument = string | number | string[];

/** Stands where a value will go while a query is built. */
class Slot {
  constructor(readonly position: number) {}
}

/**
 * For the queries of every request, where building the SQL costs more than running it. `build` runs once per database
 * kind and length of list, on stand-ins for its arguments, so it may only hand them to Kysely and never look at them.
 */
export function compiledOnce<A extends Argument[], R>(build: (db: Database, ...args: A) => Compilable<R>) {
  const compiled = new Map<string, CompiledQuery<R>>();

  function compile(db: Database, args: A): CompiledQuery<R> {
    let position = 0;
    const slot = () => new Slot(position++);
    return build(db, ...(args.map((arg) => (Array.isArray(arg) ? arg.map(slot) : slot())) as unknown as A)).compile();
  }

  return async (db: Database, ...args: A): Promise<R[]> => {
    const shape = [isPostgres(db), ...args.map((arg) => (Array.isArray(arg) ? arg.length : ''))].join();
    const query = compiled.get(shape) ?? compile(db, args);
    compiled.set(shape, query);
    const values = args.flat();
    const parameters = query.parameters.map((value) => (value instanceof Slot ? values[value.position] : value));
    return (await db.executeQuery<R>({ ...query, parameters })).rows;
  };
}
