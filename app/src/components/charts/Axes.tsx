import { memo } from 'react';
import { G, Line, Text as SvgText } from 'react-native-svg';
import { FONT_FAMILY } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import { useColors } from '../../hooks/useTheme';
import { LABEL_SIZE, xLabels, type Axis } from './geometry/xAxis';
import type { Plot } from './types';

export const AXIS_FONT = { fontFamily: FONT_FAMILY, fontSize: LABEL_SIZE };
export const VALUE_LABEL_GAP = 6;

interface AxesProps {
  plot: Plot;
  valueLabels: readonly { value: number; text: string }[];
  axis: Axis;
  from: number;
  to: number;
  width: number;
}

/** Drawn again only when the scales change, and not when the data moves within them. */
export const Axes = memo(function Axes({ plot, valueLabels, axis, from, to, width }: AxesProps) {
  const format = useFormat();
  const { border, controlBorder, textSecondary } = useColors();
  return (
    <>
      {valueLabels.map(({ value, text }) => {
        const y = Math.round(plot.y(value)) + 0.5;
        return (
          <G key={value}>
            <Line
              x1={plot.left}
              x2={plot.right}
              y1={y}
              y2={y}
              stroke={value === 0 ? controlBorder : border}
              strokeDasharray={value === 0 ? undefined : '3 4'}
            />
            <SvgText {...AXIS_FONT} x={plot.left - VALUE_LABEL_GAP} y={y + 4} textAnchor="end" fill={textSecondary}>
              {text}
            </SvgText>
          </G>
        );
      })}
      {xLabels(axis, [from, to], plot.x, width, format).map(({ text, centre }) => (
        <SvgText key={centre} {...AXIS_FONT} x={centre} y={plot.bottom + 18} textAnchor="middle" fill={textSecondary}>
          {text}
        </SvgText>
      ))}
    </>
  );
});
