import { addDays } from '@vanclerk/core';
import { signInDirectly } from '@vanclerk/dev/caller';
import { expect, test } from 'vitest';
import {
  billableReceipt,
  cash,
  correctionOf,
  QUOTED,
  quotedJob,
  sentInvoice,
} from '../support/billing';
import { refusal, serverForFile } from '../support/serverForFile';

const server = await serverForFile();

const refused = async (caller, method, url, body?) =>
  (await refusal(422, caller.request(method, url, body))).fields;

test.each([
  [3, 0.333, 2500, 0, { subtotalMinor: 2499 }],
  [3, 1, 1002, 0.19, { taxMinor: 571 }],
  [1, 1, 14000, 0.14975, { taxMinor: 2097, totalMinor: 16097 }],
])('%i lines of %d × %i at %d', async (count, qty, unitPriceMinor, taxRate, totals) => {
  const lines = Array(count).fill({ description: 'Work', qty, unitPriceMinor });
  expect(await sentInvoice(await server.business(), { lines, taxRate })).toMatchObject(totals);
});

test.each([
  ['Ohio', {}, 10725, 725, 12870],
  ['Cologne', { country: 'DE', currency: 'EUR' }, 11900, 1900, 12000],
])(
  'markup in %s, with no vendor showing',
  async (_place, business, amountMinor, taxMinor, price) => {
    const admin = await server.business(business);
    const job = await quotedJob(admin);
    await admin.patch(`/businesses/${admin.member.businessId}`, { defaultMarkup: 0.2 });
    const { id } = await billableReceipt(admin, job.id, { amountMinor, taxMinor, markup: null });

    const invoice = await admin.post('/invoices', { jobId: job.id });

    expect(invoice.lines[1]).toMatchObject({
      qty: 1,
      unitPriceMinor: price,
      source: { kind: 'expense', id },
    });
    expect(JSON.stringify(invoice)).not.toContain('Harlow');
    expect(await admin.get(`/expenses/${id}`)).toMatchObject({
      billedJobIds: [job.id],
      markup: 0.2,
    });
  },
);

test('a job has one draft, and a follow-up bills only what turned up since', async () => {
  const admin = await server.business();
  const { id: jobId } = await quotedJob(admin);
  const pipe = { description: 'Pipe', qty: 2, unitPriceMinor: 2400 };
  const { id } = await admin.post('/job-lines', { jobId, ...pipe });
  const first = await admin.post('/invoices', { jobId });
  expect((await refused(admin, 'POST', '/invoices', { jobId })).jobId).toMatch(
    'already has a draft',
  );
  await admin.patch(`/invoices/${first.id}`, { status: 'sent' });
  expect((await refused(admin, 'POST', '/invoices', { jobId })).jobId).toMatch('already billed');
  await admin.patch(`/job-lines/${id}`, { qty: 3 });

  const [quoted, extra] = first.lines;
  for (const line of [
    quoted,
    extra,
    { ...quoted, source: undefined },
    { ...pipe, id, qty: 3 },
    pipe,
  ]) {
    expect(await refused(admin, 'POST', '/invoices', { jobId, lines: [line] })).toHaveProperty([
      'lines.0.description',
    ]);
  }

  expect(await admin.post('/invoices', { jobId })).toMatchObject({
    number: 'INV-0002',
    lines: [{ ...pipe, qty: 1 }],
    totalMinor: 2640,
  });
});

test('lines that come without ids or sources are still recognised', async () => {
  const admin = await server.business();
  const { id: jobId } = await quotedJob(admin);
  const { id } = await admin.post('/invoices', { jobId, lines: [QUOTED] });
  await admin.patch(`/invoices/${id}`, { lines: [{ ...QUOTED, qty: 1 }], status: 'sent' });
  expect(await refused(admin, 'POST', '/invoices', { jobId })).toHaveProperty('jobId');
});

