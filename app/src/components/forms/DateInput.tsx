import { localDateOf, localDayOf, type Day } from '@fire/core';
import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { PickerButton, type InputProps } from './FieldFrame';

/** The value is a day, or '' for none. An `optional` one can be cleared. */
export interface DateInputProps extends InputProps<Day> {
  min?: Day;
  max?: Day;
}

export function DateInput({ value, onChange, min, max, ...frame }: DateInputProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const [draft, setDraft] = useState<Date>();
  const close = () => setDraft(undefined);
  const choose = (date: Date) => {
    close();
    onChange(localDayOf(date));
  };
  const open = () => {
    Keyboard.dismiss();
    setDraft(value ? localDateOf(value) : new Date());
  };
  const limits = {
    minimumDate: min ? new Date(`${min}T00:00:00`) : undefined,
    maximumDate: max ? new Date(`${max}T23:59:59`) : undefined,
  };

  return (
    <>
      <PickerButton
        {...frame}
        text={value && format.day(value)}
        icon="calendar-outline"
        onPress={open}
        onClear={frame.optional && value ? () => onChange('') : undefined}
      />
      {draft &&
        (Platform.OS === 'android' ? (
          <DateTimePicker value={draft} {...limits} onValueChange={(_, date) => choose(date)} onDismiss={close} />
        ) : (
          <Sheet
            open
            title={frame.label}
            onClose={close}
            footer={<Button label={t('common.done')} onPress={() => choose(draft)} />}
          >
            <DateTimePicker
              display="inline"
              locale={format.language}
              value={draft}
              {...limits}
              onValueChange={(_, date) => setDraft(date)}
              style={{ alignSelf: 'center' }}
            />
          </Sheet>
        ))}
    </>
  );
}
