import { isCashType, isSetBalance, transactionInputOf, type TransactionForm } from '@fire/core';
import { useTranslation } from 'react-i18next';
import { Card, useHeaderTitle } from '../../components/common';
import { Editor, RecordGone, SegmentedField, TextField } from '../../components/forms';
import { useToast } from '../../contexts/ToastContext';
import { useDeleteWithUndo } from '../../hooks/useDeleteWithUndo';
import { useEditor } from '../../hooks/useEditor';
import { useAccounts } from '../../hooks/useRecords';
import { useSave } from '../../hooks/useSave';
import { useParams } from '../../navigation/hooks';
import { SymbolField } from '../prices/SymbolField';
import { AccountField } from './AccountField';
import { AccountNeeded } from './AccountNeeded';
import { SetBalanceFields, type TransactionEditor } from './CashBalanceEditorScreen';
import { CashFields, FeeField, SplitFields } from './otherFields';
import { SymbolTraits, TradeFields, TradeSwitches } from './tradeFields';
import { TransactionSummary } from './TransactionSummary';
import { BLANK_AMOUNTS, useTransactionForm } from './useTransactionForm';

const TYPES_BY_USE = ['buy', 'sell', 'dividend', 'deposit', 'withdraw', 'split'] as const;

export function TransactionEditorScreen() {
  const editor = useEditor('transactions', useParams<'TransactionEditor'>());
  const hasAccount = useAccounts().some(({ archived }) => !archived);
  if (editor.missing) return <RecordGone />;
  const { initial } = editor;
  if (initial && isSetBalance(initial)) return <SetBalanceFields editor={editor} move={initial} />;
  return hasAccount || initial ? <TransactionFields editor={editor} /> : <AccountNeeded />;
}

function TransactionFields({ editor }: { editor: TransactionEditor }) {
  const { t } = useTranslation();
  const toast = useToast();
  const { put } = useSave();
  const remove = useDeleteWithUndo('transactions', t('transactions.deleted'));
  const editing = useTransactionForm({ ...useParams<'TransactionEditor'>(), id: editor.id, initial: editor.initial });
  const { form, values, stored } = editing;
  const { control } = form;
  const { type } = values;
  const isTrade = type !== 'split' && !isCashType(type);
  useHeaderTitle(
    t(editing.isOpening ? 'transactions.opening' : editor.isNew ? 'transactions.add' : 'transactions.edit'),
  );

  const saveAndStay = async (checked: TransactionForm) => {
    const result = await put('transactions', transactionInputOf(checked));
    if (result.ok) {
      // An opening position is entered once for each symbol; trades often come in a row for one.
      form.reset({ ...values, ...BLANK_AMOUNTS, ...(editing.isOpening && { symbol: '' }) });
      toast(t('common.saved'));
    }
    return result;
  };

  return (
    <Editor
      record={editor}
      form={form}
      onSave={(checked) => editor.save(transactionInputOf(checked))}
      secondAction={editor.initial ? undefined : { label: t('transactions.saveAndAdd'), onSave: saveAndStay }}
      remove={stored && !editor.isNew ? { label: t('transactions.delete'), onPress: () => remove(stored) } : undefined}
      summary={<TransactionSummary editing={editing} />}
    >
      <SegmentedField
        hideLabel
        control={control}
        name="type"
        label={t('transactions.filter.type')}
        options={TYPES_BY_USE.map((value) => ({ value, label: t(`common.transactionType.${value}`) }))}
        onChanged={(chosen) => chosen && editing.typeChanged(chosen)}
      />
      <Card>
        {!isCashType(type) && (
          <SymbolField control={control} accountId={values.accountId} onPicked={editing.symbolChanged} />
        )}
        {type !== 'split' && <AccountField control={control} onChanged={editing.accountChanged} />}
        {isTrade && <TradeFields editing={editing} />}
        {isCashType(type) && <CashFields editing={editing} />}
        {type === 'split' && <SplitFields editing={editing} />}
      </Card>
      {isTrade && <TradeSwitches editing={editing} />}
      <Card>
        {isCashType(type) && <FeeField editing={editing} />}
        {isTrade && <SymbolTraits editing={editing} />}
        <TextField optional control={control} name="note" label={t('transactions.field.note')} />
      </Card>
    </Editor>
  );
}
