import sharp from 'sharp';
import { expect, test } from 'vitest';
import { drawBarcode } from '../support/barcodes';
import { fileForm } from '../support/imports';
import { refusal, serverForFile } from '../support/serverForFile';

const server = await serverForFile();

test('a UPC-A from Android and its EAN-13 from iOS are one part, in each business', async () => {
  const admin = await server.business();
  const tape = await admin.post('/parts', { name: 'Tape', barcode: '050000463916' });
  const again = { name: 'PTFE', barcode: '0050000463916' };

  expect(await refusal(422, admin.request('POST', '/parts', again))).toMatchObject({
    existingId: tape.id,
    fields: { barcode: '“Tape” already has this barcode.' },
  });
  const other = await admin.post('/parts', { name: 'Other' });
  await refusal(422, admin.request('PATCH', `/parts/${other.id}`, again));
  expect(await admin.patch(`/parts/${tape.id}`, again)).toMatchObject(again);
  expect(await (await server.business()).post('/parts', again)).toMatchObject(again);
});

test('a technician adds a part without cost or price, and never sees a cost', async () => {
  const { dispatcher, technician } = await server.team();
  await refusal(403, technician.request('POST', '/parts', { name: 'Tap', unitPriceMinor: 1 }));
  await refusal(403, technician.request('POST', '/parts', { name: 'Tap', unitCostMinor: 1 }));
  const path = `/parts/${(await technician.post('/parts', { name: 'Tap' })).id}`;
  await dispatcher.patch(path, { unitCostMinor: 500, unitPriceMinor: 900 });

  const seen = await technician.get(path);
  expect([seen.unitPriceMinor, 'unitCostMinor' in seen]).toEqual([900, false]);
  await refusal(403, technician.request('PATCH', path, { name: 'Mine' }));
  await refusal(403, technician.request('POST', `${path}/stock`, { qty: 1 }));
  await refusal(403, technician.request('DELETE', path));
});

test('deliveries add up, where stock is tracked', async () => {
  const admin = await server.business();
  const { id } = await admin.post('/parts', { name: 'Pipe', stockQty: 0.1 });
  await Promise.all([0.2, 5].map(qty => admin.post(`/parts/${id}/stock`, { qty })));
  expect((await admin.get(`/parts/${id}`)).stockQty).toBe(5.3);

  const loose = await admin.post('/parts', { name: 'Screws' });
  expect((await admin.post(`/parts/${loose.id}/stock`, { qty: 5 })).stockQty).toBeNull();
});

test('the lines of a deleted part stay, and can still be changed', async () => {
  const admin = await server.business();
  const part = await admin.post('/parts', { name: 'Tap', unitPriceMinor: 900, stockQty: 3 });
  const place = { client: { name: 'Grace Lee' }, site: { address: '218 Alder Street' } };
  const job = await admin.post('/jobs', { title: 'Leak', ...place });
  const line = await admin.post('/job-lines', { jobId: job.id, partId: part.id, qty: 1 });

  await admin.delete(`/parts/${part.id}`);
  await admin.patch(`/job-lines/${line.id}`, { qty: 2 });
  expect((await admin.get(`/jobs/${job.id}`)).partsUsed).toMatchObject([
    { description: 'Tap', qty: 2, unitPriceMinor: 900 },
  ]);
});

test('a barcode is read from a photo, and a photo without one says so', async () => {
  const admin = await server.business();
  const photo = await drawBarcode('4006381333931');
  expect(await admin.post('/barcodes/read', fileForm(photo))).toEqual({ code: '4006381333931' });

  const blurred = fileForm(await sharp(photo).blur(20).toBuffer());
  const { message } = await refusal(422, admin.request('POST', '/barcodes/read', blurred));
  expect(message).toContain('No barcode could be read');
});
