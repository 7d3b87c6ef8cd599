import { categoriesOf, categoryLabel } from '@vanclerk/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useBusiness } from '../../../services/workspace';

export function useCategories() {
  const { t } = useTranslation();
  const { expenseCategories } = useBusiness();
  return useMemo(() => {
    const labelOf = (category: string) => categoryLabel(category, key => t(key));
    const all = categoriesOf({ expenseCategories });
    return { labelOf, options: all.map(value => ({ value, label: labelOf(value) })) };
  }, [t, expenseCategories]);
}
