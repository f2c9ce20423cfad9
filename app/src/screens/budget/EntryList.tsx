import type { BudgetDay, BudgetTotals, Month } from '@fire/core';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { Amount, Card, Column, Divider, EmptyState, FigureRow } from '../../components/common';
import { RowGroup, Text, useListProps } from '../../components/common';
import { space } from '../../constants/theme';
import { useBudgetMonth } from '../../hooks/useBudget';
import { useFormat } from '../../hooks/useFormat';
import { useBaseCurrency } from '../../hooks/useRecords';
import { EntryRow } from './EntryRow';
import { LeftOutNotice } from './LeftOutNotice';
import { KIND_COLORS } from './looks';

interface EntryListProps {
  month: Month;
  onAdd: () => void;
  onRefresh: () => Promise<void>;
}

export function EntryList({ month, onAdd, onRefresh }: EntryListProps) {
  const { t } = useTranslation();
  const { days, totals } = useBudgetMonth(month);
  return (
    <FlatList
      {...useListProps({ onRefresh, roomForAdd: true })}
      data={days}
      initialNumToRender={5}
      keyExtractor={({ date }) => date}
      renderItem={({ item }) => <DayEntries {...item} />}
      ListHeaderComponent={<TotalsCard {...totals} />}
      ListEmptyComponent={
        <EmptyState
          icon="wallet-outline"
          title={t('budget.emptyMonth.title')}
          message={t('budget.emptyMonth.message')}
          action={{ label: t('budget.addFirst'), onPress: onAdd }}
        />
      }
    />
  );
}

function TotalsCard(totals: BudgetTotals) {
  const { t } = useTranslation();
  const currency = useBaseCurrency();
  return (
    <Card>
      {(['income', 'expense'] as const).map((kind) => (
        <FigureRow
          key={kind}
          testID={`budget-${kind}`}
          label={t(`budget.kind.${kind}`)}
          value={
            <Amount
              value={totals[kind]}
              currency={currency}
              color={totals[kind].isZero() ? 'text' : KIND_COLORS[kind]}
            />
          }
        />
      ))}
      <Divider />
      <FigureRow
        strong
        testID="budget-balance"
        label={t('budget.balance')}
        value={<Amount signed variant="title" color="text" value={totals.balance} currency={currency} />}
      />
      <LeftOutNotice count={totals.leftOut} />
    </Card>
  );
}

function DayEntries({ date, entries }: BudgetDay) {
  return (
    <Column style={{ marginTop: space.md }}>
      <Text heading variant="label" color="textSecondary">
        {useFormat().dayLong(date)}
      </Text>
      <RowGroup>
        {entries.map((entry) => (
          <EntryRow key={entry.id} entry={entry} />
        ))}
      </RowGroup>
    </Column>
  );
}
