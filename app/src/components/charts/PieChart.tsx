import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { seriesColor, space } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import { useColors } from '../../hooks/useTheme';
import { FitText } from '../common/FitText';
import { Swatch } from '../common/Swatch';
import { Text } from '../common/Text';
import { arcPath, wedgesOf, wedgeToward } from './geometry/pie';

export interface Slice {
  label: string;
  /** A slice that is not above zero is left out. */
  value: number;
  valueText?: string;
  /** By default, the series colour of its place in the list. */
  color?: string;
}

interface PieChartProps {
  label: string;
  slices: readonly Slice[];
  /** In the hole, until a slice is touched. */
  centre?: { title: string; value: string };
  /** False for a screen that lists the slices by itself. */
  legend?: boolean;
  testID?: string;
}

const SIZE = 184;
const THICKNESS = 24;
const RADIUS = (SIZE - THICKNESS) / 2 - 3;
/** Between slices, in turns. */
const GAP = 0.004;

export function PieChart({ label, slices, centre, legend = true, testID }: PieChartProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const format = useFormat();
  const [touchedLabel, setTouchedLabel] = useState<string>();
  const wedges = wedgesOf(slices.map(({ value }) => value));
  const parts = wedges.map((wedge) => {
    const slice = slices[wedge.index]!;
    const percent = format.percent(wedge.share * 100, { places: 1, trim: wedges.length === 1 });
    return { ...wedge, ...slice, percent, color: slice.color ?? seriesColor(colors, wedge.index) };
  });
  const touched = parts.find((part) => part.label === touchedLabel);
  const hole = touched ? { title: touched.label, value: touched.valueText ?? touched.percent } : centre;

  const touch = ({ nativeEvent: { locationX, locationY } }: GestureResponderEvent) => {
    const wedge = wedgeToward(wedges, locationX - SIZE / 2, locationY - SIZE / 2);
    const next = wedge && slices[wedge.index]!.label;
    setTouchedLabel(next === touchedLabel ? undefined : next);
  };

  if (parts.length === 0) {
    return (
      <Text variant="small" color="textSecondary" align="center" testID={testID}>
        {t('common.chart.empty')}
      </Text>
    );
  }

  return (
    <View testID={testID} style={styles.chart}>
      <Pressable
        role="img"
        aria-label={`${label}. ${parts.map((part) => `${part.label} ${part.percent}`).join(', ')}.`}
        onPressIn={touch}
        style={styles.ring}
      >
        <View style={styles.layer}>
          <Svg width={SIZE} height={SIZE} viewBox={`${-SIZE / 2} ${-SIZE / 2} ${SIZE} ${SIZE}`}>
            {parts.map((part) => {
              const gap = parts.length > 1 ? Math.min(GAP, part.share / 2) : 0;
              return (
                <Path
                  key={part.index}
                  d={arcPath({ start: part.start + gap / 2, share: part.share - gap }, RADIUS)}
                  fill="none"
                  stroke={part.color}
                  strokeWidth={part === touched ? THICKNESS + 6 : THICKNESS}
                  opacity={touched && part !== touched ? 0.4 : 1}
                />
              );
            })}
          </Svg>
        </View>
        {hole && (
          <View style={[styles.layer, styles.hole]}>
            <Text variant="caption" color="textSecondary" align="center" numberOfLines={2}>
              {hole.title}
            </Text>
            <FitText variant="strong" align="center">
              {hole.value}
            </FitText>
          </View>
        )}
      </Pressable>
      {legend &&
        parts.map((part) => (
          <View key={part.index} accessible style={styles.entry}>
            <Swatch color={part.color} />
            <Text variant={part === touched ? 'label' : 'small'} numberOfLines={2} style={styles.name}>
              {part.label}
            </Text>
            {!!part.valueText && (
              <FitText variant="small" color="textSecondary" style={styles.value}>
                {part.valueText}
              </FitText>
            )}
            <Text variant="label" align="right" tabular style={styles.percent}>
              {part.percent}
            </Text>
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: space.sm },
  ring: { width: SIZE, height: SIZE, alignSelf: 'center', marginBottom: space.sm },
  layer: { position: 'absolute', width: SIZE, height: SIZE, pointerEvents: 'none' },
  hole: { justifyContent: 'center', padding: THICKNESS + 12 },
  entry: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  name: { flex: 1 },
  value: { maxWidth: '45%' },
  percent: { minWidth: 48 },
});
