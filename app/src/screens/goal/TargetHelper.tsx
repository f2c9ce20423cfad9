import { decimalText, roundMoney, spendingSchema, targetForSpending, USUAL_WITHDRAWAL_PCT } from '@fire/core';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Amount, Button, FigureRow, Sheet, Text } from '../../components/common';
import { AmountField, useSchemaForm, useSubmit } from '../../components/forms';

/** Works out the target from what the user will spend. */
export function TargetHelper({ currency, onFound }: { currency: string; onFound: (target: string) => void }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const form = useSchemaForm(spendingSchema, { monthlySpending: '', withdrawalPct: String(USUAL_WITHDRAWAL_PCT) });
  const { control } = form;
  const submit = useSubmit(form);
  const values = useWatch({ control });
  const spending = spendingSchema.isValidSync(values) ? spendingSchema.cast(values) : undefined;
  const target = spending && roundMoney(targetForSpending(spending.monthlySpending, spending.withdrawalPct), currency);
  const accept = () => {
    if (target) onFound(decimalText(target));
    setOpen(false);
  };

  return (
    <>
      <Button
        compact
        variant="plain"
        icon="calculator-outline"
        label={t('goal.helper.open')}
        onPress={() => setOpen(true)}
      />
      <Sheet
        open={open}
        title={t('goal.helper.title')}
        onClose={() => setOpen(false)}
        footer={<Button label={t('goal.helper.use')} onPress={() => submit(accept)} />}
      >
        <Text variant="small" color="textSecondary">
          {t('goal.helper.about')}
        </Text>
        <AmountField control={control} name="monthlySpending" label={t('goal.helper.spending')} currency={currency} />
        <AmountField
          control={control}
          name="withdrawalPct"
          label={t('goal.helper.withdrawal')}
          hint={t('goal.helper.withdrawalHint')}
          suffix="%"
        />
        <FigureRow
          strong
          label={t('goal.helper.result')}
          value={<Amount variant="title" value={target} currency={currency} />}
        />
      </Sheet>
    </>
  );
}
