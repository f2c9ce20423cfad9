import { View } from 'react-native';
import { radius, space } from '../../constants/theme';
import { themedStyles } from '../../hooks/useTheme';
import { FitText } from './FitText';
import { RadioGroup, type ChoiceProps } from './RadioGroup';

/** One of two to four, side by side. For more, use Chips. */
export function Segmented<Value>(choice: ChoiceProps<Value>) {
  const styles = useStyles();
  return (
    <RadioGroup {...choice} style={styles.track} optionStyle={styles.target}>
      {({ label }, chosen) => (
        <View style={[styles.segment, chosen && styles.chosen]}>
          <FitText variant="label" tabular={false} color={chosen ? 'onBrand' : 'textOnTint'}>
            {label}
          </FitText>
        </View>
      )}
    </RadioGroup>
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
