import { signedAmountOf } from '@vanclerk/core';
import { invoices, type InvoiceRow } from '../invoices/model';
import { payments, type PaymentRow } from '../payments/model';
import { csvStream, moneyCell } from './csv';
import {
  headerOf,
  instantsIn,
  lineOf,
  visibleBatches,
  visibleById,
  type Column,
  type ExportContext,
  type ExportPart,
} from './part';

/** A reversal is a row of its own, so that a period that was handed over never changes. */
interface Facts {
  invoice: InvoiceRow | undefined;
  isReversal: boolean;
}

function columnsOf({ t, format }: ExportContext): Column<PaymentRow, Facts>[] {
  const dayOf =
    (dated: 'receivedAt' | 'createdAt') =>
    (entry: PaymentRow, { isReversal }: Facts) =>
      format.dayOf((isReversal && entry.reversedAt) || entry[dated], 'numeric');
  const kindOf = ({ isRefund }: PaymentRow) => (isRefund ? 'refund' : 'payment');

  return [
    [t('expenses.fields.date'), dayOf('receivedAt')],
    [
      t('exports.columns.type'),
      (entry, { isReversal }) => t(`payments.${isReversal ? 'reversal' : kindOf(entry)}.name`),
    ],
    [t('invoices.invoice'), (_, { invoice }) => invoice?.number],
    [t('clients.client'), (_, { invoice }) => invoice?.particulars?.client.name],
    [
      t('payments.fields.amount'),
      (entry, { isReversal }) => moneyCell(signedAmountOf(entry) * (isReversal ? -1 : 1)),
    ],
    [t('exports.columns.currency'), () => format.currency],
    [t('payments.fields.method'), entry => t(`payments.methods.${entry.method}`)],
    [t('payments.fields.reference'), entry => entry.externalRef],
    [t('exports.columns.entered'), dayOf('createdAt')],
  ];
}

async function* rowsOf(context: ExportContext) {
  const columns = columnsOf(context);
  yield headerOf(columns);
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
        yield lineOf(columns, payment, {
          invoice: known.get(payment.invoiceId),
          isReversal: dated === 'reversedAt',
        });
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
