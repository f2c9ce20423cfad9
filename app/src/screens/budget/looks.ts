import { seededNameOf, type BudgetCategory, type BudgetKind, type SeededName } from '@fire/core';
import type { IconName } from '../../components/common';
import type { ColorName } from '../../constants/theme';

/** Not the gain and loss colours: in Korean those make a gain red, which in a household book means spending. */
export const KIND_COLORS = { income: 'success', expense: 'danger' } satisfies Record<BudgetKind, ColorName>;

const SEEDED_ICONS: Record<SeededName, IconName> = {
  Food: 'restaurant-outline',
  Housing: 'home-outline',
  Transport: 'bus-outline',
  Utilities: 'flash-outline',
  Health: 'medkit-outline',
  Shopping: 'bag-handle-outline',
  Leisure: 'film-outline',
  'Other expense': 'receipt-outline',
  Salary: 'briefcase-outline',
  Bonus: 'gift-outline',
  Investments: 'trending-up-outline',
  'Other income': 'cash-outline',
};

export function categoryIcon(category: BudgetCategory | undefined): IconName {
  const seeded = category && seededNameOf(category);
  return seeded ? SEEDED_ICONS[seeded] : 'pricetag-outline';
}
