import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { runsOf, type Sample } from './geometry/paths';
import { extentOf } from './geometry/scale';
import { xAt, type Axis } from './geometry/xAxis';
import type { ChartProps } from './types';

export interface SeriesOutline {
  label: string;
  first: { x: number; y: number };
  last: { x: number; y: number };
  low: number;
  high: number;
}

/** What a screen reader is told of a series. Nothing, for one with no values. */
export function outlineOf(label: string, samples: readonly Sample[]): SeriesOutline[] {
  const drawn = runsOf(samples).flat();
  const extent = extentOf(drawn.map(({ y }) => y));
  return extent ? [{ label, first: drawn[0]!, last: drawn.at(-1)!, low: extent[0], high: extent[1] }] : [];
}

export function useChartText<A extends Axis>({ label, axis, currency, formatValue, formatX }: ChartProps<A>) {
  const { t } = useTranslation();
  const format = useFormat();
  const valueText =
    formatValue ?? ((value: number) => (currency ? format.money(value, currency) : format.number(value, 2)));
  const xText = (position: number) => {
    const x = xAt(axis, position);
    if (formatX) return formatX(x);
    return axis === 'number' ? `${x}` : format[axis === 'day' ? 'day' : 'month'](`${x}`);
  };
  const describe = ({ label: series, first, last, low, high }: SeriesOutline) =>
    first === last
      ? t('common.chart.pointSummary', { series, value: valueText(last.y), at: xText(last.x) })
      : t('common.chart.seriesSummary', {
          series,
          first: valueText(first.y),
          from: xText(first.x),
          last: valueText(last.y),
          to: xText(last.x),
          low: valueText(low),
          high: valueText(high),
        });
  return {
    valueText,
    xText,
    summaryOf: (outlines: SeriesOutline[]) => [`${label}.`, ...outlines.map(describe)].join(' '),
  };
}
