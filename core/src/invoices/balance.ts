import { signedAmountOf } from '../expenses';
import { sumOf } from '../money/arithmetic';
import type { Invoice, Payment } from '../records/collections';
import type { InvoiceStatus } from '../records/invoice';
import { awaitsPayment } from './status';

type Billed = Pick<Invoice, 'status' | 'totalMinor'>;
type Settled = Billed & Pick<Invoice, 'paidMinor'>;
export type CountedPayment = Pick<Payment, 'amountMinor' | 'isRefund' | 'reversedAt'>;

/** What the business holds of the client's money: payments less refunds. */
export const receivedOf = (payments: readonly CountedPayment[]) =>
  sumOf(payments, payment => (payment.reversedAt ? 0 : signedAmountOf(payment)));

const chargeOf = ({ status, totalMinor }: Billed) => (status === 'void' ? 0 : totalMinor);

export const balanceOf = (invoice: Settled) => chargeOf(invoice) - invoice.paidMinor;

/** What clients owe on these invoices. A draft isn't owed yet. */
export const owedOn = (invoices: readonly Settled[]) =>
  sumOf(invoices.filter(awaitsPayment), balanceOf);

function statusWith({ status, totalMinor }: Billed, paidMinor: number): InvoiceStatus {
  if (status === 'draft' || status === 'void') {
    return status;
  }
  if (paidMinor >= totalMinor) {
    return 'paid';
  }
  return paidMinor > 0 ? 'partly_paid' : 'sent';
}

/** All that an invoice's payments decide about it. */
export function settlementOf(invoice: Billed, payments: readonly CountedPayment[]) {
  const received = receivedOf(payments);
  const paidMinor = Math.min(received, chargeOf(invoice));
  return {
    paidMinor,
    refundDueMinor: received - paidMinor,
    status: statusWith(invoice, paidMinor),
  };
}
