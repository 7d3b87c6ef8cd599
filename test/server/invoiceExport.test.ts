import { addDays } from '@vanclerk/core';
import { signInDirectly } from '@vanclerk/dev/caller';
import { parse } from 'csv-parse/sync';
import { unzipSync } from 'fflate';
import { expect, test } from 'vitest';
import { cash, correctionOf, quotedJob, sentInvoice } from '../support/billing';
import { serverForFile } from '../support/serverForFile';

const server = await serverForFile();

async function sheetsOf({ email }, from, to) {
  const caller = await signInDirectly(server.app, email);
  const { url } = await caller.get(`/exports/accountant?from=${from}&to=${to}`);
  const files = unzipSync(new Uint8Array(await (await fetch(url)).arrayBuffer()));
  const rowsOf = name =>
    files[name] && parse(Buffer.from(files[name]), { bom: true, columns: true });
  return { invoices: rowsOf('invoices.csv'), payments: rowsOf('payments.csv') };
}

test('the admin’s export has invoices and payments, and what is undone later counts in the later period', async () => {
  const { admin, dispatcher } = await server.team();
  const invoice = await sentInvoice(admin);
  const payment = await admin.post('/payments', { ...cash(invoice, 6000), externalRef: '=1+1' });
  const draft = await admin.post('/invoices', { jobId: (await quotedJob(admin)).id });
  const period = (from, to) =>
    [addDays(invoice.issueDate, from), addDays(invoice.issueDate, to)] as const;

  server.advance({ days: 10 });
  const later = await signInDirectly(server.app, admin.email);
  await later.delete(`/payments/${payment.id}`);
  await later.post('/invoices', correctionOf(invoice, { taxRate: 0 }));
  await later.patch(`/invoices/${draft.id}`, { status: 'void' });

  expect(await sheetsOf(admin, ...period(0, 5))).toMatchObject({
    invoices: [
      { Number: 'INV-0001', Client: 'Grace Lee', Net: '100.00', Tax: '10.00', Total: '110.00' },
    ],
    payments: [{ Type: 'Payment', Amount: '60.00', Method: 'Cash', Reference: "'=1+1" }],
  });
  expect(await sheetsOf(admin, ...period(6, 15))).toMatchObject({
    invoices: [
      { Type: 'Invoice', Number: 'INV-0003', Total: '100.00', Replaces: 'INV-0001' },
      { Type: 'Cancellation', Number: 'INV-0001', Tax: '-10.00', Total: '-110.00' },
      { Type: 'Cancellation', Number: 'INV-0002', Total: '' },
    ],
    payments: [{ Type: 'Reversal', Amount: '-60.00' }],
  });
  expect(await sheetsOf(dispatcher, ...period(0, 15))).toEqual({});
});
