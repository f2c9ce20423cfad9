import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { ScrubberProps } from './types';

const STEP_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Follows a tap or a sideways drag. A drag that starts up or down is left to the page. */
export function Scrubber({ summary, height, onPoint, onStep, onEnd, children }: ScrubberProps) {
  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-6, 6])
    .failOffsetY([-10, 10])
    .onUpdate(({ x }) => onPoint(x))
    .onEnd(() => onEnd('lifted'));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(10)
    .onStart(({ x }) => {
      onPoint(x);
      onEnd('lifted');
    });
  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={summary}
        accessibilityActions={STEP_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => onStep(nativeEvent.actionName === 'increment' ? 1 : -1)}
        style={{ height }}
      >
        {children}
      </View>
    </GestureDetector>
  );
}
