import { withoutNoise } from '@fire/core';
import { View } from 'react-native';
import { FigureRow } from './FigureRow';
import { SliderTrack } from './SliderTrack';

export interface SliderProps {
  label: string;
  value: number;
  /** The value as it is shown and read out. */
  valueText: string;
  min: number;
  max: number;
  step: number;
  onChange: (value: number) => void;
}

export function Slider({ onChange, ...props }: SliderProps) {
  // Phones step in single precision, which turns 7.1 into 7.099999904632568.
  const snap = (value: number) => withoutNoise(props.min + Math.round((value - props.min) / props.step) * props.step);
  return (
    <View>
      <FigureRow label={props.label} value={props.valueText} />
      <SliderTrack {...props} onChange={(value) => onChange(snap(value))} />
    </View>
  );
}
