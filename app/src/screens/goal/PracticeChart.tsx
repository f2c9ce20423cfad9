import type { Practice } from '@fire/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { BarChart } from '../../components/charts';
import { useColors } from '../../hooks/useTheme';

interface PracticeChartProps {
  months: Practice['months'];
  planned: number;
  currency: string;
}

export function PracticeChart({ months, planned, currency }: PracticeChartProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const label = t('goal.practice.chart');
  const data = useMemo(
    () => ({
      series: [{ label, color: colors.brand, negativeColor: colors.textSecondary }],
      bars: months.map(({ month, added }) => ({ x: month, values: [added] })),
      reference: { label: t('goal.practice.planned'), y: planned },
    }),
    [months, planned, label, colors, t],
  );
  return <BarChart {...data} label={label} axis="month" currency={currency} height={150} />;
}
