/** Keeps a statement well under both databases' limits on parameters. */
const BATCH_SIZE = 500;

export function* batchesOf<T>(items: readonly T[]): Generator<T[]> {
  for (let start = 0; start < items.length; start += BATCH_SIZE) yield items.slice(start, start + BATCH_SIZE);
}

/** The rows of a query whose `in` list may be of any length, or empty. */
export async function selectInBatches<T>(values: Iterable<string>, select: (batch: string[]) => Promise<T[]>) {
  const answers: T[][] = [];
  for (const batch of batchesOf([...new Set(values)])) answers.push(await select(batch));
  return answers.flat();
}
