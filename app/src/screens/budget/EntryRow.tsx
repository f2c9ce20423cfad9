import { signedEntryAmount, type BudgetEntry } from '@fire/core';
import { memo } from 'react';
import { Amount, Row, Text } from '../../components/common';
import { useCategoryName } from '../../hooks/useBudget';
import { useRecords } from '../../hooks/useRecords';
import { useAppNavigation } from '../../navigation/hooks';
import { categoryIcon, KIND_COLORS } from './looks';

export const EntryRow = memo(function EntryRow({ entry }: { entry: BudgetEntry }) {
  const { navigate } = useAppNavigation();
  const nameOf = useCategoryName();
  const category = useRecords('budget-categories').get(entry.categoryId);
  const account = useRecords('accounts').get(entry.accountId ?? '');
  const details = [entry.memo, account?.name].filter(Boolean).join(' · ');
  const color = KIND_COLORS[entry.type];
  return (
    <Row
      testID="budget-entry"
      icon={categoryIcon(category)}
      iconColor={color}
      title={nameOf(category)}
      value={<Amount signed value={signedEntryAmount(entry)} currency={entry.currency} color={color} />}
      onPress={() => navigate('EntryEditor', { id: entry.id })}
    >
      {!!details && (
        <Text variant="small" color="textSecondary" numberOfLines={2}>
          {details}
        </Text>
      )}
    </Row>
  );
});
