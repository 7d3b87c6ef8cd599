import { isInvoiceOverdue, type Invoice } from '@vanclerk/core';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../../services/workspace';
import { Badge } from '../../../shared/components';

const TONES = {
  draft: 'neutral',
  sent: 'sky',
  partly_paid: 'amber',
  paid: 'solid',
  void: 'neutral',
  overdue: 'red',
  refundDue: 'orange',
} as const;

export function InvoiceStatusBadge({ status }: { status: keyof typeof TONES }) {
  const { t } = useTranslation();
  return <Badge tone={TONES[status]} label={t(`invoices.status.${status}`)} />;
}

/** For a row: what calls for action goes before the status. */
export function InvoiceBadge({ invoice }: { invoice: Invoice }) {
  const status = isInvoiceOverdue(invoice, useToday()) ? 'overdue' : invoice.status;
  return <InvoiceStatusBadge status={invoice.refundDueMinor > 0 ? 'refundDue' : status} />;
}
