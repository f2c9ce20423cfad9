import { decimalField, rateSymbol, REQUIRED } from '@fire/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Notice } from '../../components/common';
import { AmountField, Editor, useSchemaForm } from '../../components/forms';
import { useEditor } from '../../hooks/useEditor';
import { useMarket } from '../../hooks/useMarket';
import { useBaseCurrency } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { useParams } from '../../navigation/hooks';
import { ProfileFields, profileFormSchema } from './ProfileFields';

export function ProfileEditorScreen() {
  const { t } = useTranslation();
  const editor = useEditor('profile', useParams<'ProfileEditor'>());
  const { initial, save } = editor;
  const today = useToday();
  const [currencyBefore] = useState(useBaseCurrency());
  const rateUnknown = useMarket().rates.rateOn('USD', 'KRW', today) === undefined;
  const needsRate = (currency: unknown) => rateUnknown && currency !== currencyBefore;

  const schema = profileFormSchema.shape({
    rate: decimalField({ aboveZero: true }).when('baseCurrency', ([currency], rate) =>
      needsRate(currency) ? rate.required(REQUIRED) : rate.transform(() => undefined),
    ),
  });
  const form = useSchemaForm(schema, {
    displayName: initial?.displayName ?? '',
    baseCurrency: initial?.baseCurrency,
    rate: '',
  });
  const currency = form.watch('baseCurrency');

  return (
    <Editor
      record={editor}
      form={form}
      onSave={({ rate, ...profile }) => {
        const input = { symbol: rateSymbol('USD', 'KRW'), price: rate, currency: 'KRW', date: today };
        return save(profile, { before: rate ? [{ kind: 'typed-prices', input }] : [] });
      }}
    >
      <Card>
        <ProfileFields form={form} />
        {needsRate(currency) && (
          <AmountField
            control={form.control}
            name="rate"
            label={t('settings.rate')}
            hint={t('settings.rateHint')}
            currency="KRW"
          />
        )}
      </Card>
      {currency !== currencyBefore && <Notice message={t('settings.currencyChange')} />}
    </Editor>
  );
}
