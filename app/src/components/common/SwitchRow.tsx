import { Platform, StyleSheet, Switch, View } from 'react-native';
import { space } from '../../constants/theme';
import { useColors } from '../../hooks/useTheme';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the switch, so that its target is the row's size. */
export function SwitchRow({ label, hint, value, onChange, disabled }: SwitchRowProps) {
  const { action, controlBorder, onBrand } = useColors();
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      aria-label={label}
      accessibilityHint={hint}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <View style={styles.words}>
        <Text>{label}</Text>
        {!!hint && (
          <Text variant="small" color="textSecondary">
            {hint}
          </Text>
        )}
      </View>
      <View aria-hidden style={styles.inert}>
        {Platform.OS === 'web' ? (
          // The web's Switch is a checkbox, and one control may not sit inside another.
          <View style={[styles.track, value && styles.on, { backgroundColor: value ? action : controlBorder }]}>
            <View style={[styles.thumb, { backgroundColor: onBrand }]} />
          </View>
        ) : (
          <Switch value={value} thumbColor={onBrand} trackColor={{ true: action, false: controlBorder }} />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1, gap: 2 },
  inert: { pointerEvents: 'none' },
  track: { width: 48, padding: 2, borderRadius: 14 },
  on: { alignItems: 'flex-end' },
  thumb: { width: 24, height: 24, borderRadius: 12 },
});
