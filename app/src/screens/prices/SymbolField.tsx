import type { Instrument } from '@fire/core';
import { useState } from 'react';
import type { Control, FieldValues, Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PickerButton, useField } from '../../components/forms';
import { useSymbolNames } from '../../hooks/useSymbolNames';
import { SymbolSheet, type SymbolSearch } from './SymbolSheet';

interface SymbolFieldProps<Values extends FieldValues, Output> extends SymbolSearch {
  control: Control<Values, object, Output>;
  onPicked?: (instrument: Instrument) => void;
}

/** The form's `symbol`, chosen by search. */
export function SymbolField<Values extends FieldValues, Output>({
  control,
  onPicked,
  ...search
}: SymbolFieldProps<Values, Output>) {
  const { t } = useTranslation();
  const namesOf = useSymbolNames();
  const { value, error, onChange } = useField({ control, name: 'symbol' as Path<Values> });
  const [open, setOpen] = useState(false);
  return (
    <>
      <PickerButton
        icon="search"
        label={t('prices.symbol.label')}
        placeholder={t('prices.symbol.search')}
        text={value ? namesOf(String(value)).full : undefined}
        error={error}
        onPress={() => setOpen(true)}
      />

      <SymbolSheet
        {...search}
        open={open}
        onClose={() => setOpen(false)}
        onPick={(instrument) => {
          onChange(instrument.symbol);
          onPicked?.(instrument);
        }}
      />
    </>
  );
}
