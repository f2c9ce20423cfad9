import type { TypedPrice } from '../records/marketEntries';
import type { RecordSet } from '../records/recordSet';
import { inLedgerOrder, isSplit, isTrade, type Transaction } from '../records/transaction';
import type { TransactionField } from './columnNames';
import { csvLine, csvText, type CsvCell } from './csv';

const COLUMNS = [
  'date',
  'account',
  'type',
  'symbol',
  'assetClass',
  'quantity',
  'price',
  'fee',
  'currency',
  'ratio',
  'note',
  'settlesCash',
  'opening',
  'setsBalance',
  'name',
  'typedPrice',
  'typedPriceDate',
  'accountId',
  'accountType',
  'accountCurrency',
  'countsTowardGoal',
] as const satisfies readonly TransactionField[];

type Cells = Partial<Record<TransactionField, CsvCell>>;

const ROWS_BETWEEN_PAUSES = 500;

/**
 * Every transaction in the order of replay, with what it takes to import back to the same portfolio. `pause` is
 * awaited now and then, to let a screen draw or a server answer.
 */
export async function transactionsCsv(records: RecordSet, pause?: () => Promise<void>): Promise<string> {
  const newestPrices = new Map<string, TypedPrice>();
  for (const typed of records['typed-prices'].values()) {
    const key = `${typed.symbol}@${typed.currency}`;
    if (typed.date > (newestPrices.get(key)?.date ?? '')) newestPrices.set(key, typed);
  }
  const described = new Set<string>();

  const symbolCells = (transaction: Transaction): Cells => {
    if (!isTrade(transaction) || described.has(transaction.symbol)) return {};
    const { symbol, currency } = transaction;
    described.add(symbol);
    const typed = newestPrices.get(`${symbol}@${currency}`);
    return {
      name: records['own-instruments'].get(symbol)?.name,
      typedPrice: typed?.price,
      typedPriceDate: typed?.date,
    };
  };
  const accountCells = (transaction: Transaction): Cells => {
    const account = isSplit(transaction) ? undefined : records.accounts.get(transaction.accountId);
    if (!account) return {};
    const { name, type, currency, countsTowardGoal } = account;
    return { account: name, accountType: type, accountCurrency: currency, countsTowardGoal };
  };

  let text = csvText([COLUMNS]);
  for (const [index, transaction] of [...records.transactions.values()].sort(inLedgerOrder).entries()) {
    if (index % ROWS_BETWEEN_PAUSES === 0) await pause?.();
    const cells: Cells = Object.assign(accountCells(transaction), symbolCells(transaction), transaction);
    text += csvLine(COLUMNS.map((column) => cells[column]));
  }
  return text;
}