test('a removed line or a void frees one job’s share of an expense, and leaves the other’s', async () => {
  const admin = await server.business();
  const [job, other] = [await quotedJob(admin), await quotedJob(admin)];
  const splits = [{ jobId: other.id, amountMinor: 725, billing: 'billable' }];
  const expense = await billableReceipt(admin, job.id, { splits });
  const billedJobs = async () => (await admin.get(`/expenses/${expense.id}`)).billedJobIds;
  const first = await admin.post('/invoices', { jobId: job.id });
  const second = await admin.post('/invoices', { jobId: other.id, status: 'sent' });
  expect([first, second].map(({ lines }) => lines[1].unitPriceMinor)).toEqual([12000, 870]);

  await admin.patch(`/invoices/${first.id}`, { lines: first.lines.slice(0, 1) });
  expect(await billedJobs()).toEqual([other.id]);
  await admin.patch(`/invoices/${second.id}`, { status: 'void' });

  expect(await billedJobs()).toEqual([]);
  expect((await admin.get(`/jobs/${job.id}`)).isInvoiced).toBe(true);
  expect((await admin.get(`/jobs/${other.id}`)).isInvoiced).toBe(false);
  expect((await admin.post('/invoices', { jobId: other.id })).lines).toEqual(second.lines);
});

test('a part without a price holds up sending and paying, until it is marked free', async () => {
  const admin = await server.business();
  const { id: jobId } = await quotedJob(admin);
  await admin.post('/job-lines', { jobId, description: 'Odd washer' });
  const invoice = await admin.post('/invoices', { jobId });
  const url = `/invoices/${invoice.id}`;
  const problem = { 'lines.1.unitPriceMinor': 'Give “Odd washer” a price, or mark it free.' };

  expect(await refused(admin, 'PATCH', url, { status: 'sent' })).toEqual(problem);
  expect(await refused(admin, 'POST', '/payments', cash(invoice, 100))).toEqual(problem);

  const lines = invoice.lines.map(line => ({ ...line, unitPriceMinor: line.unitPriceMinor ?? 0 }));
  await admin.patch(url, { lines, shown: { lines: invoice.lines } });
  await refusal(
    409,
    admin.request('PATCH', url, { status: 'sent', shown: { lines: invoice.lines } }),
  );
  expect((await admin.patch(url, { status: 'sent' })).status).toBe('sent');
});

test.each(['sending', 'a first payment'])('%s freezes the invoice as it was', async how => {
  const admin = await server.business();
  const job = await quotedJob(admin);
  const business = `/businesses/${admin.member.businessId}`;
  await admin.patch(business, { paymentInstructions: 'Account 123' });
  await admin.patch(`/clients/${job.clientId}`, { language: 'fr' });
  const draft = await admin.post('/invoices', { jobId: job.id });
  const url = `/invoices/${draft.id}`;
  await (how === 'sending'
    ? admin.patch(url, { status: 'sent' })
    : admin.post('/payments', cash(draft, 100)));
  const issued = await admin.get(url);

  await admin.patch(`/clients/${job.clientId}`, { billingAddress: '9 New Road', language: 'es' });
  await admin.patch(business, { name: 'Renamed', paymentInstructions: 'Account 456' });
  for (const patch of [
    { lines: [] },
    { taxRate: 0 },
    { dueDate: '2030-01-01' },
    { status: 'draft' },
    { status: 'paid' },
  ]) {
    expect(Object.keys(await refused(admin, 'PATCH', url, patch))).toEqual(Object.keys(patch));
  }
  await refused(admin, 'DELETE', url);

  expect(await admin.get(url)).toEqual(issued);
  expect(issued.particulars).toMatchObject({
    business: { name: 'Brightwell Home Services' },
    client: { name: 'Grace Lee', address: '218 Alder Street, Millbrook' },
    language: 'fr',
    paymentInstructions: 'Account 123',
  });
});

