import { createCaller } from '@vanclerk/dev/caller';
import { buildServer } from '@vanclerk/server/buildServer';
import { recordCardCharge } from '@vanclerk/server/features/payments/actions';
import { writeAsServer } from '@vanclerk/server/records/write';
import { expect, onTestFinished, test } from 'vitest';
import { cash, correctionOf, quotedJob, sentInvoice } from '../support/billing';
import { refusal, serverForFile } from '../support/serverForFile';

const server = await serverForFile();

async function start() {
  const admin = await server.business();
  const invoice = await sentInvoice(admin);
  const { businessId, id: createdBy } = admin.member;
  return {
    admin,
    invoice,
    async standing({ id } = invoice) {
      const { status, paidMinor, refundDueMinor } = await admin.get(`/invoices/${id}`);
      return [status, paidMinor, refundDueMinor];
    },
    charge: () =>
      writeAsServer(server.services, businessId, context =>
        recordCardCharge(context, {
          invoiceId: invoice.id,
          amountMinor: 11000,
          externalRef: 'pay_1',
          createdBy,
        }),
      ),
  };
}

test('payments add up to the total, and not a cent more', async () => {
  const { admin, invoice, standing } = await start();
  await admin.post('/payments', cash(invoice, 6000));
  expect(
    (await refusal(422, admin.request('POST', '/payments', cash(invoice, 5001)))).fields,
  ).toEqual({
    amountMinor: 'That is $0.01 over the balance.',
  });
  expect(await standing()).toEqual(['partly_paid', 6000, 0]);

  await admin.post('/payments', cash(invoice, 5000));
  expect(await standing()).toEqual(['paid', 11000, 0]);
});

test('a bad payment is refused by its field, and so is any on a void invoice', async () => {
  const { admin, invoice } = await start();
  const problemWith = async values =>
    Object.keys(
      (await refusal(422, admin.request('POST', '/payments', { ...cash(invoice, 100), ...values })))
        .fields,
    );

  for (const values of [
    { amountMinor: 0 },
    { amountMinor: 1.5 },
    { method: 'card' },
    { isRefund: true },
    { receivedAt: '2099-01-01T00:00:00Z' },
  ]) {
    expect(await problemWith(values)).toEqual(Object.keys(values));
  }
  await admin.patch(`/invoices/${invoice.id}`, { status: 'void' });
  expect(await problemWith({})).toEqual(['invoiceId']);
  expect((await admin.get('/payments')).items).toEqual([]);
});

test('when the only payment is reversed, the invoice is sent again with its full balance', async () => {
  const { admin, invoice, standing } = await start();
  const { id } = await admin.post('/payments', cash(invoice, 11000));

  const reversed = await admin.post(`/payments/${id}/reverse`);
  await admin.delete(`/payments/${id}`);

  expect(await standing()).toEqual(['sent', 0, 0]);
  expect(reversed.reversedBy).toBe(admin.member.id);
  expect((await admin.get('/payments')).items).toEqual([reversed]);
});

test('a correction downwards leaves a refund due, until it is marked refunded', async () => {
  const { admin, invoice, standing } = await start();
  const payment = await admin.post('/payments', cash(invoice, 11000));
  const next = await admin.post('/invoices', correctionOf(invoice, { taxRate: 0 }));
  const refund = amountMinor =>
    admin.request('POST', `/invoices/${next.id}/refund`, { amountMinor, method: 'cash' });
  expect(await standing(next)).toEqual(['paid', 10000, 1000]);

  await refusal(422, refund(1001));
  await refund(1000);

  expect(await standing(next)).toEqual(['paid', 10000, 0]);
  await refusal(422, refund(1));
  await refusal(422, admin.request('DELETE', `/payments/${payment.id}`));
});

test('a card charge is recorded once, pays up to the balance, and the rest is a refund due', async () => {
  const { admin, invoice, standing, charge } = await start();
  await admin.post('/payments', cash(invoice, 6000));

  const [first, second] = await Promise.all([charge(), charge()]);

  expect(second.id).toBe(first.id);
  expect(await standing()).toEqual(['paid', 11000, 6000]);
  await refusal(422, admin.request('PATCH', `/payments/${first.id}`, { externalRef: 'other' }));
});

test('a card charge on a void invoice is all refund due', async () => {
  const { admin, invoice, standing, charge } = await start();
  await admin.patch(`/invoices/${invoice.id}`, { status: 'void' });
  await charge();
  expect(await standing()).toEqual(['void', 0, 11000]);
});

test('a card charge follows its invoice through corrections', async () => {
  const { admin, invoice, standing, charge } = await start();
  const second = await admin.post('/invoices', correctionOf(invoice));
  const third = await admin.post('/invoices', correctionOf(second, { taxRate: 0.2 }));
  await charge();
  expect([await standing(), await standing(third)]).toEqual([
    ['void', 0, 0],
    ['partly_paid', 11000, 0],
  ]);
});

test('fault 14: on two servers, numbers have no gaps or repeats, and one of two racing payments is refused', async () => {
  const { admin, invoice, standing } = await start();
  const second = await buildServer(server.services);
  onTestFinished(() => second.close());
  const callers = [admin, createCaller(second, admin.tokens.token)];
  const race = async (url, body) =>
    (await Promise.all(callers.map(caller => caller.request('POST', url, body))))
      .map(reply => reply.statusCode)
      .sort();
  const jobs = await Promise.all(Array.from({ length: 6 }, () => quotedJob(admin)));

  const results = await Promise.all([
    race('/payments', cash(invoice, 6000)),
    ...jobs.map(({ id }) => race('/invoices', { jobId: id })),
  ]);

  expect(results).toEqual(Array(7).fill([201, 422]));
  expect((await admin.get('/invoices')).items.map(({ number }) => number).sort()).toEqual(
    [1, 2, 3, 4, 5, 6, 7].map(number => `INV-000${number}`),
  );
  expect(await standing()).toEqual(['partly_paid', 6000, 0]);
});
