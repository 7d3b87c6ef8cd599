import { expect, test } from 'vitest';
import { addJob, addPipe } from '../support/jobs';
import { phoneOf } from '../support/phoneForTest';
import { anyPhoto } from '../support/samples';
import { serverForFile } from '../support/serverForFile';
import { eventually } from '../support/testServer';

const server = await serverForFile();

const OF_A_JOB = ['jobs', 'clients', 'sites', 'jobNotes', 'jobLines', 'attachments'];

const add = (app, collection, input) => app.writes.create(collection, input, { preview: input });
const change = async (app, patch) => app.writes.update('jobs', (await app.shows('jobs'))[0], patch);
const countsOn = app => Promise.all(OF_A_JOB.map(async name => (await app.shows(name)).length));
const notesOn = async caller =>
  (await caller.get('/job-notes')).items.map(({ text }) => text).sort();

/** A job with a note, a part and a photo, and the phone of a technician. */
async function start({ isAssigned = true } = {}) {
  const { admin, technician }: any = await server.team();
  const { id: jobId } = await addJob(admin, {
    assigneeIds: isAssigned ? [technician.member.id] : [],
  });
  const { id: partId } = await addPipe(admin);
  await admin.post('/job-notes', { jobId, text: 'Earlier' });
  await admin.post('/job-lines', { jobId, partId });
  await admin.upload({ kind: 'photo', jobId }, await anyPhoto());
  return { admin, technician, jobId, partId, ...(await phoneOf(server, technician)) };
}

async function refusalsOn(app) {
  await app.settle(1);
  await eventually(() => app.sync.queue.entries[0].state === 'refused');
  await app.sync.catchUp();
  return app.sync.queue.entries.map(({ title, refusal }) => [title, refusal.code]);
}

test('two people’s offline changes to one job all survive', async () => {
  const { admin, jobId, partId, phone, app } = await start();
  const office = await phoneOf(server, admin);
  phone.isOffline = office.phone.isOffline = true;
  await change(app, { status: 'in_progress' });
  await add(app, 'jobNotes', { jobId, text: 'From the van' });
  await add(app, 'jobLines', { jobId, partId, qty: 2 });
  await change(office.app, { title: 'Heater and valve', status: 'scheduled' });
  await add(office.app, 'jobNotes', { jobId, text: 'From the office' });
  await add(office.app, 'jobLines', { jobId, partId, qty: 3 });

  phone.isOffline = false;
  await app.settle();
  office.phone.isOffline = false;
  await office.app.settle();
  await app.settle();

  expect(await app.shows('jobs')).toMatchObject([
    { title: 'Heater and valve', status: 'in_progress' },
  ]);
  expect((await app.shows('jobLines')).map(({ qty }) => qty).sort()).toEqual([1, 2, 3]);
  expect(await app.shows('parts')).toMatchObject([{ stockQty: 14 }]);
  expect(await notesOn(admin)).toEqual(['Earlier', 'From the office', 'From the van']);
});

test('an old job reaches a newly assigned technician with all that belongs to it', async () => {
  const { admin, technician, jobId, phone, app } = await start({ isAssigned: false });
  expect(await countsOn(app)).toEqual([0, 0, 0, 0, 0, 0]);

  await admin.patch(`/jobs/${jobId}`, { assigneeIds: [technician.member.id] });
  await app.settle();
  phone.isOffline = true;
  phone.kill();

  expect(await countsOn(await phone.open())).toEqual([1, 1, 1, 1, 1, 1]);
});

test('a job’s new client replaces the old one on its technician’s phone', async () => {
  const { admin, jobId, app } = await start();
  const { id: clientId } = await admin.post('/clients', {
    name: 'Daniel Lee',
    sites: [{ address: '77 Quarry Lane' }],
  });
  await app.settle();

  await admin.patch(`/jobs/${jobId}`, { clientId });
  await app.settle();

  expect(await app.shows('clients')).toMatchObject([{ name: 'Daniel Lee' }]);
  expect(await app.shows('sites')).toMatchObject([{ address: '77 Quarry Lane' }]);
});

test('unassigned while offline: the job leaves, the note and photo are kept, the status is refused', async () => {
  const { admin, jobId, phone, app } = await start();
  phone.isOffline = true;
  await admin.patch(`/jobs/${jobId}`, { assigneeIds: [] });
  await change(app, { status: 'completed' });
  await add(app, 'jobNotes', { jobId, text: 'From the van' });
  const { name, bytes } = await anyPhoto();
  phone.temporaryFiles.set('shot', bytes);
  const photo: any = { kind: 'photo', jobId };
  await app.writes.create('attachments', photo, {
    preview: photo,
    files: [{ uri: 'shot', name, mime: 'image/jpeg', size: bytes.length }],
  });

  phone.isOffline = false;

  expect(await refusalsOn(app)).toEqual([['Water heater swap', 'not_found']]);
  expect(await countsOn(app)).toEqual([0, 0, 0, 0, 0, 0]);
  expect(await admin.get(`/jobs/${jobId}`)).toMatchObject({ status: 'scheduled' });
  expect(await notesOn(admin)).toEqual(['Earlier', 'From the van']);
  expect((await admin.get('/attachments')).items).toMatchObject([photo, photo]);
});

test('a job deleted while a phone edits it stays deleted; the member is told, and keeps their expense', async () => {
  const { admin, jobId, phone, app } = await start();
  phone.isOffline = true;
  await change(app, { status: 'in_progress' });
  await app.addExpense({ jobId });
  await admin.delete(`/jobs/${jobId}`);

  phone.isOffline = false;

  expect(await refusalsOn(app)).toEqual([['Water heater swap', 'not_found']]);
  expect(await countsOn(app)).toEqual([0, 0, 0, 0, 0, 0]);
  expect((await admin.get('/jobs')).items).toEqual([]);
  expect(await app.shows('expenses')).toMatchObject([{ jobId: null }]);
});

test('a whole visit made while unassigned keeps its note and expense, however many steps are refused', async () => {
  const { admin, jobId, phone, app } = await start();
  phone.isOffline = true;
  await admin.patch(`/jobs/${jobId}`, { assigneeIds: [] });
  await change(app, { status: 'en_route' });
  await change(app, { status: 'in_progress' });
  await add(app, 'jobNotes', { jobId, text: 'From the van' });
  await app.addExpense({ jobId });

  phone.isOffline = false;
  await app.settle(2);
  await app.sync.drop(app.sync.queue.entries[0]);

  expect(app.sync.queue.entries).toEqual([]);
  expect(await notesOn(admin)).toEqual(['Earlier', 'From the van']);
  expect((await admin.get('/expenses')).items).toMatchObject([{ jobId }]);
});

test('removing a line that is gone is done, and removing one that is only out of sight is refused', async () => {
  const { admin, technician, jobId, partId, phone, app } = await start();
  const gone = await technician.post('/job-lines', { jobId, partId });
  const kept = await technician.post('/job-lines', { jobId, description: 'Sealant' });
  phone.isOffline = true;
  await app.writes.remove('jobLines', gone);
  await app.writes.remove('jobLines', kept);
  await admin.delete(`/job-lines/${gone.id}`);
  await admin.patch(`/jobs/${jobId}`, { assigneeIds: [] });

  phone.isOffline = false;

  expect(await refusalsOn(app)).toEqual([['Sealant', 'not_found']]);
});
