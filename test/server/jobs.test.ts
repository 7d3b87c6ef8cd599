import { shift } from '@vanclerk/core';
import { describe, expect, test } from 'vitest';
import { addJob, addPipe, today } from '../support/jobs';
import { anyPhoto, EXPENSE, readDraft } from '../support/samples';
import { refusal, serverForFile } from '../support/serverForFile';

const server = await serverForFile();

const PLACE = { client: { name: 'Grace Lee' }, site: { address: '218 Alder Street' } };
const LINES = [{ description: 'Heater', qty: 2, unitPriceMinor: 5000 }];

const itemsOf = async (caller, path) => (await caller.get(path)).items;
const patching = (caller, job, patch) => caller.request('PATCH', `/jobs/${job.id}`, patch);

describe('making a job', () => {
  test('it is numbered, scheduled by its times, and assigned to someone who works alone', async () => {
    const admin = await server.business();
    expect(await addJob(admin)).toMatchObject({
      number: 'J-0001',
      status: 'scheduled',
      assigneeIds: [admin.member.id],
      partsUsed: [],
    });

    await server.join(admin, 'technician');
    expect(await addJob(admin, { start: null, end: null })).toMatchObject({
      number: 'J-0002',
      status: 'unscheduled',
      assigneeIds: [],
    });
  });

  test('bad input is refused beside its field, and nothing is saved', async () => {
    const admin = await server.business();
    const stranger = await server.business();
    const cases = [
      ['end', today('10:00', '10:00')],
      ['end', { start: today('10:00', '11:00').start }],
      ['start', { status: 'scheduled' }],
      ['start', { start: '2027-02-30T10:00:00Z' }],
      ['title', { title: undefined }],
      ['clientId', { client: undefined }],
      ['assigneeIds', { assigneeIds: [stranger.member.id] }],
      ['siteId', { site: undefined, siteId: (await addJob(stranger)).siteId }],
    ] as const;
    for (const [field, values] of cases) {
      const { fields } = await refusal(
        422,
        admin.request('POST', '/jobs', { ...PLACE, title: 'Leak', ...values }),
      );
      expect(Object.keys(fields)).toEqual([field]);
    }
    expect(await itemsOf(admin, '/clients')).toEqual([]);
    expect((await addJob(admin)).number).toBe('J-0001');
  });

  test('converting a quote twice, at once, makes one job', async () => {
    const { admin, dispatcher } = await server.team();
    const request: any = await admin.post('/requests', {
      ...PLACE,
      description: 'Heater leaking\nSince Monday.',
      orderReference: 'PO 7',
    });
    const quote = await admin.post('/quotes', { requestId: request.id, lines: LINES });

    const [job, again] = await Promise.all(
      [admin, dispatcher].map(caller => caller.post('/jobs', { quoteId: quote.id })),
    );

    expect(job).toMatchObject({
      title: 'Heater leaking',
      siteId: request.siteId,
      requestId: request.id,
      orderReference: 'PO 7',
    });
    expect(again.id).toBe(job.id);
    expect((await admin.post('/jobs', { requestId: request.id })).id).toBe(job.id);
    expect(await admin.get(`/quotes/${quote.id}`)).toMatchObject({ status: 'accepted' });
    expect(await admin.get(`/requests/${request.id}`)).toMatchObject({ status: 'converted' });

    await admin.patch(`/jobs/${job.id}`, { status: 'cancelled' });
    expect((await admin.post('/jobs', { quoteId: quote.id })).id).not.toBe(job.id);
  });

  test('an accepted quote joins its request’s open job, and after a finished visit gets its own', async () => {
    const admin = await server.business();
    for (const [status, joins] of [
      ['scheduled', true],
      ['completed', false],
    ]) {
      const { id: requestId } = await admin.post('/requests', { ...PLACE, description: 'Leak' });
      const job = await admin.post('/jobs', { requestId, status, ...today('08:00', '09:00') });
      const { id: quoteId } = await admin.post('/quotes', { requestId, lines: LINES });
      await admin.patch(`/quotes/${quoteId}`, { status: 'accepted' });

      expect(await admin.get(`/jobs/${job.id}`)).toMatchObject({ quoteId: joins ? quoteId : null });
      expect((await admin.post('/jobs', { quoteId })).id === job.id).toBe(joins);
    }
  });

  test('a second conversion fills in what the job never had, and the rest becomes a note', async () => {
    const { admin, technician } = await server.team();
    const { id: requestId } = await admin.post('/requests', { ...PLACE, description: 'Leak' });
    const { id } = await admin.post('/jobs', { requestId });
    const booking = { ...today('11:00', '13:00'), assigneeIds: [technician.member.id] };
    const convert = more => admin.post('/jobs', { requestId, title: 'Leak', ...booking, ...more });
    expect(await convert({})).toMatchObject({ id, status: 'scheduled', ...booking });

    const later = { title: 'Burst pipe', start: null, end: null, assigneeIds: [] };
    await admin.patch(`/jobs/${id}`, later);
    expect(await convert({ id })).toMatchObject(later);
    expect(await itemsOf(admin, '/job-notes')).toEqual([]);

    expect(await convert({ notes: 'Ring first.' })).toMatchObject({ id, ...later, notes: 'Leak' });
    expect(await itemsOf(admin, '/job-notes')).toMatchObject([
      { jobId: id, text: expect.stringMatching(/:\n.*11:00.*1:00.*\nMarco Ruiz\nRing first\.$/) },
    ]);
  });

  test('a declined quote makes no job', async () => {
    const admin = await server.business();
    const quote = await admin.post('/quotes', { ...PLACE, lines: LINES, status: 'declined' });
    const { fields } = await refusal(422, admin.request('POST', '/jobs', { quoteId: quote.id }));
    expect(fields).toHaveProperty('quoteId');
  });

  test('a work order stays with its job, also by way of a technician’s request', async () => {
    const { admin, dispatcher, technician } = await server.team();
    const own = await readDraft(dispatcher, { docType: 'work_order' });
    const job = await addJob(dispatcher, { draftId: own.id });
    expect((await addJob(admin, { draftId: own.id })).id).toBe(job.id);
    expect(await itemsOf(admin, '/clients')).toHaveLength(1);
    expect(await admin.get(`/attachments/${own.sourceAttachmentId}`)).toMatchObject({
      kind: 'document',
      jobId: job.id,
    });

    const handedIn = await readDraft(technician, { docType: 'work_order' });
    const request = await technician.post('/requests', {
      ...PLACE,
      description: 'No heat',
      draftId: handedIn.id,
    });
    const { id: jobId } = await dispatcher.post('/jobs', { requestId: request.id });
    expect(await dispatcher.get(`/attachments/${handedIn.sourceAttachmentId}`)).toMatchObject({
      kind: 'document',
      jobId,
    });
  });
});

