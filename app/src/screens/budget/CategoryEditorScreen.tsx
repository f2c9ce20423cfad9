import { BUDGET_KINDS, budgetCategorySchema, categoryNameRefusal } from '@fire/core';
import { entriesOfCategory, type BudgetCategory } from '@fire/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, useConfirm, useHeaderTitle } from '../../components/common';
import { Editor, SegmentedField, TextField, useSchemaForm } from '../../components/forms';
import { useCategoryName } from '../../hooks/useBudget';
import { useEditor } from '../../hooks/useEditor';
import { useRecordSet } from '../../hooks/useRecords';
import { useParams } from '../../navigation/hooks';
import { MoveEntries } from './MoveEntries';

const schema = budgetCategorySchema.omit(['id']);

export function CategoryEditorScreen() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const params = useParams<'CategoryEditor'>();
  const editor = useEditor('budget-categories', params);
  const { id, initial, isNew } = editor;
  const records = useRecordSet();
  const nameOf = useCategoryName();
  const [countToMove, setCountToMove] = useState(0);
  useHeaderTitle(t(isNew ? 'budget.categories.add' : 'budget.categories.edit'));

  const form = useSchemaForm(schema, {
    name: initial ? nameOf(initial) : '',
    kind: initial?.kind ?? (params.kind === 'income' ? 'income' : 'expense'),
    isDefault: initial?.isDefault ?? false,
  });

  const save = (values: Omit<BudgetCategory, 'id'>) => {
    // Saving a translated name unchanged is no renaming.
    if (initial && values.name === nameOf(initial)) return editor.save({ ...values, name: initial.name });
    const problem = categoryNameRefusal({ ...values, id }, records['budget-categories'].values(), nameOf);
    return problem ? { ok: false as const, problem } : editor.save(values);
  };

  const remove = async () => {
    const count = entriesOfCategory(records, id).length;
    if (count > 0) {
      setCountToMove(count);
      return false;
    }
    const sure = await confirm({
      title: t('budget.categories.removeTitle', { name: nameOf(initial) }),
      message: t('budget.categories.removeMessage'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    return sure && editor.remove();
  };

  if (initial && countToMove) return <MoveEntries category={initial} count={countToMove} onRemove={editor.remove} />;
  return (
    <Editor
      record={editor}
      form={form}
      onSave={save}
      remove={isNew ? undefined : { label: t('budget.categories.remove'), onPress: remove }}
    >
      {isNew && (
        <SegmentedField
          hideLabel
          control={form.control}
          name="kind"
          label={t('budget.entry.type')}
          options={BUDGET_KINDS.map((value) => ({ value, label: t(`budget.kind.${value}`) }))}
        />
      )}
      <Card>
        <TextField control={form.control} name="name" label={t('budget.categories.name')} />
      </Card>
    </Editor>
  );
}
