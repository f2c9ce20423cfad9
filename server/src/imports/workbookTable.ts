import { extname } from 'node:path';
import { HEAD_ROWS, LIMITS, literalChoices, problem, QuestionError, type Row, type Table } from '@fire/core';
import { Piscina } from 'piscina';
import { refuse } from '../http/errors';
import { timeSharing } from '../timeSharing';
import type { WorkbookSheet, WorkbookTask } from './workbook.worker';

const READING_MS = 60_000;

let workers: Piscina<WorkbookTask, WorkbookSheet[] | undefined> | undefined;

/** A workbook is parsed in one go, which on the main thread would hold up every other user. */
function startWorkers() {
  const extension = extname(import.meta.url);
  return new Piscina<WorkbookTask, WorkbookSheet[] | undefined>({
    filename: new URL(`workbook.worker${extension}`, import.meta.url).href,
    execArgv: extension === '.ts' ? ['--import', 'tsx'] : [],
    minThreads: 0,
    maxThreads: 2,
    idleTimeout: 30_000,
    resourceLimits: { maxOldGenerationSizeMb: 1024 },
  });
}

export const isWorkbook = (bytes: Buffer) => bytes.toString('latin1', 0, 4) === 'PK\x03\x04';

/** Rows of an xlsx file's only filled sheet, or of the one named. */
export async function workbookTable(bytes: Buffer, sheetName?: string): Promise<Table> {
  const sheets = await (workers ??= startWorkers())
    .run({ bytes, unpackedLimit: LIMITS.unpackedBytes }, { signal: AbortSignal.timeout(READING_MS) })
    .catch(() => Promise.reject(refuse('workbookUnreadable')));
  if (!sheets) throw refuse('fileUnpacksTooLarge', { megabytes: LIMITS.unpackedBytes / 2 ** 20 });

  const filled = sheets.filter(({ pieces }) => pieces.length > 0);
  if (filled.length === 0) throw refuse('fileEmpty');
  const sheet = filled.length === 1 ? filled[0] : filled.find(({ name }) => name.trim() === sheetName);
  if (!sheet) {
    const choices = literalChoices(filled.map(({ name }) => name));
    throw new QuestionError({ option: 'sheet', problem: problem('whichSheet'), choices });
  }

  const rowsIn = (piece: string) => JSON.parse(piece) as Row[];
  return {
    head: rowsIn(sheet.pieces[0]!).slice(0, HEAD_ROWS),
    async scan(visit) {
      const pause = timeSharing();
      for (const piece of sheet.pieces) {
        for (const row of rowsIn(piece)) visit(row);
        await pause();
      }
    },
  };
}
