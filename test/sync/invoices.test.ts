import { booksOf } from '@vanclerk/app/src/features/invoices/books';
import { invoiceWrites } from '@vanclerk/app/src/features/invoices/invoiceWrites';
import { paymentWrites } from '@vanclerk/app/src/features/invoices/paymentWrites';
import { issuedWith } from '@vanclerk/app/src/features/invoices/previews';
import { signInDirectly } from '@vanclerk/dev/caller';
import { expect, test } from 'vitest';
import { billableReceipt, cash, quotedJob, sentInvoice } from '../support/billing';
import { phoneOf } from '../support/phoneForTest';
import { serverForFile } from '../support/serverForFile';

const server = await serverForFile();

const CASH = { amountMinor: 6000, method: 'cash' } as const;

/** What the screens have of the business's only job, and of its invoice with this id. */
async function billingOn({ sync, queryClient, writes, memberId }, invoiceId?) {
  const ledger: any = {};
  for (const name of [
    'businesses',
    'jobs',
    'clients',
    'quotes',
    'jobLines',
    'expenses',
    'invoices',
    'payments',
  ]) {
    await queryClient.fetchQuery(sync.stored(name));
    ledger[name] = sync.current(name);
  }
  const books = booksOf(ledger.jobs.all[0], { ...ledger, business: ledger.businesses.all[0] });
  const invoice = books.invoices.find(({ id }) => id === invoiceId);
  return {
    books,
    invoice,
    ...invoiceWrites(writes, books, memberId),
    ...paymentWrites(writes, books, memberId),
  };
}

test('offline, a job is invoiced, paid, corrected and refunded, and the server ends where the phone did', async () => {
  const admin = await server.business();
  await billableReceipt(admin, (await quotedJob(admin)).id);
  const { phone, app } = await phoneOf(server, admin);
  const on = async (id, act) => act(await billingOn(app, id));
  phone.isOffline = true;

  const voided = await on(null, ({ create }) => create());
  await on(voided, billing => billing.void(billing.invoice));
  const first = await on(null, ({ create }) => create());
  const discount = { description: 'Discount', qty: 1, unitPriceMinor: -870 };
  await on(first, ({ edit, invoice }) => edit(invoice, { lines: [...invoice.lines, discount] }));
  await on(first, ({ invoice, books }) =>
    app.writes.act('invoices', invoice, 'mark-sent', { preview: issuedWith(invoice, [], books) }),
  );
  await on(first, ({ pay, invoice }) => pay(invoice, CASH));
  await on(first, ({ reverse, invoice, books }) => reverse(invoice, books.paymentsOf(invoice)[0]));
  await on(first, ({ pay, invoice }) => pay(invoice, { ...CASH, amountMinor: 24200 }));
  const second = await on(first, ({ correct, invoice }) => correct(invoice, { taxRate: 0 }));
  await on(second, ({ refund, invoice }) => refund(invoice, { ...CASH, amountMinor: 2000 }));
  const { books, invoice } = await billingOn(app, second);
  expect(invoice).toMatchObject({
    number: null,
    status: 'paid',
    paidMinor: 22000,
    refundDueMinor: 200,
  });

  phone.isOffline = false;
  await app.settle();

  for (const preview of books.invoices) {
    const saved = await admin.get(`/invoices/${preview.id}`);
    const { number, createdAt, sentAt, voidedAt } = saved;
    expect(saved).toMatchObject({ ...preview, number, createdAt, sentAt, voidedAt });
  }
  expect((await admin.get('/expenses')).items).toMatchObject(books.expenses);
});

test('fault 2: a payment whose reply was lost is retried 30 days later, and counts once', async () => {
  const admin = await server.business();
  const invoice = await sentInvoice(admin);
  const { phone, app } = await phoneOf(server, admin);
  const { pay } = await billingOn(app);
  await new Promise(killed => {
    phone.network = (request, pass) =>
      pass().finally(() => request === 'POST /payments' && killed(phone.kill()));
    pay(invoice, { ...CASH, amountMinor: 4000 });
  });
  expect(phone.storage.area(`queue-${admin.member.id}`).size).toBe(1);

  server.advance({ days: 30 });
  phone.network = (_request, pass) => pass();
  const reopened = await phone.open();
  await reopened.settle();

  expect((await billingOn(reopened, invoice.id)).invoice.paidMinor).toBe(4000);
  const later = await signInDirectly(server.app, admin.email);
  expect((await later.get('/payments')).items).toHaveLength(1);
});

test('a payment made offline that no longer fits is kept for its member, and doesn’t count', async () => {
  const admin = await server.business();
  const invoice = await sentInvoice(admin);
  const { phone, app } = await phoneOf(server, admin);
  phone.isOffline = true;
  await (await billingOn(app)).pay(invoice, CASH);
  await admin.post('/payments', cash(invoice, 7000));

  phone.isOffline = false;
  await app.settle(1);

  await expect
    .poll(() => app.sync.queue.entries[0].refusal?.message)
    .toBe('That is $20.00 over the balance.');
  expect((await billingOn(app, invoice.id)).invoice.paidMinor).toBe(7000);
});
