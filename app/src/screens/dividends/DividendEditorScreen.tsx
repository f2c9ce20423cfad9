import { isDay, paysDividends, typedDividendSchema, type TypedDividend } from '@fire/core';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card, useConfirm, useHeaderTitle } from '../../components/common';
import { AmountField, DateField, Editor, useSchemaForm } from '../../components/forms';
import { useDeleteWithUndo } from '../../hooks/useDeleteWithUndo';
import { useEditor } from '../../hooks/useEditor';
import { useFormat } from '../../hooks/useFormat';
import { useLedger } from '../../hooks/usePortfolio';
import { useBaseCurrency, useRecords } from '../../hooks/useRecords';
import { useParams } from '../../navigation/hooks';
import { SymbolField } from '../prices/SymbolField';

const schema = typedDividendSchema.omit(['id']);

export function DividendEditorScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const confirm = useConfirm();
  const { symbol, date, fixEditId } = useParams<'DividendEditor'>();
  const typed = useRecords('typed-dividends');
  const typedFor = (of?: string, exDate?: string) =>
    [...typed.values()].find((dividend) => dividend.symbol === of && dividend.exDate === exDate);
  const [id] = useState(() => typedFor(symbol, date)?.id);
  const editor = useEditor('typed-dividends', { id, fixEditId });
  const stored = editor.isNew ? undefined : typed.get(editor.id);
  const deleteWithUndo = useDeleteWithUndo('typed-dividends', t('dividends.editor.removed'));
  const held = useLedger().positions.find((position) => position.symbol === symbol);
  const baseCurrency = useBaseCurrency();
  useHeaderTitle(t(editor.isNew ? 'dividends.editor.add' : 'dividends.editor.edit'));

  const form = useSchemaForm(schema, {
    symbol: held?.symbol ?? '',
    exDate: date && isDay(date) ? date : '',
    payDate: '',
    amountPerShare: '',
    currency: held?.currency ?? baseCurrency,
    ...editor.initial,
  });
  const { control } = form;
  const [chosen, currency] = useWatch({ control, name: ['symbol', 'currency'] });

  const mayReplace = (other: TypedDividend) =>
    confirm({
      title: t('dividends.editor.replaceTitle'),
      message: t('dividends.editor.replaceMessage', {
        symbol: other.symbol,
        date: format.day(other.exDate),
        amount: format.asEntered(other.amountPerShare, other.currency),
      }),
      confirmLabel: t('dividends.editor.replace'),
    });
  const save = async (values: Omit<TypedDividend, 'id'>) => {
    const other = typedFor(values.symbol, values.exDate);
    if (other && other.id !== editor.id && !(await mayReplace(other))) return false;
    return editor.save(values);
  };

  return (
    <Editor
      record={editor}
      form={form}
      onSave={save}
      remove={stored && { label: t('dividends.editor.remove'), onPress: () => deleteWithUndo(stored) }}
    >
      <Card>
        <SymbolField
          control={control}
          accepts={paysDividends}
          onPicked={(instrument) => form.setValue('currency', instrument.currency)}
        />
        <AmountField
          control={control}
          name="amountPerShare"
          label={t('dividends.editor.amountPerShare')}
          hint={t('dividends.editor.amountHint')}
          currency={chosen ? currency : undefined}
        />
      </Card>
      <Card>
        <DateField
          control={control}
          name="exDate"
          label={t('dividends.exDate')}
          hint={t('dividends.editor.exDateHint')}
        />
        <DateField optional control={control} name="payDate" label={t('dividends.payDate')} />
      </Card>
    </Editor>
  );
}
