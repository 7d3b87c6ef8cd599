import { awaitsPayment, balanceOf } from '@vanclerk/core';
import { useMemo } from 'react';
import { useCollection } from '../../../services/workspace';

/** What each client who owes something owes, by their id. Empty for a member who sees no invoices. */
export function useBalances() {
  const { all } = useCollection('invoices');
  return useMemo(() => {
    const balances = new Map<string, number>();
    for (const invoice of all.filter(awaitsPayment)) {
      balances.set(invoice.clientId, (balances.get(invoice.clientId) ?? 0) + balanceOf(invoice));
    }
    return balances;
  }, [all]);
}
