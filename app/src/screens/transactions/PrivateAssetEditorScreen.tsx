import {
  decimalText,
  todaysBuyOf,
  likelyAccount,
  privateAssetRecords,
  privateAssetSchema,
  VALUE_CAUSES,
} from '@fire/core';
import type { Account, Holding } from '@fire/core';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/common';
import { AmountField, CurrencyField, Editor, RecordGone, SegmentedField, TextField } from '../../components/forms';
import { useSchemaForm } from '../../components/forms';
import { useDeleteWithUndo } from '../../hooks/useDeleteWithUndo';
import { usePortfolio } from '../../hooks/usePortfolio';
import { useRecordSet } from '../../hooks/useRecords';
import { useSave } from '../../hooks/useSave';
import { useSymbolNames } from '../../hooks/useSymbolNames';
import { useToday } from '../../hooks/useToday';
import { useAppNavigation, useParams } from '../../navigation/hooks';
import { AccountField } from './AccountField';
import { AccountNeeded } from './AccountNeeded';

export function PrivateAssetEditorScreen() {
  const params = useParams<'PrivateAssetEditor'>();
  const account = likelyAccount(useRecordSet(), { ...params, assetClass: 'private' });
  const { holdings } = usePortfolio();
  // Fixed at opening, so that deleting it does not swap the screen under the editor as it closes.
  const [held] = useState(() => holdings.find(({ symbol }) => symbol === params.symbol));
  if (params.symbol && !held) return <RecordGone />;
  return account ? <PrivateAssetFields account={account} held={held} /> : <AccountNeeded />;
}

function PrivateAssetFields({ account, held }: { account: Account; held?: Holding }) {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const { save } = useSave();
  const records = useRecordSet();
  const today = useToday();
  const namesOf = useSymbolNames();
  const form = useSchemaForm(privateAssetSchema, {
    accountId: account.id,
    name: held ? namesOf(held.symbol).title : '',
    currency: held?.currency ?? account.currency,
    value: held ? decimalText(held.price) : '',
    cause: 'revalued',
  });
  const { control } = form;
  const [accountId, currency, cause = 'revalued'] = useWatch({ control, name: ['accountId', 'currency', 'cause'] });
  const countsTowardGoal = records.accounts.get(accountId ?? '')?.countsTowardGoal;
  const remove = useDeleteWithUndo('transactions', t('transactions.private.deleted'));
  const corrects = held && todaysBuyOf(held, today);
  const [first, second] = held?.position.steps ?? [];

  return (
    <Editor
      remove={
        first && !second
          ? {
              label: t('transactions.private.delete'),
              onPress: () => remove(first.transaction),
              onDone: () => navigate('Assets'),
            }
          : undefined
      }
      form={form}
      onSave={(asset) => save(privateAssetRecords(asset, records, today, held))}
    >
      <Card>
        <TextField
          control={control}
          name="name"
          label={t('assets.account.name')}
          placeholder={t('transactions.private.example')}
        />
        <AmountField
          control={control}
          name="value"
          currency={currency}
          label={t('assets.figure.value')}
          hint={t(`transactions.private.${corrects ? 'correctionHint' : held ? 'hint' : 'loanHint'}`)}
        />
        {held?.isOpen && !corrects && (
          <SegmentedField
            control={control}
            name="cause"
            label={t('transactions.private.cause')}
            hint={t(`transactions.private.${cause}Hint`)}
            options={VALUE_CAUSES.map((value) => ({ value, label: t(`transactions.private.${value}`) }))}
          />
        )}
      </Card>
      {!held && (
        <Card>
          <AccountField
            control={control}
            hint={t(countsTowardGoal ? 'transactions.private.inGoal' : 'transactions.private.notInGoal')}
            onChanged={(chosen) => form.setValue('currency', chosen.currency)}
          />
          <CurrencyField control={control} />
        </Card>
      )}
    </Editor>
  );
}
