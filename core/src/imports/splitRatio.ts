import { addDays, daysBetween } from '../dates';
import { buildLedger } from '../ledger/ledger';
import { positionOn } from '../ledger/position';
import { parseRatio, ratioTextOf } from '../ledger/splits';
import { decimalText } from '../money';
import { problem, ProblemError } from '../problems';
import { isSplit, type Transaction } from '../records/transaction';
import type { TransactionContext } from './context';
import { withoutStored } from './duplicates';
import { readAmount } from './numberCells';
import { literalChoices, QuestionError } from './questions';
import type { Candidate, Draft, RowReader } from './rowReader';
import { isOwnExport } from './transactionLayout';
import { splitDirectionOf } from './typeWords';

/** Brokers date a split by its record date, its pay date or its first trading day. */
const SAME_SPLIT_WITHIN_DAYS = 7;
const LARGEST_OLD_SHARES = 50;

type Direction = ReturnType<typeof splitDirectionOf>;

const flipped = (ratio: string) => ratio.split('-for-').reverse().join('-for-');

function directionOf(ratio: string): Direction {
  const parts = parseRatio(ratio);
  return parts && (parts.newShares.gt(parts.oldShares) ? 'more' : 'fewer');
}

/** What a written ratio may mean. `5:1` and `1:5` are each in use for both directions, so the row's word decides. */
function readingsOf(written: string, stated: Direction): string[] {
  const ratio = ratioTextOf(written);
  const direction = directionOf(ratio);
  if (direction === 'more') return [stated === 'fewer' ? flipped(ratio) : ratio];
  if (!direction || stated === 'fewer' || !written.includes(':')) return [ratio];
  return stated ? [flipped(ratio)] : [ratio, flipped(ratio)];
}

/** The simple ratio, if there is one, by which the shares held grow by those that the row adds. */
function ratioFromSharesAdded({ row, fields }: Draft, history: readonly Transaction[], reader: RowReader): string[] {
  const added = readAmount(reader.cells.cell(row, 'quantity'), reader.cells.mark)?.value;
  if (!added) return [];
  return buildLedger(history).positions.flatMap((position) => {
    const held = positionOn(position, addDays(fields.date, -1)).quantity;
    if (!held.gt(0)) return [];
    for (let oldShares = 1; oldShares <= LARGEST_OLD_SHARES; oldShares++) {
      const newShares = held.plus(added).times(oldShares).div(held);
      if (newShares.isInteger() && newShares.gt(0) && !newShares.eq(oldShares)) {
        return `${decimalText(newShares)}-for-${oldShares}`;
      }
    }
    return [];
  });
}

/** The ratio of a split row. A broker's may give the shares added instead, and then the user confirms one. */
export function ratioOf(
  draft: Draft,
  others: readonly Candidate[],
  stored: readonly Transaction[],
  reader: RowReader,
  { answers }: TransactionContext,
): string {
  const { symbol = '', date, ratio: written } = draft.fields;
  if (written && isOwnExport(reader.cells.layout)) return written;
  const stated = splitDirectionOf(reader.cells.cell(draft.row, 'type'));
  const readings = written ? readingsOf(written, stated) : [];
  const alike = [...stored, ...others.map(({ transaction }) => transaction)]
    .filter(isSplit)
    .filter(({ ratio }) => !written || readings.includes(ratio));
  const same = alike.find((split) => split.date === date);
  if (same) return same.ratio;
  const near = alike.find((split) => Math.abs(daysBetween(split.date, date)) <= SAME_SPLIT_WITHIN_DAYS);
  if (near) throw new ProblemError(problem('splitNearby', { symbol, date: near.date }));
  if (readings.length === 1) return readings[0]!;

  const option = `ratio.${symbol}@${date}`;
  const answer = answers[option];
  if (answer) return readingsOf(answer, stated)[0]!;
  const history = [...stored, ...withoutStored(others, stored).fresh.map(({ transaction }) => transaction)];
  const likely = written ? readings : ratioFromSharesAdded(draft, history, reader);
  const choices = literalChoices([...new Set(likely)].filter((ratio) => !stated || directionOf(ratio) === stated));
  throw new QuestionError({ option, problem: problem('whichRatio', { symbol, date }), choices, open: true });
}
