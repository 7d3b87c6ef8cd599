import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { EXPENSE } from '../support/samples';
import { refusal, serverForFile } from '../support/serverForFile';

const server = await serverForFile();

test('a repeated key writes once, and answers with the record as it is now', async () => {
  const admin = await server.business();
  const headers = { 'idempotency-key': randomUUID() };
  const send = async () => (await admin.request('POST', '/expenses', EXPENSE, headers)).json();

  const [first, second] = await Promise.all([send(), send()]);
  await admin.patch(`/expenses/${first.id}`, { vendor: 'Renamed' });

  expect(second.id).toBe(first.id);
  expect(await send()).toMatchObject({ id: first.id, vendor: 'Renamed' });
  expect((await admin.get('/expenses')).items).toHaveLength(1);
  await refusal(422, admin.request('DELETE', `/expenses/${first.id}`, undefined, headers));
});

test('a refusal names each bad field, and nothing is saved', async () => {
  const admin = await server.business();
  const body = { vendor: ' ', date: '2026-02-30', amountMinor: -5, createdBy: admin.member.id };

  expect((await refusal(422, admin.request('POST', '/expenses', body))).fields).toEqual({
    vendor: 'Fill this in.',
    date: 'That date doesn’t exist.',
    amountMinor: 'Enter more than zero.',
    createdBy: 'This field can’t be set.',
  });
  expect((await admin.get('/expenses')).items).toEqual([]);
});

test('a field that the role may not set is refused, and one that it may not see is absent', async () => {
  const { admin, technician } = await server.team();
  await refusal(403, technician.request('POST', '/expenses', { ...EXPENSE, markup: 0.5 }));

  const { id } = await technician.post('/expenses', EXPENSE);
  await admin.patch(`/expenses/${id}`, { markup: 0.2 });

  expect(await admin.get(`/expenses/${id}`)).toMatchObject({ markup: 0.2 });
  expect(await technician.get(`/expenses/${id}`)).not.toHaveProperty('markup');
});

test('a colleague’s or another business’s record is not found', async () => {
  const { admin, technician } = await server.team();
  const { id } = await admin.post('/expenses', EXPENSE);

  for (const caller of [technician, await server.business()]) {
    await refusal(404, caller.request('GET', `/expenses/${id}`));
    await refusal(404, caller.request('PATCH', `/expenses/${id}`, { vendor: 'Mine' }));
    await refusal(404, caller.request('DELETE', `/expenses/${id}`));
    await refusal(422, caller.request('POST', '/expenses', { ...EXPENSE, id }));
  }
  expect(await admin.get(`/expenses/${id}`)).toMatchObject(EXPENSE);
});

test('a write that carries what was shown doesn’t overwrite a change made meanwhile', async () => {
  const admin = await server.business();
  const path = `/expenses/${(await admin.post('/expenses', EXPENSE)).id}`;
  const shown = { vendor: EXPENSE.vendor };

  await admin.patch(path, { vendor: 'First', shown });
  await refusal(409, admin.request('PATCH', path, { vendor: 'Second', shown }));

  expect(await admin.patch(path, {})).toMatchObject({ vendor: 'First' });
});

test('text stays text, whatever it holds', async () => {
  const admin = await server.business();
  const notes = `'); DROP TABLE expenses; -- $1 :memberId \\ "x" 🧾`;

  const { id } = await admin.post('/expenses', { ...EXPENSE, notes: `${notes}\0\ud800` });

  expect(await admin.patch(`/expenses/${id}`, { vendor: notes })).toMatchObject({
    notes,
    vendor: notes,
  });
});

test('a list comes in pages that miss and repeat nothing', async () => {
  const admin = await server.business();
  const made = await Promise.all(
    Array.from({ length: 130 }, () => admin.post('/expenses', EXPENSE)),
  );

  const first = await admin.get('/expenses?cursor=');
  const second = await admin.get(`/expenses?cursor=${first.nextCursor}`);

  const idsOf = records => records.map(({ id }) => id).sort();
  expect(second.nextCursor).toBeNull();
  expect(idsOf([...first.items, ...second.items])).toEqual(idsOf(made));
  await refusal(422, admin.request('GET', '/expenses?cursor=nonsense'));
});
