import { namesJob, newestExpensesFirst, shareOfJob, sumOf } from '@vanclerk/core';
import { useMemo } from 'react';
import { useCollection } from '../../../services/workspace';

/** The expenses that a job has a share of, newest first, and the sum of its shares. */
export function useJobExpenses(jobId: string) {
  const { all } = useCollection('expenses');
  return useMemo(() => {
    const expenses = newestExpensesFirst(
      all.filter(expense => namesJob(expense, jobId) && shareOfJob(expense, jobId)),
    );
    const totalMinor = sumOf(expenses, expense => shareOfJob(expense, jobId)?.amountMinor ?? 0);
    return { expenses, totalMinor };
  }, [all, jobId]);
}
