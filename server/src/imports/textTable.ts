import { isUtf8 } from 'node:buffer';
import { Readable } from 'node:stream';
import {
  ENCODINGS,
  HEAD_ROWS,
  likeliestHeader,
  literalChoices,
  problem,
  QuestionError,
  unguardedCell,
} from '@fire/core';
import type { Row, Table } from '@fire/core';
import iconv, { type Encoding } from 'iconv-lite';
import { detect } from 'jschardet';
import Papa from 'papaparse';
import { refuse } from '../http/errors';
import { timeSharing } from '../timeSharing';

const PIECE_BYTES = 32 * 1024;
const LONGEST_ROW = 256 * 1024;
const MOST_COLUMNS = 2000;
const SEPARATORS = [',', '\t', ';', '|'];

const DETECTABLE = [
  'ascii',
  'utf-8',
  'utf-8-sig',
  'utf-16',
  'utf-16-le',
  'utf-16-be',
  'euc-kr',
  'cp949',
  'windows-1252',
];
/** Detected names that another covers. */
const READ_AS: Record<string, string> = {
  ascii: 'utf-8',
  'utf-8-sig': 'utf-8',
  'euc-kr': 'cp949',
  'utf-16-le': 'utf-16le',
  'utf-16-be': 'utf-16be',
};

function encodingOf(bytes: Buffer): string {
  const detected = detect(bytes, { detectEncodings: DETECTABLE }).encoding?.toLowerCase();
  if (!detected) throw refuse('fileNotATable');
  // The detector has one name for both byte orders, and the decoder two.
  if (detected === 'utf-16') return bytes[0] === 0xfe ? 'utf-16be' : 'utf-16le';
  return READ_AS[detected] ?? detected;
}

/** The text with one kind of line end, a piece at a time, so that a large file is never whole in memory twice. */
async function* piecesOf(bytes: Buffer, encoding: string): AsyncGenerator<string> {
  const decoder = iconv.getDecoder(encoding as Encoding);
  const pause = timeSharing();
  let afterReturn = false;
  for (let start = 0; start < bytes.length; start += PIECE_BYTES) {
    const end = start + PIECE_BYTES;
    const text: string = decoder.write(bytes.subarray(start, end)) + (end >= bytes.length ? (decoder.end() ?? '') : '');
    yield (afterReturn ? text.replace(/^\n/, '') : text).replace(/\r\n?/g, '\n');
    afterReturn = text.endsWith('\r');
    await pause();
  }
}

/** Guessed from the header alone, since titles and decimal commas would outvote it. */
function separatorOf(start: string): string {
  const header = likeliestHeader(start.split('\n', HEAD_ROWS), (line) =>
    /[,\t;|]/.test(line) ? line.split(/[,\t;|]/) : [],
  );
  return Papa.parse(header ?? start, { preview: 1, skipEmptyLines: 'greedy', delimitersToGuess: SEPARATORS }).meta
    .delimiter;
}

const HEAD_IS_READ = new Error('The head is read');

/** Rows of a CSV, TSV or pasted text. */
export async function textTable(bytes: Buffer, chosenEncoding?: string): Promise<Table & { encoding: string }> {
  const encoding = chosenEncoding ?? encodingOf(bytes);
  const isInDoubt = !chosenEncoding && !isUtf8(bytes);
  const separator = separatorOf((await piecesOf(bytes, encoding).next()).value ?? '');

  const rowOf = (number: number, written: string[]): Row | undefined => {
    if (written.length > MOST_COLUMNS) throw refuse('tooManyColumns', { row: number, max: MOST_COLUMNS });
    if (isInDoubt && written.some((text) => text.includes('\uFFFD'))) {
      const cause = problem('whichEncoding', { encoding });
      throw new QuestionError({ option: 'encoding', problem: cause, choices: literalChoices(ENCODINGS), row: number });
    }
    const cells = written.map((text) => unguardedCell(text.trim()));
    return cells.some(Boolean) ? { number, cells } : undefined;
  };

  const scan = (visit: (row: Row) => void) => {
    const pieces = Readable.from(piecesOf(bytes, encoding), { highWaterMark: 1 });
    let [rowCount, piecesInRow] = [0, 0];
    return new Promise<void>((resolve, reject) => {
      const takePiece = ({ data, errors }: Papa.ParseResult<string[]>) => {
        piecesInRow = data.length > 0 ? 0 : piecesInRow + 1;
        if (piecesInRow * PIECE_BYTES > LONGEST_ROW) throw refuse('rowTooLong', { row: rowCount + 1 });
        // Read on, such a cell would swallow the rows after it.
        const unclosed = errors.find(({ type, row = 0 }) => type === 'Quotes' && row < data.length);
        if (unclosed) throw refuse('quoteNotClosed', { row: rowCount + (unclosed.row ?? 0) + 1 });
        for (const written of data) {
          const row = rowOf((rowCount += 1), written);
          if (row) visit(row);
        }
      };
      Papa.parse<string[]>(pieces, {
        delimiter: separator,
        newline: '\n',
        chunk: (piece, parser) => {
          try {
            takePiece(piece);
          } catch (error) {
            reject(error);
            parser.abort();
            pieces.destroy();
          }
        },
        complete: () => resolve(),
        error: reject,
      });
    });
  };

  const head: Row[] = [];
  await scan((row) => {
    if (head.push(row) === HEAD_ROWS) throw HEAD_IS_READ;
  }).catch((error: unknown) => {
    if (error !== HEAD_IS_READ) throw error;
  });
  return { head, separator, scan, encoding };
}
