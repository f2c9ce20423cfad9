import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, shadow, space } from '../../constants/theme';
import { themedStyles } from '../../hooks/useTheme';
import type { Action } from './Notice';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Above the tab bar or an editor's footer, and above the add button. */
const CLEARANCE = 140;

export function Toast({ message, action }: { message: string; action?: Action }) {
  const styles = useStyles();
  return (
    <View style={[styles.lane, { bottom: useSafeAreaInsets().bottom + CLEARANCE }]}>
      <View role="status" style={styles.toast}>
        <Text variant="small" color="onBrand" style={styles.message}>
          {message}
        </Text>
        {action && (
          <Touchable onPress={action.onPress}>
            <Text variant="label" color="toastAction" align="right">
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  lane: { position: 'absolute', left: space.md, right: space.md, alignItems: 'center', pointerEvents: 'box-none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    width: '100%',
    maxWidth: 480,
    paddingHorizontal: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.toast,
    boxShadow: shadow.floating,
    pointerEvents: 'box-none',
  },
  message: { flex: 1, paddingVertical: 14, pointerEvents: 'none' },
}));
