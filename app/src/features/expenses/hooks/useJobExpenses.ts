import { shareOfJob, sumOf } from '@vanclerk/core';
import { useCollection } from '../../../services/workspace';
import { expensesByJob } from '../indexes';

/** The expenses that a job has a share of, newest first, and the sum of its shares. */
export function useJobExpenses(jobId: string) {
  const expenses = useCollection('expenses').listed(expensesByJob, jobId);
  const totalMinor = sumOf(expenses, expense => shareOfJob(expense, jobId)?.amountMinor ?? 0);
  return { expenses, totalMinor };
}
