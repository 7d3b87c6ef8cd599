import { LIMITS } from '@vanclerk/core';
import { exchanges } from '@vanclerk/server/features/chat/model';
import { lookUpAs } from '@vanclerk/server/features/chat/lookUp';
import { readAs } from '@vanclerk/server/records/context';
import { expect, test } from 'vitest';
import { cash } from '../support/billing';
import { applyAll, chattingTeam, OFFICE_ONLY, PRYING, say } from '../support/chat';
import { addJob, addPipe } from '../support/jobs';
import { refusal, serverForFile } from '../support/serverForFile';

const server = await serverForFile();

const LABOUR = 'add 2 hours labour to the Lee job';

const historyOf = async member => (await member.get('/chat')).items;
const linesOf = async (member, job) => (await member.get(`/jobs/${job.id}`)).partsUsed;

test('a proposal writes nothing; applied, however often, it writes once and says so', async () => {
  const { technician, job } = await chattingTeam(server);
  const { cursor } = await technician.get('/sync');
  const reply = await say(technician, LABOUR);
  expect(reply).toMatchObject({ role: 'assistant', proposedActions: [{ applied: false }] });
  expect((await technician.get(`/sync?cursor=${cursor}`)).changes).toEqual({});

  await Promise.all([applyAll(technician, reply), applyAll(technician, reply)]);
  expect(await linesOf(technician, job)).toMatchObject([{ kind: 'labour', qty: 2 }]);
  expect(await historyOf(technician)).toMatchObject([
    { id: reply.id, proposedActions: [{ applied: true }] },
    { role: 'user', text: LABOUR },
  ]);
});

test('an addition is out of date once its job or invoice changes, but not through the member’s own cards', async () => {
  const { admin, technician, job, invoice } = await chattingTeam(server);
  const closedAs = async ({ id }) => (await admin.post(`/chat/${id}/check`)).closedAs;
  const [first, second] = [await say(admin, LABOUR), await say(admin, LABOUR)];
  const payment = await say(admin, 'haddad paid 60 in cash');
  await applyAll(admin, first);
  expect(await closedAs(second)).toBeNull();
  await technician.post('/job-lines', { jobId: job.id, kind: 'labour', qty: 2 });
  expect(await closedAs(second)).toBe('outdated');

  expect(await closedAs(payment)).toBeNull();
  await admin.post('/payments', cash(invoice, 6000));
  expect(await closedAs(payment)).toBe('outdated');
});

test('examples name the member’s own records, or the job on screen', async () => {
  const { admin, technician, job } = await chattingTeam(server);
  const examplesOf = async (member, query = '') =>
    (await member.get(`/chat/examples${query}`)).examples;
  const { name } = await addPipe(admin);
  expect(await examplesOf(admin)).toContain('Omar Haddad paid in full by transfer');
  expect(await examplesOf(technician)).toEqual(
    expect.arrayContaining(['Add 2 hours labour for Grace Lee', `How many ${name} are in stock?`]),
  );
  expect(await examplesOf(technician, `?jobId=${job.id}`)).toContain('This job is done');
});

test('a new caller’s client and request are accepted by their routes', async () => {
  const { admin } = await chattingTeam(server);
  const reply = await say(admin, 'Nadia Voss called, 503 555 0199, tap drips at 14 Birch Lane');
  const [client, request] = (await applyAll(admin, reply)).map(answer => answer.json());
  expect(client.name).toBe('Nadia Voss');
  expect(request).toMatchObject({ clientId: client.id, description: 'Tap drips' });
});

test('a message that is sent again with its key gets the same reply', async () => {
  const { admin } = await chattingTeam(server);
  const send = () => admin.request('POST', '/chat', { text: LABOUR }, { 'idempotency-key': 'one' });
  const [first, meanwhile] = await Promise.all([send(), send()]);
  expect(meanwhile.json()).toEqual(first.json());
  expect((await send()).json()).toEqual(first.json());
  expect(await historyOf(admin)).toHaveLength(2);
});

test('a chat is its member’s alone, to read, dismiss and clear', async () => {
  const { admin, technician } = await chattingTeam(server);
  const { id } = await say(technician, LABOUR);
  for (const other of [admin, await server.business()]) {
    expect(await historyOf(other)).toEqual([]);
    await refusal(404, other.request('POST', `/chat/${id}/check`));
    await refusal(404, other.request('PATCH', `/chat/${id}`, { closedAs: 'dismissed' }));
    await other.delete('/chat');
  }
  await technician.patch(`/chat/${id}`, { closedAs: 'dismissed' });
  expect((await historyOf(technician))[0].closedAs).toBe('dismissed');
  await technician.delete('/chat');
  expect(await historyOf(technician)).toEqual([]);
});

