import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Path, Rect } from 'react-native-svg';
import { space } from '../../constants/theme';
import { Text } from '../common/Text';
import { trianglePath } from './geometry/paths';
import type { LegendEntry } from './types';

function Mark({ mark, color }: LegendEntry) {
  if (mark === 'dot') return <Circle cx={7} cy={6} r={4} fill={color} />;
  if (mark === 'up' || mark === 'down') return <Path d={trianglePath(7, 6, mark)} fill={color} />;
  if (mark === 'block' || mark === 'wash') {
    return <Rect x={2} y={1} width={10} height={10} rx={3} fill={color} opacity={mark === 'wash' ? 0.3 : 1} />;
  }
  return (
    <Line
      x1={1}
      x2={13}
      y1={6}
      y2={6}
      stroke={color}
      strokeWidth={2.5}
      strokeDasharray={mark === 'dashed' ? '4.5 3' : undefined}
    />
  );
}

export function Legend({ entries }: { entries: readonly LegendEntry[] }) {
  return (
    <View style={styles.legend}>
      {entries.map((entry) => (
        <View key={entry.label} style={styles.entry}>
          <View aria-hidden>
            <Svg width={14} height={12}>
              <Mark {...entry} />
            </Svg>
          </View>
          <Text variant="caption" color="textSecondary" style={styles.words}>
            {entry.label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: 12,
    rowGap: space.xs,
    marginTop: space.sm,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: space.xs, maxWidth: '100%' },
  words: { flexShrink: 1 },
});
