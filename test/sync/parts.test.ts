import { PART_DEFAULTS } from '@vanclerk/core';
import { expect, test } from 'vitest';
import { phoneOf } from '../support/phoneForTest';
import { serverForFile } from '../support/serverForFile';

const server = await serverForFile();

test('two offline phones add one barcode and use it: one part, and both jobs keep their lines', async () => {
  const admin = await server.business();
  const visits = [];
  for (const barcode of ['050000463916', '0050000463916']) {
    const technician = await server.join(admin, 'technician');
    const job = await admin.post('/jobs', {
      title: 'Leak',
      client: { name: 'Grace Lee' },
      site: { address: '218 Alder Street' },
      assigneeIds: [technician.member.id],
    });
    const { phone, app } = await phoneOf(server, technician);
    phone.isOffline = true;
    const part = { name: `Tape ${barcode.length}`, barcode };
    const partId = await app.writes.create('parts', part, {
      preview: { ...PART_DEFAULTS, ...part },
    });
    const line = { jobId: job.id, partId, description: part.name, qty: 2 };
    await app.writes.create('jobLines', line, { preview: line });
    visits.push({ job, phone, app });
  }

  visits.forEach(({ phone }) => (phone.isOffline = false));
  await Promise.all(visits.map(({ app }) => app.settle()));

  const { items: parts } = await admin.get('/parts');
  expect(parts).toHaveLength(1);
  for (const { job, app } of visits) {
    const used = [{ partId: parts[0].id, qty: 2 }];
    expect((await admin.get(`/jobs/${job.id}`)).partsUsed).toMatchObject(used);
    expect(await app.shows('jobLines')).toMatchObject(used);
    expect(await app.shows('parts')).toMatchObject([{ id: parts[0].id }]);
  }
});
