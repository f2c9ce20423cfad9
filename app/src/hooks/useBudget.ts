import { budgetMonthOf, entriesByMonth, seededNameOf, spendingStatsOf } from '@fire/core';
import type { BudgetCategory, BudgetMonth, EntriesByMonth, Month, SpendingStats } from '@fire/core';
import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useBaseCurrency, useRecords } from './useRecords';

function useEntriesByMonth(): EntriesByMonth {
  const entries = useRecords('budget-entries');
  return useMemo(() => entriesByMonth(entries.values()), [entries]);
}

/** A seeded category shows in the app's language until it is renamed. */
export function useCategoryName(): (category: BudgetCategory | undefined) => string {
  const { t } = useTranslation();
  return useCallback(
    (category) => {
      if (!category) return t('budget.categories.unknown');
      const seeded = seededNameOf(category);
      return category.name === seeded ? t(`budget.seeded.${seeded}`) : category.name;
    },
    [t],
  );
}

export function useBudgetMonth(month: Month): BudgetMonth {
  const book = useEntriesByMonth();
  const baseCurrency = useBaseCurrency();
  return useMemo(() => budgetMonthOf(book, month, baseCurrency), [book, month, baseCurrency]);
}

export function useSpendingStats(month: Month): SpendingStats {
  const book = useEntriesByMonth();
  const baseCurrency = useBaseCurrency();
  return useMemo(() => spendingStatsOf(book, month, baseCurrency), [book, month, baseCurrency]);
}
