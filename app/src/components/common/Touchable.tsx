import type { KeyboardEvent } from 'react';
import { Platform, Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { TOUCH_TARGET } from '../../constants/theme';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** On the web, only a button is pressed by the space bar unless it is told so. Switches and choices should be too. */
function pressOnSpace(event: KeyboardEvent<HTMLElement>) {
  if (event.key !== ' ' || event.currentTarget.tagName === 'BUTTON') return;
  event.preventDefault();
  event.currentTarget.click();
}

/** Anything that can be tapped: a button by role, large enough for a thumb, dimmed while pressed. */
export function Touchable({ style, ...props }: TouchableProps) {
  return (
    <Pressable
      role="button"
      {...(Platform.OS === 'web' && props.role && { onKeyDown: pressOnSpace })}
      {...props}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, props.disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
