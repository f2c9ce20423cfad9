import { ALLOCATION_BASES, allocationOf, type AllocationBasis } from '@fire/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { PieChart } from '../../components/charts';
import { Card, Segmented, Text } from '../../components/common';
import { useFormat } from '../../hooks/useFormat';
import { useStatement } from '../../hooks/useStatement';
import { useScopeNames } from './useScopeNames';

interface AllocationCardProps {
  basis: AllocationBasis;
  onBasis: (basis: AllocationBasis) => void;
}

export function AllocationCard({ basis, onBasis }: AllocationCardProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const statement = useStatement();
  const { titleOf } = useScopeNames();
  const { baseCurrency } = statement.portfolio;
  const { slices, overdrawn } = useMemo(() => allocationOf(statement, basis), [statement, basis]);
  if (slices.length === 0 && overdrawn.isZero()) return null;
  return (
    <Card title={t('assets.allocation.title')} testID="allocation">
      <Segmented
        label={t('assets.allocation.by')}
        options={ALLOCATION_BASES.map((value) => ({ value, label: t(`assets.allocation.${value}`) }))}
        value={basis}
        onChange={onBasis}
      />
      <PieChart
        label={t('assets.allocation.title')}
        slices={slices.map(({ scope, value }) => ({
          label: titleOf(scope),
          value: value.toNumber(),
          valueText: format.money(value, baseCurrency),
        }))}
      />
      {!overdrawn.isZero() && (
        <Text variant="caption" color="textSecondary">
          {t('assets.allocation.overdrawn', { amount: format.money(overdrawn, baseCurrency) })}
        </Text>
      )}
    </Card>
  );
}
