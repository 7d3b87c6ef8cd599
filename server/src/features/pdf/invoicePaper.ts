import { balanceOf, joinFilled, type InvoiceStatus } from '@vanclerk/core';
import { todayOf, type BusinessContext } from '../../records/context';
import { detailsOnIssue } from '../invoices/issue';
import { invoices, type InvoiceRow } from '../invoices/model';
import { knownFacts, wordsFor, type Paper } from './paper';

const STAMPS: Record<InvoiceStatus, Paper['stamp']> = {
  draft: 'draft',
  sent: null,
  partly_paid: null,
  paid: 'paid',
  void: 'void',
};

/** An issued invoice is drawn from what it was frozen with, and a draft as if it were issued now. */
export async function invoicePaper(context: BusinessContext, invoice: InvoiceRow): Promise<Paper> {
  const { particulars, issueDate, serviceDate, dueDate } = invoice.particulars
    ? { ...invoice, particulars: invoice.particulars }
    : await detailsOnIssue(context, invoice);
  const { t, format } = wordsFor({ ...particulars, timeZone: context.business.timeZone });
  const successor =
    invoice.replacedById && (await context.store.get(invoices, invoice.replacedById));
  const whyVoid = successor
    ? t('pdf.replacedBy', { number: successor.number ?? '' })
    : t('pdf.void');
  const balance = balanceOf(invoice);
  const number = invoice.number ?? '';
  const howToPay = [particulars.paymentInstructions, t('pdf.payment.reference', { number })];

  return {
    ...particulars,
    t,
    format,
    kind: t('invoices.invoice'),
    number,
    date: issueDate ?? todayOf(context),
    stamp: STAMPS[invoice.status],
    warning: invoice.status === 'void' ? whyVoid : null,
    subject: particulars.jobTitle,
    facts: knownFacts([
      [t('invoices.fields.issueDate'), issueDate && format.date(issueDate)],
      [t('invoices.fields.serviceDate'), serviceDate && format.date(serviceDate)],
      [t('invoices.fields.dueDate'), format.date(dueDate)],
      [t('pdf.job'), particulars.jobNumber],
      [t('pdf.orderReference'), particulars.orderReference],
      [t('invoices.fields.replaces'), particulars.replacesNumber],
    ]),
    priced: invoice,
    settlement:
      invoice.paidMinor > 0
        ? [
            [t('pdf.paid'), format.money(-invoice.paidMinor)],
            [t('pdf.balance'), format.money(balance)],
          ]
        : [],
    summary:
      balance > 0
        ? t('pdf.summary.due', { amount: format.money(balance), date: format.date(dueDate) })
        : t('pdf.summary.settled'),
    closing:
      balance > 0 ? { title: t('pdf.payment.title'), text: joinFilled(howToPay, '\n') } : null,
  };
}
