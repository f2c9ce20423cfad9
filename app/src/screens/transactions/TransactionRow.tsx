import { isSetBalance, realisedBy, type Trade, type Transaction, type TransactionType } from '@fire/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, signColor, SwipeRow, Text, type IconName } from '../../components/common';
import type { ColorName } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import { useLedger } from '../../hooks/usePortfolio';
import { useRecords } from '../../hooks/useRecords';
import { useAppNavigation } from '../../navigation/hooks';
import { useTransactionWords } from './useTransactionWords';

const LOOKS: Record<TransactionType | 'balance', { icon: IconName; iconColor: ColorName }> = {
  buy: { icon: 'add', iconColor: 'gain' },
  sell: { icon: 'remove', iconColor: 'loss' },
  deposit: { icon: 'arrow-down', iconColor: 'brand' },
  withdraw: { icon: 'arrow-up', iconColor: 'textSecondary' },
  balance: { icon: 'wallet-outline', iconColor: 'brand' },
  dividend: { icon: 'gift-outline', iconColor: 'warning' },
  split: { icon: 'git-branch-outline', iconColor: 'textSecondary' },
};

const joined = (...parts: (string | false | undefined)[]) => parts.filter(Boolean).join(' · ');

interface Presented {
  /** Under the title, one to a line. */
  details: readonly (string | false | undefined)[][];
  /** For a list of one symbol, where the kind leads instead. */
  unnamed?: boolean;
}

/** The props of a Row that shows a transaction, saved or about to be. */
export function useTransactionRow(transaction: Transaction, { details, unnamed }: Presented) {
  const { kind, name, value, shares } = useTransactionWords(transaction);
  const title = (!unnamed && name) || kind;
  const lines = [joined(title !== kind && kind, shares), ...details.map((parts) => joined(...parts))];
  const footer = lines.map(
    (line, index) =>
      !!line && (
        <Text key={index} variant="caption" color="textSecondary" numberOfLines={3}>
          {line}
        </Text>
      ),
  );
  return {
    row: { dense: true, title, value, footer, ...LOOKS[isSetBalance(transaction) ? 'balance' : transaction.type] },
    kind,
    name,
  };
}

function Realised({ sell }: { sell: Trade }) {
  const { t } = useTranslation();
  const written = useFormat().money(realisedBy(useLedger(), sell), sell.currency, { signed: true });
  return (
    <Text variant="caption" tabular color={signColor(written) ?? 'textSecondary'}>
      {`${t('assets.figure.realisedPL')} ${written}`}
    </Text>
  );
}

interface TransactionRowProps {
  transaction: Transaction;
  /** What the list's heading already says. */
  under?: 'month' | 'symbol';
  /** Makes it a row that a swipe or its button deletes. */
  onDelete?: (transaction: Transaction) => void;
}

/** A tap opens the transaction's editor. */
export const TransactionRow = memo(function TransactionRow({ transaction, under, onDelete }: TransactionRowProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { navigate } = useAppNavigation();
  const { id, date, note, accountId } = transaction;
  const account = useRecords('accounts').get(accountId ?? '');
  const { row, kind, name } = useTransactionRow(transaction, {
    unnamed: under === 'symbol',
    details: [[under === 'month' ? format.dayShort(date) : format.day(date), account?.name], [note]],
  });
  const footer = (
    <>
      {row.footer}
      {transaction.type === 'sell' && <Realised sell={transaction} />}
    </>
  );
  const saved = { ...row, footer, testID: 'transaction', onPress: () => navigate('TransactionEditor', { id }) };
  if (!onDelete) return <Row {...saved} />;
  const title = name ? t('transactions.rowTitle', { kind, name }) : kind;
  const deleteLabel = t('transactions.deleteRow', { title, date: format.day(date) });
  return <SwipeRow {...saved} deleteLabel={deleteLabel} onDelete={() => onDelete(transaction)} />;
});
