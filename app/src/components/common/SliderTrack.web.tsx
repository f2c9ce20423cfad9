import { TOUCH_TARGET } from '../../constants/theme';
import { useColors } from '../../hooks/useTheme';
import type { SliderProps } from './Slider';

/** The browser's own slider, which unlike the library's can be worked by keyboard. */
export function SliderTrack({ label, valueText, onChange, ...range }: SliderProps) {
  const { brand, controlBorder } = useColors();
  const filled = `${((range.value - range.min) / (range.max - range.min)) * 100}%`;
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
        appearance: 'none',
        accentColor: brand,
        background: `linear-gradient(to right, ${brand} ${filled}, ${controlBorder} ${filled}) center / 100% 4px no-repeat`,
        cursor: 'pointer',
        touchAction: 'pan-y',
      }}
    />
  );
}
