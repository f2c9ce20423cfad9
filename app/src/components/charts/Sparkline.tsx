import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useColors } from '../../hooks/useTheme';
import { runsOf, thinned } from './geometry/paths';
import { extentOf, linearScale } from './geometry/scale';
import { Stroke } from './Stroke';
import { useWidth } from './useWidth';

interface SparklineProps {
  /** Evenly spaced. A null is a gap. */
  values: readonly (number | null)[];
  color?: string;
  height?: number;
  /** By default, all that there is. */
  width?: number;
}

const INSET = 4;

/** Decoration: whatever holds it says in words what it shows. */
export function Sparkline({ values, color, height = 48, width: fixedWidth }: SparklineProps) {
  const { brand } = useColors();
  const [width, measured] = useWidth();
  const x = linearScale([0, values.length - 1], [INSET, width - INSET]);
  const y = linearScale(extentOf(values) ?? [0, 0], [height - INSET, INSET]);
  const runs = runsOf(values.map((value, index) => ({ x: x(index), y: value === null ? null : y(value) }))).map(
    thinned,
  );
  const last = runs.at(-1)?.at(-1);
  return (
    <View aria-hidden {...measured} style={{ height, width: fixedWidth, pointerEvents: 'none' }}>
      {width > 0 && last && (
        <Svg width={width} height={height} style={{ position: 'absolute' }}>
          <Stroke runs={runs} color={color ?? brand} fadeTo={height} />
          <Circle cx={last.x} cy={last.y} r={3.5} fill={color ?? brand} />
        </Svg>
      )}
    </View>
  );
}