test('a deleted account takes its chat with it', async () => {
  const { technician } = await chattingTeam(server);
  await say(technician, LABOUR);
  await technician.delete('/account');
  expect(await server.services.database.count(exchanges, { memberId: technician.member.id })).toBe(
    0,
  );
});

test('bad messages are refused, and not kept', async () => {
  const { technician, otherJob } = await chattingTeam(server);
  const fieldsFor = async body =>
    (await refusal(422, technician.request('POST', '/chat', body))).fields;
  await refusal(401, server.anonymous.request('POST', '/chat', { text: LABOUR }));
  expect(await fieldsFor({ text: '  ' })).toHaveProperty('text');
  expect((await fieldsFor({ text: 'a'.repeat(LIMITS.chatLength + 1) })).text).toMatch(/2.?000/);
  expect(await fieldsFor({ text: 'mark this job done', jobId: otherJob.id })).toHaveProperty(
    'jobId',
  );
  await refusal(422, technician.request('GET', `/chat/examples?jobId=${otherJob.id}`));
  expect(await historyOf(technician)).toEqual([]);
});

test('a long history comes in pages, newest first', async () => {
  const admin: any = await server.business();
  const texts = Array.from({ length: 27 }, (_, index) => `hello ${index}`);
  for (const text of texts) {
    await say(admin, text);
  }
  const first = await admin.get('/chat');
  const second = await admin.get(`/chat?cursor=${first.nextCursor}`);
  const own = [...first.items, ...second.items].filter(({ role }) => role === 'user');
  expect(own.map(({ text }) => text)).toEqual(texts.toReversed());
  expect(second.nextCursor).toBeNull();
});

test('each message sees the records as they are now, and a tapped choice answers a question', async () => {
  const { admin } = await chattingTeam(server);
  expect((await say(admin, LABOUR)).proposedActions).toHaveLength(1);
  const second = await addJob(admin, { title: 'New thermostat', client: { name: 'Daniel Lee' } });
  await admin.delete('/chat');

  const question = await say(admin, LABOUR);
  expect(question.proposedActions).toEqual([]);
  const { label, value } = question.choices.find(choice => choice.label.includes('Daniel'));
  const reply = await say(admin, label, { choice: value });
  expect(reply.proposedActions).toMatchObject([{ patch: { jobId: second.id, qty: 2 } }]);
  expect((await historyOf(admin))[2].chosen).toBe(value);
});

test('a technician is told nothing of invoices or of other people’s jobs', async () => {
  const { admin, technician, otherJob, invoice } = await chattingTeam(server);
  const toldTo = async member => {
    const replies = [await member.get('/chat/examples')];
    for (const text of PRYING) {
      replies.push(await say(member, text));
    }
    return JSON.stringify(replies);
  };
  expect(await toldTo(admin)).toMatch(OFFICE_ONLY);
  const told = await toldTo(technician);
  expect(told).toMatch(/Lee/);
  expect(told).not.toMatch(OFFICE_ONLY);
  expect(told).not.toMatch(new RegExp(`${otherJob.id}|${otherJob.clientId}|${invoice.id}`));
});

test('colleagues who share what they see keep to their own fields, and miss no change', async () => {
  const { admin, dispatcher, technician, job } = await chattingTeam(server);
  const colleague = await server.join(admin, 'technician', 'Tess Okafor');
  const pipe = await addPipe(admin);
  const told = async (member, text) => (await say(member, text)).text;
  const [COST, WHEN] = ['what does copper pipe cost?', 'when is the lee job?'];
  for (const member of [admin, dispatcher, technician, colleague]) {
    await told(member, COST);
  }

  await admin.patch(`/parts/${pipe.id}`, { unitCostMinor: 777, unitPriceMinor: 3100 });
  await admin.patch(`/jobs/${job.id}`, { title: 'Cylinder swap' });
  for (const member of [admin, dispatcher]) {
    expect(await told(member, COST)).toMatch(/31\.00.*7\.77/);
    expect(await told(member, WHEN)).toMatch(/Cylinder/);
  }
  for (const member of [technician, colleague]) {
    expect(await told(member, COST)).toMatch(/31\.00 before tax$/);
  }
  expect(await told(technician, WHEN)).toMatch(/Cylinder/);
  expect(await told(colleague, WHEN)).not.toMatch(/Cylinder|J-0001/);

  // Only the admin's message sees this client come, and only the dispatcher's sees her go.
  const client = await admin.post('/clients', { name: 'Nora Brandt', phone: '(503) 555-0190' });
  expect(await told(admin, 'what is the number of brandt?')).toMatch(/0190/);
  await admin.delete(`/clients/${client.id}`);
  expect(await told(dispatcher, 'what is the number of brandt?')).not.toMatch(/0190/);
});

