import { SECURITY_CLASSES } from '@fire/core';
import type { Control, FieldValues, Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SelectField } from '../../components/forms';

interface AssetClassFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, object, Output>;
  hint?: string;
}

/** The form's `assetClass`. */
export function AssetClassField<Values extends FieldValues, Output>(props: AssetClassFieldProps<Values, Output>) {
  const { t } = useTranslation();
  return (
    <SelectField
      {...props}
      name={'assetClass' as Path<Values>}
      label={t('transactions.field.assetClass')}
      options={SECURITY_CLASSES.map((value) => ({ value, label: t(`common.assetClass.${value}`) }))}
    />
  );
}
