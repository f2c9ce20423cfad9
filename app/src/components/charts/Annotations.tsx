import { memo } from 'react';
import { Circle, G, Line, Path, Text as SvgText } from 'react-native-svg';
import { useColors } from '../../hooks/useTheme';
import { AXIS_FONT } from './Axes';
import { trianglePath } from './geometry/paths';
import type { Plot } from './types';

export interface Reference {
  label: string;
  y: number;
}

const LABEL_ROOM = 18;
const LABEL_INSET = 5;

interface ReferenceLineProps {
  plot: Plot;
  y: number;
  label?: string;
  /** The end of the line at which its label stands. */
  labelAt?: 'start' | 'end';
}

export const ReferenceLine = memo(function ReferenceLine({
  plot,
  label,
  y: value,
  labelAt = 'start',
}: ReferenceLineProps) {
  const { textSecondary, textOnTint } = useColors();
  const y = plot.y(value);
  return (
    <G>
      <Line
        x1={plot.left}
        x2={plot.right}
        y1={y}
        y2={y}
        stroke={textSecondary}
        strokeWidth={1.25}
        strokeDasharray="6 4"
      />
      {label && (
        <SvgText
          {...AXIS_FONT}
          fontWeight="600"
          textAnchor={labelAt}
          x={labelAt === 'start' ? plot.left + LABEL_INSET : plot.right - LABEL_INSET}
          y={y < LABEL_ROOM ? y + LABEL_ROOM - LABEL_INSET : y - LABEL_INSET}
          fill={textOnTint}
        >
          {label}
        </SvgText>
      )}
    </G>
  );
});

export interface Marker<X> {
  x: X;
  y: number;
  /** Markers with the same label share an entry in the legend. */
  label: string;
  /** Beside the label in the read-out. By default, the value. */
  text?: string;
  color: string;
  shape?: 'up' | 'down' | 'dot';
}

/** Markers of one kind that would cover each other are drawn once. */
const MARKER_CELL = 6;

export function Markers({ plot, markers }: { plot: Plot; markers: readonly Marker<number>[] }) {
  const { card } = useColors();
  const cellOf = ({ label, x, y }: Marker<number>) =>
    `${label} ${Math.round(plot.x(x) / MARKER_CELL)} ${Math.round(plot.y(y) / MARKER_CELL)}`;
  return [...new Map(markers.map((marker) => [cellOf(marker), marker]))].map(
    ([cell, { x, y, color, shape = 'dot' }]) =>
      shape === 'dot' ? (
        <Circle key={cell} cx={plot.x(x)} cy={plot.y(y)} r={5} fill={color} stroke={card} strokeWidth={2} />
      ) : (
        <Path
          key={cell}
          d={trianglePath(plot.x(x), plot.y(y), shape)}
          fill={color}
          stroke={card}
          strokeLinejoin="round"
        />
      ),
  );
}
