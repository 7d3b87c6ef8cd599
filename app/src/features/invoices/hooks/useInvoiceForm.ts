import {
  datesOnIssue,
  dueByTerms,
  invoiceTermsSchema,
  termsOfCorrection,
  validate,
} from '@vanclerk/core';
import { useToday } from '../../../services/workspace';
import { useAsOpened, useForm } from '../../../shared/forms';
import type { OpenInvoice } from './useInvoices';

const ifChanged = <Value>(value: Value, shown: Value) => (value === shown ? undefined : value);

/** Edits a draft, or corrects an invoice that is issued. */
export function useInvoiceForm(
  { invoice: current, billing }: OpenInvoice,
  onSaved: (id: string) => void,
) {
  const today = useToday();
  const invoice = useAsOpened(current);
  const isCorrection = invoice.status !== 'draft';
  const { serviceDate, dueDate = dueByTerms(billing.books.business, today) } = useAsOpened(
    isCorrection ? termsOfCorrection(invoice, today) : datesOnIssue(invoice, billing.books, today),
  );

  const form = useForm({
    initial: { lines: invoice.lines, taxRate: invoice.taxRate, serviceDate, dueDate },
    // A date that was left alone goes on following the job and the payment terms.
    check: values =>
      validate(invoiceTermsSchema, {
        ...values,
        serviceDate: ifChanged(values.serviceDate, serviceDate),
        dueDate: ifChanged(values.dueDate, dueDate),
      }),
    save: terms =>
      isCorrection ? billing.correct(invoice, terms) : billing.edit({ ...invoice, dueDate }, terms),
    onSaved,
  });
  return { form, isCorrection };
}
