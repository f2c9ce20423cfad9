import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet, View } from 'react-native';
import { tintOf, type ColorName } from '../../constants/theme';
import { useColors } from '../../hooks/useTheme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** A colour taken from the palette, such as a chart series. Wins over `color`. */
  tint?: string;
}

/** Decoration: whatever holds an icon carries the label. */
export function Icon({ name, size = 20, color = 'textSecondary', tint }: IconProps) {
  const colors = useColors();
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Ionicons name={name} size={size} color={tint ?? colors[color]} />
    </View>
  );
}

export function RoundIcon({ name, size = 40, color = 'brand', tint }: IconProps) {
  const colors = useColors();
  const shade = tint ?? colors[color];
  return (
    <View style={[styles.round, { width: size, height: size, borderRadius: size, backgroundColor: tintOf(shade) }]}>
      <Icon name={name} size={size / 2} tint={shade} />
    </View>
  );
}

const styles = StyleSheet.create({ round: { alignItems: 'center', justifyContent: 'center' } });
