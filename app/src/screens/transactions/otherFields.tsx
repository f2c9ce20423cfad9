import { useTranslation } from 'react-i18next';
import { Inline } from '../../components/common';
import { AmountField, AmountInput, FieldFrame, useField } from '../../components/forms';
import { CurrencyField } from '../assets/CurrencyField';
import type { TransactionEditing } from './useTransactionForm';

type Props = { editing: TransactionEditing };

export function CashFields({ editing: { form, values } }: Props) {
  const { t } = useTranslation();
  const money = { control: form.control, currency: values.currency };
  return (
    <>
      <AmountField {...money} name="quantity" label={t('transactions.field.amount')} />
      <Inline>
        <AmountField {...money} grow optional name="fee" label={t('transactions.field.fee')} />
        <CurrencyField grow control={form.control} />
      </Inline>
    </>
  );
}

const FOR = '-for-';

/** A ratio as two numbers, so that a phone's keypad is enough and nobody has to know which way round "10:1" reads. */
export function SplitFields({ editing: { form } }: Props) {
  const { t } = useTranslation();
  const { value = '', error, onChange } = useField({ control: form.control, name: 'ratio' });
  const [after = '', before = '1'] = value.split(FOR);
  return (
    <FieldFrame hideLabel label={t('common.transactionType.split')} hint={t('transactions.hint.split')} error={error}>
      <Inline>
        <AmountInput
          grow
          label={t('transactions.field.sharesBefore')}
          value={before}
          onChange={(typed) => onChange(after + FOR + typed)}
        />
        <AmountInput
          grow
          label={t('transactions.field.sharesAfter')}
          value={after}
          onChange={(typed) => onChange(typed + FOR + before)}
        />
      </Inline>
    </FieldFrame>
  );
}
