import { useMemo } from 'react';
import { Path } from 'react-native-svg';
import { Markers, ReferenceLine, type Marker, type Reference } from './Annotations';
import { ChartFrame, type ChartContent } from './ChartFrame';
import { areaPath, clearEndOf, runsOf, stackLayers, thinned, type Sample } from './geometry/paths';
import { extentOf } from './geometry/scale';
import { positionOf, type Axis, type XOf } from './geometry/xAxis';
import { Stroke } from './Stroke';
import type { ChartProps, LegendEntry, Plot, Reading } from './types';
import { outlineOf } from './useChartText';

export interface LineSeries<X> {
  label: string;
  color: string;
  /** Sorted by x. A null breaks the line, and the strokes that touch a dashed point are dashed. */
  points: readonly { x: X; y: number | null; dashed?: boolean }[];
  dashed?: boolean;
  /** A fading fill under the line. */
  fill?: boolean;
  /** An area that lies on the stacked series before it. */
  stacked?: boolean;
}

export interface Band<X> {
  label: string;
  /** What the read-out calls its edges. */
  edges: { low: string; high: string };
  color: string;
  points: readonly { x: X; low: number; high: number }[];
  /** Cut off at the chart's edges, rather than stretching the value axis to fit. */
  clipped?: boolean;
}

interface LineData<X> {
  series: readonly LineSeries<X>[];
  band?: Band<X>;
  references?: readonly Reference[];
  markers?: readonly Marker<X>[];
  fromZero?: boolean;
}

function pixelRuns(plot: Plot, samples: readonly Sample[]) {
  return runsOf(samples).map((run) =>
    thinned(
      run.map(({ x, y, base, dashed }) => ({
        x: plot.x(x),
        y: plot.y(y),
        base: base === undefined ? base : plot.y(base),
        dashed,
      })),
    ),
  );
}

function lineContent(axis: Axis, data: LineData<string | number>): ChartContent {
  const { series, band, references = [], fromZero } = data;
  const own = series.map(({ points, dashed }): Sample[] =>
    points.map((point) => ({ x: positionOf(axis, point.x), y: point.y, dashed: dashed || point.dashed })),
  );
  const lifted = stackLayers(own.map((samples, index) => (series[index]!.stacked ? samples : [])));
  const lines = series.map((line, index) => ({
    ...line,
    own: own[index]!,
    drawn: (line.stacked ? lifted : own)[index]!,
  }));
  const bandSamples = (band?.points ?? []).map(({ x, low, high }) => ({ x: positionOf(axis, x), y: high, base: low }));
  const markers = (data.markers ?? []).map((marker) => ({ ...marker, x: positionOf(axis, marker.x) }));

  const all = runsOf([
    ...lines.flatMap(({ drawn }) => drawn),
    ...(band?.clipped ? [] : bandSamples),
    ...markers,
  ]).flat();
  const heights = [...all.map(({ y }) => y), ...all.map(({ base }) => base ?? null), ...references.map(({ y }) => y)];
  const legend: LegendEntry[] = [
    ...lines.map(
      ({ label, color, stacked, dashed }) =>
        ({ label, color, mark: stacked ? 'block' : dashed ? 'dashed' : 'line' }) as const,
    ),
    ...(band ? [{ label: band.label, color: band.color, mark: 'wash' } as const] : []),
    ...markers.map(({ label, color, shape = 'dot' }) => ({ label, color, mark: shape })),
  ];

  return {
    stops: [...new Set([...all, ...bandSamples].map(({ x }) => x))].sort((a, b) => a - b),
    values: all.length > 0 ? extentOf([...heights, fromZero ? 0 : null]) : undefined,
    outlines: lines.flatMap(({ label, own }) => outlineOf(label, own)),
    legend: [...new Map(legend.map((entry) => [entry.label, entry])).values()],
    draw: (plot) => {
      const strokes = lines.map((line, index) => ({ ...line, index, runs: pixelRuns(plot, line.drawn) }));
      const leftToRight = strokes
        .flatMap(({ runs, stacked }) => (stacked ? [] : runs.flat()))
        .sort((a, b) => a.x - b.x);
      const within = { ...plot, y: (value: number) => Math.min(plot.bottom, Math.max(plot.top, plot.y(value))) };
      return (
        <>
          {band && <Path d={areaPath(pixelRuns(within, bandSamples), plot.bottom)} fill={band.color} opacity={0.16} />}
          {strokes.map(
            ({ stacked, runs, color, index }) =>
              stacked && <Path key={index} d={areaPath(runs, plot.bottom)} fill={color} opacity={0.3} />,
          )}
          {/* The first series is the main one, so it is drawn on top. */}
          {strokes.reverse().map(({ runs, color, fill, index }) => (
            <Stroke key={index} runs={runs} color={color} fadeTo={fill ? plot.bottom : undefined} />
          ))}
          {references.map((reference) => (
            <ReferenceLine
              key={reference.label}
              plot={plot}
              {...reference}
              labelAt={clearEndOf(leftToRight, plot.y(reference.y))}
            />
          ))}
          <Markers plot={plot} markers={markers} />
        </>
      );
    },
    readAt: (position, valueText) => {
      const here = ({ x }: { x: number }) => x === position;
      const onLines = lines.flatMap(({ label, color, own, drawn }): Reading[] => {
        const index = own.findIndex(here);
        const value = own[index]?.y;
        return value == null ? [] : [{ label, color, text: valueText(value), y: drawn[index]!.y! }];
      });
      const range = bandSamples.find(here);
      return [
        ...onLines,
        ...(band && range
          ? [
              { label: band.edges.high, text: valueText(range.y) },
              { label: band.edges.low, text: valueText(range.base) },
            ]
          : []),
        ...markers
          .filter(here)
          .slice(0, MOST_MARKERS_READ)
          .map(({ label, color, y, text }) => ({ label, color, text: text ?? valueText(y) })),
      ];
    },
  };
}

const MOST_MARKERS_READ = 4;

export function LineChart<A extends Axis>(props: ChartProps<A> & LineData<XOf<A>>) {
  const { series, band, references, markers, fromZero, ...chart } = props;
  const content = useMemo(
    () => lineContent(chart.axis, { series, band, references, markers, fromZero }),
    [chart.axis, series, band, references, markers, fromZero],
  );
  return <ChartFrame {...chart} content={content} />;
}
