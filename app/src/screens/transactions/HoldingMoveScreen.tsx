import { holdingMoveOf, holdingMoveSchema, tradesOfHolding } from '@fire/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, FigureRow, Notice } from '../../components/common';
import { Editor, RecordGone, SelectField, useSchemaForm } from '../../components/forms';
import { useFormat } from '../../hooks/useFormat';
import { useAccounts, useRecords } from '../../hooks/useRecords';
import { newId, useSave } from '../../hooks/useSave';
import { useSymbolNames } from '../../hooks/useSymbolNames';
import { useParams } from '../../navigation/hooks';

const kind = 'transactions' as const;

export function HoldingMoveScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const { save } = useSave();
  const namesOf = useSymbolNames();
  const { symbol = '', accountId: fromId = '' } = useParams<'HoldingMove'>();
  const transactions = useRecords(kind);
  const accounts = useAccounts();
  const trades = useMemo(() => tradesOfHolding({ transactions }, symbol, fromId), [transactions, symbol, fromId]);
  const others = accounts.filter(({ id, archived }) => id !== fromId && !archived);
  const form = useSchemaForm(holdingMoveSchema, { accountId: others.length === 1 ? others[0]!.id : '' });
  const from = accounts.find(({ id }) => id === fromId);
  if (!from || trades.length === 0) return <RecordGone />;

  const move = ({ accountId }: { accountId: string }) => {
    const { copies, deletions } = holdingMoveOf(trades, accountId, newId);
    return save([
      ...copies.map((input) => ({ kind, input })),
      ...deletions.map(({ id, movedTo }) => ({ kind, remove: id, movedTo })),
    ]);
  };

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
      {trades.some(({ settlesCash }) => settlesCash) && (
        <Notice tone="warning" message={t('transactions.move.cashHint')} />
      )}
    </Editor>
  );
}
