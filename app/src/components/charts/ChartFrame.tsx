import { coinOf } from '@fire/core';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';
import { useFormat } from '../../hooks/useFormat';
import { useColors } from '../../hooks/useTheme';
import { Text } from '../common/Text';
import { Axes, VALUE_LABEL_GAP } from './Axes';
import { useChartGroup, useSharedGutter } from './ChartGroup';
import { linearScale, valueAxis, type Extent } from './geometry/scale';
import { labelWidth, positionOf, type Axis, type XOf } from './geometry/xAxis';
import { Legend } from './Legend';
import { Readout } from './Readout';
import { Scrubber } from './Scrubber';
import type { ChartProps, LegendEntry, Plot, Reading } from './types';
import { useChartText, type SeriesOutline } from './useChartText';
import { useCursor } from './useCursor';
import { useWidth } from './useWidth';

/** A chart's data, ready to draw. Memoise it, and moving the cursor redraws nothing else. */
export interface ChartContent {
  /** The sorted positions that have data. */
  stops: readonly number[];
  values: Extent | undefined;
  /** Each stop is the middle of a slot one wide, as for bars. */
  slotted?: boolean;
  outlines: SeriesOutline[];
  legend: readonly LegendEntry[];
  draw: (plot: Plot) => ReactNode;
  readAt: (position: number, valueText: (value: number) => string) => Reading[];
}

const MARGIN = { top: 10, right: 2, bottom: 24 };
/** Keeps the first and last dots whole. */
const INSET = 5;
const PIXELS_PER_INTERVAL = 36;

export function ChartFrame<A extends Axis>({ content, ...props }: ChartProps<A> & { content: ChartContent }) {
  const { axis, currency, height = 200, readout = true, legend = content.legend.length > 1, testID } = props;
  const { t } = useTranslation();
  const format = useFormat();
  const colors = useColors();
  const group = useChartGroup<XOf<A>>();
  const [width, measured] = useWidth();
  const { valueText, xText, summaryOf } = useChartText(props);
  const cursor = useCursor(axis, content.stops, group ?? props);

  const { xDomain } = group ?? props;
  const halfSlot = content.slotted || group ? 0.5 : 0;
  const from = (xDomain ? positionOf(axis, xDomain[0]) : (content.stops[0] ?? 0)) - halfSlot;
  const to = (xDomain ? positionOf(axis, xDomain[1]) : (content.stops.at(-1) ?? 0)) + halfSlot;

  const [least, most] = content.values ?? [0, 0];
  const { domain, valueLabels } = useMemo(() => {
    const intervals = Math.max(2, Math.floor((height - MARGIN.top - MARGIN.bottom) / PIXELS_PER_INTERVAL));
    const { domain, step, ticks } = valueAxis([least, most], intervals, currency ? coinOf(currency) : 0);
    return { domain, valueLabels: ticks.map((value) => ({ value, text: format.compact(value, { currency, step }) })) };
  }, [least, most, height, currency, format]);
  const left = useSharedGutter(
    Math.ceil(Math.max(...valueLabels.map(({ text }) => labelWidth(text)))) + VALUE_LABEL_GAP,
  );

  const { plot, positionAt } = useMemo(() => {
    const box = { left, right: width - MARGIN.right, top: MARGIN.top, bottom: height - MARGIN.bottom };
    const span: Extent = [box.left + INSET, box.right - INSET];
    return {
      plot: { ...box, x: linearScale([from, to], span), y: linearScale(domain, [box.bottom, box.top]) },
      positionAt: linearScale(span, [from, to]),
    };
  }, [from, to, domain, left, width, height]);
  const picture = useMemo(
    () =>
      width > 0 && (
        <Svg width={width} height={height}>
          <Axes {...{ plot, valueLabels, axis, from, to, width }} />
          {content.draw(plot)}
        </Svg>
      ),
    [content, plot, valueLabels, axis, from, to, width, height],
  );

  if (!content.values || content.stops.length === 0) {
    return (
      <View {...measured} testID={testID} style={[styles.empty, { height }]}>
        <Text variant="small" color="textSecondary" align="center">
          {t('common.chart.empty')}
        </Text>
      </View>
    );
  }

  const { position } = cursor;
  const shown = position !== undefined && position >= from && position <= to;
  const readings = shown ? content.readAt(position, valueText) : [];
  const x = shown ? plot.x(position) : 0;
  return (
    <View {...measured} testID={testID}>
      <Scrubber
        summary={summaryOf(content.outlines)}
        height={height}
        onPoint={(pixel) => cursor.moveNear(positionAt(pixel))}
        onStep={cursor.step}
        onEnd={cursor.end}
      >
        <View style={styles.layer}>{picture}</View>
        {shown && (
          <View style={styles.layer}>
            <Svg width={width} height={height}>
              <Line x1={x} x2={x} y1={plot.top} y2={plot.bottom} stroke={colors.textSecondary} opacity={0.6} />
              {readings.map(
                ({ y, color }, index) =>
                  y !== undefined && (
                    <Circle
                      key={index}
                      cx={x}
                      cy={plot.y(y)}
                      r={4.5}
                      fill={color}
                      stroke={colors.card}
                      strokeWidth={2}
                    />
                  ),
              )}
            </Svg>
          </View>
        )}
      </Scrubber>
      {shown && readout && cursor.reading && (
        <Readout title={xText(position)} readings={readings} side={x > width / 2 ? 'left' : 'right'} />
      )}
      {legend && <Legend entries={content.legend} />}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { justifyContent: 'center' },
  layer: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});
