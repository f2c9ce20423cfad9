import { useState } from 'react';
import type { Control, FieldValues, Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { FrameProps } from './FieldFrame';
import { useField } from './fields';
import { SelectInput } from './SelectInput';
import { TextInput } from './TextInput';

const LISTED = ['KRW', 'USD', 'EUR', 'JPY', 'GBP', 'CNY', 'HKD', 'CAD', 'AUD', 'CHF', 'SGD'] as const;
const OTHER = '';

interface CurrencyFieldProps<Values extends FieldValues, Output> extends Pick<FrameProps, 'hint'> {
  control: Control<Values, object, Output>;
}

/** The form's `currency`: one of the common ones, or any three-letter code. */
export function CurrencyField<Values extends FieldValues, Output>({
  control,
  ...frame
}: CurrencyFieldProps<Values, Output>) {
  const { t } = useTranslation();
  const { value, error, onChange } = useField({ control, name: 'currency' as Path<Values> });
  const [typing, setTyping] = useState(false);
  const field = { ...frame, label: t('assets.currency.label'), value: String(value), error };
  if (typing) {
    return (
      <TextInput
        {...field}
        autoFocus
        maxLength={3}
        hint={t('assets.currency.code')}
        onChange={(code) => onChange(code.toUpperCase())}
      />
    );
  }
  const listed = LISTED.map((code) => ({ value: code as string, label: code, hint: t(`assets.currency.${code}`) }));
  const current = listed.some((option) => option.value === value) ? [] : [{ value: field.value, label: field.value }];
  return (
    <SelectInput
      {...field}
      options={[...current, ...listed, { value: OTHER, label: t('assets.currency.other') }]}
      onChange={(code) => {
        setTyping(code === OTHER);
        onChange(code);
      }}
    />
  );
}
