import { balanceOf, sortBy } from '@vanclerk/core';
import { invoices, type InvoiceRow } from '../invoices/model';
import { csvStream, moneyCell } from './csv';
import {
  datesIn,
  headerOf,
  instantsIn,
  lineOf,
  visibleBatches,
  type Column,
  type ExportContext,
  type ExportPart,
} from './part';

/** An invoice counts on the day it was issued, and against that on the day it was voided. */
interface Facts {
  isCancellation: boolean;
}

function columnsOf({ t, format }: ExportContext): Column<InvoiceRow, Facts>[] {
  const day = (date: string | null) => date && format.date(date, 'numeric');
  const counted =
    (sum: 'subtotalMinor' | 'taxMinor' | 'totalMinor') =>
    (entry: InvoiceRow, { isCancellation }: Facts) =>
      entry.issueDate && moneyCell(isCancellation ? 0 - entry[sum] : entry[sum]);
  const [invoice, cancellation] = [t('invoices.invoice'), t('invoices.void.entry')];

  return [
    [
      t('expenses.fields.date'),
      ({ voidedAt, issueDate }, { isCancellation }) =>
        isCancellation && voidedAt ? format.dayOf(voidedAt, 'numeric') : day(issueDate),
    ],
    [t('exports.columns.type'), (_, facts) => (facts.isCancellation ? cancellation : invoice)],
    [t('exports.columns.number'), entry => entry.number],
    [t('clients.client'), entry => entry.particulars?.client.name],
    [t('invoices.fields.taxNumber'), entry => entry.particulars?.client.taxNumber],
    [t('expenses.fields.net'), counted('subtotalMinor')],
    [t('lines.taxRate.label'), entry => format.percent(entry.taxRate)],
    [t('expenses.fields.tax'), counted('taxMinor')],
    [t('lines.total'), counted('totalMinor')],
    [t('exports.columns.currency'), () => format.currency],
    [t('invoices.fields.status'), entry => t(`invoices.status.${entry.status}`)],
    [t('invoices.fields.paid'), entry => moneyCell(entry.paidMinor)],
    [t('invoices.fields.balance'), entry => moneyCell(balanceOf(entry))],
    [t('invoices.fields.serviceDate'), entry => day(entry.serviceDate)],
    [t('invoices.fields.dueDate'), entry => day(entry.dueDate)],
    [t('jobs.job'), entry => entry.particulars?.jobNumber],
    [t('invoices.fields.replaces'), entry => entry.particulars?.replacesNumber],
  ];
}

async function* rowsOf(context: ExportContext) {
  const columns = columnsOf(context);
  yield headerOf(columns);
  for await (const batch of visibleBatches(context, invoices, 'issueDate', {
    issueDate: datesIn(context),
  })) {
    const inOrder = sortBy(batch, ({ issueDate, createdAt }) => issueDate + createdAt);
    yield* inOrder.map(invoice => lineOf(columns, invoice, { isCancellation: false }));
  }
  // A draft that was voided has no amounts. Its row only accounts for its number.
  for await (const batch of visibleBatches(context, invoices, 'voidedAt', {
    voidedAt: instantsIn(context),
  })) {
    yield* batch.map(invoice => lineOf(columns, invoice, { isCancellation: true }));
  }
}

export const invoicesPart: ExportPart = {
  permission: 'invoices.manage',
  entries: context => [
    { name: 'invoices.csv', content: csvStream(context.format, rowsOf(context)) },
  ],
};
