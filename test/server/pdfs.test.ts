import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import {
  billableReceipt,
  cash,
  correctionOf,
  QUOTED,
  quotedJob,
  sentInvoice,
} from '../support/billing';
import { pdfOf } from '../support/pdfText';
import { anyPhoto } from '../support/samples';
import { refusal, serverForFile } from '../support/serverForFile';

const server = await serverForFile();

const IN_LYON = { currency: 'EUR', locale: 'fr', country: 'FR', timeZone: 'Europe/Paris' };

const invoicePdf = (admin, { id }) => pdfOf(admin, `/invoices/${id}`);
const setBusiness = (admin, values) =>
  admin.patch(`/businesses/${admin.member.businessId}`, values);
async function setLogo(admin) {
  const logo = await admin.upload({ kind: 'logo' }, await anyPhoto());
  await setBusiness(admin, { logoAttachmentId: logo.id });
  return logo;
}

test('an invoice carries both parties, the job, its dates, its sums and how to pay', async () => {
  const admin = await server.business();
  await setBusiness(admin, {
    address: '310 Canal Street',
    taxNumber: '00-1234567',
    paymentInstructions: 'Account 000123456',
    taxRates: [
      {
        id: randomUUID(),
        name: 'County',
        rate: 0.1,
        wording: 'County sales tax.',
        isDefault: true,
      },
    ],
  });
  const job = await quotedJob(admin);
  await admin.patch(`/jobs/${job.id}`, { orderReference: 'PO-771' });
  await admin.patch(`/clients/${job.clientId}`, {
    billingAddress: '9 Mill Lane',
    taxNumber: '98-7654321',
  });
  await billableReceipt(admin, job.id);
  const dates = { serviceDate: '2026-10-15', dueDate: '2036-11-01' };
  const invoice = await admin.post('/invoices', { jobId: job.id, status: 'sent', ...dates });
  await admin.post('/payments', cash(invoice, 6000));

  const { text, name, width } = await invoicePdf(admin, invoice);

  for (const words of [
    `Brightwell Home Services 310 Canal Street ${admin.email} Tax no. 00-1234567`,
    'Grace Lee 9 Mill Lane Tax no. 98-7654321',
    'JOB SITE 218 Alder Street Millbrook',
    'Your reference PO-771',
    'Service date Oct 15, 2026 Due date Nov 1, 2036',
    'Drain cleaning 2 $50.00 $100.00',
    'Subtotal $228.70 Tax 10% $22.87 Total $251.57 Paid -$60.00 Balance due $191.57',
    'County sales tax.',
    'Account 000123456',
  ]) {
    expect(text).toContain(words);
  }
  expect(text).not.toMatch(/Harlow|20%/);
  expect({ name, width }).toEqual({
    name: 'Invoice-INV-0001_Brightwell-Home-Services.pdf',
    width: 612,
  });
});

test('a quote, which dispatchers see, says how to reach the business and no more', async () => {
  const { admin, dispatcher } = await server.team();
  await setBusiness(admin, {
    address: '310 Canal Street',
    taxNumber: '00-1234567',
    paymentInstructions: 'Account 000123456',
  });
  const { text } = await pdfOf(dispatcher, `/quotes/${(await quotedJob(admin)).quoteId}`);
  expect(text).toContain(`Brightwell Home Services 310 Canal Street ${admin.email}`);
  expect(text).not.toMatch(/00-1234567|000123456/);
});

test('a diameter sign and a phone’s ® print as letters, not as boxes', async () => {
  const admin = await server.business();
  const lines = [{ ...QUOTED, description: 'Hepflex®\ufe0f pipe ⌀15' }];
  const { text } = await invoicePdf(admin, await sentInvoice(admin, { lines }));
  expect(text).toContain('Hepflex® pipe Ø15');
});

test('tax is rounded once in the PDF too', async () => {
  const admin = await server.business();
  const lines = Array(3).fill({ description: 'Washer', qty: 1, unitPriceMinor: 1002 });
  const { text } = await invoicePdf(admin, await sentInvoice(admin, { lines, taxRate: 0.19 }));
  expect(text).toContain('Subtotal $30.06 Tax 19% $5.71 Total $35.77');
});

test('a French amount with its narrow space, and a Polish name, are printed as they read, on A4', async () => {
  const admin = await server.business(IN_LYON);
  const lines = [{ description: 'Chaudière, Łukasz Żółć', qty: 1, unitPriceMinor: 125_000 }];
  const { text, width } = await invoicePdf(admin, await sentInvoice(admin, { lines }));
  expect(text).toContain('Chaudière, Łukasz Żółć 1 1 250,00 € 1 250,00 €');
  expect(width).toBe(595);
});

