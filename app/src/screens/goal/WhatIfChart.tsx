import { chartHorizonOf, monthAfter, monthsToGoal, pathToGoal, type GoalPlan } from '@fire/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { LineChart } from '../../components/charts';
import { useColors } from '../../hooks/useTheme';
import { useToday } from '../../hooks/useToday';

interface WhatIfChartProps {
  saved: GoalPlan;
  tried: GoalPlan;
  currency: string;
}

/** Both lines stop at the target, so the axes hold still and only the place where they arrive moves. */
export function WhatIfChart({ saved, tried, currency }: WhatIfChartProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const today = useToday();
  const wait = monthsToGoal(tried);
  const usual = chartHorizonOf(monthsToGoal(saved));
  const horizon = wait !== undefined && wait > usual ? chartHorizonOf(wait) : usual;
  const calendar = useMemo(() => {
    const known: string[] = [];
    return (month: number) => (known[month] ??= monthAfter(today, month));
  }, [today]);
  const pointsOf = (plan: GoalPlan) =>
    pathToGoal(plan, horizon).map(({ month, value }) => ({ x: calendar(month), y: Math.min(value, plan.target) }));
  const label = t('goal.whatIf.tried');

  return (
    <LineChart
      label={t('goal.whatIf.chart')}
      axis="month"
      xDomain={[calendar(0), calendar(horizon)]}
      currency={currency}
      height={150}
      fromZero
      series={[
        { label, color: colors.brand, points: pointsOf(tried), fill: true },
        { label: t('goal.whatIf.saved'), color: colors.textSecondary, points: pointsOf(saved), dashed: true },
      ]}
      references={[{ label: t('goal.chart.targetLine'), y: saved.target }]}
      markers={wait ? [{ x: calendar(wait), y: saved.target, label: t('goal.chart.goal'), color: colors.brand }] : []}
    />
  );
}