test('a correction voids the old invoice, names it, and takes over its payments and sources', async () => {
  const admin = await server.business();
  const old = await sentInvoice(admin);
  const payment = await admin.post('/payments', cash(old, 11000));
  expect((await refused(admin, 'PATCH', `/invoices/${old.id}`, { status: 'void' })).status).toMatch(
    'payments',
  );
  await refused(admin, 'POST', '/invoices', correctionOf(old, { lines: [] }));

  const next = await admin.post('/invoices', correctionOf(old, { taxRate: 0.2 }));

  expect(next).toMatchObject({
    number: 'INV-0002',
    status: 'partly_paid',
    totalMinor: 12000,
    paidMinor: 11000,
    particulars: { replacesNumber: 'INV-0001' },
  });
  expect(await admin.get(`/invoices/${old.id}`)).toMatchObject({
    status: 'void',
    paidMinor: 0,
    refundDueMinor: 0,
    replacedById: next.id,
  });
  expect((await admin.get(`/payments/${payment.id}`)).invoiceId).toBe(next.id);
  await refused(admin, 'POST', '/invoices', correctionOf(old));
  await refused(admin, 'POST', '/invoices', { jobId: old.jobId });
});

test('a negative total and a cancelled job are refused, and use no number', async () => {
  const admin = await server.business();
  const { id: jobId } = await quotedJob(admin);
  const lines = [{ description: 'Discount', qty: 1, unitPriceMinor: -1 }];
  expect(await refused(admin, 'POST', '/invoices', { jobId, lines })).toHaveProperty('lines');
  await admin.patch(`/jobs/${jobId}`, { status: 'cancelled' });
  expect(await refused(admin, 'POST', '/invoices', { jobId })).toHaveProperty('jobId');
  expect((await sentInvoice(admin)).number).toBe('INV-0001');
});

test('only the business’s own admin reaches invoices and payments', async () => {
  const { admin, dispatcher, technician } = await server.team();
  const stranger = await server.business();
  const invoice = await sentInvoice(admin);
  const payment = await admin.post('/payments', cash(invoice, 100));
  const requests = [
    [404, 'GET', `/invoices/${invoice.id}`],
    [404, 'PATCH', `/invoices/${invoice.id}`, { status: 'void' }],
    [404, 'POST', `/invoices/${invoice.id}/refund`, { amountMinor: 1, method: 'cash' }],
    [422, 'POST', '/invoices', correctionOf(invoice)],
    [404, 'GET', `/payments/${payment.id}`],
    [404, 'POST', `/payments/${payment.id}/reverse`, {}],
    [422, 'POST', '/payments', cash(invoice, 100)],
  ];
  for (const [status, ...request] of requests) {
    await refusal(403, dispatcher.request(...request));
    await refusal(403, technician.request(...request));
    await refusal(status, stranger.request(...request));
  }
  const { id: jobId } = await quotedJob(stranger);
  await refused(stranger, 'POST', '/invoices', { jobId, lines: invoice.lines });
  await refused(stranger, 'POST', '/invoices', { jobId, replacesId: invoice.id });
});

test('a draft that waited gets its full payment terms', async () => {
  const admin = await server.business();
  const draft = await admin.post('/invoices', { jobId: (await quotedJob(admin)).id });
  server.advance({ days: 20 });
  const later = await signInDirectly(server.app, admin.email);

  const sent = await later.patch(`/invoices/${draft.id}`, { status: 'sent' });

  expect(sent.issueDate > draft.dueDate).toBe(true);
  expect(sent.dueDate).toBe(addDays(sent.issueDate, 14));
});

test('an invoice may name its job’s client, and no other', async () => {
  const admin = await server.business();
  const { id: jobId, clientId } = await quotedJob(admin);
  const other = await admin.post('/clients', { name: 'Omar Haddad' });

  expect(await refused(admin, 'POST', '/invoices', { jobId, clientId: other.id })).toHaveProperty(
    'clientId',
  );
  expect(await admin.post('/invoices', { jobId, clientId })).toMatchObject({ clientId });
});
