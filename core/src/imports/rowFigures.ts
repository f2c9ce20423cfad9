import { dec, decimalText, groupDigits, sumOf, type Dec } from '../money';
import { problem } from '../problems';
import type { TransactionType } from '../records/transaction';
import type { CellReader } from './cellReader';
import { columnKey, keysOf, TOTAL_TAXES, type TransactionField } from './columnNames';
import { readAmount, type Amount } from './numberCells';
import { COST_MEANINGS, QuestionError, TRUSTED_FIGURES, wordChoices, type Answers } from './questions';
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

/** What the rest of the row says. Few rows need it. */
interface Surroundings {
  answers: Answers;
  namesShares(): boolean;
  namesCurrency(): boolean;
  likelyCurrency(): string | undefined;
}

const DERIVED_PRICE_PLACES = 10;
const NET_AMOUNT_COLUMNS = keysOf('net amount|정산금액');
const TOTAL_TAX_COLUMNS = keysOf(TOTAL_TAXES);
/** Covers a price that is shown rounded, and small charges that the file leaves out. */
const AMOUNT_TOLERANCE = 0.02;
const UNIT_PRICE: Amount = { value: '1' };

const isNegative = (value: string | undefined) => value?.[0] === '-';
const unsigned = (value: string | undefined) => (isNegative(value) ? value!.slice(1) : value);
const nonZero = (value: string | undefined) => (value && /[1-9]/.test(value) ? value : undefined);
const sizeOf = (value: string | undefined) => Math.abs(Number(value ?? 0));

/** The most that a fraction can have lost in being rounded to the places that it shows. */
function roundingOf(value: string): number {
  const places = value.split('.')[1]?.length;
  return places ? 0.5 * 10 ** -places : 0;
}

/** A row's quantity, price and fee as a record holds them, from whichever of those and the amount the row gives. */
export class RowFigures {
  private readonly quantity: Amount | undefined;
  private readonly price: Amount | undefined;
  private readonly charges: Amount[];
  private readonly fee: string | undefined;

  constructor(
    private readonly cells: CellReader<TransactionField>,
    private readonly row: Row,
    private readonly around: Surroundings,
  ) {
    this.quantity = cells.amount(row, 'quantity');
    this.price = cells.amount(row, 'price');
    this.charges = [...cells.amounts(row, 'fee'), ...cells.amounts(row, 'commission'), ...this.taxes()];
    this.fee =
      this.charges.length > 1 ? decimalText(sumOf(this.charges, ({ value }) => value)) : this.charges[0]?.value;
  }

  as(meaning: Exclude<TypeMeaning, 'split' | 'skip'>): Figures {
    if (meaning === 'deposit' || meaning === 'withdraw' || meaning === 'transfer') return this.cashMove(meaning);
    if (meaning === 'dividend') return this.dividend();
    return this.trade(meaning === 'sell' || (meaning === 'trade' && isNegative(this.quantity?.value)) ? 'sell' : 'buy');
  }

  private cashMove(meaning: 'deposit' | 'withdraw' | 'transfer'): Figures {
    const { cells, quantity } = this;
    const field = cells.layout.isHoldingsList ? 'value' : 'amount';
    const amount = cells.amount(this.row, field);
    const typeBy = (signed?: Amount) =>
      meaning !== 'transfer' ? meaning : isNegative(signed?.value) ? 'withdraw' : 'deposit';
    if (!amount || !nonZero(amount.value)) {
      const [moved, price] = quantity ? [quantity, nonZero(this.price?.value)] : [this.price];
      const type = typeBy(moved);
      return this.figures(type, type === 'withdraw' ? unsigned(moved?.value) : moved?.value, price, moved);
    }
    const type = typeBy(amount);
    // Foreign cash may have its own amount as the quantity, and its value in another currency as the amount.
    const countsCash =
      quantity && nonZero(quantity.value) && sizeOf(quantity.value) !== 1 && !this.around.namesShares();
    const goesByQuantity = (counted: Amount) =>
      cells.layout.isHoldingsList ? this.around.namesCurrency() : !this.trustsAmount(amount, counted, UNIT_PRICE);
    if (countsCash && this.differs(field, amount, quantity, UNIT_PRICE) && goesByQuantity(quantity)) {
      return this.figures(type, unsigned(quantity.value), undefined, quantity);
    }
    const value = type === 'withdraw' ? unsigned(amount.value)! : amount.value;
    return this.figures(type, decimalText(this.beforeFee(value, type)), undefined, amount);
  }

  private dividend(): Figures {
    const { quantity, price } = this;
    const isPerShare = nonZero(quantity?.value) && nonZero(price?.value) && !this.goesByAmount(price!);
    const amount = isPerShare ? undefined : this.cells.amount(this.row, 'amount');
    if (!amount) return this.figures('dividend', quantity?.value, price?.value, price);
    return this.figures('dividend', '1', decimalText(this.beforeFee(amount.value, 'dividend')), amount);
  }