describe('who may do what', () => {
  test('a technician sees only their jobs, and only moves them forward', async () => {
    const { admin, technician } = await server.team();
    const own = await addJob(admin, { assigneeIds: [technician.member.id] });
    const other = await addJob(admin);

    const [seen, ...more] = await itemsOf(technician, '/jobs');
    expect([seen.id, more]).toEqual([own.id, []]);
    expect(seen).not.toHaveProperty('isInvoiced');
    await refusal(401, server.anonymous.request('GET', '/jobs'));
    await refusal(404, patching(technician, other, { status: 'en_route' }));
    await refusal(
      422,
      technician.request('POST', '/job-notes', { jobId: other.id, text: 'Hello' }),
    );
    await refusal(
      422,
      technician.request('POST', '/job-lines', { jobId: other.id, kind: 'labour' }),
    );
    await refusal(403, technician.request('POST', '/jobs', { ...PLACE, title: 'Mine' }));
    await refusal(403, technician.request('DELETE', `/jobs/${own.id}`));
    for (const patch of [
      { title: 'Mine' },
      { assigneeIds: [] },
      { site: PLACE.site },
      { status: 'cancelled' },
    ]) {
      await refusal(403, patching(technician, own, patch));
    }

    expect(await technician.patch(`/jobs/${own.id}`, { status: 'in_progress' })).toMatchObject({
      status: 'in_progress',
    });
    await refusal(422, patching(technician, own, { status: 'en_route' }));
  });

  test('only an admin reopens a completed job', async () => {
    const { admin, dispatcher } = await server.team();
    const job = await addJob(admin, { status: 'completed' });
    await refusal(403, patching(dispatcher, job, { status: 'in_progress' }));
    expect(await admin.patch(`/jobs/${job.id}`, { status: 'in_progress' })).toMatchObject({
      status: 'in_progress',
      completedAt: null,
    });
  });

  test('an invoiced job can’t be cancelled, moved or deleted, and a dispatcher isn’t told of the invoice', async () => {
    const { admin, dispatcher } = await server.team();
    const job = await addJob(admin, { status: 'completed' });
    await admin.post('/invoices', { jobId: job.id, lines: LINES });

    expect((await refusal(422, patching(admin, job, { status: 'cancelled' }))).message).toMatch(
      /invoice/,
    );
    await refusal(422, patching(admin, job, PLACE));
    expect(
      (await refusal(422, dispatcher.request('DELETE', `/jobs/${job.id}`))).message,
    ).not.toMatch(/invoice/i);
  });
});

