import type { Practice } from '@fire/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { BarChart } from '../../components/charts';
import { useColors } from '../../hooks/useTheme';

export function PracticeChart({ months, currency }: { months: Practice['months']; currency: string }) {
  const { t } = useTranslation();
  const colors = useColors();
  const label = t('goal.practice.chart');
  const data = useMemo(
    () => ({
      series: [{ label, color: colors.brand, negativeColor: colors.textSecondary }],
      bars: months.map(({ month, added }) => ({ x: month, values: [added] })),
    }),
    [months, label, colors],
  );
  return <BarChart {...data} label={label} axis="month" currency={currency} height={120} />;
}
