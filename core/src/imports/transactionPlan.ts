import { groupBy } from '../collections';
import { problem, ProblemError } from '../problems';
import { parseRecord } from '../records/kinds';
import { putChange, type RecordChange } from '../records/recordSet';
import { transactionCountRefusal } from '../records/refusals';
import { isCashMove, isTrade, nextCreatedAt, type Transaction } from '../records/transaction';
import { surveyCells } from './cellReader';
import type { TransactionField } from './columnNames';
import type { TransactionContext } from './context';
import { withoutStored } from './duplicates';
import { refusedByHistory } from './historyCheck';
import { isUnlabelledSum } from './holdingRows';
import { columnReports, isRemark, type Layout } from './layout';
import { cashCurrencyFinder } from './cashCurrency';
import { blockedBy, Findings, isSet, QuestionError, type RowOrder, type RowProblem } from './questions';
import type { PreviewRow, TransactionReport } from './reports';
import { inTimeOrder } from './rowOrder';
import { RowReader, type Candidate, type Draft } from './rowReader';
import { ratioOf } from './splitRatio';
import { excerptOf, textOf, type Row, type Table } from './table';
import { isOwnExport, requireColumns, rowsAboveHeader, transactionLayoutOf } from './transactionLayout';

export interface TransactionPlan {
  report: TransactionReport;
  /** Accounts first, then what refers to them. */
  changes: RecordChange[];
}

type BySymbol<T> = Map<string | undefined, T[]>;

const NUMBER_FIELDS = [
  'quantity',
  'price',
  'buyPrice',
  'sellPrice',
  'fee',
  'commission',
  'tax',
  'amount',
  'value',
] as const;

export function blockedTransactionReport(error: QuestionError): TransactionReport {
  return { ...blockedBy(error), columns: [], added: 0, duplicates: 0, ignored: [], newAccounts: [], words: [] };
}

function refuseOverLimit(count: number) {
  const refusal = transactionCountRefusal(count);
  if (refusal) throw new ProblemError(refusal);
}

/** Stops reading as soon as there are more dated rows than a user may keep. */
async function rowsBelowHeader(table: Table, layout: Layout<TransactionField>): Promise<Row[]> {
  const rows: Row[] = [];
  let undated = 0;
  await table.scan((row) => {
    if (row.number <= layout.headerRow) return;
    rows.push(row);
    if (!/\d/.test(textOf(row.cells[layout.columns.date!]))) undated += 1;
    refuseOverLimit(Math.max(undated, rows.length - undated));
  });
  if (rows.length === 0) throw new ProblemError(problem('fileEmpty'));
  return rows;
}

const subjectOf = (transaction: Transaction) => (isCashMove(transaction) ? transaction.currency : transaction.symbol);

class Planner {
  private readonly findings = new Findings();
  private readonly ignored: RowProblem[] = [];
  private readonly stored: BySymbol<Transaction>;

  constructor(
    private readonly reader: RowReader,
    private readonly context: TransactionContext,
  ) {
    this.stored = groupBy(context.records.transactions.values(), ({ symbol }) => symbol);
  }

  async plan(rows: readonly Row[], unread: RowProblem[]): Promise<TransactionPlan> {
    const { reader, context, findings } = this;
    findings.errors.push(...unread);
    const start = nextCreatedAt(context.now, context.records.transactions.values());
    const drafts = await this.draftsOf(rows);
    const { order, stamped } = inTimeOrder(drafts, reader, start, context.answers.order as RowOrder | undefined);
    const candidates = await this.candidatesOf(stamped, drafts);
    const { fresh, duplicates } = withoutStored(candidates, [...context.records.transactions.values()]);
    const saved = await this.accepted(fresh);
    refuseOverLimit(context.records.transactions.size + saved.length);

    await context.pause();
    const extras = this.symbolRecordsOf(saved);
    const transactions = saved.map(({ transaction }) => transaction);
    const accounts = reader.accounts.newAccounts(transactions);
    const preview = ({ row, account, transaction }: Candidate): PreviewRow => ({
      row: row.number,
      account: account?.name,
      ...transaction,
    });
    return {
      changes: [
        ...accounts.map((account) => putChange('accounts', account)),
        ...extras,
        ...transactions.map((transaction) => putChange('transactions', transaction)),
      ],
      report: {
        added: saved.length,
        duplicates: duplicates.length,
        errors: findings.errors.sort((a, b) => a.row - b.row),
        questions: findings.questions,
        blocked: false,
        ignored: this.ignored,
        newAccounts: accounts.map(({ name }) => name),
        columns: columnReports(reader.cells.layout),
        words: reader.words.all,
        order,
        ...(isSet(context.answers.dryRun) && { rows: saved.map(preview), duplicateRows: duplicates.map(preview) }),
      },
    };
  }

