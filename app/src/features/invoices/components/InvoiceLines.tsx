import { useTranslation } from 'react-i18next';
import { useIsWide } from '../../../shared/hooks/useIsWide';
import { LineItems } from '../../lines';
import type { OpenInvoice } from '../hooks/useInvoices';
import { useInvoiceWords } from '../hooks/useInvoiceWords';

/** Each line names its source. On a phone an issued invoice says it once, to keep its payments in view. */
export function InvoiceLines({
  invoice: { lines, taxRate, status },
  billing: { books },
}: OpenInvoice) {
  const { t } = useTranslation();
  const { sourceOf } = useInvoiceWords();
  if (useIsWide() || status === 'draft') {
    return <LineItems lines={lines} taxRate={taxRate} sourceOf={line => sourceOf(line, books)} />;
  }
  const [origin, another] = new Set(
    lines.flatMap(({ source }) => (source ? (source.kind === 'quote' ? 'quote' : 'job') : [])),
  );
  const number = books.quote?.number ?? t('quotes.quote');
  return (
    <LineItems
      lines={lines}
      taxRate={taxRate}
      trailing={origin && t(`invoices.origin.${another ? 'both' : origin}`, { number })}
    />
  );
}