test('the words are the client’s language, and the dates the business’s country', async () => {
  const admin = await server.business(IN_LYON);
  const { quoteId, clientId } = await quotedJob(admin, { validUntil: '2036-11-01' });
  await admin.patch(`/clients/${clientId}`, { language: 'en' });
  expect((await pdfOf(admin, `/quotes/${quoteId}`)).text).toContain('Valid until 1 Nov 2036');
});

test('a sent invoice’s PDF stays the same, byte for byte, whatever changes later', async () => {
  const admin = await server.business();
  await setLogo(admin);
  const invoice = await sentInvoice(admin);
  const before = await invoicePdf(admin, invoice);
  expect(before.bytes.includes('/Subtype /Image')).toBe(true);

  await admin.patch(`/clients/${invoice.clientId}`, {
    name: 'Grace Park',
    billingAddress: '1 New Road',
    language: 'de',
  });
  await admin.patch(`/jobs/${invoice.jobId}`, { title: 'Renamed' });
  await setBusiness(admin, { name: 'Sold Ltd', country: 'GB', paymentInstructions: 'Elsewhere' });
  await setLogo(admin);

  expect((await invoicePdf(admin, invoice)).bytes.equals(before.bytes)).toBe(true);
});

test('a logo whose file is lost is left out', async () => {
  const admin = await server.business();
  await server.services.files.remove((await setLogo(admin)).storageKey);
  expect((await invoicePdf(admin, await sentInvoice(admin))).text).toContain('Total $110.00');
});

test('draft, replaced, void and paid invoices say so', async () => {
  const admin = await server.business();
  const textOf = async invoice => (await invoicePdf(admin, invoice)).text;
  const first = await sentInvoice(admin, { status: 'draft' });
  expect(await textOf(first)).toContain('DRAFT');
  await admin.post(`/invoices/${first.id}/mark-sent`);
  expect(await textOf(first)).not.toContain('DRAFT');

  const second = await admin.post('/invoices', correctionOf(first));
  expect(await textOf(first)).toMatch(/VOID.*Invoice INV-0002 replaces it/);
  expect(await textOf(second)).toContain('Replaces INV-0001');
  await admin.patch(`/invoices/${second.id}`, { status: 'void' });
  expect(await textOf(second)).toMatch(/VOID.*Please don’t pay it/);
  expect(await textOf(second)).not.toContain('is due by');

  const third = await sentInvoice(admin);
  await admin.post('/payments', cash(third, 11_000));
  expect(await textOf(third)).toMatch(/PAID.*Balance due \$0\.00/);
});

test('500 lines run over numbered pages, each with the table’s head, and none is lost', async () => {
  const admin = await server.business();
  const lines = Array.from({ length: 500 }, (_, index) => ({
    ...QUOTED,
    description: `Item ${index};`,
  }));
  lines[7].description += '\nstep'.repeat(190);
  lines[9].description += 'W'.repeat(990);

  const { pages, text } = await invoicePdf(admin, await sentInvoice(admin, { lines }));

  expect(text.match(/Item \d+;/g)).toEqual(lines.map((_, index) => `Item ${index};`));
  expect(text.match(/step/g)).toHaveLength(190);
  expect(text.match(/W/g)).toHaveLength(990);
  pages.forEach((page, index) => {
    expect(page).toContain(`Page ${index + 1} of ${pages.length}`);
    expect(page.includes('DESCRIPTION QTY UNIT PRICE AMOUNT')).toBe(/Item|step/.test(page));
  });
  expect(pages.find(page => page.includes('Total $55,000.00'))).toContain('Item 499;');
});

test('a PDF is for those who may see its record, while its link is whole and they still may', async () => {
  const { admin, dispatcher, technician } = await server.team();
  const { id: jobId, quoteId } = await quotedJob(admin);
  const { id } = await admin.post('/invoices', { jobId });
  await refusal(403, dispatcher.request('GET', `/invoices/${id}/pdf`));
  await refusal(403, technician.request('GET', `/quotes/${quoteId}/pdf`));
  await refusal(404, (await server.business()).request('GET', `/invoices/${id}/pdf`));

  const { url } = await pdfOf(dispatcher, `/quotes/${quoteId}`);
  expect((await fetch(url.replace(`quotes/${quoteId}`, `invoices/${id}`))).status).toBe(404);
  await admin.patch(`/members/${dispatcher.member.id}`, { role: 'technician' });
  expect((await fetch(url)).status).toBe(404);
});
