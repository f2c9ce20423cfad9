import type { AccountType, AssetClass, BudgetKind, Kind, TransactionType } from '@fire/core';
import { useTranslation } from 'react-i18next';
import { useCategoryName } from '../../hooks/useBudget';
import { useFormat } from '../../hooks/useFormat';
import { useRecords } from '../../hooks/useRecords';
import { sync } from '../../i18n/en/sync';
import { NO_VALUE } from '../../utils/numberFormat';

export type FieldName = keyof typeof sync.field;

export const FIELD_NAMES = Object.keys(sync.field) as FieldName[];

/** Gives one field of any kind of record as a person would read it, or undefined where the record has none. */
export function useFieldText(): (kind: Kind, record: object, field: FieldName) => string | undefined {
  const { t } = useTranslation();
  const format = useFormat();
  const accounts = useRecords('accounts');
  const categories = useRecords('budget-categories');
  const categoryName = useCategoryName();

  return (kind, record, field) => {
    const fields: Partial<Record<FieldName, unknown>> = record;
    const value = fields[field];
    if (value === undefined) return undefined;
    if (typeof value === 'boolean') return t(value ? 'sync.yes' : 'sync.no');
    const text = Array.isArray(value) ? value.join(', ') : String(value);
    const currency = String(fields.currency);
    switch (field) {
      case 'type':
      case 'kind':
        if (kind === 'accounts') return t(`common.accountType.${text as AccountType}`);
        if (kind === 'transactions') return t(`common.transactionType.${text as TransactionType}`);
        return t(`sync.budgetKind.${text as BudgetKind}`);
      case 'assetClass':
        return t(`common.assetClass.${text as AssetClass}`);
      case 'accountId':
        return accounts.get(text)?.name ?? NO_VALUE;
      case 'categoryId':
        return categoryName(categories.get(text));
      case 'date':
      case 'exDate':
      case 'payDate':
        return format.day(text);
      case 'quantity':
        return fields.assetClass === 'cash' ? format.asEntered(text, currency) : format.quantity(text);
      case 'price':
      case 'amountPerShare':
        return fields.assetClass === 'cash' ? undefined : format.asEntered(text, currency);
      case 'fee':
      case 'amount':
      case 'targetAmount':
      case 'currentAssetsOverride':
      case 'monthlyContribution':
        return format.asEntered(text, currency);
      case 'annualReturnPct':
      case 'inflationPct':
        return format.percent(text, { trim: true });
      default:
        return text;
    }
  };
}
