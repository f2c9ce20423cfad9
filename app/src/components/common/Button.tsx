import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { radius, space, type ColorName } from '../../constants/theme';
import { useColors } from '../../hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LOOKS = {
  primary: { text: 'onBrand', fill: 'action' },
  secondary: { text: 'link', fill: 'brandTint' },
  plain: { text: 'link' },
  danger: { text: 'onBrand', fill: 'dangerFill' },
  dangerPlain: { text: 'danger' },
} satisfies Record<string, Look>;

interface Look {
  text: ColorName;
  fill?: ColorName;
}

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LOOKS;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  disabled?: boolean;
  /** Smaller text, and only as wide as its label. */
  compact?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  busy,
  disabled,
  compact,
  style,
  testID,
}: ButtonProps) {
  const colors = useColors();
  const { text, fill }: Look = LOOKS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      testID={testID}
      style={[styles.button, compact ? styles.compact : styles.full, fill && { backgroundColor: colors[fill] }, style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[text]} />
      ) : (
        icon && <Icon name={icon} size={18} color={text} />
      )}
      <Text variant={compact ? 'label' : 'strong'} color={text} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  full: { minHeight: 48, paddingHorizontal: space.md },
  compact: { alignSelf: 'flex-start', maxWidth: '100%', paddingHorizontal: space.sm + space.xs },
  label: { flexShrink: 1 },
});
