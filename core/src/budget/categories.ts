import { compareText } from '../collections';
import { fieldProblem, type Problem } from '../problems';
import { nameKey } from '../records/account';
import { DEFAULT_CATEGORIES, type BudgetCategory, type BudgetKind, type SeededName } from '../records/budget';

/** The English name that the category was seeded with, whatever it is called now. */
export function seededNameOf({ id }: BudgetCategory): SeededName | undefined {
  return DEFAULT_CATEGORIES.find((seeded) => seeded.id === id)?.name;
}

function seededRank({ id }: BudgetCategory): number {
  const rank = DEFAULT_CATEGORIES.findIndex((seeded) => seeded.id === id);
  return rank < 0 ? DEFAULT_CATEGORIES.length : rank;
}

/** The seeded ones in their own order, then the user's by name. */
export function categoriesOfKind(categories: Iterable<BudgetCategory>, kind: BudgetKind): BudgetCategory[] {
  return [...categories]
    .filter((category) => category.kind === kind)
    .sort((a, b) => seededRank(a) - seededRank(b) || compareText(nameKey(a.name), nameKey(b.name)));
}

/**
 * Refuses a name that another category of the same kind is stored or shown under. Only the editor asks: two offline
 * devices may each add "Pets", and refusing the second would strand its entries.
 */
export function categoryNameRefusal(
  edited: Pick<BudgetCategory, 'id' | 'kind' | 'name'>,
  categories: Iterable<BudgetCategory>,
  shownNameOf: (category: BudgetCategory) => string,
): Problem | undefined {
  const taken = categoriesOfKind(categories, edited.kind)
    .filter(({ id }) => id !== edited.id)
    .flatMap((other) => [other.name, shownNameOf(other)].map(nameKey));
  return taken.includes(nameKey(edited.name)) ? fieldProblem('name', 'categoryNameTaken') : undefined;
}
