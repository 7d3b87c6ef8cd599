import { randomUUID } from 'node:crypto';
import {
  checkInvoiceMove,
  checkSendable,
  draftInvoice,
  reviseInvoice,
  type InvoicePatch,
  type NewInvoice,
} from '@vanclerk/core';
import { todayOf, type MemberContext } from '../../records/context';
import { getReferenced } from '../../records/visibility';
import { takeNumber } from '../businesses/numbering';
import { jobs } from '../jobs/model';
import { payments } from '../payments/model';
import { resolveLines } from '../quotes/lines';
import { markBilled, readBooks } from './books';
import { issueInvoice, sendInvoice } from './issue';
import { invoices, type InvoiceRow } from './model';
import { settleInvoice } from './settle';

async function voidInvoice(context: MemberContext, id: string, replacedById: string | null = null) {
  const values = { status: 'void', voidedAt: context.now, replacedById } as const;
  await settleInvoice(context, await context.store.update(invoices, id, values));
}

async function replaceInvoice(context: MemberContext, replacedId: string, correction: InvoiceRow) {
  checkSendable(correction);
  await context.store.updateWhere(
    payments,
    { invoiceId: replacedId },
    { invoiceId: correction.id },
  );
  await voidInvoice(context, replacedId, correction.id);
  return settleInvoice(context, await issueInvoice(context, correction));
}

export async function createInvoice(context: MemberContext, input: NewInvoice) {
  const job = await getReferenced(context, jobs, input.jobId, 'jobId');
  const books = await readBooks(context, job.id);
  const lines = input.lines && (await resolveLines(context, input.lines));
  const draft = await context.store.create(invoices, {
    ...draftInvoice({ ...input, lines }, books, { today: todayOf(context), newId: randomUUID }),
    id: input.id,
    number: await takeNumber(context, 'invoice'),
    particulars: null,
    createdBy: context.member.id,
  });
  const invoice = draft.replacesId ? await replaceInvoice(context, draft.replacesId, draft) : draft;
  if (input.status === 'sent') {
    await sendInvoice(context, invoice);
  }
  await markBilled(context, books);
  return invoice;
}

export async function updateInvoice(
  context: MemberContext,
  current: InvoiceRow,
  { status = current.status, ...terms }: InvoicePatch,
) {
  const books = await readBooks(context, current.jobId);
  const lines = terms.lines && (await resolveLines(context, terms.lines));
  const changes = reviseInvoice(current, { ...terms, lines }, books, randomUUID);
  const invoice = await context.store.update(invoices, current.id, changes);
  if (status !== invoice.status) {
    checkInvoiceMove(invoice, status);
    await (status === 'void' ? voidInvoice(context, invoice.id) : sendInvoice(context, invoice));
  }
  await markBilled(context, books);
  return invoice;
}
