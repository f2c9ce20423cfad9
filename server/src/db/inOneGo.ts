interface Waiting<T, R> {
  item: T;
  resolve: (result: R) => void;
  reject: (error: unknown) => void;
}

interface Pace {
  /** Calls back when the next go is due. */
  later: (callback: () => void) => void;
  /** How many items a go takes. The rest wait, in order, for the next. */
  most?: number;
}

/**
 * Hands `run` the items that have arrived, and each caller its own of the results. The busier the server, the more
 * requests share one query or commit. No result is kept from one go to the next.
 */
export function inOneGo<T, R>({ later, most = Infinity }: Pace, run: (items: T[]) => Promise<R[]>) {
  const line: Waiting<T, R>[] = [];

  function go() {
    const taken = line.splice(0, most);
    if (line.length > 0) later(go);
    run(taken.map(({ item }) => item)).then(
      (results) => taken.forEach(({ resolve }, index) => resolve(results[index]!)),
      (error: unknown) => taken.forEach(({ reject }) => reject(error)),
    );
  }

  return (item: T) =>
    new Promise<R>((resolve, reject) => {
      if (line.push({ item, resolve, reject }) === 1) later(go);
    });
}
