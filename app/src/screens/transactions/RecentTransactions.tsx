import { filterTransactions, newestFirst } from '@fire/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup, SectionTitle } from '../../components/common';
import { useRecords } from '../../hooks/useRecords';
import { useAppNavigation } from '../../navigation/hooks';
import { TransactionRow } from './TransactionRow';

const SHOWN = 8;

export function RecentTransactions(place: { symbol: string; accountId?: string }) {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const transactions = useRecords('transactions');
  const { symbol, accountId } = place;
  const recent = useMemo(
    () => filterTransactions(newestFirst(transactions), { symbol, accountId }).slice(0, SHOWN),
    [transactions, symbol, accountId],
  );
  return (
    <>
      <SectionTitle title={t('transactions.title')} onSeeAll={() => navigate('Transactions', place)} />
      <RowGroup>
        {recent.map((transaction) => (
          <TransactionRow key={transaction.id} transaction={transaction} under="symbol" />
        ))}
      </RowGroup>
    </>
  );
}
