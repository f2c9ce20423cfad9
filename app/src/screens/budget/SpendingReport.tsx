import type { Month, SpendingStats } from '@fire/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { BarChart, PieChart } from '../../components/charts';
import { Card, Column, EmptyState, Row } from '../../components/common';
import { seriesColor } from '../../constants/theme';
import { useCategoryName, useSpendingStats } from '../../hooks/useBudget';
import { useFormat } from '../../hooks/useFormat';
import { useBaseCurrency, useRecords } from '../../hooks/useRecords';
import { useColors } from '../../hooks/useTheme';
import { LeftOutNotice } from './LeftOutNotice';
import { categoryIcon } from './looks';

export function SpendingReport({ month }: { month: Month }) {
  const { t } = useTranslation();
  const currency = useBaseCurrency();
  const stats = useSpendingStats(month);
  return (
    <>
      <Card title={t('budget.stats.byCategory')}>
        {stats.ranking.length > 0 ? (
          <CategoryRanking stats={stats} />
        ) : (
          <EmptyState
            icon="pie-chart-outline"
            title={t('budget.stats.emptyTitle')}
            message={t('budget.stats.emptyMessage', { currency })}
          />
        )}
        <LeftOutNotice count={stats.leftOut} />
      </Card>
      <Card title={t('budget.stats.trend')}>
        <SpendingTrend stats={stats} />
        <LeftOutNotice count={stats.trendLeftOut} />
      </Card>
    </>
  );
}

function CategoryRanking({ stats }: { stats: SpendingStats }) {
  const { t } = useTranslation();
  const format = useFormat();
  const colors = useColors();
  const currency = useBaseCurrency();
  const categories = useRecords('budget-categories');
  const nameOf = useCategoryName();
  const slices = stats.ranking.map(({ categoryId, amount, sharePct }, index) => ({
    categoryId,
    label: nameOf(categories.get(categoryId)),
    value: amount.toNumber(),
    valueText: format.money(amount, currency),
    color: seriesColor(colors, index),
    shareText: format.percent(sharePct, { places: 1, trim: sharePct === 100 }),
  }));
  return (
    <Column gap="none">
      <PieChart
        legend={false}
        label={t('budget.stats.byCategory')}
        slices={slices}
        centre={{ title: t('budget.stats.spent'), value: format.money(stats.amount, currency) }}
      />
      {slices.map(({ categoryId, label, valueText, color, shareText }) => (
        <Row
          bare
          key={categoryId}
          testID="category-spending"
          icon={categoryIcon(categories.get(categoryId))}
          iconTint={color}
          title={label}
          value={valueText}
          subvalue={shareText}
        />
      ))}
    </Column>
  );
}

function SpendingTrend({ stats: { trend } }: { stats: SpendingStats }) {
  const { t } = useTranslation();
  const { brand } = useColors();
  const currency = useBaseCurrency();
  const series = useMemo(() => [{ label: t('budget.stats.spent'), color: brand }], [t, brand]);
  const bars = useMemo(() => trend.map(({ month, amount }) => ({ x: month, values: [amount.toNumber()] })), [trend]);
  return <BarChart label={t('budget.stats.trend')} axis="month" currency={currency} series={series} bars={bars} />;
}
