import { billedLines, unbilledLines, withLinesAdded, type InvoiceLine } from '@vanclerk/core';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../shared/components';
import { firstFew } from '../../../shared/lists';
import type { OpenInvoice } from '../hooks/useInvoices';

interface UnbilledNoticeProps extends OpenInvoice {
  /** The invoice's lines as they stand, which in a form may be half typed. */
  lines: readonly InvoiceLine[];
  banner?: boolean;
  onAdd(lines: InvoiceLine[]): void;
}

/** Offers what the job has that is on none of its invoices. */
export function UnbilledNotice({
  invoice,
  billing: { books },
  lines,
  banner,
  onAdd,
}: UnbilledNoticeProps) {
  const { t } = useTranslation();
  const own = lines.map(line => ({ ...line, qty: line.qty || 0 }));
  // A line that was just removed in the form isn't offered back at once.
  const gained = new Set(unbilledLines(books).map(({ id }) => id));
  const missing = unbilledLines(books, [...billedLines(books, invoice.id), ...own]).filter(
    ({ id }) => gained.has(id),
  );
  if (missing.length === 0) {
    return null;
  }
  return (
    <Notice
      banner={banner}
      title={t('invoices.unbilled', { count: missing.length })}
      message={firstFew(missing, line => line.description)}
      action={{ label: t('common.add'), onPress: () => onAdd(withLinesAdded(own, missing)) }}
    />
  );
}
