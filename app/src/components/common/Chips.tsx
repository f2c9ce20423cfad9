import { ScrollView, View } from 'react-native';
import { radius, space } from '../../constants/theme';
import { themedStyles } from '../../hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { RadioGroup, type ChoiceProps } from './RadioGroup';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface FaceProps {
  label: string;
  selected?: boolean;
  /** After the label, such as a chevron on a filter that opens a sheet. */
  icon?: IconName;
}

function Face({ label, selected, icon }: FaceProps) {
  const styles = useStyles();
  const color = selected ? 'onBrand' : 'textOnTint';
  return (
    <View style={[styles.chip, selected && styles.selected]}>
      <Text variant="label" color={color} numberOfLines={1} style={styles.words}>
        {label}
      </Text>
      {icon && <Icon name={icon} size={14} color={color} />}
    </View>
  );
}

const faceOf = ({ label }: { label: string }, chosen: boolean) => <Face label={label} selected={chosen} />;

interface ChipProps extends FaceProps, Pick<TouchableProps, 'aria-label' | 'testID'> {
  onPress: () => void;
}

export function Chip({ label, selected, icon, onPress, ...props }: ChipProps) {
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={useStyles().target} {...props}>
      <Face label={label} selected={selected} icon={icon} />
    </Touchable>
  );
}

/** One of several. They scroll sideways, or with `wrap` take more lines. */
export function Chips<Value>({ wrap, ...choice }: ChoiceProps<Value> & { wrap?: boolean }) {
  const styles = useStyles();
  const chips = (
    <RadioGroup {...choice} style={[styles.row, wrap && styles.wrap]} optionStyle={styles.target}>
      {faceOf}
    </RadioGroup>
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

/** One of several, three to a line while they fit. */
export function ChipGrid<Value>(choice: ChoiceProps<Value>) {
  const styles = useStyles();
  return (
    <RadioGroup {...choice} style={styles.grid} optionStyle={[styles.target, styles.cell]}>
      {faceOf}
    </RadioGroup>
  );
}

const useStyles = themedStyles((colors) => ({
  lane: { flexGrow: 0, flexShrink: 0 },
  row: { flexDirection: 'row', columnGap: space.sm },
  wrap: { flexWrap: 'wrap' },
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -space.xs },
  cell: { minWidth: '33.3%', paddingHorizontal: space.xs },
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
