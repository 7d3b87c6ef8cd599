import { DRAFT_DEFAULTS } from '@vanclerk/core';
import { expect, onTestFinished, test, vi } from 'vitest';
import { phoneOf } from '../support/phoneForTest';
import { anyPhoto, whenRead } from '../support/samples';
import { serverForFile } from '../support/serverForFile';

const server = await serverForFile();

test('a receipt shot offline becomes a draft 72 hours later, though its temporary file was purged', async () => {
  const admin = await server.business();
  const { phone, app } = await phoneOf(server, admin);
  const { name, bytes } = await anyPhoto();
  phone.temporaryFiles.set('file:///tmp/shot', bytes);
  phone.isOffline = true;
  const sourceAttachmentId = await app.writes.create(
    'attachments',
    { kind: 'capture' },
    {
      preview: {} as any,
      files: [{ uri: 'file:///tmp/shot', name, mime: 'image/jpeg', size: bytes.length }],
    },
  );
  const input = { sourceAttachmentId, docType: 'receipt' } as const;
  const id = await app.writes.create('drafts', input, { preview: { ...DRAFT_DEFAULTS, ...input } });

  phone.kill();
  phone.temporaryFiles.clear();
  vi.useFakeTimers({ toFake: ['Date'], shouldAdvanceTime: true, now: Date.now() + 72 * 3600_000 });
  onTestFinished(() => void vi.useRealTimers());
  phone.isOffline = false;
  const reopened = await phone.open();
  await reopened.settle();

  const asPhone = { get: path => reopened.send<any>({ path }) };
  expect(await whenRead(asPhone, id)).toMatchObject({ status: 'ready', sourceAttachmentId });
  expect((await asPhone.get(`/attachments/${sourceAttachmentId}`)).pages).toEqual([
    { width: 48, height: 64 },
  ]);
});
