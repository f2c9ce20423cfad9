import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useColors } from '../../hooks/useTheme';
import { runsOf, strokePaths } from './geometry/paths';
import { extentOf, linearScale } from './geometry/scale';
import { Stroke } from './Stroke';
import { useWidth } from './useWidth';

const HEIGHT = 56;
const INSET = 4;

/** Evenly spaced values, where a null is a gap. Decoration: whatever holds it says in words what it shows. */
export function Sparkline({ values }: { values: readonly (number | null)[] }) {
  const { brand } = useColors();
  const [width, measured] = useWidth();
  const x = linearScale([0, values.length - 1], [INSET, width - INSET]);
  const y = linearScale(extentOf(values) ?? [0, 0], [HEIGHT - INSET, INSET]);
  const runs = runsOf(values.map((value, index) => ({ x: x(index), y: value === null ? null : y(value) })));
  const last = runs.at(-1)?.at(-1);
  return (
    <View aria-hidden {...measured} style={{ height: HEIGHT, pointerEvents: 'none' }}>
      {width > 0 && last && (
        <Svg width={width} height={HEIGHT} style={{ position: 'absolute' }}>
          {/* With no axes, the days of someone who looks in once a week would be stray dots without this thread. */}
          <Path d={strokePaths([runs.flat()]).solid} stroke={brand} opacity={0.3} fill="none" />
          <Stroke runs={runs} color={brand} fadeTo={HEIGHT} />
          <Circle cx={last.x} cy={last.y} r={3.5} fill={brand} />
        </Svg>
      )}
    </View>
  );
}
