import { groupBy } from '../collections';
import { problem } from '../problems';
import { accountSchema, nameKey, type Account } from '../records/account';
import { shape, validate } from '../records/fields';
import { parseRecord } from '../records/kinds';
import { isSplit, type Transaction } from '../records/transaction';
import type { TransactionContext } from './context';
import { literalChoices, QuestionError } from './questions';
import { remembered } from './table';

/** What a row says of its account. Only our own export gives more than the name. */
export interface AccountCells {
  name?: string;
  id?: string;
  type?: string;
  currency?: string;
  countsTowardGoal?: boolean;
}

/** Stands in while a new account's rows, which decide its currency, are still being read. */
const UNDECIDED = 'XXX';

/** So that a bad name is blamed on the file's account column. */
const namedSchema = shape({ account: accountSchema.fields.name });

const bySortOrder = (a: Account, b: Account) => a.sortOrder - b.sortOrder;

function likelyType(rows: readonly Transaction[]): Account['type'] {
  const classes = new Set(rows.flatMap((row) => (isSplit(row) || row.assetClass === 'cash' ? [] : row.assetClass)));
  if (classes.size === 0) return 'bank';
  return classes.size === 1 && classes.has('crypto') ? 'crypto_exchange' : 'brokerage';
}

function commonestCurrency(rows: readonly Transaction[]): string {
  const groups = groupBy(rows, (row) => (isSplit(row) ? '' : row.currency));
  return [...groups].reduce((a, b) => (b[1].length > a[1].length ? b : a))[0];
}

/** Finds each row's account among the user's, and makes those that are missing. */
export class AccountBook {
  private readonly existingByName: Map<string, Account[]>;
  private readonly created = new Map<string, { account: Account; stated: AccountCells }>();
  private readonly idsInFile = new Map<string, Set<string>>();
  private readonly keyOf = remembered(nameKey);

  constructor(private readonly context: TransactionContext) {
    this.existingByName = groupBy(context.records.accounts.values(), ({ name }) => nameKey(name));
  }

  /** Call it for every row before `resolve`: two ids under one name are two accounts. */
  notice({ name, id }: AccountCells) {
    if (name && id) this.idsInFile.set(nameKey(name), (this.idsInFile.get(nameKey(name)) ?? new Set<string>()).add(id));
  }

  resolve(stated: AccountCells): Account {
    const { records, answers } = this.context;
    const byId = records.accounts.get(stated.id ?? '');
    if (byId) return byId;
    const name = stated.name ?? answers.account ?? stated.id;
    if (!name) {
      const open = [...records.accounts.values()].filter(({ archived }) => !archived).sort(bySortOrder);
      const choices = literalChoices([...new Set(open.map((account) => account.name))]);
      throw new QuestionError({ option: 'account', problem: problem('whichAccount'), choices, open: true });
    }
    const key = this.keyOf(name);
    if (stated.id && stated.name && this.idsInFile.get(key)!.size > 1) {
      return this.create(`id ${stated.id}`, name, stated, stated.id);
    }
    return this.named(name) ?? this.create(`name ${key}`, name, stated);
  }

  /** Of an account that exists or whose currency the file states. */
  currencyOf({ currency }: Account): string | undefined {
    return currency === UNDECIDED ? undefined : currency;
  }

  /** The new accounts that `saved` uses, placed after the user's own. */
  newAccounts(saved: readonly Transaction[]): Account[] {
    const rowsOf = groupBy(saved, ({ accountId }) => accountId);
    const last = [...this.context.records.accounts.values()].reduce((max, row) => Math.max(max, row.sortOrder), -1);
    return [...this.created.values()]
      .filter(({ account }) => rowsOf.has(account.id))
      .map(({ account, stated }, index) => ({
        ...account,
        type: stated.type ? account.type : likelyType(rowsOf.get(account.id)!),
        currency: this.currencyOf(account) ?? commonestCurrency(rowsOf.get(account.id)!),
        sortOrder: Math.min(last + 1 + index, 1_000_000),
      }));
  }

  private named(name: string): Account | undefined {
    const namesakes = this.existingByName.get(this.keyOf(name)) ?? [];
    if (namesakes.length < 2) return namesakes[0];
    const option = `account.${nameKey(name)}`;
    const chosen = namesakes.find(({ id }) => id === this.context.answers[option]);
    if (chosen) return chosen;
    const choices = namesakes
      .sort(bySortOrder)
      .map(({ id, currency }, index) => ({ value: id, label: `${name} (${index + 1}) · ${currency}` }));
    throw new QuestionError({ option, problem: problem('whichNamesake', { account: name }), choices });
  }

  private create(key: string, name: string, stated: AccountCells, keptId?: string): Account {
    if (!this.created.has(key)) {
      validate(namedSchema, { account: name });
      const id = keptId ?? this.context.newId();
      const input = { ...stated, name: name.normalize('NFC'), id, currency: stated.currency ?? UNDECIDED };
      this.created.set(key, { account: parseRecord('accounts', input, this.context), stated });
    }
    return this.created.get(key)!.account;
  }
}
