import { ScrollView, View } from 'react-native';
import { radius, space } from '../../constants/theme';
import { themedStyles } from '../../hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
}

export interface ChoiceProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

interface ChipProps extends Pick<TouchableProps, 'role' | 'aria-checked' | 'aria-label' | 'testID'> {
  label: string;
  selected?: boolean;
  /** After the label, such as a chevron on a filter that opens a sheet. */
  icon?: IconName;
  onPress: () => void;
}

export function Chip({ label, selected, icon, onPress, ...props }: ChipProps) {
  const styles = useStyles();
  const color = selected ? 'onBrand' : 'textOnTint';
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.target} {...props}>
      <View style={[styles.chip, selected && styles.selected]}>
        <Text variant="label" color={color} numberOfLines={1} style={styles.words}>
          {label}
        </Text>
        {icon && <Icon name={icon} size={14} color={color} />}
      </View>
    </Touchable>
  );
}

/** One of several. They scroll sideways, or with `wrap` take more lines. */
export function Chips<Value>({ label, options, value, onChange, wrap }: ChoiceProps<Value> & { wrap?: boolean }) {
  const styles = useStyles();
  const chips = (
    <View role="radiogroup" aria-label={label} style={[styles.row, wrap && styles.wrap]}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          aria-checked={option.value === value}
          selected={option.value === value}
          label={option.label}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
  if (wrap) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.lane}
    >
      {chips}
    </ScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
  lane: { flexGrow: 0, flexShrink: 0 },
  row: { flexDirection: 'row', columnGap: space.sm },
  wrap: { flexWrap: 'wrap' },
  target: { maxWidth: 260 },
  words: { flexShrink: 1 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.action, borderColor: colors.action },
}));
