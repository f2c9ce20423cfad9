import { addMonths, lastMonths, monthAfter, monthOf, monthsToGoal, projectionAt } from '@fire/core';
import type { GoalPlan, Month, Simulation } from '@fire/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { LineChart, type LineSeries } from '../../components/charts';
import { seriesColor } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import { useRecordedPoints } from '../../hooks/useRecordedPoints';
import { useColors } from '../../hooks/useTheme';
import { useToday } from '../../hooks/useToday';
import { useGoalWords } from './useGoalWords';

const MONTHS_RECORDED = 60;

interface TimelineChartProps {
  plan: GoalPlan;
  currency: string;
  /** The months from today at which to draw the projection. */
  months: readonly number[];
  band: Simulation['band'] | undefined;
}

/** Recorded net worth, running on into the projection. */
export function TimelineChart({ plan, currency, months, band }: TimelineChartProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useGoalWords();
  const colors = useColors();
  const today = useToday();
  const { points } = useRecordedPoints(useMemo(() => lastMonths(today, addMonths(today, -MONTHS_RECORDED)), [today]));

  const lines = useMemo(() => {
    const wait = monthsToGoal(plan);
    const stops = [...new Set([...months, wait ?? 0])].sort((a, b) => a - b);
    const projection = projectionAt(plan, stops).map((point) => ({ ...point, x: monthAfter(today, point.month) }));
    const along = (part: 'value' | 'putIn' | 'growth') => projection.map((point) => ({ x: point.x, y: point[part] }));
    const convertible = points.filter((point) => point.currency === currency);
    const recorded = [...new Map(convertible.map(({ date, total }) => [monthOf(date), total.toNumber()]))];
    const series: LineSeries<Month>[] = [
      { label: t('goal.chart.projected'), color: colors.success, points: along('value') },
      { label: t('goal.chart.putIn'), color: colors.brand, points: along('putIn'), stacked: true },
      { label: t('goal.chart.growth'), color: seriesColor(colors, 1), points: along('growth'), stacked: true },
    ];
    if (recorded.length > 1) {
      series.unshift({
        label: t('goal.chart.recorded'),
        color: colors.text,
        points: recorded.map(([x, y]) => ({ x, y })),
      });
    }
    const arrival = wait ? projection.filter(({ month }) => month === wait) : [];
    return {
      series,
      references: [
        { label: t('goal.chart.target', { amount: format.compact(plan.target, { currency }) }), y: plan.target },
      ],
      markers: arrival.map(({ x }) => ({ x, y: plan.target, label: t('goal.chart.goal'), color: colors.success })),
    };
  }, [plan, currency, months, points, today, t, format, colors]);

  const range = useMemo(
    () => ({
      label: t('goal.chart.band'),
      edges: { low: t('goal.chart.bandLow'), high: t('goal.chart.bandHigh') },
      color: seriesColor(colors, 7),
      clipped: true,
      // A run for an earlier plan may reach further than this chart.
      points: (band ?? [])
        .filter(({ month }) => month <= months[months.length - 1]!)
        .map(({ month, low, high }) => ({ x: monthAfter(today, month), low, high })),
    }),
    [band, months, today, t, colors],
  );

  return (
    <LineChart
      {...lines}
      label={t('goal.chart.label')}
      axis="month"
      currency={currency}
      formatValue={(value) => words.projected(value, currency)}
      band={plan.current < plan.target ? range : undefined}
      height={230}
      fromZero
    />
  );
}
