import { useNavigation } from '@react-navigation/native';
import { draftInvoiceOf, type Job } from '@vanclerk/core';
import { useAction } from '../../../shared/hooks/useAction';
import { useBilling } from './useBilling';

/** Opens a job's draft invoice, after making it if there is none. */
export function useStartInvoice() {
  const navigation = useNavigation();
  const billingOf = useBilling();
  return useAction(async (job: Job) => {
    const { books, create } = billingOf(job);
    navigation.navigate('Invoice', { id: draftInvoiceOf(books)?.id ?? (await create()) });
  });
}
