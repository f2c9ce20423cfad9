import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { ChipGrid } from '../common/Chips';
import { Icon } from '../common/Icon';
import { RadioGroup, type Option } from '../common/RadioGroup';
import { Segmented } from '../common/Segmented';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';
import { FieldFrame, PickerButton, type InputProps } from './FieldFrame';

type SheetOption<Value> = Option<Value> & { hint?: string };

interface OptionSheetProps<Value> {
  open: boolean;
  title: string;
  options: readonly SheetOption<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  onClose: () => void;
  footer?: ReactNode;
}

/** A list to pick one from. Picking closes it. */
export function OptionSheet<Value>({ options, value, onChange, ...sheet }: OptionSheetProps<Value>) {
  const pick = (picked: Value) => {
    sheet.onClose();
    onChange(picked);
  };
  return (
    <Sheet {...sheet}>
      <RadioGroup label={sheet.title} options={options} value={value} onChange={pick} optionStyle={styles.option}>
        {({ label, hint }, chosen) => (
          <>
            <View style={styles.words}>
              <Text variant={chosen ? 'strong' : 'body'} color={chosen ? 'link' : 'text'}>
                {label}
              </Text>
              {!!hint && (
                <Text variant="small" color="textSecondary">
                  {hint}
                </Text>
              )}
            </View>
            {chosen && <Icon name="checkmark" color="link" />}
          </>
        )}
      </RadioGroup>
    </Sheet>
  );
}

export interface SelectInputProps<Value> extends InputProps<Value> {
  options: readonly SheetOption<Value>[];
  placeholder?: string;
  disabled?: boolean;
}

export function SelectInput<Value>({ options, value, onChange, ...button }: SelectInputProps<Value>) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <PickerButton
        {...button}
        text={options.find((option) => option.value === value)?.label}
        onPress={() => {
          Keyboard.dismiss();
          setOpen(true);
        }}
      />
      <OptionSheet open={open} title={button.label} onClose={() => setOpen(false)} {...{ options, value, onChange }} />
    </>
  );
}

export interface SegmentedInputProps<Value> extends InputProps<Value> {
  options: readonly Option<Value>[];
}

const MOST_SEGMENTS = 4;

/** All options in sight: segments while they fit, and beyond that chips, three to a line. */
export function SegmentedInput<Value>({ options, value, onChange, ...frame }: SegmentedInputProps<Value>) {
  const choice = { label: frame.label, options, value, onChange };
  return (
    <FieldFrame {...frame}>
      {options.length > MOST_SEGMENTS ? <ChipGrid {...choice} /> : <Segmented {...choice} />}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  option: { flexDirection: 'row', alignItems: 'center', gap: space.sm, minHeight: 52, paddingVertical: space.sm },
  words: { flex: 1 },
});
