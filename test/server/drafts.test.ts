import { failLostReadings } from '@vanclerk/server/features/drafts/reading';
import { drafts } from '@vanclerk/server/features/drafts/model';
import { expect, test } from 'vitest';
import { EXPENSE, readDraft, startDraft, whenRead } from '../support/samples';
import { refusal, serverForFile } from '../support/serverForFile';
import { STUBBED_FIELDS } from '../support/stubReader';

const server = await serverForFile();

test('a draft is processing, then ready, and nothing is recorded until it is confirmed', async () => {
  const admin = await server.business();
  const release = server.reader.holds();

  const draft = await startDraft(admin);
  expect(draft.status).toBe('processing');
  release();

  expect(await whenRead(admin, draft.id)).toMatchObject({
    status: 'ready',
    fields: STUBBED_FIELDS,
  });
  expect((await admin.get('/expenses')).items).toEqual([]);
});

test('five simultaneous Confirms make one expense, which belongs to whoever captured it', async () => {
  const { admin, technician } = await server.team();
  const draft = await readDraft(technician);

  const answers = await Promise.all(
    [admin, admin, technician, admin, technician].map(caller =>
      caller.post('/expenses', { ...EXPENSE, draftId: draft.id }),
    ),
  );

  const { items } = await admin.get('/expenses');
  expect(items).toMatchObject([
    { createdBy: technician.member.id, attachmentId: draft.sourceAttachmentId },
  ]);
  expect(answers.map(({ id }) => id)).toEqual(Array(5).fill(items[0].id));
  expect(await admin.get(`/drafts/${draft.id}`)).toMatchObject({
    status: 'confirmed',
    targetRecordId: items[0].id,
  });
});

test('a refused Confirm leaves the draft as it was', async () => {
  const admin = await server.business();
  const { id } = await readDraft(admin);

  await refusal(
    422,
    admin.request('POST', '/expenses', { ...EXPENSE, taxMinor: 99999, draftId: id }),
  );

  expect(await admin.get(`/drafts/${id}`)).toMatchObject({ status: 'ready' });
});

test('a failed reading keeps the image, and entering it manually attaches it', async () => {
  const admin = await server.business();
  server.reader.fails(new Error('out of memory'));
  const draft = await readDraft(admin);
  expect(draft).toMatchObject({ status: 'failed', failure: 'reader_error' });

  const expense = await admin.post('/expenses', { ...EXPENSE, draftId: draft.id });

  const receipt = await admin.get(`/attachments/${expense.attachmentId}`);
  expect(receipt).toMatchObject({
    id: draft.sourceAttachmentId,
    kind: 'receipt',
    expenseId: expense.id,
  });
  expect((await fetch(receipt.url)).status).toBe(200);
});

test('a reading with a negative amount or an impossible date fails, and can be tried again', async () => {
  const admin = await server.business();
  server.reader.reads({ amountMinor: -100, date: '2026-13-45' });
  const { id, status } = await readDraft(admin);
  expect(status).toBe('failed');

  server.reader.reads();
  await admin.patch(`/drafts/${id}`, { status: 'processing' });

  expect(await whenRead(admin, id)).toMatchObject({ status: 'ready', failure: null });
});

test('a discarded draft can’t be confirmed until the discard is undone', async () => {
  const admin = await server.business();
  const { id } = await readDraft(admin);

  await admin.patch(`/drafts/${id}`, { status: 'discarded' });
  await refusal(422, admin.request('POST', '/expenses', { ...EXPENSE, draftId: id }));

  expect(await admin.patch(`/drafts/${id}`, { status: 'ready' })).toMatchObject({
    status: 'ready',
    fields: STUBBED_FIELDS,
  });
});

test('a reading that never ends fails its draft', async () => {
  const admin = await server.business();
  const release = server.reader.holds();
  const { id } = await startDraft(admin);

  server.advance({ minutes: 61 });
  await expect
    .poll(async () => {
      server.advance({ minutes: 6 });
      await failLostReadings.run(server.services, {}, { isLast: false });
      return server.services.database.findOne(drafts, { id });
    })
    .toMatchObject({ status: 'failed', failure: 'timed_out' });
  release();
});
