import { addDays, type CalendarDate } from '../dates/calendar';
import { dateIn } from '../dates/zone';
import { checkOfferable } from '../quotes';
import type { Business, Invoice } from '../records/collections';
import type { InvoiceStatus } from '../records/invoice';
import { invalid } from '../rules/refusal';
import type { JobBooks } from './unbilled';

/** The client has it, and hasn't paid all of it. */
export const awaitsPayment = ({ status }: Pick<Invoice, 'status'>) =>
  status === 'sent' || status === 'partly_paid';

export const isInvoiceOverdue = (
  invoice: Pick<Invoice, 'status' | 'dueDate'>,
  today: CalendarDate,
) => awaitsPayment(invoice) && invoice.dueDate < today;

export const dueByTerms = (business: Pick<Business, 'paymentTermsDays'>, issueDate: CalendarDate) =>
  addDays(issueDate, business.paymentTermsDays ?? 0);

/** The dates that a draft gets if it is issued today. */
export function datesOnIssue(
  draft: Pick<Invoice, 'serviceDate' | 'dueDate' | 'isDueDateChosen'>,
  { job, business }: Pick<JobBooks, 'job' | 'business'>,
  today: CalendarDate,
) {
  // A job is often marked completed days after its visit, and sometimes done before it.
  const [workedAt] = [job.end, job.completedAt].filter(instant => instant !== null).sort();
  return {
    issueDate: today,
    serviceDate: draft.serviceDate ?? (workedAt ? dateIn(workedAt, business.timeZone) : today),
    dueDate: draft.isDueDateChosen ? draft.dueDate : dueByTerms(business, today),
  };
}

export function checkNotVoid({ status }: Pick<Invoice, 'status'>, field: string): void {
  if (status === 'void') {
    throw invalid(field, 'invoices.rules.isVoid');
  }
}

export function checkSendable(invoice: Pick<Invoice, 'status' | 'lines'>): void {
  checkNotVoid(invoice, 'status');
  checkOfferable(invoice.lines);
}

/** A member sends a draft, or voids what isn't paid. Every other status follows from the payments. */
export function checkInvoiceMove(
  invoice: Pick<Invoice, 'status' | 'paidMinor'>,
  status: InvoiceStatus,
): void {
  checkNotVoid(invoice, 'status');
  if (status === 'void' && invoice.paidMinor > 0) {
    throw invalid('status', 'invoices.rules.hasPayments');
  }
  if (status === 'draft') {
    throw invalid('status', 'invoices.rules.frozen');
  }
  if (status !== 'void' && (status !== 'sent' || invoice.status !== 'draft')) {
    throw invalid('status', 'invoices.rules.followsPayments');
  }
}
