import {
  balanceOf,
  blankQuote,
  categoryLabel,
  checkPayment,
  checkReceivedAt,
  draftInvoice,
  EXPENSE_DEFAULTS,
  newExpenseSchema,
  newInvoiceSchema,
  newPaymentSchema,
  newQuoteSchema,
  checkedTotals,
  quotePatchSchema,
  reviseQuote,
  sumOf,
  type NewLine,
  type Totals,
} from '@vanclerk/core';
import { clientNameOf, dotted, teamOf, titleOf } from '../captions';
import type { Talk } from '../talk';
import { creating, opening, row, updating, type Proposer } from './action';
import { linesAddedBy, pricedAmountOf } from './lines';

function billRows(talk: Talk, bill: Totals & { lines: NewLine[]; taxRate: number }) {
  const { t, format } = talk;
  return [
    ...bill.lines.map(line => row(line.description, pricedAmountOf(talk, line))),
    row(
      t('replies.fields.tax', { rate: format.percent(bill.taxRate) }),
      format.money(bill.taxMinor),
    ),
    row(t('replies.fields.total'), format.money(bill.totalMinor)),
  ];
}

export const newQuote: Proposer<'newQuote'> = (talk, { values }) => {
  const { write, id } = creating(talk, 'quotes', newQuoteSchema, values);
  const { lines, taxRate } = { ...blankQuote(talk.business, talk.today), ...values };
  return {
    ...write,
    title: clientNameOf(talk, values.clientId),
    rows: billRows(talk, { lines, taxRate, ...checkedTotals(lines, taxRate) }),
    opens: opening('quotes', { id }),
  };
};

export const quote: Proposer<'quote'> = async (talk, { record, values }) => {
  const { t, format, lookUp, now } = talk;
  const lines = await lookUp.lines('quotes', record.id);
  reviseQuote(
    { ...blankQuote(talk.business, talk.today), status: record.status, lines },
    values,
    now,
  );
  return {
    ...updating(talk, 'quotes', quotePatchSchema, record, values),
    title: dotted(record.number, clientNameOf(talk, record.clientId)),
    detail: format.money(record.totalMinor),
    rows: [
      row(
        t('jobs.fields.status'),
        t(`quotes.status.${values.status}`),
        t(`quotes.status.${record.status}`),
      ),
    ],
  };
};

export const newInvoice: Proposer<'newInvoice'> = async (talk, { job }, earlier) => {
  const books = await talk.lookUp.books(job.id);
  const used = [...books.used, ...linesAddedBy(talk, earlier, job.id)];
  const draft = draftInvoice({ jobId: job.id }, { ...books, used }, talk);
  const { write, id } = creating(talk, 'invoices', newInvoiceSchema, { jobId: job.id });
  return {
    ...write,
    title: clientNameOf(talk, job.clientId),
    detail: titleOf(job),
    rows: billRows(talk, draft),
    opens: opening('invoices', { id }),
  };
};

export const payment: Proposer<'payment'> = async (talk, { invoice, values }, earlier) => {
  const { t, format, now, business, lookUp } = talk;
  const { amountMinor, method, receivedAt = now } = values;
  const { write } = creating(talk, 'payments', newPaymentSchema, {
    ...values,
    invoiceId: invoice.id,
  });
  const paidFirst = sumOf(earlier, other =>
    other.kind === 'payment' && other.invoice === invoice ? other.values.amountMinor : 0,
  );
  const standing = { ...invoice, paidMinor: invoice.paidMinor + paidFirst };
  const isDraft = invoice.status === 'draft';
  const lines = isDraft ? await lookUp.lines('invoices', invoice.id) : [];
  checkPayment({ ...standing, lines: lines.map(line => ({ ...line, source: null })) }, amountMinor);
  checkReceivedAt(receivedAt, now, business.timeZone);
  const balance = balanceOf(standing);
  return {
    ...write,
    title: dotted(invoice.number, clientNameOf(talk, invoice.clientId)),
    rows: [
      row(t('payments.fields.amount'), format.money(amountMinor)),
      row(t('payments.fields.method'), t(`payments.methods.${method}`)),
      row(t('payments.payment.date'), format.dayOf(receivedAt)),
      row(t('replies.fields.balance'), format.money(balance - amountMinor), format.money(balance)),
    ],
    warnings: isDraft ? [t('payments.issuesDraft')] : [],
    opens: opening('invoices', invoice),
  };
};

export const newExpense: Proposer<'newExpense'> = (talk, { values }) => {
  const { t, format, world, member } = talk;
  const { write, id } = creating(talk, 'expenses', newExpenseSchema, values);
  const job = world.jobs.get(values.jobId);
  return {
    ...write,
    title: values.vendor,
    rows: [
      row(t('replies.fields.total'), format.money(values.amountMinor)),
      row(t('replies.fields.date'), format.date(values.date)),
      row(
        t('replies.fields.category'),
        categoryLabel(values.category ?? EXPENSE_DEFAULTS.category, t),
      ),
      job && row(t('jobs.job'), titleOf(job)),
      values.paidBy && row(t('replies.fields.paidBy'), teamOf(talk, [member.id])),
    ],
    opens: opening('expenses', { id }),
  };
};
