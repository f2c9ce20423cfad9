import { View } from 'react-native';
import { radius, space } from '../../constants/theme';
import { themedStyles } from '../../hooks/useTheme';
import type { ChoiceProps } from './Chips';
import { FitText } from './FitText';
import { Touchable } from './Touchable';

/** One of two to four, side by side. For more, use Chips. */
export function Segmented<Value>({ label, options, value, onChange }: ChoiceProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={chosen}
            aria-label={option.label}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, chosen && styles.chosen]}>
              <FitText variant="label" tabular={false} color={chosen ? 'onBrand' : 'textOnTint'}>
                {option.label}
              </FitText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const INSET = 3;

const useStyles = themedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    borderRadius: radius.control + INSET,
    backgroundColor: colors.well,
    borderWidth: 1,
    borderColor: colors.border,
  },
  target: { flex: 1, padding: INSET },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xs,
    borderRadius: radius.control,
  },
  chosen: { backgroundColor: colors.action },
}));