  private trade(type: 'buy' | 'sell'): Figures {
    const { cells, row } = this;
    const shares = type === 'sell' ? unsigned(this.quantity?.value) : this.quantity?.value;
    const price = this.price ?? cells.amount(row, `${type}Price`);
    if (!nonZero(shares) || (price && !this.goesByAmount(price)))
      return this.figures(type, shares, price?.value, price);
    // Brokers differ on whether an amount includes the fee, so with a fee only a net one gives a price.
    const amount = !nonZero(this.fee) || this.isAmountNet() ? cells.amount(row, 'amount') : undefined;
    if (!amount) return this.figures(type, shares);
    const paid = this.beforeFee(unsigned(amount.value)!, type);
    const each = !price && this.isCostPerShare(amount, sizeOf(shares)) ? paid : paid.div(shares!);
    return this.figures(type, shares, decimalText(each.toDecimalPlaces(DERIVED_PRICE_PLACES)), amount);
  }

  private figures(type: Figures['type'], quantity?: string, price?: string, source?: Amount): Figures {
    const units = [source, ...this.charges].map((given) => (nonZero(given?.value) ? given!.unit : undefined));
    return { type, quantity, price, fee: this.fee, units };
  }

  /** A total of taxes stands for the single ones beside it. */
  private taxes(): Amount[] {
    const total = this.isNamed('tax', TOTAL_TAX_COLUMNS) ? this.cells.amount(this.row, 'tax') : undefined;
    return total && nonZero(total.value) ? [total] : this.cells.amounts(this.row, 'tax');
  }

  private isNamed(field: TransactionField, keys: readonly string[]): boolean {
    const { header, columns } = this.cells.layout;
    return columns[field] !== undefined && keys.includes(columnKey(header[columns[field]]));
  }

  private isAmountNet(): boolean {
    return this.isNamed('amount', NET_AMOUNT_COLUMNS);
  }

  private beforeFee(amount: string, type: Figures['type']): Dec {
    if (!this.fee || !this.isAmountNet()) return dec(amount);
    return type === 'buy' || type === 'withdraw' ? dec(amount).minus(this.fee) : dec(amount).plus(this.fee);
  }

  /** Some lists give the cost basis of one share. It is asked about where it is nearer to today's price that way. */
  private isCostPerShare(cost: Amount, shares: number): boolean {
    const { cells, around } = this;
    if (!cells.layout.isHoldingsList) return false;
    if (around.answers.cost) return around.answers.cost === 'perShare';
    const today = sizeOf(cells.amount(this.row, 'typedPrice')?.value);
    if (!today || shares < 2 || sizeOf(cost.value) / Math.sqrt(shares) > today) return false;
    const cause = problem('whichCost', { amount: groupDigits(cost.value) });
    throw new QuestionError({ option: 'cost', problem: cause, choices: wordChoices(COST_MEANINGS) });
  }

  /** Quantity × price is not the amount where a bond is priced per 100, or a dividend's row shows the share's price. */
  private goesByAmount(price: Amount): boolean {
    const { cells, row, quantity } = this;
    const amount = readAmount(cells.cell(row, 'amount'), cells.mark) && cells.amount(row, 'amount');
    if (!quantity || !amount || !nonZero(amount.value) || !this.differs('amount', amount, quantity, price))
      return false;
    const currency = price.unit === '$' ? 'USD' : (price.unit ?? this.around.likelyCurrency());
    if (amount.unit && currency && !fitsCurrency(amount.unit, currency)) return false;
    return this.trustsAmount(amount, quantity, price);
  }

  /** By more than the fee and rounding explain. */
  private differs(field: 'amount' | 'value', amount: Amount, quantity: Amount, price: Amount): boolean {
    const product = sizeOf(quantity.value) * sizeOf(price.value);
    const scale = this.cells.scaleOf(field);
    const rounding = roundingOf(quantity.value) * sizeOf(price.value) + (scale > 1 ? scale : 0.01);
    return Math.abs(sizeOf(amount.value) - product) > sizeOf(this.fee) + product * AMOUNT_TOLERANCE + rounding;
  }

  /** Throws a QuestionError until the user has said which holds. */
  private trustsAmount(amount: Amount, quantity: Amount, price: Amount): boolean {
    const { trust } = this.around.answers;
    if (trust) return trust === 'amount';
    const shown = ({ value }: Amount) => groupDigits(unsigned(value)!);
    const cause = problem('whichFigure', {
      quantity: unsigned(quantity.value)!,
      price: shown(price),
      amount: shown(amount),
    });
    throw new QuestionError({ option: 'trust', problem: cause, choices: wordChoices(TRUSTED_FIGURES) });
  }
}
