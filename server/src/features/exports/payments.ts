import { signedAmountOf } from '@vanclerk/core';
import { invoices, type InvoiceRow } from '../invoices/model';
import { payments, type PaymentRow } from '../payments/model';
import { csvStream, moneyCell, type CsvCell } from './csv';
import {
  instantsIn,
  visibleBatches,
  visibleById,
  type ExportContext,
  type ExportPart,
} from './part';

/** A reversal is a row of its own, so that a period that was handed over never changes. */
interface Entry extends PaymentRow {
  invoice: InvoiceRow | undefined;
  isReversal: boolean;
}

function columnsOf({
  t,
  format,
}: ExportContext): [title: string, cellOf: (entry: Entry) => CsvCell][] {
  const dayOf = ({ isReversal, reversedAt }: Entry, instant: string) =>
    format.dayOf(isReversal && reversedAt ? reversedAt : instant, 'numeric');
  const kindOf = ({ isRefund }: Entry) => (isRefund ? 'refund' : 'payment');

  return [
    [t('expenses.fields.date'), entry => dayOf(entry, entry.receivedAt)],
    [
      t('exports.columns.type'),
      entry => t(`payments.${entry.isReversal ? 'reversal' : kindOf(entry)}.name`),
    ],
    [t('invoices.invoice'), entry => entry.invoice?.number],
    [t('clients.client'), entry => entry.invoice?.particulars?.client.name],
    [
      t('payments.fields.amount'),
      entry => moneyCell(signedAmountOf(entry) * (entry.isReversal ? -1 : 1)),
    ],
    [t('exports.columns.currency'), () => format.currency],
    [t('payments.fields.method'), entry => t(`payments.methods.${entry.method}`)],
    [t('payments.fields.reference'), entry => entry.externalRef],
    [t('exports.columns.entered'), entry => dayOf(entry, entry.createdAt)],
  ];
}

async function* rowsOf(context: ExportContext) {
  const columns = columnsOf(context);
  yield columns.map(([title]) => title);
  for (const dated of [
    context.period.by === 'date' ? 'receivedAt' : 'createdAt',
    'reversedAt',
  ] as const) {
    for await (const batch of visibleBatches(context, payments, dated, {
      [dated]: instantsIn(context),
    })) {
      const known = await visibleById(
        context,
        invoices,
        batch.map(payment => payment.invoiceId),
      );
      for (const payment of batch) {
        const entry = {
          ...payment,
          invoice: known.get(payment.invoiceId),
          isReversal: dated === 'reversedAt',
        };
        yield columns.map(([, cellOf]) => cellOf(entry));
      }
    }
  }
}

export const paymentsPart: ExportPart = {
  permission: 'invoices.manage',
  entries: context => [
    { name: 'payments.csv', content: csvStream(context.format, rowsOf(context)) },
  ],
};
