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
  sending: 'neutral',
  notSent: 'red',
} as const;

/** An invoice that was issued for an email doesn't say "Sent" before the mail server has taken that. */
export function shownStatusOf({ status, sentAt, mailing }: Invoice) {
  if (status === 'sent' && mailing && !sentAt) {
    return mailing.state === 'queued' ? 'sending' : 'notSent';
  }
  return status;
}

export function InvoiceStatusBadge({ status }: { status: keyof typeof TONES }) {
  const { t } = useTranslation();
  return <Badge tone={TONES[status]} label={t(`invoices.status.${status}`)} />;
}

/** For a row: what calls for action goes before the status. */
export function InvoiceBadge({ invoice }: { invoice: Invoice }) {
  const status = isInvoiceOverdue(invoice, useToday()) ? 'overdue' : shownStatusOf(invoice);
  return <InvoiceStatusBadge status={invoice.refundDueMinor > 0 ? 'refundDue' : status} />;
}
