import { TOUCH_TARGET } from '../../constants/theme';
import { useColors } from '../../hooks/useTheme';
import type { SliderProps } from './Slider';

/** The browser's own slider, which unlike the library's can be worked by keyboard. */
export function SliderTrack({ label, valueText, onChange, ...range }: SliderProps) {
  return (
    <input
      type="range"
      aria-label={label}
      aria-valuetext={valueText}
      {...range}
      onChange={(event) => onChange(event.target.valueAsNumber)}
      style={{
        height: TOUCH_TARGET,
        margin: 0,
        accentColor: useColors().brand,
        cursor: 'pointer',
        touchAction: 'pan-y',
      }}
    />
  );
}
