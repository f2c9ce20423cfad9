import { BUDGET_KINDS, budgetEntrySchema, categoriesOfKind, isDay, type BudgetEntry } from '@fire/core';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Card, Chips, useHeaderTitle, useToast } from '../../components/common';
import { AmountField, DateField, Editor, FieldFrame, SegmentedField, SelectField } from '../../components/forms';
import { TextField, useField, useSchemaForm } from '../../components/forms';
import { useCategoryName } from '../../hooks/useBudget';
import { useDeleteWithUndo } from '../../hooks/useDeleteWithUndo';
import { useEditor } from '../../hooks/useEditor';
import { useFormat } from '../../hooks/useFormat';
import { useAccounts, useBaseCurrency, useRecords } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { useAppNavigation, useParams } from '../../navigation/hooks';

const schema = budgetEntrySchema.omit(['id']);

export function EntryEditorScreen() {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const toast = useToast();
  const format = useFormat();
  const params = useParams<'EntryEditor'>();
  const editor = useEditor('budget-entries', params);
  const { initial } = editor;
  const today = useToday();
  const base = useBaseCurrency();
  const categories = useRecords('budget-categories');
  const accounts = useAccounts().filter(({ id, archived }) => !archived || id === initial?.accountId);
  const nameOf = useCategoryName();
  const stored = useRecords('budget-entries').get(editor.id);
  const deleteWithUndo = useDeleteWithUndo('budget-entries', t('budget.entry.removed'));
  useHeaderTitle(t(editor.isNew ? 'budget.entry.add' : 'budget.entry.edit'));

  const form = useSchemaForm(schema, {
    type: 'expense',
    amount: '',
    currency: base,
    categoryId: '',
    date: params.date && isDay(params.date) ? params.date : today,
    memo: '',
    accountId: '',
    ...initial,
  });
  const { control } = form;
  const [type = 'expense', currency = base] = useWatch({ control, name: ['type', 'currency'] });
  const category = useField({ control, name: 'categoryId' });

  // The screen underneath may be Home, or another month, where the entry does not show.
  const save = async (values: Omit<BudgetEntry, 'id'>) => {
    const result = await editor.save(values);
    if (result.ok) toast(t('budget.entry.saved', { day: format.day(values.date) }));
    return result;
  };

  return (
    <Editor
      record={editor}
      form={form}
      onSave={save}
      remove={
        stored && !editor.isNew ? { label: t('budget.entry.remove'), onPress: () => deleteWithUndo(stored) } : undefined
      }
    >
      <SegmentedField
        hideLabel
        control={control}
        name="type"
        label={t('budget.entry.type')}
        options={BUDGET_KINDS.map((value) => ({ value, label: t(`budget.kind.${value}`) }))}
        onChanged={(next) => next !== type && form.setValue('categoryId', '', { shouldDirty: true })}
      />
      <Card>
        <AmountField
          control={control}
          name="amount"
          label={t('budget.entry.amount')}
          currency={currency}
          hint={currency === base ? undefined : t('budget.entry.ownCurrency', { currency, base })}
        />
        <FieldFrame label={t('budget.entry.category')} error={category.error}>
          <Chips
            wrap
            label={t('budget.entry.category')}
            options={categoriesOfKind(categories.values(), type).map((own) => ({ value: own.id, label: nameOf(own) }))}
            value={category.value}
            onChange={category.onChange}
          />
        </FieldFrame>
        <Button
          compact
          variant="secondary"
          icon="pricetags-outline"
          label={t('budget.entry.editCategories')}
          onPress={() => navigate('Categories')}
        />
      </Card>
      <Card>
        <DateField control={control} name="date" label={t('budget.entry.date')} />
        <TextField optional control={control} name="memo" label={t('budget.entry.memo')} />
        <SelectField
          optional
          control={control}
          name="accountId"
          label={t('budget.entry.account')}
          hint={t('budget.entry.accountHint')}
          options={[
            { value: '', label: t('common.none') },
            ...accounts.map(({ id, name }) => ({ value: id, label: name })),
          ]}
        />
      </Card>
    </Editor>
  );
}
