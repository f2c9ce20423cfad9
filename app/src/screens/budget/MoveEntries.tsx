import { categoriesOfKind, idField, refusal, shape, type BudgetCategory } from '@fire/core';
import { useTranslation } from 'react-i18next';
import { Card, Notice, Screen } from '../../components/common';
import { Editor, SelectField, useSchemaForm, type FormResult } from '../../components/forms';
import { useCategoryName } from '../../hooks/useBudget';
import { useRecords } from '../../hooks/useRecords';

const schema = shape({ reassignTo: idField().required(refusal('categoryInUse')) });

interface MoveEntriesProps {
  category: BudgetCategory;
  count: number;
  onRemove: (options: { reassignTo: string }) => FormResult;
}

/** The step before deleting a category that has entries. */
export function MoveEntries({ category, count, onRemove }: MoveEntriesProps) {
  const { t } = useTranslation();
  const nameOf = useCategoryName();
  const form = useSchemaForm(schema, { reassignTo: '' });
  const others = categoriesOfKind(useRecords('budget-categories').values(), category.kind).filter(
    ({ id }) => id !== category.id,
  );
  if (others.length === 0) {
    return (
      <Screen>
        <Notice tone="warning" message={t('budget.categories.onlyOne')} />
      </Screen>
    );
  }
  return (
    <Editor form={form} onSave={onRemove} saveLabel={t('budget.categories.moveAndRemove')} saveVariant="danger">
      <Card title={t('budget.categories.removeTitle', { name: nameOf(category) })}>
        <Notice tone="warning" message={t('budget.categories.inUse', { count })} />
        <SelectField
          control={form.control}
          name="reassignTo"
          label={t('budget.categories.moveTo')}
          options={others.map((other) => ({ value: other.id, label: nameOf(other) }))}
        />
      </Card>
    </Editor>
  );
}
