import type { Day } from '../dates';
import { likelyAssetClass, normaliseSymbol, type SecurityClass } from '../market/symbols';
import { problem, ProblemError } from '../problems';
import type { Account } from '../records/account';
import type { Transaction } from '../records/transaction';
import { AccountBook, type AccountCells } from './accountBook';
import { cellError, type CellReader } from './cellReader';
import type { TransactionField } from './columnNames';
import type { TransactionContext } from './context';
import { isCashHolding, labelOfHolding, missingSymbol } from './holdingRows';
import { columnQuestion } from './layout';
import { currencyQuestion, isSet } from './questions';
import { RowFigures, type Figures } from './rowFigures';
import { SymbolBook, tidySymbol, type KnownSymbol } from './symbolCells';
import type { Row } from './table';
import { isOwnExport } from './transactionLayout';
import { transactionParser } from './transactionParser';
import { assetClassOfWord, isOptionContract, TypeWords } from './typeWords';
import { cashInSymbol, fitsCurrency, usesDollarSign } from './units';

/** A row as far as it can be read alone. A split may still lack its ratio, and a cash move its currency. */
export interface Draft {
  row: Row;
  account?: Account;
  units: Figures['units'];
  fields: Omit<Figures, 'type' | 'units'> & {
    type: Transaction['type'];
    date: Day;
    symbol?: string;
    assetClass?: SecurityClass;
    currency?: string;
    ratio?: string;
    note?: string;
    settlesCash?: boolean;
    opening?: boolean;
    setsBalance?: boolean;
  };
}

export interface Candidate {
  row: Row;
  account?: Account;
  transaction: Transaction;
}

export class RowReader {
  readonly accounts: AccountBook;
  readonly words: TypeWords;
  private readonly symbols: SymbolBook;
  private readonly currenciesInFile = new Map<string | undefined, string>();
  private readonly parse: ReturnType<typeof transactionParser>;

  constructor(
    readonly cells: CellReader<TransactionField>,
    private readonly context: TransactionContext,
  ) {
    this.accounts = new AccountBook(context);
    this.parse = transactionParser(context);
    this.words = new TypeWords(context.answers);
    this.symbols = new SymbolBook(context.directory, context.answers, context.records);
  }

  /** Call it for every row before `draftOf`. */
  notice(row: Row) {
    const { cells } = this;
    if (cells.has('accountId')) this.accounts.notice(this.accountCells(row));
    const currency = cells.currency(row, 'currency');
    if (currency) this.currenciesInFile.set(cells.text(row, 'symbol'), currency);
  }

  /** Undefined where the user chose to leave out rows of its type. Throws a ProblemError. */
  draftOf(row: Row): Draft | undefined {
    const { cells } = this;
    cells.refuseExtraCells(row);
    const { isHoldingsList } = cells.layout;
    const { word, meaning, answered } = isHoldingsList
      ? ({ word: '', meaning: isCashHolding(cells, row) ? 'transfer' : 'opening', answered: false } as const)
      : this.words.read(cells.cell(row, 'type'));
    if (meaning === 'skip') return undefined;
    const date = isHoldingsList ? this.context.answers.date : cells.day(row, 'date');
    if (!date) throw cellError('date', 'required');
    if (isOptionContract(cells.text(row, 'symbol') ?? '')) throw new ProblemError(problem('optionsNotSupported'));
    const note = cells.text(row, 'note');
    const currency = cells.currency(row, 'currency');
    if (meaning === 'split') {
      const symbol = this.symbolOf(row, { currency: currency ?? this.currenciesInFile.get(cells.text(row, 'symbol')) });
      return { row, units: [], fields: { type: meaning, date, symbol, ratio: cells.text(row, 'ratio'), note } };
    }

    const { answers } = this.context;
    const named = isHoldingsList ? labelOfHolding(cells, row) : cells.text(row, 'symbol');
    const figures = new RowFigures(cells, row, {
      answers,
      namesShares: () => !!named && !cashInSymbol(named),
      namesCurrency: () => !!(currency ?? cashInSymbol(named ?? '')?.unit),
      likelyCurrency: () => currency ?? this.symbols.currencyOf(tidySymbol(named ?? '')) ?? answers.currency,
    });
    const { type, quantity, price, fee, units } = figures.as(meaning);
    const [unit] = units;
    const written = currency ?? (unit === '$' ? undefined : unit);
    if (type === 'deposit' || type === 'withdraw') {
      const cash = cashInSymbol(named ?? '');
      const symbol = cash || isHoldingsList ? undefined : named;
      // Interest, fees and taxes have no type of their own, so the note keeps what the row was.
      const told = answered ? { note: [word, symbol, note].filter(Boolean).join(' · ') } : { symbol, note };
      const setsBalance = cells.flag(row, 'setsBalance');
      const fields = { type, date, quantity, price, fee, setsBalance, currency: written ?? cash?.unit, ...told };
      return { row, account: this.accountOf(row), units: [...units, cash?.unit], fields };
    }

    const opening = meaning === 'opening' || cells.flag(row, 'opening');
    const settlesCash = cells.flag(row, 'settlesCash') ?? (!opening && isSet(answers.settlesCash));
    const security = this.securityOf(row, written, unit);
    if (!price && !cells.has('price')) throw columnQuestion(cells.layout, 'price');
    const fields = { type, date, quantity, price, fee, note, opening, settlesCash, ...security };
    return { row, account: this.accountOf(row), units: [...units, cells.amount(row, 'typedPrice')?.unit], fields };
  }

