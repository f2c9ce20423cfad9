import { BUDGET_KINDS, budgetCategorySchema, categoriesOfKind, categoryNameRefusal } from '@fire/core';
import { entriesOfCategory, type BudgetCategory } from '@fire/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Notice, useConfirm, useHeaderTitle } from '../../components/common';
import { Editor, SegmentedField, SelectInput, TextField, useSchemaForm } from '../../components/forms';
import { useCategoryName } from '../../hooks/useBudget';
import { useEditor } from '../../hooks/useEditor';
import { useRecordSet } from '../../hooks/useRecords';
import { useParams } from '../../navigation/hooks';
import { RecordGone } from '../assets/deadEnds';
import { RefusalNotice } from '../assets/RefusalNotice';

const schema = budgetCategorySchema.omit(['id']);

export function CategoryEditorScreen() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const params = useParams<'CategoryEditor'>();
  const editor = useEditor('budget-categories', params);
  const { id, initial, isNew } = editor;
  const records = useRecordSet();
  const categories = [...records['budget-categories'].values()];
  const nameOf = useCategoryName();
  const [move, setMove] = useState<{ to?: string; error?: string }>();
  useHeaderTitle(t(isNew ? 'budget.categories.add' : 'budget.categories.edit'));

  const form = useSchemaForm(schema, {
    name: initial ? nameOf(initial) : '',
    kind: initial?.kind ?? (params.kind === 'income' ? 'income' : 'expense'),
    isDefault: initial?.isDefault ?? false,
  });

  const save = (values: Omit<BudgetCategory, 'id'>) => {
    // Saving a translated name unchanged is no renaming.
    if (initial && values.name === nameOf(initial)) return editor.save({ ...values, name: initial.name });
    const problem = categoryNameRefusal({ ...values, id }, categories, nameOf);
    return problem ? { ok: false as const, problem } : editor.save(values);
  };

  const count = entriesOfCategory(records, id).length;
  const others = categoriesOfKind(categories, initial?.kind ?? 'expense').filter((other) => other.id !== id);
  const moving = count > 0 && move;
  const remove = async () => {
    if (count === 0) {
      const question = {
        title: t('budget.categories.removeTitle', { name: nameOf(initial) }),
        message: t('budget.categories.removeMessage'),
        confirmLabel: t('common.delete'),
        destructive: true,
      };
      return (await confirm(question)) && editor.remove();
    }
    if (move?.to) return editor.remove({ reassignTo: move.to });
    setMove({ error: move && t('problems.categoryInUse') });
    return false;
  };

  if (editor.missing) return <RecordGone />;
  const removeLabel = t(moving && others.length > 0 ? 'budget.categories.moveAndRemove' : 'budget.categories.remove');
  return (
    <Editor form={form} onSave={save} remove={isNew ? undefined : { label: removeLabel, onPress: remove }}>
      <RefusalNotice refusal={editor.refusal} />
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
      {moving && others.length === 0 && <Notice tone="warning" message={t('budget.categories.onlyOne')} />}
      {moving && others.length > 0 && (
        <Card>
          <Notice tone="warning" message={t('budget.categories.inUse', { count })} />
          <SelectInput
            label={t('budget.categories.moveTo')}
            options={others.map((other) => ({ value: other.id, label: nameOf(other) }))}
            value={moving.to}
            error={moving.error}
            onChange={(to) => setMove({ to })}
          />
        </Card>
      )}
    </Editor>
  );
}
