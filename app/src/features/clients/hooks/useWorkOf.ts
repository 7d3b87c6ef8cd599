import { useCollection } from '../../../services/workspace';
import { useInvoices } from '../../invoices';

/** All of a client's work that the member may see. */
export const useWorkOf = (clientId: string) => ({
  requests: useCollection('requests').where('clientId', clientId),
  quotes: useCollection('quotes').where('clientId', clientId),
  jobs: useCollection('jobs').where('clientId', clientId),
  invoices: useInvoices().filter(invoice => invoice.clientId === clientId),
});
