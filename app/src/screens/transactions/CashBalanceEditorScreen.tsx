import { cashBalanceSchema, CREATED_LAST, decimalText, isDay, isDecimalText, likelyAccount } from '@fire/core';
import { netAmountOf, previewBalance, setBalanceOf, type CashMove, type CashTarget } from '@fire/core';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Card, Column, FigureRow, useHeaderTitle } from '../../components/common';
import { AmountField, CurrencyField, DateField, Editor, useSchemaForm } from '../../components/forms';
import { useDeleteWithUndo } from '../../hooks/useDeleteWithUndo';
import { useEditor } from '../../hooks/useEditor';
import { useFormat } from '../../hooks/useFormat';
import { useLedger } from '../../hooks/usePortfolio';
import { useRecordSet } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { useAppNavigation, useParams } from '../../navigation/hooks';
import { AccountField } from './AccountField';
import { AccountNeeded } from './AccountNeeded';

export type TransactionEditor = ReturnType<typeof useEditor<'transactions'>>;

export function CashBalanceEditorScreen() {
  const params = useParams<'CashBalanceEditor'>();
  const editor = useEditor('transactions');
  const today = useToday();
  const account = likelyAccount(useRecordSet(), { accountId: params.accountId, assetClass: 'cash' });
  if (!account) return <AccountNeeded />;
  const blank = { accountId: account.id, currency: params.currency ?? account.currency, date: today, balance: '' };
  return <CashBalanceFields editor={editor} start={blank} />;
}

/** For a balance that was set before, opened from a list of transactions. */
export function SetBalanceFields({ editor, move }: { editor: TransactionEditor; move: CashMove }) {
  const { accountId, currency, date } = move;
  const start = { accountId, currency, date, balance: decimalText(netAmountOf(move)) };
  return <CashBalanceFields editor={editor} start={start} />;
}

function CashBalanceFields({ editor, start }: { editor: TransactionEditor; start: CashTarget }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { navigate } = useAppNavigation();
  const remove = useDeleteWithUndo('transactions', t('transactions.deleted'));
  const ledger = useLedger();
  const today = useToday();
  const form = useSchemaForm(cashBalanceSchema, start);
  useHeaderTitle(t('assets.add.cash'));
  const { control } = form;
  const target = useWatch({ control }) as CashTarget;
  const { accountId, currency, date, balance } = target;
  const { id, initial, isNew } = editor;
  const isTyped = isDecimalText(balance);
  const stamp = { id, createdAt: initial?.createdAt ?? CREATED_LAST };
  const { recorded, change, balanceNow } = previewBalance(
    ledger,
    { ...target, balance: isTyped ? balance : '0' },
    stamp,
  );

  const summary = (
    <Column gap="none">
      <FigureRow
        strong
        label={t(`transactions.cash.${change.lt(0) ? 'withdraw' : 'deposit'}`)}
        value={format.money(change.abs(), currency)}
      />
      {date < today && <FigureRow label={t('transactions.cash.today')} value={format.money(balanceNow, currency)} />}
    </Column>
  );

  return (
    <Editor
      record={editor}
      form={form}
      onSave={(checked) => editor.save({ ...setBalanceOf(checked), note: initial?.note })}
      remove={initial && !isNew ? { label: t('transactions.delete'), onPress: () => remove(initial) } : undefined}
      summary={isTyped && isDay(date) && summary}
    >
      <Card>
        <FigureRow label={t('transactions.cash.recorded')} value={format.money(recorded, currency)} />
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
      {!initial && (
        <Button
          variant="plain"
          label={t('transactions.cash.history')}
          onPress={() => navigate('Transactions', { accountId })}
        />
      )}
    </Editor>
  );
}
