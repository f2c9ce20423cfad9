import type { Day } from '../dates';
import { LIMITS } from '../limits';
import type { Instrument } from '../market/symbols';
import { currencyField, decimalFault, REQUIRED, shape, symbolField, validate } from '../records/fields';
import { cellError, type CellReader } from './cellReader';
import type { MarketField } from './columnNames';
import type { ReadingContext } from './context';
import { isRemark } from './layout';
import { listingOf } from './listings';
import type { ValueColumn } from './marketLayout';
import { isNothing, readAmount } from './numberCells';
import type { RawSeries } from './series';
import type { SymbolBook } from './symbolCells';
import { remembered, type Row } from './table';

const symbolSchema = shape({ symbol: symbolField({ allowRate: true }).required(REQUIRED) });
const currencySchema = shape({ currency: currencyField() });

export const checkedSymbol = (symbol: string) => validate(symbolSchema, { symbol }).symbol;

/** Gathers a market file's rows into series, or into listings. */
export class MarketRows {
  readonly series = new Map<string, RawSeries>();
  readonly listings = new Map<string, Instrument>();
  /** Every symbol that the file names, also those that were not asked for. */
  readonly symbolsFound = new Set<string>();
  newestDay = '';
  skipped = 0;

  private readonly symbolOf = remembered((text: string) => checkedSymbol(this.resolve(text)));
  private readonly currencyOf = remembered((currency?: string) => validate(currencySchema, { currency }).currency);

  constructor(
    private readonly cells: CellReader<MarketField>,
    private readonly values: readonly ValueColumn[],
    private readonly symbols: SymbolBook,
    private readonly context: ReadingContext,
    private readonly givenSymbol?: string,
  ) {}

  /** Throws a ProblemError. */
  take(row: Row) {
    const { cells } = this;
    const date = cells.has('date') ? cells.dayOf(cells.cell(row, 'date')) : this.context.answers.date;
    const isData = cells.has('date') ? date : /^[\dA-Z]+$/.test(cells.text(row, 'symbol') ?? '');
    if (!isData && this.isRemark(row)) {
      this.skipped += 1;
      return;
    }
    cells.refuseExtraCells(row);
    if (this.values.length === 0) {
      const listing = listingOf(cells, row, this.context.answers);
      if (listing) this.listings.set(listing.symbol, listing);
      else this.skipped += 1;
      return;
    }
    const day = date ?? cells.day(row, 'date');
    if (!day) throw cellError('date', 'required');
    let taken = false;
    for (const value of this.values) taken = this.takeValue(row, day, value) || taken;
    if (!taken) this.skipped += 1;
    // A row with no value still shows how late the file was downloaded.
    if (day > this.newestDay && (taken || day <= this.context.latestDay)) this.newestDay = day;
  }

  private isRemark(row: Row): boolean {
    // Every row of a directory is without digits, as a row of units is.
    const isFirstListing = this.values.length === 0 && this.cells.text(row, 'symbol') && this.cells.text(row, 'name');
    return !isFirstListing && isRemark(row, this.cells.layout);
  }

  private resolve(text: string): string {
    const isKoreanExchange = this.cells.has('exchange') && /^\d{1,5}$/.test(text) && this.cells.has('name');
    return isKoreanExchange && /[가-힣]/.test(this.cells.layout.header.join())
      ? text.padStart(6, '0')
      : this.symbols.resolve(text);
  }

  private takeValue(row: Row, day: Day, { kind, column, symbol: headed }: ValueColumn): boolean {
    const { cells } = this;
    if (isNothing(row.cells[column] ?? '')) return false;
    const field = kind === 'closes' ? 'close' : 'dividend';
    const amount = cells.amount(row, field, column)!;
    const value = Number(amount.value);
    if (value === 0) return false;
    if (value < 0 || value > LIMITS.amount) {
      const { code, params } = decimalFault(amount.value, { aboveZero: true })!;
      throw cellError(field, code, params);
    }
    if (kind === 'closes' && day > this.context.latestDay) throw cellError('date', 'futureDate');

    const written = headed ?? (cells.has('symbol') ? (cells.text(row, 'symbol') ?? '') : undefined);
    const symbol = written === undefined ? this.givenSymbol! : this.symbolOf(written);
    this.symbolsFound.add(symbol);
    if (this.givenSymbol && symbol !== this.givenSymbol) return false;

    const payDate =
      kind === 'dividends' && !isNothing(cells.cell(row, 'payDate')) ? cells.day(row, 'payDate') : undefined;
    if (payDate && payDate < day) throw cellError('payDate', 'paidBeforeExDate');
    const currency = this.currencyOf(
      cells.currency(row, 'currency') ?? (amount.unit === '$' ? undefined : amount.unit),
    );
    const series = this.seriesFor(kind, symbol, currency);
    series.hasDollarSign ||= amount.unit === '$';
    if (kind === 'closes' && cells.has('volume')) this.noteVolume(row, series, value);
    series.dates.push(day);
    series.values.push(value);
    series.rows.push(row.number);
    series.payDates?.push(payDate);
    return true;
  }

  private seriesFor(kind: RawSeries['kind'], symbol: string, currency: string | undefined): RawSeries {
    const key = kind === 'closes' ? symbol : `${symbol}@${kind}`;
    let series = this.series.get(key);
    if (!series) {
      const payDates = kind === 'dividends' ? [] : undefined;
      series = { kind, symbol, dates: [], values: [], rows: [], payDates, idle: new Set(), hasVolume: false };
      this.series.set(key, series);
    }
    series.currency ??= currency;
    if (currency && currency !== series.currency) {
      throw cellError('currency', 'currencyContradicted', { symbol, currency: series.currency!, given: currency });
    }
    return series;
  }

  /** Yahoo fills some holidays with a row that has no volume and one price throughout. */
  private noteVolume(row: Row, series: RawSeries, close: number) {
    const numberIn = (field: MarketField) => Number(readAmount(this.cells.cell(row, field), this.cells.mark)?.value);
    if (numberIn('volume') !== 0) series.hasVolume ||= !isNothing(this.cells.cell(row, 'volume'));
    else if ((['high', 'low'] as const).every((field) => !this.cells.has(field) || numberIn(field) === close)) {
      series.idle.add(series.dates.length);
    }
  }
}
