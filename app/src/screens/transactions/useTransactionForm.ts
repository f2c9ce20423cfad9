import { CREATED_LAST, formFieldsOf, guessedInstrument, isCashType, lastSettledCash, likelyAccount } from '@fire/core';
import { priceAround, symbolHistoryOf, TRANSACTION_TYPES, transactionFormSchema } from '@fire/core';
import type { Account, Instrument, Transaction, TransactionForm, TransactionType } from '@fire/core';
import { useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useSchemaForm } from '../../components/forms';
import { useInstrumentLookup } from '../../hooks/useInstruments';
import { useMarket } from '../../hooks/useMarket';
import { useLedger, usePortfolio } from '../../hooks/usePortfolio';
import { useRecordSet } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';

interface Start {
  id: string;
  initial?: Transaction;
  accountId?: string;
  symbol?: string;
  type?: TransactionType | 'opening';
}

export const BLANK_AMOUNTS = { quantity: '', price: '', fee: '', ratio: '', note: '' };

export type TransactionEditing = ReturnType<typeof useTransactionForm>;

/** The editor's form, and how its fields follow one another. */
export function useTransactionForm({ id, initial, ...asked }: Start) {
  const records = useRecordSet();
  const today = useToday();
  const { holdings, baseCurrency } = usePortfolio();
  const instrumentOf = useInstrumentLookup();

  const traitsOf = (symbol: string, account?: Account): Pick<Instrument, 'assetClass' | 'currency'> => {
    const known = holdings.find((holding) => holding.symbol === symbol) ?? instrumentOf(symbol);
    const { assetClass, currency } = known ?? guessedInstrument(symbol, account?.currency ?? baseCurrency);
    return { assetClass, currency };
  };

  // A split left on today by oversight would also scale every buy since the real one.
  const startingDate = (type: Start['type']) => (type === 'split' ? '' : today);

  const [defaults] = useState((): TransactionForm => {
    const symbol = initial?.symbol ?? asked.symbol ?? '';
    const account = likelyAccount(records, { accountId: initial?.accountId ?? asked.accountId, symbol });
    const blank = {
      ...BLANK_AMOUNTS,
      ...traitsOf(symbol, account),
      type: TRANSACTION_TYPES.find((type) => type === asked.type) ?? 'buy',
      accountId: account?.id ?? '',
      symbol,
      date: startingDate(asked.type),
      settlesCash: !initial && asked.type !== 'opening' && !!account && lastSettledCash(records, account.id),
      opening: asked.type === 'opening',
    };
    return { ...blank, ...(initial && formFieldsOf(initial)) };
  });
  const form = useSchemaForm(transactionFormSchema, defaults);
  const values = useWatch({ control: form.control }) as TransactionForm;
  const history = useMemo(() => symbolHistoryOf(records, values.symbol, id), [records, values.symbol, id]);
  const [accountIsChosen, setAccountIsChosen] = useState(!!(initial?.accountId ?? asked.accountId));
  const [chosenTraits, setChosenTraits] = useState(initial?.symbol ? { currency: defaults.currency } : undefined);

  const { prices } = useMarket();
  const splits = useLedger().splits.get(values.symbol);
  const isOpening = values.type === 'buy' && values.opening;
  const isAtMarket = (values.type === 'buy' || values.type === 'sell') && !isOpening;

  const fill = (filled: Partial<TransactionForm>) => {
    const shouldValidate = form.formState.isSubmitted;
    for (const [name, value] of Object.entries(filled)) {
      form.setValue(name as keyof TransactionForm, value, { shouldDirty: true, shouldValidate });
    }
  };
  const cashSwitchOf = (account: Account) =>
    !initial && { settlesCash: !values.opening && lastSettledCash(records, account.id) };

  return {
    form,
    values,
    history,
    fill,
    isOpening,
    /** To offer as the price, and to hold a typed one against. */
    marketPrice: isAtMarket ? priceAround(prices, values, splits) : undefined,
    /** Where the transaction stands among those of its day. */
    stamp: { id, createdAt: initial?.createdAt ?? CREATED_LAST },
    /** The row as the ledger has it now. */
    stored: records.transactions.get(id),

    typeChanged(type: TransactionType) {
      form.clearErrors();
      if (!initial && values.date === startingDate(values.type)) form.setValue('date', startingDate(type));
      if (isCashType(type) === isCashType(values.type)) return;
      const account = records.accounts.get(values.accountId);
      const ofSymbol = chosenTraits ?? traitsOf(values.symbol, account);
      fill({ currency: isCashType(type) ? (account?.currency ?? baseCurrency) : ofSymbol.currency });
    },
    accountChanged(account: Account) {
      setAccountIsChosen(true);
      // A recorded $100 that moves to another account must not become ₩100.
      const followsAccount = !initial && (isCashType(values.type) || !values.symbol);
      fill({ ...cashSwitchOf(account), ...(followsAccount && { currency: account.currency }) });
    },
    symbolChanged({ symbol, assetClass, currency }: Instrument) {
      setChosenTraits({ currency });
      const usual = accountIsChosen ? undefined : likelyAccount(records, { symbol, assetClass, currency });
      const moves = usual && usual.id !== values.accountId;
      fill({ assetClass, currency, ...(moves && { accountId: usual.id, ...cashSwitchOf(usual) }) });
    },
  };
}
