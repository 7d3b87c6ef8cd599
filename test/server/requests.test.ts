import { describe, expect, test } from 'vitest';
import { readDraft } from '../support/samples';
import { refusal, serverForFile } from '../support/serverForFile';

const server = await serverForFile();

const CALL = {
  client: { name: 'Grace Lee' },
  site: { address: '218 Alder Street' },
  description: 'Heater leaking',
};
const refusedFields = async answer => Object.keys((await refusal(422, answer)).fields);

test('a request needs a siteId only where the client has several sites', async () => {
  const admin = await server.business();
  const { clientId, siteId }: any = await admin.post('/requests', CALL);
  const again = { clientId, description: 'Again' };
  expect(await admin.post('/requests', again)).toMatchObject({ siteId, status: 'new' });

  await admin.post('/requests', { ...again, site: { address: '9 Orchard Row' } });
  expect(await refusedFields(admin.request('POST', '/requests', again))).toEqual(['siteId']);
});

test('a refused request leaves no new client behind', async () => {
  const admin = await server.business();
  const { siteId }: any = await admin.post('/requests', CALL);
  const elsewhere = { client: { name: 'Helen Novak' }, siteId, description: 'Drain' };

  expect(await refusedFields(admin.request('POST', '/requests', elsewhere))).toEqual(['siteId']);
  expect((await admin.get<any>('/clients')).items).toHaveLength(1);
});

test('a request follows its quote and job by itself, and back when they are deleted', async () => {
  const admin = await server.business();
  const { id: requestId } = await admin.post('/requests', CALL);
  const path = `/requests/${requestId}`;
  const status = async () => (await admin.get<any>(path)).status;
  await refusal(422, admin.request('PATCH', path, { status: 'converted' }));

  const quote = await admin.post('/quotes', { requestId });
  expect(await status()).toBe('quoted');
  await admin.patch(path, { status: 'closed' });
  expect((await admin.get<any>('/requests?status=closed')).items).toHaveLength(1);
  expect(await admin.patch(path, { status: 'new' })).toMatchObject({ status: 'quoted' });
  expect((await admin.get<any>('/requests?status=closed')).items).toEqual([]);

  const job = await admin.post('/jobs', { requestId });
  expect(await status()).toBe('converted');
  await refusal(422, admin.request('PATCH', path, { status: 'closed' }));
  expect(await refusedFields(admin.request('PATCH', path, CALL))).toEqual(['clientId']);

  await admin.delete(`/jobs/${job.id}`);
  await admin.delete(`/quotes/${quote.id}`);
  expect(await status()).toBe('new');
});

describe('a technician', () => {
  test('confirms a work order into one request, whose document the office sees', async () => {
    const { dispatcher, technician } = await server.team();
    const draft = await readDraft(technician, { docType: 'work_order' });
    const request: any = await technician.post('/requests', { ...CALL, draftId: draft.id });

    expect(await technician.post('/requests', { ...CALL, draftId: draft.id })).toEqual(request);
    expect(request.attachmentId).toBe(draft.sourceAttachmentId);
    expect(await dispatcher.get(`/attachments/${request.attachmentId}`)).toMatchObject({
      kind: 'document',
    });
    expect((await dispatcher.get<any>('/clients')).items).toHaveLength(1);
  });

  test('reads back the client that they entered, and nothing that the office adds', async () => {
    const { admin, technician } = await server.team();
    const { id, clientId, siteId }: any = await technician.post('/requests', CALL);
    await admin.post('/sites', { clientId, address: 'Holiday home' });
    await admin.post('/requests', { clientId, siteId, description: 'Taken by the office' });
    const { changes, cursor } = await technician.get<any>('/sync');
    expect(changes.clients.records).toMatchObject([CALL.client]);
    expect(changes.sites.records).toMatchObject([CALL.site]);
    expect(changes.requests.records).toMatchObject([{ id }]);
    expect(await technician.get(`/clients/${clientId}`)).toMatchObject({ sites: [CALL.site] });

    await admin.patch(`/clients/${clientId}`, { name: 'Dr Grace Lee', notes: 'Pays late' });
    await admin.patch(`/sites/${siteId}`, { access: 'Alarm code 1234' });

    expect((await technician.get<any>(`/sync?cursor=${cursor}`)).changes).toEqual({
      clients: { records: [], dropped: [clientId] },
      sites: { records: [], dropped: [siteId] },
    });
    await refusal(404, technician.request('GET', `/clients/${clientId}`));
    await admin.patch(`/requests/${id}`, { description: 'Ask for a deposit' });
    await admin.patch(`/requests/${id}`, { status: 'closed' });
    expect(await technician.get(`/requests/${id}`)).toMatchObject({
      description: CALL.description,
      enteredName: 'Grace Lee',
      enteredAddress: '218 Alder Street',
    });
  });

  test('loses that client when the office deletes the request', async () => {
    const { admin, technician } = await server.team();
    const { id, clientId, siteId }: any = await technician.post('/requests', CALL);
    const { cursor } = await technician.get<any>('/sync');
    await admin.delete(`/requests/${id}`);

    expect((await technician.get<any>(`/sync?cursor=${cursor}`)).changes).toMatchObject({
      requests: { dropped: [id] },
      clients: { dropped: [clientId] },
      sites: { dropped: [siteId] },
    });
  });

  test('neither names a client that they can’t see, nor changes a request', async () => {
    const { admin, technician } = await server.team();
    const { clientId }: any = await admin.post('/requests', CALL);
    const own = await technician.post('/requests', CALL);

    const named = technician.request('POST', '/requests', { clientId, description: 'Drain' });
    expect(await refusedFields(named)).toEqual(['clientId']);
    await refusal(403, technician.request('PATCH', `/requests/${own.id}`, { status: 'closed' }));
    await refusal(403, technician.request('DELETE', `/requests/${own.id}`));
  });
});
