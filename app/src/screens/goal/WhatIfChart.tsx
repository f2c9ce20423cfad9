import { chartHorizonOf, monthAfter, monthsToGoal, pathToGoal, type Day, type GoalPlan, type Month } from '@fire/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Legend, LineChart } from '../../components/charts';
import { useColors } from '../../hooks/useTheme';
import { useToday } from '../../hooks/useToday';

interface WhatIfChartProps {
  saved: GoalPlan;
  tried: GoalPlan;
  currency: string;
}

/** Remembers its answers, which every step of a slider asks for again. */
function calendarFrom(today: Day) {
  const known: Month[] = [];
  return (months: number) => (known[months] ??= monthAfter(today, months));
}

const pointsOf = (plan: GoalPlan, horizon: number, calendar: (months: number) => Month) =>
  pathToGoal(plan, horizon).map(({ month, value }) => ({ x: calendar(month), y: Math.min(value, plan.target) }));

/** Both lines stop at the target, so the axes hold still and only the place where they arrive moves. */
export function WhatIfChart({ saved, tried, currency }: WhatIfChartProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const today = useToday();
  const wait = monthsToGoal(tried);
  const usual = chartHorizonOf(monthsToGoal(saved));
  const horizon = wait !== undefined && wait > usual ? chartHorizonOf(wait) : usual;
  const calendar = useMemo(() => calendarFrom(today), [today]);
  const savedPoints = useMemo(() => pointsOf(saved, horizon, calendar), [saved, horizon, calendar]);

  const labels = useMemo(
    () => ({
      chart: t('goal.whatIf.chart'),
      tried: t('goal.whatIf.tried'),
      saved: t('goal.whatIf.saved'),
      target: t('goal.chart.targetLine'),
      goal: t('goal.chart.goal'),
    }),
    [t],
  );
  const legend = useMemo(
    () => (
      <Legend
        entries={[
          { label: labels.tried, color: colors.brand, mark: 'line' },
          { label: labels.saved, color: colors.textSecondary, mark: 'dashed' },
        ]}
      />
    ),
    [labels, colors],
  );

  return (
    <View>
      <LineChart
        label={labels.chart}
        axis="month"
        xDomain={[calendar(0), calendar(horizon)]}
        currency={currency}
        height={150}
        fromZero
        legend={false}
        series={[
          { label: labels.tried, color: colors.brand, points: pointsOf(tried, horizon, calendar), fill: true },
          { label: labels.saved, color: colors.textSecondary, points: savedPoints, dashed: true },
        ]}
        references={[{ label: labels.target, y: saved.target }]}
        markers={wait ? [{ x: calendar(wait), y: saved.target, label: labels.goal, color: colors.brand }] : []}
      />
      {legend}
    </View>
  );
}
