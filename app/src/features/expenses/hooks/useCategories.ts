import { categoriesOf, isBuiltInCategory } from '@vanclerk/core';
import { useTranslation } from 'react-i18next';
import { useBusiness } from '../../../services/workspace';

/** Built-in categories are shown translated, the business's own as they were typed. */
export function useCategories() {
  const { t } = useTranslation();
  const business = useBusiness();
  const labelOf = (category: string) =>
    isBuiltInCategory(category) ? t(`expenses.categories.${category}`) : category;
  return {
    labelOf,
    options: categoriesOf(business).map(value => ({ value, label: labelOf(value) })),
  };
}
