import { groupBy } from '../collections';
import { nameKey } from '../records/account';
import type { TransactionContext } from './context';
import { currencyQuestion } from './questions';
import type { Draft, RowReader } from './rowReader';
import { usesDollarSign } from './units';

/** A cash move that names no currency is in its account's. A new account's is the one that all its other rows share. */
export function cashCurrencyFinder(drafts: readonly Draft[], reader: RowReader, { answers }: TransactionContext) {
  const currencies = new Map(
    [...groupBy(drafts, ({ account }) => account?.id)].map(([id, own]) => [
      id,
      [...new Set(own.flatMap(({ fields }) => fields.currency ?? []))],
    ]),
  );
  return ({ account, units }: Draft): string => {
    const option = `cash.${nameKey(account!.name)}`;
    const shared = currencies.get(account!.id)!;
    const own = reader.accounts.currencyOf(account!) ?? (shared.length === 1 ? shared[0] : undefined);
    const implied = units[0] === '$' && !usesDollarSign(own ?? '') ? 'USD' : own;
    const currency = answers[option] ?? answers.currency ?? implied;
    if (!currency) throw currencyQuestion(option, account!.name);
    return currency;
  };
}
