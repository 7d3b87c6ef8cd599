import type { Expense } from '@vanclerk/core';
import { useMemo } from 'react';
import { useCollection } from '../../../services/workspace';

/** How the member's latest receipt was paid. It comes from the records, so it holds on every device. */
export function useLastPaidBy(memberId: string): Expense['paidBy'] {
  const { all } = useCollection('expenses');
  return useMemo(() => {
    let latest: Expense | undefined;
    for (const expense of all) {
      const isTheirs = expense.createdBy === memberId && expense.isPaid;
      if (isTheirs && expense.createdAt > (latest?.createdAt ?? '')) {
        latest = expense;
      }
    }
    return latest?.paidBy ?? 'business';
  }, [all, memberId]);
}
