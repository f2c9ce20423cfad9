import { dec, decimalText, groupDigits, sumOf, type Dec } from '../money';
import { problem } from '../problems';
import type { TransactionType } from '../records/transaction';
import type { CellReader } from './cellReader';
import { columnKey, keysOf, type TransactionField } from './columnNames';
import { readAmount, type Amount } from './numberCells';
import { QuestionError, TRUSTED_FIGURES, wordChoices } from './questions';
import type { Row } from './table';
import type { TypeMeaning } from './typeWords';
import { fitsCurrency } from './units';

export interface Figures {
  type: Exclude<TransactionType, 'split'>;
  quantity?: string;
  price?: string;
  fee?: string;
  /** The currency or `$` written beside the price or amount, and then beside each charge. */
  units: (string | undefined)[];
}

const DERIVED_PRICE_PLACES = 10;
const NET_AMOUNT_COLUMNS = keysOf('net amount|정산금액');
/** Covers a price that is shown rounded, and small charges that the file leaves out. */
const AMOUNT_TOLERANCE = { share: 0.02, least: 0.01 };

const isNegative = (value: string | undefined) => value?.[0] === '-';
const unsigned = (value: string | undefined) => (isNegative(value) ? value!.slice(1) : value);
const nonZero = (value: string | undefined) => (value && /[1-9]/.test(value) ? value : undefined);

/** A row's quantity, price and fee as a record holds them, from whichever of those and the amount the row gives. */
export class RowFigures {
  private readonly quantity: Amount | undefined;
  private readonly price: Amount | undefined;
  private readonly charges: Amount[];
  private readonly fee: string | undefined;

  constructor(
    private readonly cells: CellReader<TransactionField>,
    private readonly row: Row,
    private readonly currency: string | undefined,
    private readonly trusted: string | undefined,
  ) {
    this.quantity = cells.amount(row, 'quantity');
    this.price = cells.amount(row, 'price');
    this.charges = (['fee', 'commission', 'tax'] as const).flatMap((field) => cells.amounts(row, field));
    this.fee =
      this.charges.length > 1 ? decimalText(sumOf(this.charges, ({ value }) => value)) : this.charges[0]?.value;
  }

  as(meaning: Exclude<TypeMeaning, 'split' | 'skip'>): Figures {
    if (meaning === 'deposit' || meaning === 'withdraw' || meaning === 'transfer') return this.cashMove(meaning);
    if (meaning === 'dividend') return this.dividend();
    return this.trade(meaning === 'sell' || (meaning === 'trade' && isNegative(this.quantity?.value)) ? 'sell' : 'buy');
  }

  private cashMove(meaning: 'deposit' | 'withdraw' | 'transfer'): Figures {
    const amount = this.cells.layout.isHoldingsList ? this.cashHeld() : this.amount();
    const moved = [amount, this.quantity].find((given) => nonZero(given?.value)) ?? this.quantity ?? this.price;
    const type = meaning !== 'transfer' ? meaning : isNegative(moved?.value) ? 'withdraw' : 'deposit';
    const value = type === 'withdraw' ? unsigned(moved?.value) : moved?.value;
    if (value && moved === amount)
      return this.figures(type, decimalText(this.beforeFee(value, type)), undefined, moved);
    return this.figures(type, value, moved === this.quantity ? nonZero(this.price?.value) : undefined, moved);
  }

  private dividend(): Figures {
    const { quantity, price } = this;
    const isPerShare = nonZero(quantity?.value) && nonZero(price?.value) && !this.goesByAmount();
    const amount = isPerShare ? undefined : this.amount();
    if (!amount) return this.figures('dividend', quantity?.value, price?.value, price);
    return this.figures('dividend', '1', decimalText(this.beforeFee(amount.value, 'dividend')), amount);
  }

  private trade(type: 'buy' | 'sell'): Figures {
    const shares = type === 'sell' ? unsigned(this.quantity?.value) : this.quantity?.value;
    if (!nonZero(shares) || (this.price && !this.goesByAmount())) {
      return this.figures(type, shares, this.price?.value, this.price);
    }
    // Brokers differ on whether an amount includes the fee, so with a fee only a net one gives a price.
    const amount = !nonZero(this.fee) || this.isAmountNet() ? this.amount() : undefined;
    const price = amount && this.beforeFee(unsigned(amount.value)!, type).div(shares!);
    return this.figures(type, shares, price && decimalText(price.toDecimalPlaces(DERIVED_PRICE_PLACES)), amount);
  }

  private figures(type: Figures['type'], quantity?: string, price?: string, source?: Amount): Figures {
    const units = [source, ...this.charges].map((given) => (nonZero(given?.value) ? given!.unit : undefined));
    return { type, quantity, price, fee: this.fee, units };
  }

  private amount(): Amount | undefined {
    return this.cells.amount(this.row, 'amount');
  }

  /** The quantity first, as the value of foreign cash may be given in another currency. */
  private cashHeld(): Amount | undefined {
    return nonZero(this.quantity?.value) ? this.quantity : this.cells.amount(this.row, 'value');
  }

  private isAmountNet(): boolean {
    const { header, columns } = this.cells.layout;
    return NET_AMOUNT_COLUMNS.includes(columnKey(header[columns.amount ?? -1]));
  }

  private beforeFee(amount: string, type: Figures['type']): Dec {
    if (!this.fee || !this.isAmountNet()) return dec(amount);
    return type === 'buy' || type === 'withdraw' ? dec(amount).minus(this.fee) : dec(amount).plus(this.fee);
  }

  /**
   * Quantity × price is not the amount where a bond is priced per 100, or a dividend's row shows the share's price.
   * The user then says which holds. Throws a QuestionError.
   */
  private goesByAmount(): boolean {
    const { cells, quantity, price } = this;
    const amount = readAmount(cells.cell(this.row, 'amount'), cells.mark) && this.amount();
    if (!quantity || !price || !amount || !nonZero(amount.value)) return false;
    const currency = this.currency ?? (price.unit === '$' ? 'USD' : price.unit);
    if (amount.unit && currency && !fitsCurrency(amount.unit, currency)) return false;
    const product = Math.abs(Number(quantity.value) * Number(price.value));
    const slack = Math.abs(Number(this.fee ?? 0)) + product * AMOUNT_TOLERANCE.share + AMOUNT_TOLERANCE.least;
    if (Math.abs(Math.abs(Number(amount.value)) - product) <= slack) return false;
    if (this.trusted) return this.trusted === 'amount';
    const params = {
      quantity: unsigned(quantity.value)!,
      price: groupDigits(price.value),
      amount: groupDigits(unsigned(amount.value)!),
    };
    const cause = problem('whichFigure', params);
    throw new QuestionError({ option: 'trust', problem: cause, choices: wordChoices(TRUSTED_FIGURES) });
  }
}
