/** Runs each key's tasks one after another, in the order in which they came. */
export function oneAtATime() {
  const lastInLine = new Map<string, Promise<unknown>>();
  return <T>(key: string, task: () => Promise<T>): Promise<T> => {
    const result = (lastInLine.get(key) ?? Promise.resolve()).then(task, task).finally(() => {
      if (lastInLine.get(key) === result) lastInLine.delete(key);
    });
    lastInLine.set(key, result);
    return result;
  };
}
