import { filterTransactions, monthOf, newestFirst, type Transaction, type TransactionFilter } from '@fire/core';
import { useCallback, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { CardSlice, EmptyState, Screen, Text, useHeaderActions, useListProps } from '../../components/common';
import { space } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import { useRecords } from '../../hooks/useRecords';
import { useServer } from '../../hooks/useServer';
import { useSymbolNames } from '../../hooks/useSymbolNames';
import { useAppNavigation, useParams } from '../../navigation/hooks';
import { StatusLine } from '../sync/StatusLine';
import { FilterBar } from './FilterBar';
import { TransactionRow } from './TransactionRow';
import { useDeleteTransaction } from './useDeleteTransaction';

export function TransactionsScreen() {
  const params = useParams<'Transactions'>();
  return <TransactionList key={JSON.stringify(params)} opening={params} />;
}

function TransactionList({ opening }: { opening: TransactionFilter }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { navigate } = useAppNavigation();
  const transactions = useRecords('transactions');
  const namesOf = useSymbolNames();
  const remove = useDeleteTransaction();
  const [filter, setFilter] = useState(opening);
  const applied = useDeferredValue(filter);
  const listed = useMemo(
    () => filterTransactions(newestFirst(transactions), applied, (symbol) => namesOf(symbol).full),
    [transactions, applied, namesOf],
  );
  useHeaderActions([
    { icon: 'cloud-upload-outline', label: t('assets.importFile'), onPress: () => navigate('ImportTransactions') },
  ]);

  const renderRow = useCallback(
    ({ item, index }: { item: Transaction; index: number }) => {
      const month = monthOf(item.date);
      const isEdge = (neighbour?: Transaction) => !neighbour || monthOf(neighbour.date) !== month;
      const first = isEdge(listed[index - 1]);
      return (
        <>
          {first && (
            <Text heading variant="label" color="textSecondary" style={styles.month}>
              {format.month(month)}
            </Text>
          )}
          <CardSlice first={first} last={isEdge(listed[index + 1])}>
            <TransactionRow transaction={item} under="month" onDelete={remove} />
          </CardSlice>
        </>
      );
    },
    [listed, format, remove],
  );

  const { accountId, symbol } = filter;
  const add = {
    label: t('transactions.add'),
    onPress: () => navigate('TransactionEditor', { ...(accountId && { accountId }), ...(symbol && { symbol }) }),
  };
  const hasAny = transactions.size > 0;
  const empty = hasAny ? (
    <EmptyState
      icon="search-outline"
      title={t('transactions.noMatch')}
      action={{ label: t('transactions.clearFilters'), onPress: () => setFilter({}) }}
    />
  ) : (
    <EmptyState
      icon="receipt-outline"
      title={t('transactions.empty.title')}
      message={t('transactions.empty.message')}
      action={add}
      secondAction={{ label: t('assets.empty.import'), onPress: () => navigate('ImportTransactions') }}
    />
  );

  return (
    <Screen
      scroll={false}
      add={hasAny ? add : undefined}
      header={hasAny && <FilterBar filter={filter} onChange={setFilter} count={listed.length} />}
    >
      <FlatList
        {...useListProps({ onRefresh: useServer().refresh, roomForAdd: true })}
        testID="transaction-list"
        data={listed}
        renderItem={renderRow}
        initialNumToRender={9}
        maxToRenderPerBatch={8}
        windowSize={5}
        ListHeaderComponent={<StatusLine prices={false} />}
        ListEmptyComponent={empty}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ month: { marginBottom: space.sm } });
