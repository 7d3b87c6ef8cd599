import { dateIn, type Instant } from '../dates/zone';
import type { Invoice, Payment } from '../records/collections';
import { invalid } from '../rules/refusal';
import { balanceOf, receivedOf } from './balance';
import { checkSendable } from './status';

export function checkPayment(
  invoice: Pick<Invoice, 'status' | 'lines' | 'totalMinor' | 'paidMinor'>,
  amountMinor: number,
): void {
  if (invoice.status === 'void') {
    throw invalid('invoiceId', 'payments.rules.invoiceVoid');
  }
  if (invoice.status === 'draft') {
    checkSendable(invoice);
  }
  const excess = amountMinor - balanceOf(invoice);
  if (excess > 0) {
    throw invalid('amountMinor', { key: 'payments.rules.overBalance', amounts: { excess } });
  }
}

export function checkRefund(invoice: Pick<Invoice, 'refundDueMinor'>, amountMinor: number): void {
  const excess = amountMinor - invoice.refundDueMinor;
  if (excess > 0) {
    throw invalid('amountMinor', { key: 'payments.rules.overRefund', amounts: { excess } });
  }
}

export function checkReceivedAt(receivedAt: Instant, now: Instant, timeZone: string): void {
  if (dateIn(receivedAt, timeZone) > dateIn(now, timeZone)) {
    throw invalid('receivedAt', 'payments.rules.future');
  }
}

/** More can't have gone back to a client than came in. `payments` are all of its invoice's. */
export function checkReversal(payment: Payment, payments: readonly Payment[]): void {
  if (receivedOf(payments.filter(({ id }) => id !== payment.id)) < 0) {
    throw invalid('reversedAt', 'payments.rules.wasRefunded');
  }
}
