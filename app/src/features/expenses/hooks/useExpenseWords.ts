import { categoryLabel, jobIdsOf, type Expense } from '@vanclerk/core';
import { useTranslation } from 'react-i18next';
import { useCollection, useToday } from '../../../services/workspace';
import { useFormat } from '../../../shared/hooks/useFormat';

export function useExpenseWords() {
  const { t } = useTranslation();
  const format = useFormat();
  const jobs = useCollection('jobs');
  const thisYear = useToday().slice(0, 4);
  return {
    dateOf: ({ date }: Pick<Expense, 'date'>) =>
      format.date(date, date.startsWith(thisYear) ? 'short' : 'medium'),
    categoryOf: ({ category }: Expense) => categoryLabel(category, key => t(key)),
    /** Those that this member may see. */
    jobsOf: (expense: Expense) => jobIdsOf(expense).flatMap(id => jobs.get(id) ?? []),
  };
}