  candidateOf({ row, account, units, fields }: Draft, createdAt: string): Candidate {
    const other = units.find((unit) => unit && !fitsCurrency(unit, fields.currency!));
    if (other) throw new ProblemError(problem('rowMixesCurrencies', { first: fields.currency!, second: other }));
    const input = { id: this.context.newId(), accountId: account?.id, createdAt, ...fields };
    return { row, account, transaction: this.parse(input) };
  }

  private accountCells(row: Row): AccountCells {
    const name = this.cells.text(row, 'account')?.replace(/\u00a0/g, ' ');
    return { name, id: this.cells.text(row, 'accountId') };
  }

  private accountOf(row: Row): Account {
    const { name, id } = this.accountCells(row);
    return this.accounts.resolve({
      name,
      id,
      type: this.cells.text(row, 'accountType'),
      currency: this.cells.text(row, 'accountCurrency'),
      countsTowardGoal: this.cells.flag(row, 'countsTowardGoal'),
    });
  }

  private symbolOf(row: Row, stated: Partial<KnownSymbol>): string {
    const [written, name] = [this.cells.text(row, 'symbol'), this.cells.text(row, 'name')];
    // A spreadsheet may have eaten the zeros even of our own export.
    const isLiteral = isOwnExport(this.cells.layout) && !/^[1-9]\d{0,4}$/.test(written ?? '');
    if (written) return isLiteral ? normaliseSymbol(written) : this.symbols.resolve(written, stated);
    if (name) return this.symbols.named(name, stated);
    throw missingSymbol(this.cells);
  }

  private securityOf(row: Row, statedCurrency: string | undefined, unit: string | undefined) {
    const { answers } = this.context;
    const word = assetClassOfWord(this.cells.cell(row, 'assetClass'));
    const statedClass = word === 'cash' ? undefined : word;
    const symbol = this.symbolOf(row, { currency: statedCurrency, assetClass: statedClass });
    const option = `currency.${symbol}`;
    const currency =
      statedCurrency ??
      this.symbols.currencyOf(symbol) ??
      answers[option]?.toUpperCase() ??
      answers.currency ??
      (unit === '$' && /^[A-Z]{1,5}$/.test(symbol) ? 'USD' : undefined);
    if (!currency) throw currencyQuestion(option, symbol);
    if (unit === '$' && !statedCurrency && !usesDollarSign(currency)) {
      throw new ProblemError(problem('currencyContradicted', { symbol, currency, given: unit }));
    }
    const known = this.symbols.get(symbol);
    const knownClass = known?.currency === currency ? known.assetClass : undefined;
    return { symbol, currency, assetClass: statedClass ?? knownClass ?? likelyAssetClass(symbol, currency) };
  }
}
