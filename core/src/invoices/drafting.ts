import type { CalendarDate } from '../dates/calendar';
import { LIMITS } from '../limits';
import { checkedTotals, completeLines } from '../lines';
import { lineTotal, sumOf } from '../money/arithmetic';
import type { Invoice } from '../records/collections';
import type { InvoiceTerms, NewInvoice } from '../records/invoice';
import { invalid } from '../rules/refusal';
import { sortBy } from '../sortBy';
import { traceLines } from './sources';
import { checkNotVoid, dueByTerms } from './status';
import { amountToBill, standingInvoices, unbilledLines, type JobBooks } from './unbilled';

const TERMS = ['lines', 'taxRate', 'serviceDate', 'dueDate'] as const;

export const draftInvoiceOf = ({ invoices }: Pick<JobBooks, 'invoices'>) =>
  invoices.find(({ status }) => status === 'draft');

export const latestInvoiceOf = (books: Pick<JobBooks, 'invoices'>) =>
  sortBy(standingInvoices(books), ({ createdAt }) => createdAt, 'descending')[0];

/** It has no invoice yet, or more to bill and no draft to put that on. */
export const wantsNewInvoice = (books: JobBooks) =>
  !draftInvoiceOf(books) && (!latestInvoiceOf(books) || amountToBill(books) !== null);

function checkInvoiceable(books: JobBooks): void {
  if (books.job.status === 'cancelled') {
    throw invalid('jobId', 'invoices.rules.jobCancelled');
  }
  if (draftInvoiceOf(books)) {
    throw invalid('jobId', 'invoices.rules.hasDraft');
  }
}

/** A job's first invoice may start empty, to be filled by hand. What doesn't fit waits for a follow-up. */
function startFromJob(books: JobBooks, given: InvoiceTerms['lines']) {
  checkInvoiceable(books);
  const latest = latestInvoiceOf(books);
  const lines = given ?? unbilledLines(books).slice(0, LIMITS.lines);
  const isCredit = !given && sumOf(lines, lineTotal) < 0;
  if (latest && (isCredit || lines.length === 0)) {
    throw invalid('jobId', `invoices.rules.${isCredit ? 'onlyCredit' : 'nothingToBill'}`);
  }
  const taxRate = latest?.taxRate ?? books.quote?.taxRate ?? books.business.defaultTaxRate ?? 0;
  return { lines: isCredit ? [] : lines, taxRate, serviceDate: null, dueDate: undefined };
}

/** What a correction starts from. It gets new payment terms only if the old ones have run out. */
export function termsOfCorrection(replaced: Invoice, today: CalendarDate) {
  const { lines, taxRate, serviceDate, dueDate } = replaced;
  return { lines, taxRate, serviceDate, dueDate: dueDate < today ? undefined : dueDate };
}

function invoiceToReplace({ invoices }: JobBooks, id: string): Invoice {
  const replaced = invoices.find(invoice => invoice.id === id);
  if (!replaced || replaced.status === 'draft') {
    throw invalid(
      'replacesId',
      replaced ? 'invoices.rules.stillDraft' : 'validation.unknownRecord',
    );
  }
  checkNotVoid(replaced, 'replacesId');
  return replaced;
}

/** A new invoice as a draft, on the server and in the offline preview. */
export function draftInvoice(
  input: NewInvoice,
  books: JobBooks,
  { today, newId }: { today: CalendarDate; newId(): string },
) {
  if (input.clientId && input.clientId !== books.job.clientId) {
    throw invalid('clientId', 'invoices.rules.jobsClient');
  }
  const replaced = input.replacesId ? invoiceToReplace(books, input.replacesId) : undefined;
  const start = replaced ? termsOfCorrection(replaced, today) : startFromJob(books, input.lines);
  const {
    taxRate = start.taxRate,
    serviceDate = start.serviceDate,
    dueDate = start.dueDate,
  } = input;
  const lines = completeLines(traceLines(input.lines ?? start.lines, books, replaced), newId);
  return {
    jobId: books.job.id,
    clientId: books.job.clientId,
    lines,
    taxRate,
    ...checkedTotals(lines, taxRate),
    paidMinor: 0,
    refundDueMinor: 0,
    status: 'draft',
    issueDate: null,
    serviceDate,
    dueDate: dueDate ?? dueByTerms(books.business, today),
    isDueDateChosen: dueDate !== undefined,
    sentAt: null,
    mailing: null,
    checkout: null,
    voidedAt: null,
    replacesId: replaced?.id ?? null,
    replacedById: null,
  } satisfies Partial<Invoice>;
}

/** Checks new terms for a draft, and gives all that they change. */
export function reviseInvoice(
  invoice: Invoice,
  terms: InvoiceTerms,
  books: JobBooks,
  newId: () => string,
): Partial<Invoice> {
  const changed = TERMS.find(term => terms[term] !== undefined);
  if (!changed) {
    return {};
  }
  checkNotVoid(invoice, changed);
  if (invoice.status !== 'draft') {
    throw invalid(changed, 'invoices.rules.frozen');
  }
  const { taxRate = invoice.taxRate, serviceDate = invoice.serviceDate, dueDate } = terms;
  const lines = terms.lines
    ? completeLines(traceLines(terms.lines, books, invoice), newId)
    : invoice.lines;
  return {
    lines,
    taxRate,
    serviceDate,
    ...checkedTotals(lines, taxRate),
    ...(dueDate && { dueDate, isDueDateChosen: true }),
  };
}
