import { balanceOf, sortBy } from '@vanclerk/core';
import { invoices, type InvoiceRow } from '../invoices/model';
import { csvStream, moneyCell, type CsvCell } from './csv';
import { datesIn, instantsIn, visibleBatches, type ExportContext, type ExportPart } from './part';

/** An invoice counts on the day it was issued, and against that on the day it was voided. */
interface Entry extends InvoiceRow {
  isCancellation: boolean;
}

function columnsOf({
  t,
  format,
}: ExportContext): [title: string, cellOf: (entry: Entry) => CsvCell][] {
  const day = (date: string | null) => date && format.date(date, 'numeric');
  const counted = ({ isCancellation, issueDate }: Entry, minor: number) =>
    issueDate && moneyCell(isCancellation ? 0 - minor : minor);
  const [invoice, cancellation] = [t('invoices.invoice'), t('invoices.void.entry')];

  return [
    [
      t('expenses.fields.date'),
      ({ isCancellation, voidedAt, issueDate }) =>
        isCancellation && voidedAt ? format.dayOf(voidedAt, 'numeric') : day(issueDate),
    ],
    [t('exports.columns.type'), entry => (entry.isCancellation ? cancellation : invoice)],
    [t('exports.columns.number'), entry => entry.number],
    [t('clients.client'), entry => entry.particulars?.client.name],
    [t('invoices.fields.taxNumber'), entry => entry.particulars?.client.taxNumber],
    [t('expenses.fields.net'), entry => counted(entry, entry.subtotalMinor)],
    [t('lines.taxRate.label'), entry => format.percent(entry.taxRate)],
    [t('expenses.fields.tax'), entry => counted(entry, entry.taxMinor)],
    [t('lines.total'), entry => counted(entry, entry.totalMinor)],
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
  const rowOf = (entry: Entry) => columns.map(([, cellOf]) => cellOf(entry));
  yield columns.map(([title]) => title);
  for await (const batch of visibleBatches(context, invoices, 'issueDate', {
    issueDate: datesIn(context),
  })) {
    const inOrder = sortBy(batch, ({ issueDate, createdAt }) => issueDate + createdAt);
    yield* inOrder.map(invoice => rowOf({ ...invoice, isCancellation: false }));
  }
  // A draft that was voided has no amounts. Its row only accounts for its number.
  for await (const batch of visibleBatches(context, invoices, 'voidedAt', {
    voidedAt: instantsIn(context),
  })) {
    yield* batch.map(invoice => rowOf({ ...invoice, isCancellation: true }));
  }
}

export const invoicesPart: ExportPart = {
  permission: 'invoices.manage',
  entries: context => [
    { name: 'invoices.csv', content: csvStream(context.format, rowsOf(context)) },
  ],
};
