import type { Account } from '@fire/core';
import type { Control, FieldValues, Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SelectInput, useField } from '../../components/forms';
import { useAccounts } from '../../hooks/useRecords';

interface AccountFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, object, Output>;
  hint?: string;
  onChanged?: (account: Account) => void;
}

/** The form's `accountId`. */
export function AccountField<Values extends FieldValues, Output>({
  control,
  hint,
  onChanged,
}: AccountFieldProps<Values, Output>) {
  const { t } = useTranslation();
  const { value, error, onChange } = useField({ control, name: 'accountId' as Path<Values> });
  const accounts = useAccounts().filter(({ id, archived }) => !archived || id === value);
  return (
    <SelectInput
      label={t('transactions.field.account')}
      options={accounts.map((account) => ({
        value: account,
        label: account.name,
        hint: `${t(`common.accountType.${account.type}`)} · ${account.currency}`,
      }))}
      value={accounts.find(({ id }) => id === value)}
      hint={hint}
      error={error}
      onChange={(account) => {
        onChange(account.id);
        onChanged?.(account);
      }}
    />
  );
}
