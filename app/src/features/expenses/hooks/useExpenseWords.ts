import { categoryLabel, jobIdsOf, type Expense } from '@vanclerk/core';
import { useTranslation } from 'react-i18next';
import { useCollection } from '../../../services/workspace';
import { useDayWords } from '../../../shared/hooks/useDayWords';

export function useExpenseWords() {
  const { t } = useTranslation();
  const jobs = useCollection('jobs');
  const { shortDate } = useDayWords();
  return {
    dateOf: ({ date }: Pick<Expense, 'date'>) => shortDate(date),
    categoryOf: ({ category }: Expense) => categoryLabel(category, key => t(key)),
    /** Those that this member may see. */
    jobsOf: (expense: Expense) => jobIdsOf(expense).flatMap(id => jobs.get(id) ?? []),
  };
}
