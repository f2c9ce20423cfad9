import { isSplit, isTrade, netAmountOf, parseRatio, type Transaction, type TransactionType } from '@fire/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, SwipeRow, Text, type IconName } from '../../components/common';
import type { ColorName } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import { useRecords } from '../../hooks/useRecords';
import { useSymbolNames } from '../../hooks/useSymbolNames';
import { useAppNavigation } from '../../navigation/hooks';

const LOOKS: Record<TransactionType, { icon: IconName; iconColor: ColorName }> = {
  buy: { icon: 'add', iconColor: 'gain' },
  sell: { icon: 'remove', iconColor: 'loss' },
  deposit: { icon: 'arrow-down', iconColor: 'brand' },
  withdraw: { icon: 'arrow-up', iconColor: 'textSecondary' },
  dividend: { icon: 'gift-outline', iconColor: 'warning' },
  split: { icon: 'git-branch-outline', iconColor: 'textSecondary' },
};

interface TransactionRowProps {
  transaction: Transaction;
  /** Makes it a row that a swipe or its button deletes. */
  onDelete?: (transaction: Transaction) => void;
}

/** A tap opens the transaction's editor. The amount is what changed hands, after the fee. */
export const TransactionRow = memo(function TransactionRow({ transaction, onDelete }: TransactionRowProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { navigate } = useAppNavigation();
  const namesOf = useSymbolNames();
  const { id, type, symbol, date, note, accountId } = transaction;
  const account = useRecords('accounts').get(accountId ?? '');
  const kind =
    isTrade(transaction) && transaction.opening ? t('transactions.opening') : t(`common.transactionType.${type}`);
  const title = symbol ? t('transactions.rowTitle', { kind, name: namesOf(symbol).title }) : kind;

  const figuresOf = (): { value: string; shares?: string } => {
    if (isSplit(transaction)) {
      const { newShares, oldShares } = parseRatio(transaction.ratio)!;
      return { value: t('transactions.ratio', { new: format.quantity(newShares), old: format.quantity(oldShares) }) };
    }
    const { quantity, price, currency } = transaction;
    const net = netAmountOf(transaction);
    if (!isTrade(transaction)) return { value: format.money(net, currency, { signed: true }) };
    return {
      value: format.money(type === 'buy' ? net.neg() : net, currency),
      shares: `${format.quantity(quantity)} × ${format.price(price, currency)}`,
    };
  };

  const { value, shares } = figuresOf();
  const details = [shares, [format.day(date), account?.name].filter(Boolean).join(' · '), note];
  const row = {
    title,
    value,
    onPress: () => navigate('TransactionEditor', { id }),
    testID: 'transaction',
    footer: details.map(
      (line, index) =>
        !!line && (
          <Text key={index} variant="caption" color="textSecondary" numberOfLines={2}>
            {line}
          </Text>
        ),
    ),
  };
  if (!onDelete) return <Row {...row} {...LOOKS[type]} />;
  const deleteLabel = t('transactions.deleteRow', { title, date: format.day(date) });
  return <SwipeRow {...row} {...LOOKS[type]} deleteLabel={deleteLabel} onDelete={() => onDelete(transaction)} />;
});
