import { useMemo } from 'react';
import { useCan, useCollection } from '../../../services/workspace';
import { jobsToBill } from '../jobsToBill';
import { useLedger } from './useBilling';

/** Empty for a member who sees no invoices, to whom every job would look unbilled. */
export function useJobsToBill() {
  const completed = useCollection('jobs').where('status', 'completed');
  const mayBill = useCan('invoices.manage');
  const ledger = useLedger();
  return useMemo(
    () => (mayBill ? jobsToBill(completed, ledger) : []),
    [mayBill, completed, ledger],
  );
}
