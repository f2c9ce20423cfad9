import NativeSlider from '@react-native-community/slider';
import { TOUCH_TARGET } from '../../constants/theme';
import { useColors } from '../../hooks/useTheme';
import type { SliderProps } from './Slider';

export function SliderTrack({ label, value, valueText, min, max, step, onChange }: SliderProps) {
  const { brand, controlBorder } = useColors();
  return (
    <NativeSlider
      accessibilityLabel={label}
      accessibilityValue={{ text: valueText }}
      value={value}
      minimumValue={min}
      maximumValue={max}
      step={step}
      onValueChange={onChange}
      tapToSeek
      minimumTrackTintColor={brand}
      maximumTrackTintColor={controlBorder}
      thumbTintColor={brand}
      style={{ height: TOUCH_TARGET }}
    />
  );
}
