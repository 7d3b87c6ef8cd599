import { randomUUID } from 'node:crypto';
import { LIMITS } from '@vanclerk/core';
import { jobLines } from '@vanclerk/server/features/jobs/model';
import { expect, test } from 'vitest';
import { importFile } from '../support/imports';
import { addJob, addPipe } from '../support/jobs';
import { refusal, serverForFile } from '../support/serverForFile';

const server = await serverForFile();

async function start() {
  const { admin, technician }: any = await server.team();
  const { id: jobId } = await addJob(admin, { assigneeIds: [technician.member.id] });
  const { id: partId } = await addPipe(admin);
  const stock = async () => (await admin.get(`/parts/${partId}`)).stockQty;
  return { admin, technician, jobId, partId, stock };
}

test('stock follows a line as it is added, changed and removed, and may go negative', async () => {
  const { technician, jobId, partId, stock } = await start();
  const line = await technician.post('/job-lines', { jobId, partId, qty: 0.3 });
  expect(await stock()).toBe(19.7);
  await technician.patch(`/job-lines/${line.id}`, { qty: 22 });
  expect(await stock()).toBe(-2);
  await technician.delete(`/job-lines/${line.id}`);
  expect(await stock()).toBe(20);
});

test('a line keeps the cost and price that its part had, and a technician never sees the cost', async () => {
  const { admin, technician, jobId, partId } = await start();
  expect(await technician.post('/job-lines', { jobId, partId })).not.toHaveProperty(
    'unitCostMinor',
  );
  await admin.patch(`/parts/${partId}`, { unitCostMinor: 1900, unitPriceMinor: 3000 });

  expect((await admin.get(`/jobs/${jobId}`)).partsUsed).toMatchObject([
    { description: 'Copper pipe', qty: 1, unitCostMinor: 1550, unitPriceMinor: 2400 },
  ]);
  expect((await technician.get(`/jobs/${jobId}`)).partsUsed[0]).not.toHaveProperty('unitCostMinor');
});

test('labour is priced at the business’s rate, and only the office prices or includes a line', async () => {
  const { admin, technician, jobId } = await start();
  await admin.patch(`/businesses/${admin.member.businessId}`, { labourRateMinor: 12000 });
  const labour = { jobId, kind: 'labour', qty: 1.5 };

  expect(await technician.post('/job-lines', labour)).toMatchObject({
    description: 'Labour',
    unitPriceMinor: 12000,
  });
  await refusal(403, technician.request('POST', '/job-lines', { ...labour, unitPriceMinor: 1 }));
  await refusal(403, technician.request('POST', '/job-lines', { ...labour, billing: 'included' }));
  const offices = await admin.post('/job-lines', { ...labour, unitPriceMinor: 0 });
  expect(offices.unitPriceMinor).toBe(0);
  await refusal(403, technician.request('DELETE', `/job-lines/${offices.id}`));
});

test('a line outlives its part, also one that arrives after the part was deleted', async () => {
  const { admin, technician, jobId, partId } = await start();
  const early = await technician.post('/job-lines', { jobId, partId });
  await admin.delete(`/parts/${partId}`);

  await technician.post('/job-lines', { jobId, partId, description: 'Copper pipe' });
  await technician.delete(`/job-lines/${early.id}`);

  expect((await admin.get(`/job-lines?jobId=${jobId}`)).items).toMatchObject([
    { description: 'Copper pipe', unitPriceMinor: null },
  ]);
});

test('bad lines and notes are refused beside their field', async () => {
  const { admin, jobId, partId, stock } = await start();
  const cases = [
    ['/job-lines', 'qty', { partId, qty: 0 }],
    ['/job-lines', 'qty', { partId, qty: 0.0001 }],
    ['/job-lines', 'partId', { partId: randomUUID() }],
    ['/job-lines', 'partId', { partId, kind: 'labour' }],
    ['/job-lines', 'description', {}],
    ['/job-notes', 'text', { text: '  ' }],
    ['/job-notes', 'text', { text: 'x'.repeat(LIMITS.noteLength + 1) }],
  ] as const;
  for (const [path, field, values] of cases) {
    const { fields } = await refusal(422, admin.request('POST', path, { jobId, ...values }));
    expect(Object.keys(fields)).toEqual([field]);
  }
  expect(await stock()).toBe(20);
});

test('the line after the 500th is refused', async () => {
  const { admin, jobId, partId } = await start();
  const line = await admin.post('/job-lines', { jobId, partId });
  const copies = Array.from({ length: LIMITS.lines - 2 }, () => ({
    ...line,
    id: randomUUID(),
    businessId: admin.member.businessId,
  }));
  await server.services.database.insert(jobLines, copies);

  await admin.post('/job-lines', { jobId, partId });
  expect(
    (await refusal(422, admin.request('POST', '/job-lines', { jobId, partId }))).message,
  ).toContain('500');
});

test('a note is signed, and can’t be changed or removed', async () => {
  const { admin, technician, jobId } = await start();
  const note = await technician.post('/job-notes', { jobId, text: 'Valve was seized.' });
  expect(note.createdBy).toBe(technician.member.id);
  await refusal(404, admin.request('PATCH', `/job-notes/${note.id}`, { text: 'Fine' }));
  await refusal(404, admin.request('DELETE', `/job-notes/${note.id}`));
});

test.each([
  [
    'its form',
    (admin, id) => admin.patch(`/parts/${id}`, { unitCostMinor: 300, unitPriceMinor: 500 }),
  ],
  ['an import', admin => importFile(admin, 'parts', 'Name,Cost,Price\nWasher,3.00,5.00')],
])('a part that was used unpriced is billed at the first price from %s', async (_way, price) => {
  const { admin, technician, jobId } = await start();
  const { id: partId } = await technician.post('/parts', { name: 'Washer' });
  await technician.post('/job-lines', { jobId, partId, qty: 2 });

  await price(admin, partId);
  await admin.patch(`/parts/${partId}`, { unitCostMinor: 400, unitPriceMinor: 900 });

  expect((await admin.get(`/jobs/${jobId}`)).partsUsed).toMatchObject([{ unitCostMinor: 300 }]);
  expect(await admin.post('/invoices', { jobId })).toMatchObject({ totalMinor: 1000 });
});

test('labour isn’t given away while the business has no hourly rate', async () => {
  const { admin, technician, jobId } = await start();
  await technician.post('/job-lines', { jobId, kind: 'labour', qty: 3 });

  const sending = admin.request('POST', '/invoices', { jobId, status: 'sent' });

  expect((await refusal(422, sending)).fields).toHaveProperty(['lines.0.unitPriceMinor']);
});

test('a new job may bring its parts used', async () => {
  const { admin, partId, stock } = await start();
  const line = { partId, description: 'Copper pipe', qty: 2, unitPriceMinor: 2000 };

  expect((await addJob(admin, { partsUsed: [line] })).partsUsed).toMatchObject([line]);
  expect(await stock()).toBe(18);
});
