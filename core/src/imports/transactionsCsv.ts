import type { TypedPrice } from '../records/marketEntries';
import type { RecordSet } from '../records/recordSet';
import { inLedgerOrder, isSplit, isTrade, type Transaction } from '../records/transaction';
import type { TransactionField } from './columnNames';
import { csvText, type CsvCell } from './csv';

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
  'name',
  'typedPrice',
  'typedPriceDate',
  'accountId',
  'accountType',
  'accountCurrency',
  'countsTowardGoal',
] as const satisfies readonly TransactionField[];

type Cells = Partial<Record<TransactionField, CsvCell>>;

/** Every transaction in the order of replay, with what it takes to import back to the same portfolio. */
export function transactionsCsv(records: RecordSet): string {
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

  const rows = [...records.transactions.values()].sort(inLedgerOrder).map((transaction) => {
    const cells: Cells = { ...transaction, ...accountCells(transaction), ...symbolCells(transaction) };
    return COLUMNS.map((column) => cells[column]);
  });
  return csvText([COLUMNS, ...rows]);
}
