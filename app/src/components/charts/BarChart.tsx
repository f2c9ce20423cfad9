import { groupBy } from '@fire/core';
import { useMemo } from 'react';
import { Path } from 'react-native-svg';
import { useColors } from '../../hooks/useTheme';
import { ReferenceLine, type Reference } from './Annotations';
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
}

interface BarData<X> {
  series: readonly BarSeries[];
  /** Sorted by x, at most one for each day, month or whole number. */
  bars: readonly Bar<X>[];
  reference?: Reference;
}

const FAINT = 0.45;

function barContent(
  axis: Axis,
  { series, bars: given, reference }: BarData<string | number>,
  referenceColor: string,
): ChartContent {
  const bars = given.map((bar) => ({ ...bar, x: positionOf(axis, bar.x), spans: barSpans(bar.values) }));
  const colorOf = (index: number, value: number) => (value < 0 && series[index]!.negativeColor) || series[index]!.color;

  return {
    slotted: true,
    stops: bars.map(({ x }) => x),
    values:
      bars.length > 0
        ? extentOf([0, reference?.y ?? null, ...bars.flatMap(({ spans }) => spans.map(({ to }) => to))])
        : undefined,
    outlines: series.flatMap(({ label }, index) =>
      outlineOf(
        label,
        bars.map(({ x, values }) => ({ x, y: values[index] ?? null })),
      ),
    ),
    // Bars can stand anywhere along a reference line, so its label goes in the legend.
    legend: [
      ...series.map(({ label, color }) => ({ label, color, mark: 'block' }) as const),
      ...(reference ? [{ label: reference.label, color: referenceColor, mark: 'dashed' } as const] : []),
    ],
    draw: (plot) => {
      const width = barWidth(plot.x(1) - plot.x(0));
      const pieces = bars.flatMap(({ x, spans, faint }) =>
        spans.map(({ series: index, from, to }) => {
          const outermost = !spans.some((other) => other.from === to);
          const d = barPath(plot.x(x) - width / 2, width, plot.y(from), plot.y(to), outermost);
          return { d, fill: colorOf(index, to), opacity: faint ? FAINT : 1 };
        }),
      );
      return (
        <>
          {/* One path for each colour keeps hundreds of bars cheap. */}
          {[...groupBy(pieces, ({ fill, opacity }) => fill + opacity)].map(([look, alike]) => (
            <Path key={look} {...alike[0]} d={alike.map(({ d }) => d).join('')} />
          ))}
          {reference && <ReferenceLine plot={plot} y={reference.y} />}
        </>
      );
    },
    readAt: (position, valueText) =>
      (bars.find(({ x }) => x === position)?.values ?? []).flatMap((value, index): Reading[] =>
        value === null ? [] : [{ label: series[index]!.label, color: colorOf(index, value), text: valueText(value) }],
      ),
  };
}

export function BarChart<A extends Axis>({ series, bars, reference, ...chart }: ChartProps<A> & BarData<XOf<A>>) {
  const { textSecondary } = useColors();
  const content = useMemo(
    () => barContent(chart.axis, { series, bars, reference }, textSecondary),
    [chart.axis, series, bars, reference, textSecondary],
  );
  return <ChartFrame {...chart} content={content} />;
}
