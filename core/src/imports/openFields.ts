import { groupBy } from '../collections';
import { addDays, daysBetween } from '../dates';
import { buildLedger } from '../ledger/ledger';
import { positionOn } from '../ledger/position';
import { decimalText } from '../money';
import { problem, ProblemError } from '../problems';
import { nameKey } from '../records/account';
import { isSplit, type Transaction } from '../records/transaction';
import type { TransactionContext } from './context';
import { readAmount } from './numberCells';
import { currencyQuestion, literalChoices, QuestionError } from './questions';
import type { Candidate, Draft, RowReader } from './rowReader';
import { withoutStored } from './duplicates';

/** Brokers date a split by its record date, its pay date or its first trading day. */
const SAME_SPLIT_WITHIN_DAYS = 7;
const LARGEST_OLD_SHARES = 50;

/** A cash move that names no currency is in its account's. A new account's is the one that all its other rows share. */
export function cashCurrencyFinder(drafts: readonly Draft[], reader: RowReader, { answers }: TransactionContext) {
  const currencies = new Map(
    [...groupBy(drafts, ({ account }) => account?.id)].map(([id, own]) => [
      id,
      [...new Set(own.flatMap(({ fields }) => fields.currency ?? []))],
    ]),
  );
  return ({ account, unit }: Draft): string => {
    const option = `cash.${nameKey(account!.name)}`;
    const shared = currencies.get(account!.id)!;
    const own = reader.accounts.currencyOf(account!) ?? (shared.length === 1 ? shared[0] : undefined);
    const implied = unit === '$' && !own?.endsWith('D') ? 'USD' : own;
    const currency = answers[option] ?? answers.currency ?? implied;
    if (!currency) throw currencyQuestion(option, account!.name);
    return currency;
  };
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

/** A broker's split row may give the shares added rather than a ratio, so the user confirms one. */
export function confirmedRatio(
  draft: Draft,
  others: readonly Candidate[],
  stored: readonly Transaction[],
  reader: RowReader,
  { answers }: TransactionContext,
): string {
  const { symbol = '', date } = draft.fields;
  const splits = [...stored, ...others.map(({ transaction }) => transaction)].filter(isSplit);
  const same = splits.find((split) => split.date === date);
  if (same) return same.ratio;
  const near = splits.find((split) => Math.abs(daysBetween(split.date, date)) <= SAME_SPLIT_WITHIN_DAYS);
  if (near) throw new ProblemError(problem('splitNearby', { symbol, date: near.date }));

  const option = `ratio.${symbol}@${date}`;
  const answer = answers[option];
  if (answer) return answer;
  const history = [...stored, ...withoutStored(others, stored).fresh.map(({ transaction }) => transaction)];
  const choices = literalChoices([...new Set(ratioFromSharesAdded(draft, history, reader))]);
  throw new QuestionError({ option, problem: problem('whichRatio', { symbol, date }), choices, open: true });
}
