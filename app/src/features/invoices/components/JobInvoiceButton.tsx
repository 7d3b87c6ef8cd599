import { useNavigation } from '@react-navigation/native';
import { draftInvoiceOf, latestInvoiceOf, wantsNewInvoice, type Job } from '@vanclerk/core';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components';
import { useBilling } from '../hooks/useBilling';
import { useStartInvoice } from '../hooks/useStartInvoice';

/** A completed job's next step, for an admin. */
export function JobInvoiceButton({ job }: { job: Job }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { books } = useBilling()(job);
  const start = useStartInvoice();
  const latest = draftInvoiceOf(books) ?? latestInvoiceOf(books);
  const action =
    latest && !wantsNewInvoice(books)
      ? {
          label: t('invoices.view'),
          onPress: () => navigation.navigate('Invoice', { id: latest.id }),
        }
      : {
          label: t(latest ? 'invoices.createFollowUp' : 'invoices.create'),
          onPress: () => start.run(job),
        };
  return <Button {...action} icon="document-text-outline" busy={start.busy} />;
}
