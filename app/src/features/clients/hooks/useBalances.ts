import { useMemo } from 'react';
import { useCollection } from '../../../services/workspace';

/** What each client owes, by their id. Empty for a member who sees no invoices. */
export function useBalances() {
  const { all } = useCollection('invoices');
  return useMemo(() => {
    const balances = new Map<string, number>();
    for (const invoice of all.filter(
      ({ status }) => status === 'sent' || status === 'partly_paid',
    )) {
      balances.set(
        invoice.clientId,
        (balances.get(invoice.clientId) ?? 0) + invoice.totalMinor - invoice.paidMinor,
      );
    }
    return balances;
  }, [all]);
}
