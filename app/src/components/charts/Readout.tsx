import { View } from 'react-native';
import { radius, shadow, space } from '../../constants/theme';
import { themedStyles } from '../../hooks/useTheme';
import { Swatch } from '../common/Swatch';
import { Text } from '../common/Text';
import type { Reading } from './types';

interface ReadoutProps {
  title: string;
  readings: readonly Reading[];
  /** The side away from the finger. */
  side: 'left' | 'right';
}

export function Readout({ title, readings, side }: ReadoutProps) {
  const styles = useStyles();
  return (
    <View testID="chart-readout" aria-live="polite" style={[styles.readout, { [side]: 0 }]}>
      <Text variant="captionStrong">{title}</Text>
      {readings.map(({ label, text, color }, index) => (
        <View key={index} style={styles.line}>
          {color && <Swatch color={color} size={8} />}
          <Text variant="caption" color="textSecondary" style={styles.label}>
            {label}
          </Text>
          {!!text && (
            <Text variant="captionStrong" align="right" tabular>
              {text}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  readout: {
    position: 'absolute',
    top: -space.sm,
    maxWidth: '100%',
    gap: 2,
    padding: space.sm,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadow.floating,
    pointerEvents: 'none',
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  label: { flexGrow: 1, flexShrink: 1 },
}));