test('deleting a job takes its files, returns its parts, and leaves its expenses and other jobs’ shares', async () => {
  const admin = await server.business();
  const request = await admin.post('/requests', { ...PLACE, description: 'Leak' });
  const { id: jobId } = await admin.post('/jobs', { requestId: request.id });
  const other = await addJob(admin);
  const pipe = await addPipe(admin);
  await admin.post('/job-lines', { jobId, partId: pipe.id, qty: 3 });
  await admin.post('/job-notes', { jobId, text: 'Done' });
  await admin.upload({ kind: 'photo', jobId }, await anyPhoto());
  const receipt = await admin.upload({ kind: 'receipt', jobId }, await anyPhoto());
  const unreviewed = await admin.upload({ kind: 'capture', jobId }, await anyPhoto());
  const whole = await admin.post('/expenses', {
    ...EXPENSE,
    jobId,
    billing: 'billable',
    attachmentId: receipt.id,
  });
  const split = await admin.post('/expenses', {
    ...EXPENSE,
    amountMinor: 10000,
    jobId: other.id,
    billing: 'billable',
    splits: [{ jobId, amountMinor: 3000 }],
  });

  await admin.delete(`/jobs/${jobId}`);

  expect((await itemsOf(admin, '/attachments')).map(({ id }) => id).sort()).toEqual(
    [receipt.id, unreviewed.id].sort(),
  );
  expect(await itemsOf(admin, '/job-notes')).toEqual([]);
  expect(await admin.get(`/parts/${pipe.id}`)).toMatchObject({ stockQty: 20 });
  expect(await admin.get(`/requests/${request.id}`)).toMatchObject({ status: 'new' });
  expect(await admin.get(`/expenses/${whole.id}`)).toMatchObject({
    jobId: null,
    billing: 'cost',
    attachmentId: receipt.id,
  });
  expect(await admin.get(`/expenses/${split.id}`)).toMatchObject({
    amountMinor: 10000,
    jobId: null,
    splits: [{ jobId: other.id, amountMinor: 7000, billing: 'billable' }],
  });
});

test('work done offline keeps its time, unless the device’s clock is ahead', async () => {
  const { admin, technician } = await server.team();
  const { id: jobId } = await addJob(admin, { assigneeIds: [technician.member.id] });
  const [friday, nextYear] = [-3, 365].map(days => shift(new Date(), days, 'day'));
  const note = createdAt => technician.post('/job-notes', { jobId, text: 'Done', createdAt });
  const complete = completedAt =>
    technician.patch(`/jobs/${jobId}`, { status: 'completed', completedAt });

  expect(await note(friday)).toMatchObject({ createdAt: friday });
  expect((await note(nextYear)).createdAt < nextYear).toBe(true);
  expect(await technician.upload({ jobId, createdAt: friday }, await anyPhoto())).toMatchObject({
    createdAt: friday,
  });
  await refusal(422, patching(technician, { id: jobId }, { completedAt: friday }));
  expect(await complete(friday)).toMatchObject({ completedAt: friday });
  expect(await complete(nextYear)).toMatchObject({ completedAt: friday });
});
