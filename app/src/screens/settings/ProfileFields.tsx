import { BASE_CURRENCIES, decimalField, profileSchema } from '@fire/core';
import { useTranslation } from 'react-i18next';
import type { InferType } from 'yup';
import { SegmentedField, TextField, type Form } from '../../components/forms';

/** `rate` is USD/KRW, which is asked for only when a change of currency needs it. */
export const profileFormSchema = profileSchema
  .pick(['displayName', 'baseCurrency'])
  .shape({ rate: decimalField({ aboveZero: true }) });

export function ProfileFields({ form }: { form: Form<InferType<typeof profileFormSchema>> }) {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        control={form.control}
        name="displayName"
        label={t('settings.displayName')}
        icon="person-outline"
        autoComplete="name"
      />
      <SegmentedField
        control={form.control}
        name="baseCurrency"
        label={t('settings.baseCurrency')}
        hint={t('settings.baseCurrencyHint')}
        options={BASE_CURRENCIES.map((value) => ({ value, label: t(`common.currency.${value}`) }))}
      />
    </>
  );
}
