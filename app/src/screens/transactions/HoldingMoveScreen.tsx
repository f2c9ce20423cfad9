import { activeAccounts, idField, REQUIRED, shape, tradesOfHolding } from '@fire/core';
import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card, FigureRow, Notice } from '../../components/common';
import { Editor, RecordGone, SelectField, useSchemaForm } from '../../components/forms';
import { useFormat } from '../../hooks/useFormat';
import { useRecords } from '../../hooks/useRecords';
import { useSave } from '../../hooks/useSave';
import { useSymbolNames } from '../../hooks/useSymbolNames';
import { useParams } from '../../navigation/hooks';

const schema = shape({ accountId: idField().required(REQUIRED) });

export function HoldingMoveScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const { save } = useSave();
  const namesOf = useSymbolNames();
  const { symbol = '', accountId: fromId = '' } = useParams<'HoldingMove'>();
  const transactions = useRecords('transactions');
  const accounts = useRecords('accounts');
  const trades = useMemo(() => tradesOfHolding(transactions, symbol, fromId), [transactions, symbol, fromId]);
  const others = activeAccounts(accounts).filter(({ id }) => id !== fromId);
  const form = useSchemaForm(schema, { accountId: others.length === 1 ? others[0]!.id : '' });
  const toId = useWatch({ control: form.control, name: 'accountId' }) ?? '';
  const from = accounts.get(fromId);
  if (!from || trades.length === 0) return <RecordGone />;

  const move = ({ accountId }: { accountId: string }) =>
    save([{ kind: 'transactions', input: { ...trades[0], accountId }, withHolding: true }]);
  const merges = tradesOfHolding(transactions, symbol, toId).length > 0;

  return (
    <Editor form={form} onSave={move} saveLabel={t('transactions.move.save')}>
      <Card title={namesOf(symbol).title}>
        <FigureRow label={t('transactions.move.from')} value={from.name} />
        <FigureRow label={t('transactions.move.count')} value={format.number(trades.length, 0)} />
        <SelectField
          control={form.control}
          name="accountId"
          label={t('transactions.move.to')}
          placeholder={t('common.choose')}
          hint={t('transactions.move.hint')}
          options={others.map(({ id, name }) => ({ value: id, label: name }))}
        />
      </Card>
      {merges && <Notice tone="warning" message={t('transactions.move.mergeHint')} />}
      {trades.some(({ settlesCash }) => settlesCash) && (
        <Notice tone="warning" message={t('transactions.move.cashHint')} />
      )}
    </Editor>
  );
}
