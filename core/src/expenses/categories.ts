import type { MessageKey } from '../messages';
import type { Business } from '../records/collections';
import { EXPENSE_CATEGORIES, type ExpenseCategory } from '../records/expense';
import { invalid } from '../rules/refusal';
import { fold } from '../text/fold';

type Categories = Pick<Business, 'expenseCategories'>;

export const isBuiltInCategory = (category: string): category is ExpenseCategory =>
  EXPENSE_CATEGORIES.some(builtIn => builtIn === category);

export const categoriesOf = (business: Categories): string[] => [
  ...EXPENSE_CATEGORIES,
  ...business.expenseCategories,
];

/** Built-in categories are shown translated, the business's own as they were typed. */
export const categoryLabel = (category: string, t: (key: MessageKey) => string) =>
  isBuiltInCategory(category) ? t(`expenses.categories.${category}`) : category;

/** The business's own spelling of a category, or a refusal if it has no such one. */
export function knownCategory(business: Categories, given: string): string {
  const all = categoriesOf(business);
  const known = all.includes(given) ? given : all.find(one => fold(one) === fold(given));
  if (!known) {
    throw invalid('category', 'expenses.rules.unknownCategory');
  }
  return known;
}
