import { groupBy } from '@fire/core';
import { useMemo } from 'react';
import { Path } from 'react-native-svg';
import { ChartFrame, type ChartContent } from './ChartFrame';
import { barPath, barSpans, barWidth } from './geometry/bars';
import { extentOf } from './geometry/scale';
import { positionOf, type Axis, type XOf } from './geometry/xAxis';
import type { ChartProps, Reading } from './types';
import { outlineOf } from './useChartText';

export interface BarSeries {
  label: string;
  color: string;
  /** For values below zero. */
  negativeColor?: string;
}

export interface Bar<X> {
  x: X;
  /** One for each series. */
  values: readonly (number | null)[];
  /** Drawn paler, as an estimate is. */
  faint?: boolean;
  /** A further line of the read-out, such as "since Monday". */
  note?: string;
}

interface BarData<X> {
  series: readonly BarSeries[];
  /** Sorted by x, at most one for each day, month or whole number. */
  bars: readonly Bar<X>[];
  /** Side by side rather than stacked. */
  grouped?: boolean;
  /** Adds the sum of a stack to the read-out, under this name. */
  totalLabel?: string;
}

const FAINT = 0.45;

function barContent(
  axis: Axis,
  { series, bars: given, grouped = false, totalLabel }: BarData<string | number>,
): ChartContent {
  const bars = given.map((bar) => ({ ...bar, x: positionOf(axis, bar.x), spans: barSpans(bar.values, grouped) }));
  const colorOf = (index: number, value: number) => (value < 0 && series[index]!.negativeColor) || series[index]!.color;

  return {
    slotted: true,
    stops: bars.map(({ x }) => x),
    values: bars.length > 0 ? extentOf([0, ...bars.flatMap(({ spans }) => spans.map(({ to }) => to))]) : undefined,
    outlines: series.flatMap(({ label }, index) =>
      outlineOf(
        label,
        bars.map(({ x, values }) => ({ x, y: values[index] ?? null })),
      ),
    ),
    legend: series.map(({ label, color }) => ({ label, color, mark: 'block' })),
    draw: (plot) => {
      const abreast = grouped ? series.length : 1;
      const width = barWidth(plot.x(1) - plot.x(0), abreast);
      const gap = grouped && width > 4 ? 2 : 0;
      const pieces = bars.flatMap(({ x, spans, faint }) =>
        spans.map(({ series: index, from, to }) => {
          const left = plot.x(x) - (width * abreast) / 2 + (grouped ? index * width : 0);
          const outermost = grouped || !spans.some((other) => other.from === to);
          const d = barPath(left + gap / 2, width - gap, plot.y(from), plot.y(to), outermost);
          return { d, fill: colorOf(index, to), opacity: faint ? FAINT : 1 };
        }),
      );
      // One path for each colour keeps hundreds of bars cheap.
      return [...groupBy(pieces, ({ fill, opacity }) => fill + opacity)].map(([look, alike]) => (
        <Path key={look} {...alike[0]} d={alike.map(({ d }) => d).join('')} />
      ));
    },
    readAt: (position, valueText) => {
      const bar = bars.find(({ x }) => x === position);
      if (!bar) return [];
      const readings = bar.values.flatMap((value, index): Reading[] =>
        value === null ? [] : [{ label: series[index]!.label, color: colorOf(index, value), text: valueText(value) }],
      );
      if (totalLabel)
        readings.push({
          label: totalLabel,
          text: valueText(bar.values.reduce<number>((sum, value) => sum + (value ?? 0), 0)),
        });
      return bar.note ? [{ label: bar.note }, ...readings] : readings;
    },
  };
}

export function BarChart<A extends Axis>({
  series,
  bars,
  grouped,
  totalLabel,
  ...chart
}: ChartProps<A> & BarData<XOf<A>>) {
  const content = useMemo(
    () => barContent(chart.axis, { series, bars, grouped, totalLabel }),
    [chart.axis, series, bars, grouped, totalLabel],
  );
  return <ChartFrame {...chart} content={content} />;
}
