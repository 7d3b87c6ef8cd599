import { joinFacts, type Invoice, type InvoiceLine } from '@vanclerk/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useCollection } from '../../../services/workspace';
import { useDayWords } from '../../../shared/hooks/useDayWords';
import type { Books } from '../books';

/** How an invoice is named wherever it shows. The functions keep their identity between draws. */
export function useInvoiceWords() {
  const { t } = useTranslation();
  const { shortDate } = useDayWords();
  const clients = useCollection('clients');
  const jobs = useCollection('jobs');

  return useMemo(() => {
    const clientOf = ({ clientId }: Invoice) => clients.get(clientId)?.name ?? '';
    const jobOf = ({ jobId }: Invoice) => jobs.get(jobId);
    return {
      clientOf,
      jobOf,
      numberOf: ({ number }: Invoice) => number ?? t('common.numberPending'),
      titleOf: ({ number }: Invoice) =>
        number ? t('invoices.numbered', { number }) : t('invoices.unnumbered'),
      /** J-0042 · Grace Lee */
      subjectOf: (invoice: Invoice) => joinFacts([jobOf(invoice)?.number, clientOf(invoice)]),
      shortDate,
      sourceOf({ source }: InvoiceLine, { expenses }: Books) {
        const vendor = expenses.find(({ id }) => id === source?.id)?.vendor;
        return source ? joinFacts([t(`invoices.sources.${source.kind}`), vendor]) : undefined;
      },
    };
  }, [t, shortDate, clients, jobs]);
}
