import { dec, decimalText, sumOf } from '../money';
import { problem, ProblemError } from '../problems';
import type { TransactionType } from '../records/transaction';
import type { CellReader } from './cellReader';
import { columnKey, keysOf, type TransactionField } from './columnNames';
import type { Amount } from './numberCells';
import type { Row } from './table';
import type { TypeMeaning } from './typeWords';

export interface Figures {
  type: Exclude<TransactionType, 'split'>;
  quantity?: string;
  price?: string;
  fee?: string;
  /** The currency written beside the row's amounts, or `$`. */
  unit?: string;
}

const DERIVED_PRICE_PLACES = 10;
const NET_AMOUNT_COLUMNS = keysOf('net amount|정산금액');

const isNegative = (value: string | undefined) => value?.[0] === '-';
const unsigned = (value: string | undefined) => (isNegative(value) ? value!.slice(1) : value);
const nonZero = (value: string | undefined) => (value && /[1-9]/.test(value) ? value : undefined);

function commonUnit(amounts: (Amount | undefined)[]): string | undefined {
  const units = new Set(amounts.flatMap((amount) => (amount?.unit && nonZero(amount.value) ? amount.unit : [])));
  if (units.has('USD')) units.delete('$');
  const [first, second] = units;
  if (first && second) throw new ProblemError(problem('rowMixesCurrencies', { first, second }));
  return first;
}

/** A row's quantity, price and fee as a record holds them, from whichever of those and the amount the row gives. */
export function figuresOf(
  cells: CellReader<TransactionField>,
  row: Row,
  meaning: Exclude<TypeMeaning, 'split' | 'skip'>,
): Figures {
  const quantity = cells.amount(row, 'quantity');
  const price = cells.amount(row, 'price');
  const charges = (['fee', 'commission', 'tax'] as const).flatMap((field) => cells.amount(row, field) ?? []);
  const fee = charges.length > 1 ? decimalText(sumOf(charges, ({ value }) => value)) : charges[0]?.value;

  if (meaning === 'deposit' || meaning === 'withdraw' || meaning === 'transfer') {
    const amount = cells.amount(row, 'amount');
    const moved = [amount, quantity].find((given) => nonZero(given?.value)) ?? quantity ?? price;
    const type = meaning !== 'transfer' ? meaning : isNegative(moved?.value) ? 'withdraw' : 'deposit';
    const value = type === 'withdraw' ? unsigned(moved?.value) : moved?.value;
    const unitPrice = moved === quantity ? nonZero(price?.value) : undefined;
    return { type, quantity: value, price: unitPrice, fee, unit: commonUnit([moved, ...charges]) };
  }

  if (meaning === 'dividend') {
    const isPerShare = nonZero(quantity?.value) && nonZero(price?.value);
    const amount = isPerShare ? undefined : cells.amount(row, 'amount');
    const unit = commonUnit([amount ?? price, ...charges]);
    if (!amount) return { type: meaning, quantity: quantity?.value, price: price?.value, fee, unit };
    const isNet = NET_AMOUNT_COLUMNS.includes(columnKey(cells.layout.header[cells.layout.columns.amount!]));
    const gross = isNet && fee ? decimalText(dec(amount.value).plus(fee)) : amount.value;
    return { type: meaning, quantity: '1', price: gross, fee, unit };
  }

  const type = meaning === 'sell' || (meaning === 'trade' && isNegative(quantity?.value)) ? 'sell' : 'buy';
  const shares = type === 'sell' ? unsigned(quantity?.value) : quantity?.value;
  // Brokers differ on whether an amount includes the fee, so it gives a price only where there is none.
  const amount = !price && nonZero(shares) && !nonZero(fee) ? cells.amount(row, 'amount') : undefined;
  const derived = amount && decimalText(dec(amount.value).abs().div(shares!).toDecimalPlaces(DERIVED_PRICE_PLACES));
  return {
    type,
    quantity: shares,
    price: price?.value ?? derived,
    fee,
    unit: commonUnit([price ?? amount, ...charges]),
  };
}
