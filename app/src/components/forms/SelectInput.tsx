import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { Chip, type ChoiceProps, type Option } from '../common/Chips';
import { Icon } from '../common/Icon';
import { Segmented } from '../common/Segmented';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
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
  return (
    <Sheet {...sheet}>
      <View role="radiogroup" aria-label={sheet.title}>
        {options.map((option) => {
          const chosen = option.value === value;
          return (
            <Touchable
              key={String(option.value)}
              role="radio"
              aria-checked={chosen}
              style={styles.option}
              onPress={() => {
                sheet.onClose();
                onChange(option.value);
              }}
            >
              <View style={styles.words}>
                <Text variant={chosen ? 'strong' : 'body'} color={chosen ? 'link' : 'text'}>
                  {option.label}
                </Text>
                {!!option.hint && (
                  <Text variant="small" color="textSecondary">
                    {option.hint}
                  </Text>
                )}
              </View>
              {chosen && <Icon name="checkmark" color="link" />}
            </Touchable>
          );
        })}
      </View>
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

function ChipGrid<Value>({ label, options, value, onChange }: ChoiceProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {options.map((option) => (
        <View key={String(option.value)} style={styles.cell}>
          <Chip
            role="radio"
            aria-checked={option.value === value}
            selected={option.value === value}
            label={option.label}
            onPress={() => onChange(option.value)}
          />
        </View>
      ))}
    </View>
  );
}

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
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -space.xs },
  cell: { minWidth: '33.3%', paddingHorizontal: space.xs },
});
