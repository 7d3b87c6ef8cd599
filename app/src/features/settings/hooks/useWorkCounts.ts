import { dayWindow, stockStateOf } from '@vanclerk/core';
import { defineIndex, useBusiness, useCollection, useToday } from '../../../services/workspace';
import { jobsDuring } from '../../jobs';

const partsToOrder = defineIndex('parts', {
  only: part => ['low', 'out'].includes(stockStateOf(part)),
});

/** The one figure that each tile of More shows. */
export function useWorkCounts() {
  const today = useToday();
  const { timeZone } = useBusiness();
  const invoices = useCollection('invoices');

  return {
    Clients: useCollection('clients').where('archived', false).length,
    Requests: useCollection('requests').where('status', 'new').length,
    Quotes: useCollection('quotes').where('status', 'sent').length,
    Jobs: jobsDuring(useCollection('jobs'), dayWindow(today, timeZone)).length,
    Invoices:
      invoices.where('status', 'sent').length + invoices.where('status', 'partly_paid').length,
    Parts: useCollection('parts').listed(partsToOrder).length,
  };
}
