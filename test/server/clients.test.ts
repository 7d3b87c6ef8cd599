import { expect, test } from 'vitest';
import { anyPhoto, EXPENSE } from '../support/samples';
import { refusal, serverForFile } from '../support/serverForFile';

const server = await serverForFile();

const GRACE = {
  name: 'Grace Lee',
  sites: [{ address: '218 Alder Street', lat: 45.5, lng: -122.6 }],
};
const LINES = [{ description: 'Valve', qty: 2, unitPriceMinor: 5000 }];
const countOf = async (caller, path) => (await caller.get(path)).items.length;

test('a client brings its sites, and reads with them', async () => {
  const { dispatcher } = await server.team();
  const client: any = await dispatcher.post('/clients', {
    ...GRACE,
    email: ' Grace@Mail.example ',
  });
  await dispatcher.post('/sites', { clientId: client.id, address: '9 Orchard Row' });

  expect(await dispatcher.get(`/clients/${client.id}`)).toMatchObject({
    email: 'grace@mail.example',
    phone: null,
    archived: false,
    sites: [GRACE.sites[0], { address: '9 Orchard Row', lat: null }],
  });
});

test('a bad client is refused with a message for each field, and nothing is saved', async () => {
  const admin = await server.business();
  const bad = { name: ' ', email: 'grace@', phone: 'call me', sites: [{ address: '' }] };
  const { fields } = await refusal(422, admin.request('POST', '/clients', bad));
  expect(Object.keys(fields).sort()).toEqual(['email', 'name', 'phone', 'sites.0.address']);
  expect(await countOf(admin, '/clients')).toBe(0);
});

test('a site that gets a new address loses the old one’s coordinates', async () => {
  const admin = await server.business();
  const { sites }: any = await admin.post('/clients', GRACE);
  const change = patch => admin.patch(`/sites/${sites[0].id}`, patch);
  expect(await change({ access: 'Side gate' })).toMatchObject({ lat: 45.5 });
  expect(await change({ address: '9 Orchard Row' })).toMatchObject({ lat: null, lng: null });
});

test('a site can be deleted only while no work is there', async () => {
  const admin = await server.business();
  const request: any = await admin.post('/requests', { client: GRACE, description: 'Leak' });
  await refusal(422, admin.request('DELETE', `/sites/${request.siteId}`));
  await admin.delete(`/requests/${request.id}`);
  await admin.delete(`/sites/${request.siteId}`);
  expect(await countOf(admin, '/sites')).toBe(0);
});

test('deleting a client deletes their work, and keeps its expenses', async () => {
  const admin = await server.business();
  const request: any = await admin.post('/requests', { client: GRACE, description: 'Leak' });
  const quote = await admin.post('/quotes', { requestId: request.id, lines: LINES });
  const job = await admin.post('/jobs', { quoteId: quote.id });
  await admin.upload({ kind: 'photo', jobId: job.id }, await anyPhoto());
  const expense = await admin.post('/expenses', { ...EXPENSE, jobId: job.id });

  await admin.delete(`/clients/${request.clientId}`);

  for (const path of ['/clients', '/sites', '/requests', '/quotes', '/jobs', '/attachments']) {
    expect(await countOf(admin, path), path).toBe(0);
  }
  expect(await admin.get(`/expenses/${expense.id}`)).toMatchObject({ jobId: null });
});

test('a client with invoices can only be archived, and only an admin learns why', async () => {
  const { admin, dispatcher } = await server.team();
  const job: any = await admin.post('/jobs', { client: GRACE, title: 'Leak' });
  await admin.post('/invoices', { jobId: job.id, lines: LINES });
  const path = `/clients/${job.clientId}`;

  expect((await refusal(422, admin.request('DELETE', path))).message).toContain('invoices');
  expect((await refusal(422, dispatcher.request('DELETE', path))).message).not.toContain('invoice');
  expect(await dispatcher.patch(path, { archived: true })).toMatchObject({ archived: true });
  expect(await countOf(admin, '/jobs')).toBe(1);
});

test('a technician reads the clients of their own jobs, and changes none', async () => {
  const { admin, technician } = await server.team();
  const other = await admin.post('/clients', { ...GRACE, name: 'Helen Novak' });
  const { clientId, siteId }: any = await admin.post('/jobs', {
    client: GRACE,
    title: 'Leak',
    assigneeIds: [technician.member.id],
  });

  expect((await technician.get<any>('/clients')).items).toMatchObject([GRACE]);
  expect(await countOf(technician, '/sites')).toBe(1);
  await refusal(404, technician.request('GET', `/clients/${other.id}`));
  await refusal(403, technician.request('POST', '/clients', GRACE));
  await refusal(403, technician.request('POST', '/sites', { clientId, address: 'Shed' }));
  await refusal(403, technician.request('PATCH', `/clients/${clientId}`, { notes: 'x' }));
  await refusal(403, technician.request('DELETE', `/sites/${siteId}`));
  await refusal(401, server.anonymous.request('GET', '/clients'));
});