  private async draftsOf(rows: readonly Row[]): Promise<Draft[]> {
    const { reader } = this;
    const { cells } = reader;
    for (const row of rows) reader.notice(row);
    const drafts: Draft[] = [];
    for (const row of rows) {
      await this.context.pause();
      const isSum = cells.layout.isHoldingsList && isUnlabelledSum(cells, row);
      if (isSum || (!cells.dayOf(cells.cell(row, 'date')) && isRemark(row, cells.layout))) {
        this.ignored.push({ ...problem('rowIsTotal'), row: row.number });
        continue;
      }
      this.findings.attempt(row.number, () => {
        const draft = reader.draftOf(row);
        const word = excerptOf(cells.cell(row, 'type'));
        if (draft) drafts.push(draft);
        else this.ignored.push({ ...problem('rowTypeLeftOut', { word }), row: row.number });
      });
    }
    return drafts;
  }

  private async candidatesOf(stamped: readonly { draft: Draft; createdAt: string }[], drafts: readonly Draft[]) {
    const { reader, context } = this;
    const cashCurrencyOf = cashCurrencyFinder(drafts, reader, context);
    const candidates: Candidate[] = [];
    const earlier: BySymbol<Candidate> = new Map();
    for (const { draft, createdAt } of stamped) {
      await context.pause();
      const { fields } = draft;
      if (!earlier.has(fields.symbol)) earlier.set(fields.symbol, []);
      const others = earlier.get(fields.symbol)!;
      this.findings.attempt(draft.row.number, () => {
        if (fields.type !== 'split') fields.currency ??= cashCurrencyOf(draft);
        else fields.ratio = ratioOf(draft, others, this.stored.get(fields.symbol) ?? [], reader, context);
        const candidate = reader.candidateOf(draft, createdAt);
        candidates.push(candidate);
        others.push(candidate);
      });
    }
    return candidates;
  }

  private async accepted(fresh: readonly Candidate[]): Promise<Candidate[]> {
    const refused = new Set<Candidate>();
    const refuse = (candidate: Candidate, cause: Omit<RowProblem, 'row'>) => {
      refused.add(candidate);
      this.findings.errors.push({ ...cause, row: candidate.row.number });
    };
    for (const candidate of fresh) {
      const { account, transaction } = candidate;
      if (account?.archived) refuse(candidate, problem('accountArchived', { account: account.name }));
      else if (account && this.reader.cells.layout.isHoldingsList && this.isRecorded(transaction)) {
        refuse(candidate, problem('alreadyHeld', { account: account.name, subject: subjectOf(transaction) }));
      }
    }
    const open = fresh.filter((candidate) => candidate.transaction.symbol && !refused.has(candidate));
    for (const [symbol, own] of groupBy(open, ({ transaction }) => transaction.symbol)) {
      await this.context.pause();
      const added = own.map(({ transaction }) => transaction);
      const causes = refusedByHistory(this.stored.get(symbol) ?? [], added);
      for (const candidate of own) {
        const cause = causes.get(candidate.transaction);
        if (cause) refuse(candidate, cause);
      }
    }
    return fresh.filter((candidate) => !refused.has(candidate));
  }

  /** A newer list of holdings must not be added on top of an older one. */
  private isRecorded(added: Transaction): boolean {
    const isAlike = (stored: Transaction) =>
      stored.accountId === added.accountId && subjectOf(stored) === subjectOf(added);
    return this.stored.get(added.symbol)?.some(isAlike) ?? false;
  }

  /** Our export carries the names of the user's own symbols, and like a list of holdings their prices. Stored ones are kept. */
  private symbolRecordsOf(saved: readonly Candidate[]): RecordChange[] {
    const { cells } = this.reader;
    const changes = new Map<string, RecordChange>();
    const offer = (kind: 'own-instruments' | 'typed-prices', input: object) => {
      const record = parseRecord(kind, input, this.context);
      if (!this.context.records[kind].has(record.id)) changes.set(`${kind} ${record.id}`, putChange(kind, record));
    };
    for (const { row, transaction } of saved) {
      if (!isTrade(transaction)) continue;
      const { symbol, currency, assetClass } = transaction;
      const name = isOwnExport(cells.layout) || assetClass === 'private' ? cells.text(row, 'name') : undefined;
      this.findings.attempt(row.number, () => {
        if (name) offer('own-instruments', { symbol, currency, assetClass, name });
        const price = cells.amount(row, 'typedPrice')?.value;
        if (price)
          offer('typed-prices', {
            symbol,
            currency,
            price,
            date: cells.day(row, 'typedPriceDate') ?? this.context.answers.date,
          });
      });
    }
    return [...changes.values()];
  }
}

/** What importing a table would save, and every row that it would not. Throws a ProblemError for the whole file. */
export async function planTransactions(table: Table, context: TransactionContext): Promise<TransactionPlan> {
  const layout = transactionLayoutOf(table, context.answers);
  try {
    requireColumns(layout, context.answers);
    const rows = await rowsBelowHeader(table, layout);
    const { date, typedPriceDate, typedPrice } = layout.columns;
    const numbers = [
      ...NUMBER_FIELDS.map((field) => layout.columns[field]),
      ...(layout.furtherColumns?.tax ?? []),
      typedPrice,
    ];
    const cells = await surveyCells(table, layout, { dates: [date, typedPriceDate], numbers }, context.answers);
    return await new Planner(new RowReader(cells, context), context).plan(rows, rowsAboveHeader(table, layout));
  } catch (error) {
    if (!(error instanceof QuestionError)) throw error;
    return { changes: [], report: { ...blockedTransactionReport(error), columns: columnReports(layout) } };
  }
}
