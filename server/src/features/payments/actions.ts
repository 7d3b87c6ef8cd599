import {
  checkPayment,
  checkReceivedAt,
  checkRefund,
  checkReversal,
  invalid,
  PAYMENT_DEFAULTS,
  type NewPayment,
  type EnteredPayment,
  type PaymentPatch,
} from '@vanclerk/core';
import type { BusinessContext, MemberContext } from '../../records/context';
import { getReferenced } from '../../records/visibility';
import { issueInvoice } from '../invoices/issue';
import { invoices, type InvoiceRow } from '../invoices/model';
import { settleInvoice } from '../invoices/settle';
import { payments, type PaymentRow } from './model';

type Entered = EnteredPayment & Pick<PaymentRow, 'createdBy'> & { isRefund?: boolean };

async function addPayment(context: BusinessContext, invoice: InvoiceRow, entered: Entered) {
  const { store, business, now } = context;
  const { receivedAt = now } = entered;
  checkReceivedAt(receivedAt, now, business.timeZone);
  const issued = await issueInvoice(context, invoice);
  const payment = await store.create(payments, {
    ...PAYMENT_DEFAULTS,
    ...entered,
    receivedAt,
    invoiceId: invoice.id,
  });
  await settleInvoice(context, issued);
  return payment;
}

export async function recordPayment(context: MemberContext, input: NewPayment) {
  const invoice = await getReferenced(context, invoices, input.invoiceId, 'invoiceId');
  checkPayment(invoice, input.amountMinor);
  return addPayment(context, invoice, { ...input, createdBy: context.member.id });
}

export async function recordRefund(
  context: MemberContext,
  invoice: InvoiceRow,
  input: EnteredPayment,
) {
  checkRefund(invoice, input.amountMinor);
  await addPayment(context, invoice, { ...input, isRefund: true, createdBy: context.member.id });
  return invoice;
}

interface CardCharge extends Pick<PaymentRow, 'invoiceId' | 'amountMinor' | 'createdBy'> {
  /** The gateway's id for it. */
  externalRef: string;
}

/**
 * Records what the gateway has charged, once for its reference. The money has moved, so it is never
 * refused: it goes to the invoice's latest correction, and what isn't owed there is a refund due.
 */
export async function recordCardCharge(context: BusinessContext, charge: CardCharge) {
  const { store } = context;
  const { externalRef, amountMinor, createdBy } = charge;
  const recorded = await store.findOne(payments, { method: 'card', isRefund: false, externalRef });
  if (recorded) {
    return recorded;
  }
  let invoice = await store.get(invoices, charge.invoiceId);
  while (invoice.replacedById) {
    invoice = await store.get(invoices, invoice.replacedById);
  }
  return addPayment(context, invoice, { method: 'card', externalRef, amountMinor, createdBy });
}

/** Two admins may both reverse it; the first one counts. */
export async function reversePayment(context: MemberContext, payment: PaymentRow) {
  const { store, member, now } = context;
  const { id, invoiceId } = payment;
  if (!payment.reversedAt) {
    checkReversal(payment, await store.findAll(payments, { where: { invoiceId } }));
    await store.update(payments, id, { reversedAt: now, reversedBy: member.id });
    await settleInvoice(context, await store.get(invoices, invoiceId));
  }
  return payment;
}

export async function updatePayment(
  { store }: MemberContext,
  payment: PaymentRow,
  patch: PaymentPatch,
) {
  // The reference is what keeps a charge from being recorded twice.
  if (payment.method === 'card' && !payment.isRefund) {
    throw invalid('externalRef', 'validation.notAllowed');
  }
  return store.update(payments, payment.id, patch);
}
