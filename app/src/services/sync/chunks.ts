import type { Kind, StoredChange } from '@fire/core';

/** A character is at most three bytes, so a chunk stays under 1 MB. Android cannot read back a value over 2 MB. */
const CHUNK_CHARACTERS = 300_000;

/** A tombstone has the id in the record's place. */
type Row = [kind: Kind, revision: number, recordOrId: { id: string } | string];

/** Chunks of text that hold `changes`, the first continuing `tail` if one is given. */
export function encodeChunks(changes: readonly StoredChange[], tail?: string): string[] {
  const chunks: string[][] = [tail ? [tail.slice(1, -1)] : []];
  let length = tail?.length ?? 0;
  for (const { kind, revision, id, record } of changes) {
    const row = JSON.stringify([kind, revision, record ?? id] satisfies Row);
    if (length + row.length > CHUNK_CHARACTERS) {
      chunks.push([]);
      length = 0;
    }
    chunks.at(-1)!.push(row);
    length += row.length + 1;
  }
  return chunks.filter((rows) => rows.length > 0).map((rows) => `[${rows.join(',')}]`);
}

export function decodeChunk(text: string): StoredChange[] {
  return (JSON.parse(text) as Row[]).map(([kind, revision, content]) => {
    const isTombstone = typeof content === 'string';
    return { kind, revision, id: isTombstone ? content : content.id, record: isTombstone ? null : content };
  }) as StoredChange[];
}
