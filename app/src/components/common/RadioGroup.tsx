import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
}

export interface ChoiceProps<Value, Item = Option<Value>> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Item[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

interface RadioGroupProps<Value, Item> extends ChoiceProps<Value, Item> {
  style?: StyleProp<ViewStyle>;
  optionStyle: StyleProp<ViewStyle>;
  children: (option: Item, chosen: boolean) => ReactNode;
}

/** One of several, however each is drawn. */
export function RadioGroup<Value, Item extends Option<Value>>(props: RadioGroupProps<Value, Item>) {
  const { label, options, value, onChange, style, optionStyle, children: draw } = props;
  return (
    <View role="radiogroup" aria-label={label} style={style}>
      {options.map((option) => (
        <Touchable
          key={String(option.value)}
          role="radio"
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          style={optionStyle}
        >
          {draw(option, option.value === value)}
        </Touchable>
      ))}
    </View>
  );
}
