import { jobsOnDay, stockStateOf } from '@vanclerk/core';
import { useMemo } from 'react';
import { useBusiness, useCollection, useToday } from '../../../services/workspace';

/** The one figure that each tile of More shows. */
export function useWorkCounts() {
  const today = useToday();
  const { timeZone } = useBusiness();
  const jobs = useCollection('jobs').all;
  const parts = useCollection('parts').all;
  const invoices = useCollection('invoices');

  return {
    Clients: useCollection('clients').where('archived', false).length,
    Requests: useCollection('requests').where('status', 'new').length,
    Quotes: useCollection('quotes').where('status', 'sent').length,
    Jobs: useMemo(() => jobsOnDay(jobs, today, timeZone).length, [jobs, today, timeZone]),
    Invoices:
      invoices.where('status', 'sent').length + invoices.where('status', 'partly_paid').length,
    Parts: useMemo(
      () => parts.filter(part => ['low', 'out'].includes(stockStateOf(part))).length,
      [parts],
    ),
  };
}
