import { expect, test } from 'vitest';
import { confirm, fileForm, importFile, listOf, preview } from '../support/imports';
import { refusal, serverForFile } from '../support/serverForFile';

const server = await serverForFile();

const counts = values => ({ new: 0, changed: 0, same: 0, bad: 0, ...values });

async function exported(caller, kind) {
  const response = await fetch((await caller.get(`/exports/${kind}`)).url);
  return Buffer.from(await response.arrayBuffer());
}

test('nothing is written until it is confirmed, and a column can be corrected first', async () => {
  const admin = await server.business();
  const upload = await preview(admin, 'parts', 'Name,Price,Ours\nTap,10.00,15.00\n,1,2');
  expect(upload.columns).toEqual(['name', 'unitPriceMinor', null]);
  const path = `/imports/${upload.id}`;

  await refusal(422, admin.request('PATCH', path, { columns: ['name', 'name'] }));
  await refusal(422, admin.request('PATCH', path, { columns: ['name', 'email'] }));
  await admin.patch(path, { columns: [null, 'unitCostMinor'] });
  await refusal(422, admin.request('POST', `${path}/confirm`, {}));
  await admin.patch(path, { columns: ['name', 'unitCostMinor', 'unitPriceMinor'] });
  expect(await listOf(admin, 'parts')).toEqual([]);

  expect(await confirm(admin, upload)).toEqual(counts({ new: 1, bad: 1 }));
  expect(await confirm(admin, upload)).toEqual(counts({ new: 1, bad: 1 }));
  await refusal(409, admin.request('PATCH', path, { hasHeadings: false }));
  expect(await listOf(admin, 'parts')).toMatchObject([
    { name: 'Tap', unitCostMinor: 1000, unitPriceMinor: 1500 },
  ]);
});

test('a second price list updates prices, and an empty cell changes nothing', async () => {
  const admin = await server.business();
  const first =
    'Name,SKU,EAN,Price,Stock\nPipe,P-15,,5,8\nPipe,P-22,,7,\nTap,,050000463916,9,\nTee,,,1,';
  expect(await importFile(admin, 'parts', first)).toEqual(counts({ new: 4 }));
  expect(await importFile(admin, 'parts', first)).toEqual(counts({ same: 4 }));

  const second = 'Name,SKU,EAN,Price\n,p-15,,6\n,,0050000463916,10\nTee,T-1,,\nPipe,P-28,,11';
  const upload = await preview(admin, 'parts', second);
  expect(upload.samples[0]).toMatchObject({ outcome: 'changed', before: { unitPriceMinor: 500 } });
  expect(await confirm(admin, upload)).toEqual(upload.counts);

  const parts = (await listOf(admin, 'parts')).map(part =>
    [part.name, part.sku, part.barcode, part.unitPriceMinor, part.stockQty].join(),
  );
  expect(parts.sort()).toEqual([
    'Pipe,P-22,,700,',
    'Pipe,P-28,,1100,',
    'Pipe,p-15,,600,8',
    'Tap,,050000463916,1000,',
    'Tee,T-1,,100,',
  ]);
  const { badRows } = await preview(admin, 'parts', 'Name,Price\nPipe,3');
  expect(badRows[0].message).toContain('Several of your parts fit this row');
});

test('two rows about one part, by its SKU and by its barcode, make no second part', async () => {
  const admin = await server.business();
  await admin.post('/parts', { name: 'Tap', sku: 'T-1', barcode: '050000463916' });
  const file = 'Name,SKU,EAN\nMixer,T-1,\nFaucet,,0050000463916';
  expect(await importFile(admin, 'parts', file)).toEqual(counts({ changed: 1, bad: 1 }));
});

