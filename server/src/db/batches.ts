/** Keeps a statement well under both databases' limits on parameters. */
const BATCH_SIZE = 500;

export function* batchesOf<T>(items: Iterable<T>, size = BATCH_SIZE): Generator<T[]> {
  let batch: T[] = [];
  for (const item of items) {
    if (batch.push(item) < size) continue;
    yield batch;
    batch = [];
  }
  if (batch.length > 0) yield batch;
}

/** The rows of a query whose `in` list may be of any length, or empty. */
export async function selectInBatches<T>(values: Iterable<string>, select: (batch: string[]) => Promise<T[]>) {
  const answers: T[][] = [];
  for (const batch of batchesOf([...new Set(values)])) answers.push(await select(batch));
  return answers.flat();
}
