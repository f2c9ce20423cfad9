export type InTurn = <T>(task: () => Promise<T>) => Promise<T>;

/** Runs the tasks that it is given one at a time, in order. */
export function takeTurns(): InTurn {
  let last: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = last.then(task);
    last = result.catch(() => undefined);
    return result;
  };
}