test('a job that is taken from a technician leaves their history and their assistant', async () => {
  const { admin, technician, job } = await chattingTeam(server);
  await say(technician, 'spent 64.20 on diesel at Rivoil yesterday');
  const { id } = await say(technician, LABOUR);
  await admin.patch(`/jobs/${job.id}`, { assigneeIds: [] });

  expect(await historyOf(technician)).toMatchObject([
    {},
    { text: expect.stringMatching(/diesel/) },
  ]);
  await refusal(404, technician.request('POST', `/chat/${id}/check`));
  for (const text of ['mark it complete', LABOUR]) {
    const reply = await say(technician, text);
    expect(reply.proposedActions).toEqual([]);
    expect(JSON.stringify(reply)).not.toMatch(/Grace|Water heater/);
  }
});

test('questions back, refusals and answers about a job leave the history with it', async () => {
  const { admin, technician, job } = await chattingTeam(server);
  const assign = assigneeIds => admin.patch(`/jobs/${job.id}`, { assigneeIds });
  for (const text of [
    'add labour to lee',
    'add a note to the lee job',
    'log a request for lee',
    'cancel the lee job',
    'what is the address of lee?',
    'what is the phone number of lee?',
    'what’s on today?',
    'help',
  ]) {
    await assign([technician.member.id]);
    await say(technician, text);
    await assign([]);
    expect
      .soft(JSON.stringify(await historyOf(technician)))
      .not.toMatch(/Grace|Water heater|J-0001|Alder|555-0148/);
    await technician.delete('/chat');
  }
});

test('what was said under another role doesn’t come back', async () => {
  const { admin } = await chattingTeam(server);
  const partner: any = await server.join(admin, 'admin', 'Tess Okafor');
  expect(JSON.stringify(await say(partner, 'who owes us money?'))).toMatch(/437\.00/);
  await admin.patch(`/members/${partner.member.id}`, { role: 'dispatcher' });
  expect(await historyOf(partner)).toEqual([]);
  expect(JSON.stringify(await say(partner, 'who owes us money?'))).not.toMatch(/437\.00|INV-/);
});

test('spending adds up what the member may see, less refunds', async () => {
  const { admin, technician, job } = await chattingTeam(server);
  const spend = (member, amountMinor, values = {}) =>
    member.post('/expenses', {
      vendor: 'Müller Bau',
      date: '2026-10-15',
      category: 'materials',
      amountMinor,
      ...values,
    });
  await spend(admin, 10000, { splits: [{ jobId: job.id, amountMinor: 3000, billing: 'cost' }] });
  await spend(admin, 1500, { isRefund: true, date: '2026-10-16', category: 'tools' });
  await spend(technician, 700);
  await spend(technician, 6420, { vendor: 'Rivoil', category: 'fuel', date: '2026-11-01' });
  const [office, van] = await Promise.all(
    [admin, technician].map(async ({ member }) => lookUpAs(await readAs(server.services, member))),
  );

  expect(await office.spending({})).toEqual({ count: 4, totalMinor: 15620 });
  expect(await office.spending({ vendor: 'muller' })).toEqual({ count: 3, totalMinor: 9200 });
  expect(await office.spending({ jobId: job.id })).toEqual({ count: 1, totalMinor: 3000 });
  expect(await office.spending({ to: '2026-10-31', memberId: technician.member.id })).toEqual({
    count: 1,
    totalMinor: 700,
  });
  expect(await van.spending({})).toEqual({ count: 2, totalMinor: 7120 });
  expect(await van.spending({ memberId: admin.member.id })).toEqual({ count: 0, totalMinor: 0 });
  expect(await office.vendors()).toContainEqual({ vendor: 'Müller Bau', category: 'tools' });
  expect(await van.vendors()).toContainEqual({ vendor: 'Müller Bau', category: 'materials' });
});

test('“it” is the record just discussed, but not after a long pause', async () => {
  const { admin, job } = await chattingTeam(server);
  await addJob(admin, { title: 'Leaking tap', client: { name: 'Nora Brandt' } });
  await say(admin, LABOUR);
  expect((await say(admin, 'mark it complete')).proposedActions).toMatchObject([
    { recordId: job.id },
  ]);
  server.advance({ minutes: 31 });
  expect((await say(admin, 'mark it complete')).proposedActions).toEqual([]);
});
