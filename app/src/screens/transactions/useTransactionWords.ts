import { isSplit, isTrade, netAmountOf, parseRatio, totalOf, type Transaction } from '@fire/core';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { useSymbolNames } from '../../hooks/useSymbolNames';

interface TransactionWords {
  kind: string;
  /** The symbol's. */
  name?: string;
  /** What changed hands, after the fee, or a split's ratio. */
  value: string;
  shares?: string;
}

export function useTransactionWords(transaction: Transaction): TransactionWords {
  const { t } = useTranslation();
  const format = useFormat();
  const namesOf = useSymbolNames();
  const { type, symbol } = transaction;
  const words = { kind: t(`common.transactionType.${type}`), name: symbol && namesOf(symbol).title };
  if (isSplit(transaction)) {
    const { newShares, oldShares } = parseRatio(transaction.ratio)!;
    return {
      ...words,
      value: t('transactions.ratio', { new: format.quantity(newShares), old: format.quantity(oldShares) }),
    };
  }
  const { quantity, price, currency } = transaction;
  if (!isTrade(transaction)) {
    const { setsBalance } = transaction;
    const value = format.money(netAmountOf(transaction), currency, { signed: !setsBalance });
    return { ...words, value, ...(setsBalance && { kind: t('transactions.cash.kind') }) };
  }
  const isOnePrivateUnit = transaction.assetClass === 'private' && quantity === '1';
  return {
    ...words,
    ...(transaction.opening && { kind: t('transactions.opening') }),
    value: format.money(totalOf(transaction), currency),
    shares: isOnePrivateUnit ? undefined : `${format.quantity(quantity)} × ${format.asEntered(price, currency)}`,
  };
}
