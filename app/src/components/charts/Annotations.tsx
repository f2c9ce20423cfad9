import { Circle, G, Line, Path, Rect, Text as SvgText } from 'react-native-svg';
import { useColors } from '../../hooks/useTheme';
import { AXIS_FONT } from './Axes';
import { trianglePath } from './geometry/paths';
import { labelWidth } from './geometry/xAxis';
import type { Plot } from './types';

export interface Reference {
  label: string;
  y: number;
  color?: string;
}

const TAG_HEIGHT = 16;

export function ReferenceLine({ plot, label, y: value, color }: Reference & { plot: Plot }) {
  const colors = useColors();
  const y = plot.y(value);
  const tagTop = y - TAG_HEIGHT - 2 < 0 ? y + 2 : y - TAG_HEIGHT - 2;
  return (
    <G>
      <Line
        x1={plot.left}
        x2={plot.right}
        y1={y}
        y2={y}
        stroke={color ?? colors.textSecondary}
        strokeWidth={1.25}
        strokeDasharray="6 4"
      />
      <Rect
        x={plot.left}
        y={tagTop}
        width={labelWidth(label) + 4}
        height={TAG_HEIGHT}
        rx={4}
        fill={colors.card}
        opacity={0.85}
      />
      <SvgText {...AXIS_FONT} fontWeight="600" x={plot.left + 4} y={tagTop + 12} fill={colors.textOnTint}>
        {label}
      </SvgText>
    </G>
  );
}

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
