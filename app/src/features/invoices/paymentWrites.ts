import {
  checkPayment,
  checkReceivedAt,
  checkRefund,
  checkReversal,
  PAYMENT_DEFAULTS,
  settlementOf,
  type Invoice,
  type EnteredPayment,
  type Payment,
} from '@vanclerk/core';
import { v4 as newId } from 'uuid';
import { changing } from '../../services/sync/entry';
import type { Writes } from '../../services/workspace';
import type { Books } from './books';
import { issuedWith, markingBilled, now } from './previews';

/** The money that comes in and goes back on one job's invoices. */
export function paymentWrites(writes: Writes, books: Books, memberId: string) {
  function entered(invoice: Invoice, input: EnteredPayment, isRefund: boolean) {
    // Dated here, since the server may hear of it days later.
    const body = { ...input, id: newId(), receivedAt: input.receivedAt ?? now() };
    checkReceivedAt(body.receivedAt, now(), books.business.timeZone);
    const payment: Payment = {
      ...PAYMENT_DEFAULTS,
      ...body,
      isRefund,
      invoiceId: invoice.id,
      createdBy: memberId,
      createdAt: now(),
    };
    const after = issuedWith(invoice, [...books.paymentsOf(invoice), payment], books);
    return { body, payment, after };
  }

  return {
    pay(invoice: Invoice, input: EnteredPayment) {
      checkPayment(invoice, input.amountMinor);
      const { body, payment, after } = entered(invoice, input, false);
      const also = [changing('invoices', invoice.id, after), ...markingBilled(books)];
      return writes.create(
        'payments',
        { ...body, invoiceId: invoice.id },
        { preview: payment, also },
      );
    },

    refund(invoice: Invoice, input: EnteredPayment) {
      checkRefund(invoice, input.amountMinor);
      const { body, payment, after } = entered(invoice, input, true);
      return writes.act('invoices', invoice, 'refund', {
        body,
        preview: after,
        also: [{ collection: 'payments', id: payment.id, kind: 'create', values: payment }],
      });
    },

    reverse(invoice: Invoice, payment: Payment) {
      const payments = books.paymentsOf(invoice);
      checkReversal(payment, payments);
      const others = payments.filter(({ id }) => id !== payment.id);
      return writes.act('payments', payment, 'reverse', {
        // Naming the invoice also keeps this behind its earlier writes in the queue.
        body: { shown: { invoiceId: invoice.id } },
        preview: { reversedAt: now(), reversedBy: memberId },
        also: [changing('invoices', invoice.id, settlementOf(invoice, others))],
      });
    },
  };
}
