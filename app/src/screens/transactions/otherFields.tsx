import { parseRatio } from '@fire/core';
import { useTranslation } from 'react-i18next';
import { AmountField, AmountInput, CurrencyField, DateField } from '../../components/forms';
import { FieldFrame, FieldPair, useField } from '../../components/forms';
import { useToday } from '../../hooks/useToday';
import type { TransactionEditing } from './useTransactionForm';

type Props = { editing: TransactionEditing };

export function TransactionDateField({ editing: { form }, hint }: Props & { hint?: string }) {
  const { t } = useTranslation();
  return (
    <DateField control={form.control} name="date" max={useToday()} label={t('transactions.field.date')} hint={hint} />
  );
}

export function FeeField({ editing: { form, values } }: Props) {
  const { t } = useTranslation();
  return (
    <AmountField
      control={form.control}
      name="fee"
      placeholder="0"
      currency={values.currency}
      label={t(values.type === 'dividend' ? 'transactions.field.tax' : 'transactions.field.fee')}
    />
  );
}

export function CashFields({ editing }: Props) {
  const { t } = useTranslation();
  const { control } = editing.form;
  return (
    <>
      <AmountField
        control={control}
        name="quantity"
        currency={editing.values.currency}
        label={t('transactions.field.amount')}
      />
      <FieldPair>
        <CurrencyField control={control} />
        <TransactionDateField editing={editing} />
      </FieldPair>
    </>
  );
}

const FOR = '-for-';

/** A ratio as two numbers, so that a phone's keypad is enough and nobody has to know which way round "10:1" reads. */
export function SplitFields({ editing }: Props) {
  const { t } = useTranslation();
  const { value = '', error, onChange } = useField({ control: editing.form.control, name: 'ratio' });
  const [after = '', before = '1'] = value.split(FOR);
  return (
    <>
      <FieldFrame
        hideLabel
        label={t('common.transactionType.split')}
        hint={t('transactions.hint.split')}
        error={error && !parseRatio(value) ? t('transactions.hint.splitNumbers') : error}
      >
        <FieldPair>
          <AmountInput
            label={t('transactions.field.sharesBefore')}
            value={before}
            onChange={(typed) => onChange(after + FOR + typed)}
          />
          <AmountInput
            label={t('transactions.field.sharesAfter')}
            value={after}
            onChange={(typed) => onChange(typed + FOR + before)}
          />
        </FieldPair>
      </FieldFrame>
      <TransactionDateField editing={editing} hint={t('transactions.hint.splitDate')} />
    </>
  );
}
