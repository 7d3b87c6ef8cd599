import { expect, onTestFinished, test, vi } from 'vitest';
import { phoneOf } from '../support/phoneForTest';
import { anyPhoto, readDraft } from '../support/samples';
import { serverForFile } from '../support/serverForFile';
import { eventually } from '../support/testServer';

const server = await serverForFile();

async function startOffline() {
  const admin = await server.business();
  const { phone, app } = await phoneOf(server, admin);
  phone.isOffline = true;

  async function shoot(content = undefined, input: any = { kind: 'capture' }) {
    const bytes = content ?? (await anyPhoto()).bytes;
    phone.temporaryFiles.set('shot', bytes);
    const files = [{ uri: 'shot', name: 'photo.jpg', mime: 'image/jpeg', size: bytes.length }];
    return app.writes.create('attachments', input, {
      preview: { ...input, uploadState: 'pending' },
      files,
    });
  }
  const stateOf = async id =>
    (await app.shows('attachments')).find(one => one.id === id).uploadState;
  return { admin, phone, app, shoot, stateOf };
}

test('fault 19: a pending photo outlives a purge of temporary files, and an SVG sent as .jpg is refused', async () => {
  const { phone, app, shoot, stateOf } = await startOffline();
  const svg = await shoot(Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>'));
  const photo = await shoot();

  phone.temporaryFiles.clear();
  phone.isOffline = false;
  await app.settle(1);

  expect([await stateOf(svg), await stateOf(photo)]).toEqual(['failed', 'uploaded']);
});

test('fault 22: while the media disk is full an upload stays pending, and other writes go through', async () => {
  const { phone, app, shoot, stateOf } = await startOffline();
  const full = Object.assign(new Error(), { code: 'ENOSPC' });
  const write = vi.spyOn(server.services.files, 'write').mockRejectedValue(full);
  const photo = await shoot();
  await app.addExpense();

  phone.isOffline = false;
  await app.settle(1);
  await eventually(() => write.mock.calls.length > 6);
  expect(await stateOf(photo)).toBe('pending');

  write.mockRestore();
  await app.settle();
  expect(await stateOf(photo)).toBe('uploaded');
});

test('a photo that has gone from the device says so, and holds no later one up', async () => {
  const { admin, phone, app, shoot, stateOf } = await startOffline();
  const gone = await shoot();
  phone.storage.area(`unsent-${admin.member.id}`).clear();
  const photo = await shoot();

  phone.isOffline = false;
  await app.settle(1);

  await eventually(async () => (await stateOf(gone)) === 'failed');
  expect(app.sync.queue.entries[0].refusal.message).toMatch(/no longer on the device/);
  expect(await stateOf(photo)).toBe('uploaded');
});

test('a receipt shot offline becomes a draft, though the app is killed and opened 72 hours later', async () => {
  const { phone, app, shoot } = await startOffline();
  const input: any = { sourceAttachmentId: await shoot(), docType: 'receipt' };
  await app.writes.create('drafts', input, { preview: input });
  phone.kill();

  phone.temporaryFiles.clear();
  vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + 72 * 3_600_000, shouldAdvanceTime: true });
  onTestFinished(() => void vi.useRealTimers());
  phone.isOffline = false;
  const reopened = await phone.open();

  await eventually(async () => {
    await reopened.settle();
    return (await reopened.shows('drafts'))[0].status !== 'processing';
  });
  expect(await reopened.shows('drafts')).toMatchObject([{ ...input, status: 'ready' }]);
});

test('a receipt goes out by itself once its expense has turned out to be a colleague’s', async () => {
  const { admin, phone, app, shoot } = await startOffline();
  const { id: draftId, fields } = await readDraft(admin);
  const receipt = await shoot(undefined, { expenseId: await app.addExpense({ draftId }) });
  const theirs = { draftId, vendor: 'Theirs', date: fields.date, amountMinor: 1 };
  const { id } = await admin.post('/expenses', theirs);

  phone.isOffline = false;
  await eventually(() => app.sync.queue.entries.length === 0);

  expect(await admin.get(`/expenses/${id}`)).toMatchObject({ attachmentId: receipt });
});
