import { monthOf, type RecordSet, type StoredChange } from '@fire/core';
import { takeTurns } from '../inTurn';
import { parseStored, type DeviceStore } from '../storage/deviceStore';
import { decodeChunk, encodeChunks } from './chunks';
import { Replica } from './replica';

interface Manifest {
  /** Changes whenever the chunks are written afresh rather than added to. */
  series: string;
  cursor: number;
  /** The characters that the series began with. */
  firstLength: number;
  chunks: { key: string; length: number }[];
}

const MANIFEST_KEY = 'manifest';
/** A last chunk shorter than this takes the next changes, so that single edits do not make a key each. */
const TAIL_CHARACTERS = 50_000;
const SLACK_CHARACTERS = 1_000_000;
const RECENT_SNAPSHOTS = 120;

const lengthOf = (chunks: readonly { length: number }[]) => chunks.reduce((sum, { length }) => sum + length, 0);

/** Of snapshots, the device keeps what the daily and monthly charts draw. */
function worthKeeping({ records }: Replica): (row: StoredChange) => boolean {
  const days = [...records.snapshots.keys()].sort().reverse();
  const kept = new Set(days.filter((day, age) => age < RECENT_SNAPSHOTS || monthOf(day) !== monthOf(days[age - 1]!)));
  return ({ kind, id }) => kind !== 'snapshots' || kept.has(id);
}

/**
 * The replica and its copy on the device: a log of changes in chunks that never change once written. The manifest
 * names the chunks and the cursor that they reach, and is written last, so a crash leaves the old state or the new.
 */
export class RecordCache {
  readonly replica = new Replica();
  private readonly inTurn = takeTurns();
  private unwritten: StoredChange[] = [];
  /** The manifest that was last read or written. */
  private manifest: Manifest | undefined;
  /** False where the stored chunks are unusable, or hold a history that the server no longer has. */
  private canExtend = false;

  constructor(
    private readonly store: DeviceStore,
    private readonly newId: () => string,
    private readonly shown: () => RecordSet,
  ) {}

  merge(changes: Iterable<StoredChange>) {
    this.unwritten = this.unwritten.concat(this.replica.merge(changes, this.shown()));
  }

  reset() {
    this.replica.reset();
    this.unwritten = [];
    this.canExtend = false;
  }

  /** Takes in what is stored: at the start, and after another tab has written. Damage only costs a full sync. */
  read(): Promise<void> {
    return this.inTurn(async () => {
      const manifest = await this.readManifest();
      const isSameSeries = manifest?.series === this.manifest?.series;
      if (!manifest || (isSameSeries && !this.canExtend)) return;
      const known = new Set(isSameSeries ? this.manifest?.chunks.map(({ key }) => key) : []);
      const changes = await this.readChunks(manifest.chunks.filter(({ key }) => !known.has(key))).catch(
        () => undefined,
      );
      if (changes && !isSameSeries) this.reset();
      this.manifest = manifest;
      this.canExtend = changes !== undefined;
      if (!changes) return;
      this.replica.merge(changes, this.shown());
      this.replica.cursor = Math.max(this.replica.cursor ?? 0, manifest.cursor);
    });
  }

  /** Only one tab may write at a time, and only after `read`. A failure leaves the stored state as it was. */
  write(): Promise<void> {
    return this.inTurn(async () => {
      const stored = await this.readManifest();
      const isOurs = stored && this.canExtend && stored.series === this.manifest?.series;
      const base = isOurs && lengthOf(stored.chunks) < 2 * stored.firstLength + SLACK_CHARACTERS ? stored : undefined;
      if (this.replica.cursor === undefined) return;
      if (base?.cursor === this.replica.cursor && this.unwritten.length === 0) return;
      try {
        await (base ? this.extend(base) : this.rewrite());
      } finally {
        await this.removeUnlisted();
      }
    });
  }

  private async extend({ chunks, ...manifest }: Manifest) {
    const last = chunks.at(-1);
    const takesMore = last && last.length < TAIL_CHARACTERS && this.unwritten.length > 0;
    const [text] = takesMore ? await this.store.read([last.key]) : [];
    const tail = text?.length === last?.length ? text : undefined;
    await this.commit({ ...manifest, chunks: tail ? chunks.slice(0, -1) : chunks }, encodeChunks(this.unwritten, tail));
  }

  private async rewrite() {
    const texts = encodeChunks(this.replica.rows().filter(worthKeeping(this.replica)));
    await this.commit({ series: this.newId(), firstLength: lengthOf(texts), chunks: [] }, texts);
  }

  private async commit(base: Omit<Manifest, 'cursor'>, texts: readonly string[]) {
    const written = this.unwritten.length;
    const entries = texts.map((text) => [this.newId(), text] as const);
    const chunks = [...base.chunks, ...entries.map(([key, { length }]) => ({ key, length }))];
    const manifest: Manifest = { ...base, cursor: this.replica.cursor ?? 0, chunks };
    await this.store.write(entries);
    await this.store.write([[MANIFEST_KEY, JSON.stringify(manifest)]]);
    this.manifest = manifest;
    this.canExtend = true;
    this.unwritten = this.unwritten.slice(written);
  }

  private async removeUnlisted() {
    const listed = new Set([MANIFEST_KEY, ...((await this.readManifest())?.chunks.map(({ key }) => key) ?? [])]);
    await this.store.remove((await this.store.keys()).filter((key) => !listed.has(key)));
  }

  private async readManifest(): Promise<Manifest | undefined> {
    const [text] = await this.store.read([MANIFEST_KEY]);
    return parseStored<Manifest>(
      text,
      ({ series, cursor, chunks }) => !!series && Number.isInteger(cursor) && !!chunks?.every(({ key }) => key),
    );
  }

  private async readChunks(chunks: Manifest['chunks']): Promise<StoredChange[]> {
    const texts = await this.store.read(chunks.map(({ key }) => key));
    return texts.flatMap((text, index) => {
      if (text === undefined || text.length !== chunks[index]?.length) throw new Error('A chunk is damaged.');
      return decodeChunk(text);
    });
  }
}
