import { uploadForm } from '@vanclerk/dev/caller';
import sharp from 'sharp';
import { afterAll, expect, test } from 'vitest';
import { QUOTED } from '../../support/billing';
import { fileForm } from '../../support/imports';
import { addJob } from '../../support/jobs';
import { anyPhoto, EXPENSE } from '../../support/samples';
import { serverForFile } from '../../support/serverForFile';
import { newEmail } from '../../support/testServer';
import { REAL_ENTRY, startProcess } from './serverProcess';

const MEGABYTE = 1024 * 1024;

const server = await serverForFile();
const capped = await startProcess(server, {
  entry: REAL_ENTRY,
  environment: { PROCESS_ROLE: 'api' },
  node: [process.execPath, '--max-old-space-size=200'],
});
afterAll(() => capped.kill());

const admin = await server.business();
const caller = capped.as(admin);
const { id: jobId, clientId } = await addJob(admin);

const upload = (...pages) =>
  uploadForm(
    {},
    pages.map(bytes => ({ name: 'page.jpg', bytes })),
  );
const listOf = (length, item) => Array(length).fill(item);
const invite = () => ({ email: newEmail(), name: 'Noor', role: 'technician' });

/** A few kilobytes that would unpack to 61 megapixels. */
const vastPicture = () =>
  sharp({ create: { width: 8000, height: 7625, channels: 3, background: 'white' } })
    .jpeg({ quality: 1, optimiseCoding: false })
    .toBuffer();

async function afterADayOfMail() {
  await admin.post('/invites', invite());
  await server.services.database.query('UPDATE mail_counts SET count = 500');
  return invite();
}

// prettier-ignore
test.each([
  ['an upload of 16 MB', '/attachments', () => upload(Buffer.alloc(16 * MEGABYTE)), '15 MB'],
  ['an upload of 250 MB', '/attachments', () => upload(Buffer.alloc(250 * MEGABYTE)), '15 MB'],
  ['61 megapixels', '/attachments', async () => upload(await vastPicture()), '60 megapixels'],
  ['21 pages', '/attachments', async () => upload(...listOf(21, (await anyPhoto()).bytes)), 'at most 20'],
  ['501 lines of a quote', '/quotes', () => ({ clientId, lines: listOf(501, QUOTED) }), 'at most 500'],
  ['501 lines of an invoice', '/invoices', () => ({ jobId, lines: listOf(501, QUOTED) }), 'at most 500'],
  ['a million empty lines', '/quotes', () => ({ clientId, lines: listOf(1e6, {}) }), 'at most 500'],
  ['a million empty sites', '/jobs', () => ({ client: { name: 'A', sites: listOf(1e6, {}) } }), 'at most 500'],
  ['300,000 unknown fields', '/auth/refresh', () => ({ ...listOf(300_000, 0) }), 'can’t be set'],
  ['a note of 10,001 characters', '/job-notes', () => ({ jobId, text: 'a'.repeat(10_001) }), '10,000 characters'],
  ['a note of 3 MB', '/job-notes', () => ({ jobId, text: '\u0301\u0316'.repeat(750_000) }), '10,000 characters'],
  ['a chat message of 2,001 characters', '/chat', () => ({ text: 'a'.repeat(2001) }), '2,000 characters'],
  ['a phone number of 3 MB', '/clients', () => ({ name: 'A', phone: `1${' '.repeat(3e6)}1` }), '40 characters'],
  ['an email address of 3 MB', '/auth/code', () => ({ email: `a@${'a.'.repeat(1.5e6)}` }), '254 characters'],
  ['a request of 5 MB', '/job-notes', () => ({ jobId, text: 'a'.repeat(5 * MEGABYTE) }), '4 MB'],
  ['an amount of 10^11', '/expenses', () => ({ ...EXPENSE, amountMinor: 1e11 }), '11 digits'],
  ['50,001 rows', '/imports?kind=parts', () => fileForm(`Name;Price\n${'Pipe;1\n'.repeat(50_001)}`), '50,000'],
  ['two million rows', '/imports?kind=parts', () => fileForm(`Name;Price\n${'Pipe;1\n'.repeat(2e6)}`), '50,000'],
  ['the day’s 501st email', '/invites', afterADayOfMail, '500 emails'],
])('with a heap of 200 MB, %s is refused by its limit', async (_what, url, bodyOf, limit) => {
  const { statusCode, body } = await caller.request('POST', url, await bodyOf());

  expect([413, 422]).toContain(statusCode);
  expect(body.length).toBeLessThan(100_000);
  expect(body).toContain(limit);
  expect((await caller.request('GET', '/health')).statusCode).toBe(204);
});
