import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { MAX_UPLOAD_BYTES } from '@vanclerk/core';
import { uploadForm } from '@vanclerk/dev/caller';
import { expect, test, vi } from 'vitest';
import { addJob } from '../support/jobs';
import { anyPhoto, EXPENSE } from '../support/samples';
import { refusal, serverForFile } from '../support/serverForFile';

const server = await serverForFile();

const send = (caller, files, headers = {}) =>
  caller.request(
    'POST',
    '/attachments',
    uploadForm({ kind: 'capture', mime: 'image/jpeg' }, files),
    headers,
  );
const foldersOf = ({ member }) =>
  readdir(path.join(server.services.settings.mediaDir, member.businessId)).catch(() => []);

test('the pages of a document are served at signed addresses that expire', async () => {
  const admin = await server.business();
  const attachment = await admin.upload({ kind: 'capture' }, await anyPhoto(), await anyPhoto());

  expect(attachment.pageUrls).toHaveLength(2);
  for (const url of [attachment.url, attachment.thumbnailUrl, ...attachment.pageUrls]) {
    const { status, headers } = await fetch(url);
    expect([status, headers.get('content-type'), headers.get('x-content-type-options')]).toEqual([
      200,
      'image/jpeg',
      'nosniff',
    ]);
  }
  expect((await fetch(attachment.url.replace('original/1', 'original/2'))).status).toBe(404);
  server.advance({ minutes: 16 });
  expect((await fetch(attachment.url)).status).toBe(404);
});

test.each([
  ['too big', async () => Buffer.alloc(MAX_UPLOAD_BYTES + 1), /larger than 15 MB/],
  ['cut short', async () => (await anyPhoto()).bytes.subarray(0, 900), /cut short/],
  [
    'an SVG named .jpg',
    async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>'),
    /neither a photo nor a PDF/,
  ],
])(
  'a file that is %s is refused with that reason, and nothing is kept',
  async (_kind, bytes, message) => {
    const admin = await server.business();

    const error = await refusal(
      422,
      send(admin, [await anyPhoto(), { name: 'page.jpg', bytes: await bytes() }]),
    );

    expect(error.fields.file).toMatch(message);
    expect(await foldersOf(admin)).toEqual([]);
  },
);

test('a repeated upload is stored once', async () => {
  const admin = await server.business();
  const photo = await anyPhoto();

  const first = await send(admin, [photo], { 'idempotency-key': 'same' });
  const second = await send(admin, [photo], { 'idempotency-key': 'same' });

  expect(second.json().id).toBe(first.json().id);
  expect(await foldersOf(admin)).toHaveLength(1);
});

test('a full media disk is a 503, which leaves the upload pending on the device', async () => {
  const admin = await server.business();
  vi.spyOn(server.services.files, 'write').mockRejectedValueOnce(
    Object.assign(new Error(), { code: 'ENOSPC' }),
  );

  expect((await refusal(503, send(admin, [await anyPhoto()]))).message).toMatch(/no room/);
  expect((await admin.get('/attachments')).items).toEqual([]);
});

test('a receipt is seen by whoever sees its expense, and goes when it is replaced', async () => {
  const { admin, dispatcher, technician } = await server.team();
  const { id: expenseId } = await technician.post('/expenses', EXPENSE);

  const first = await admin.upload({ kind: 'receipt', expenseId }, await anyPhoto());
  const second = await admin.upload({ kind: 'receipt', expenseId }, await anyPhoto());

  expect(await technician.get(`/expenses/${expenseId}`)).toMatchObject({ attachmentId: second.id });
  expect(await technician.get(`/attachments/${second.id}`)).toMatchObject({ expenseId });
  await refusal(404, dispatcher.request('GET', `/attachments/${second.id}`));
  await refusal(404, admin.request('GET', `/attachments/${first.id}`));
  await expect.poll(() => foldersOf(admin), { timeout: 10_000 }).toHaveLength(1);
});

test('a file that names only its job is that job’s photo, for the whole team, and goes with it', async () => {
  const { admin, dispatcher, technician } = await server.team();
  const { id: jobId } = await addJob(admin, { assigneeIds: [technician.member.id] });
  const { id } = await technician.upload({ mime: 'image/jpeg', jobId }, await anyPhoto());

  expect(await dispatcher.get(`/attachments/${id}`)).toMatchObject({ kind: 'photo', jobId });
  await admin.delete(`/jobs/${jobId}`);
  await refusal(404, admin.request('GET', `/attachments/${id}`));
});

test('a technician can’t take a colleague’s job photo away as a receipt or a draft', async () => {
  const { admin, technician } = await server.team();
  const { id: jobId } = await addJob(admin, { assigneeIds: [technician.member.id] });
  const { id } = await admin.upload({ kind: 'photo', jobId }, await anyPhoto());
  const draft = { sourceAttachmentId: id, docType: 'receipt' };

  await refusal(403, technician.request('POST', '/expenses', { ...EXPENSE, attachmentId: id }));
  await refusal(403, technician.request('POST', '/drafts', draft));
  expect(await admin.get(`/attachments/${id}`)).toMatchObject({ kind: 'photo', jobId });
});
