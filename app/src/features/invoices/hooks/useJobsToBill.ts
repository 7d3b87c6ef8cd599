import { queryOptions, skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useCan, useCollection } from '../../../services/workspace';
import { useBackgroundWork } from '../../../shared/hooks/useBackgroundWork';
import { jobsToBill, type JobToBill } from '../jobsToBill';
import { useLedger } from './useBilling';

/** Shared, so that a screen opens with what the last one found. */
const lastFound = queryOptions<JobToBill[]>({
  queryKey: ['jobsToBill'],
  queryFn: skipToken,
  structuralSharing: false,
});

/**
 * Undefined until every completed job has been looked at. Empty for a member who sees no invoices,
 * to whom every job would look unbilled.
 */
export function useJobsToBill() {
  const queryClient = useQueryClient();
  const jobs = useCollection('jobs');
  const mayBill = useCan('invoices.manage');
  const ledger = useLedger();

  const find = useCallback(
    async (signal: AbortSignal) => {
      const completed = mayBill ? jobs.where('status', 'completed') : [];
      queryClient.setQueryData(lastFound.queryKey, await jobsToBill(completed, ledger, signal));
    },
    [queryClient, mayBill, jobs, ledger],
  );
  useBackgroundWork(find);

  return useQuery(lastFound).data;
}
