import { balanceSettingOf, cashBalanceOf, cashBalanceSchema, isDay, isDecimalText, likelyAccount } from '@fire/core';
import type { Account, CashTarget } from '@fire/core';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Card, Column, FigureRow } from '../../components/common';
import { AmountField, CurrencyField, DateField, Editor, useSchemaForm } from '../../components/forms';
import { useFormat } from '../../hooks/useFormat';
import { useLedger } from '../../hooks/usePortfolio';
import { useRecordSet } from '../../hooks/useRecords';
import { useSave } from '../../hooks/useSave';
import { useToday } from '../../hooks/useToday';
import { useAppNavigation, useParams } from '../../navigation/hooks';
import { AccountField } from './AccountField';
import { AccountNeeded } from './AccountNeeded';

export function CashBalanceEditorScreen() {
  const params = useParams<'CashBalanceEditor'>();
  const account = likelyAccount(useRecordSet(), { accountId: params.accountId, assetClass: 'cash' });
  return account ? <CashBalanceFields account={account} currency={params.currency} /> : <AccountNeeded />;
}

function CashBalanceFields({ account, currency: asked = account.currency }: { account: Account; currency?: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { navigate } = useAppNavigation();
  const { put } = useSave();
  const ledger = useLedger();
  const today = useToday();
  const form = useSchemaForm(cashBalanceSchema, { accountId: account.id, currency: asked, date: today, balance: '' });
  const { control } = form;
  const target = useWatch({ control }) as CashTarget;
  const { accountId, currency, date, balance } = target;
  const setting = isDay(date) && isDecimalText(balance) ? balanceSettingOf(ledger, target) : undefined;

  const setBalance = (checked: CashTarget) =>
    put('transactions', { ...balanceSettingOf(ledger, checked).move, note: t('transactions.cash.note') });

  return (
    <Editor
      form={form}
      onSave={setBalance}
      summary={
        setting && (
          <Column gap="none">
            <FigureRow
              strong
              label={t(`transactions.cash.${setting.move.type}`)}
              value={format.money(setting.move.quantity, currency)}
            />
            {date < today && (
              <FigureRow label={t('transactions.cash.today')} value={format.money(setting.balanceNow, currency)} />
            )}
          </Column>
        )
      }
    >
      <Card>
        <FigureRow
          label={t('transactions.cash.recorded')}
          value={format.money(cashBalanceOf(ledger, accountId, currency, date), currency)}
        />
        <AmountField
          allowNegative
          control={control}
          name="balance"
          currency={currency}
          label={t('transactions.cash.balance')}
          hint={t('transactions.cash.hint')}
        />
      </Card>
      <Card>
        <AccountField control={control} onChanged={(chosen) => form.setValue('currency', chosen.currency)} />
        <CurrencyField control={control} />
        <DateField control={control} name="date" max={today} label={t('transactions.field.date')} />
      </Card>
      <Button
        variant="plain"
        label={t('transactions.cash.history')}
        onPress={() => navigate('Transactions', { accountId })}
      />
    </Editor>
  );
}
