import type { CalendarDate, Invoice, InvoiceLine } from '@vanclerk/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useCollection, useToday } from '../../../services/workspace';
import { useFormat } from '../../../shared/hooks/useFormat';
import type { Books } from '../books';

/** How an invoice is named wherever it shows. The functions keep their identity between draws. */
export function useInvoiceWords() {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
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
      /** Grace Lee · J-0042 */
      subjectOf: (invoice: Invoice) =>
        [clientOf(invoice), jobOf(invoice)?.number].filter(Boolean).join(' · '),
      shortDate: (date: CalendarDate) =>
        format.date(date, date.slice(0, 4) === today.slice(0, 4) ? 'short' : 'medium'),
      sourceOf({ source }: InvoiceLine, { expenses }: Books) {
        const vendor = expenses.find(({ id }) => id === source?.id)?.vendor;
        return source
          ? [t(`invoices.sources.${source.kind}`), vendor].filter(Boolean).join(' · ')
          : undefined;
      },
    };
  }, [t, format, today, clients, jobs]);
}
