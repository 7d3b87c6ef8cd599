import { useTranslation } from 'react-i18next';
import { SendSheet } from '../../delivery';
import type { OpenInvoice } from '../hooks/useInvoices';
import { useInvoiceWords } from '../hooks/useInvoiceWords';
import { issuedWith, now } from '../previews';

export function SendInvoiceSheet({
  invoice,
  billing: { books },
  onClose,
}: OpenInvoice & { onClose(): void }) {
  const { t } = useTranslation();
  const { subjectOf } = useInvoiceWords();
  const issued = issuedWith(invoice, books.paymentsOf(invoice), books);
  return (
    <SendSheet
      title={t('invoices.send')}
      subtitle={subjectOf(invoice)}
      record={invoice}
      whenQueued={issued}
      whenSent={{ ...issued, sentAt: invoice.sentAt ?? now() }}
      onClose={onClose}
    />
  );
}
