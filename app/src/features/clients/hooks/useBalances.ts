import { balanceOf } from '@vanclerk/core';
import { useMemo } from 'react';
import { useUnpaidInvoices } from '../../invoices';

/** What each client who owes something owes, by their id. Empty for a member who sees no invoices. */
export function useBalances() {
  const invoices = useUnpaidInvoices();
  return useMemo(() => {
    const balances = new Map<string, number>();
    for (const invoice of invoices) {
      balances.set(invoice.clientId, (balances.get(invoice.clientId) ?? 0) + balanceOf(invoice));
    }
    return balances;
  }, [invoices]);
}
