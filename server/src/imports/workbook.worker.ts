import { unzipSync, zipSync } from 'fflate';
import readXlsxFile, { type CellValue } from 'read-excel-file/node';

export interface WorkbookSheet {
  name: string;
  /** The rows that are not blank, as JSON, in pieces small enough for the main thread to take one at a time. */
  pieces: string[];
}

export interface WorkbookTask {
  bytes: Uint8Array;
  unpackedLimit: number;
}

const ROWS_IN_PIECE = 500;

function cellOf(value: CellValue | Date | null): string | number {
  // The library gives a date as it is written, in UTC.
  if (value instanceof Date) return value.toISOString().replace('T00:00:00.000Z', '');
  return typeof value === 'number' ? value : String(value ?? '');
}

/** Undefined where the workbook unpacks to more than the limit. */
export default async function readWorkbook({
  bytes,
  unpackedLimit,
}: WorkbookTask): Promise<WorkbookSheet[] | undefined> {
  let unpacked = 0;
  unzipSync(bytes, { filter: ({ originalSize }) => ((unpacked += originalSize), false) });
  if (unpacked > unpackedLimit) return undefined;
  // No part unpacks past the size that it declares here, so a workbook that lies about it gains nothing.
  const bounded = zipSync(unzipSync(bytes), { level: 0 });

  return (await readXlsxFile(Buffer.from(bounded.buffer, 0, bounded.length))).map(({ sheet, data }) => {
    const rows = data
      .map((cells, index) => ({ number: index + 1, cells: cells.map(cellOf) }))
      .filter(({ cells }) => cells.some((cell) => cell !== ''));
    const pieces = Array.from({ length: Math.ceil(rows.length / ROWS_IN_PIECE) }, (_, index) =>
      JSON.stringify(rows.slice(index * ROWS_IN_PIECE, (index + 1) * ROWS_IN_PIECE)),
    );
    return { name: sheet, pieces };
  });
}