test('a client is recognised again, gains a site, and is told from a namesake', async () => {
  const admin = await server.business();
  const file = [
    'Name,Email,Phone,Address',
    'Fenwick Lettings,,555 010 0100,1 High Street',
    'Fenwick Lettings,,,2 Low Road',
    'John Smith,john@one.example,,',
    'John Smith,john@two.example,,',
  ].join('\n');
  expect(await importFile(admin, 'clients', file)).toEqual(counts({ new: 3 }));
  expect(await importFile(admin, 'clients', file.toUpperCase())).toEqual(counts({ same: 3 }));
  const more = 'Client,Site\nFenwick Lettings,3 Mill Lane';
  expect(await importFile(admin, 'clients', more)).toEqual(counts({ changed: 1 }));

  const clients = await listOf(admin, 'clients');
  expect(clients.map(({ sites }) => sites.length)).toEqual([3, 0, 0]);
  expect(clients[0].phone).toBe('555 010 0100');
});

test('two people importing one long list at once get each part once', async () => {
  const { admin, dispatcher } = await server.team();
  const file = `Name,SKU\n${Array.from({ length: 1200 }, (_, at) => `Pipe,P-${at}`).join('\n')}`;
  const uploads = [await preview(admin, 'parts', file), await preview(dispatcher, 'parts', file)];
  const [one, other] = await Promise.all([
    confirm(admin, uploads[0]),
    confirm(dispatcher, uploads[1]),
  ]);

  expect([one.new + other.new, one.same + other.same]).toEqual([1200, 1200]);
  const lines = (await exported(admin, 'parts')).toString().trim().split('\r\n');
  expect([lines.length, new Set(lines).size]).toEqual([1201, 1201]);
});

test.each([
  { locale: 'en', country: 'US' },
  { locale: 'fr', country: 'FR' },
  { locale: 'de', country: 'DE' },
  { locale: 'es', country: 'ES' },
])('an export in $locale imports back unchanged, here and elsewhere', async region => {
  const [admin, elsewhere] = [await server.business(region), await server.business(region)];
  await admin.post('/parts', { name: 'Unpriced' });
  await admin.post('/parts', {
    name: '=1+1; 3/4", Müller',
    sku: '007',
    barcode: '0050000463916',
    unitCostMinor: 0,
    unitPriceMinor: 125000,
    stockQty: -1.125,
    lowStockQty: 1000,
  });
  await admin.post('/clients', { name: 'No site', archived: true });
  await admin.post('/clients', {
    name: '@Łukasz',
    email: 'lukasz@example.com',
    phone: '+49 221 555010',
    billingAddress: 'PO Box 1\nKöln',
    taxNumber: 'DE123',
    language: 'fr',
    notes: '- Dog\n- "Ring twice"',
    sites: [{ address: 'Ring 1', access: 'Side gate', contactName: 'Eva' }, { address: 'Weg 2' }],
  });

  for (const kind of ['parts', 'clients']) {
    const file = await exported(admin, kind);
    expect(file.toString()).toMatch(/^"?'[=@]/m);
    expect((await preview(admin, kind, file)).counts).toEqual(counts({ same: 2 }));
    await importFile(elsewhere, kind, file);
    expect((await exported(elsewhere, kind)).toString()).toBe(file.toString());
  }
});

test('importing and exporting are the office’s, and an upload is its sender’s', async () => {
  const { admin, dispatcher, technician } = await server.team();
  await refusal(403, technician.request('POST', '/imports?kind=parts', fileForm('Name\nTap')));
  await refusal(403, technician.request('GET', '/exports/parts'));

  const { id } = await preview(admin, 'parts', 'Name\nTap');
  for (const other of [dispatcher, await server.business()]) {
    await refusal(404, other.request('GET', `/imports/${id}`));
    await refusal(404, other.request('POST', `/imports/${id}/confirm`, {}));
  }

  const { url } = await dispatcher.get('/exports/clients');
  expect((await fetch(url.replace('clients', 'parts'))).status).toBe(404);
  await admin.patch(`/members/${dispatcher.member.id}`, { role: 'technician' });
  expect((await fetch(url)).status).toBe(403);
});
