import { expect, test } from 'vitest';
import { refusal, serverForFile } from '../support/serverForFile';

const server = await serverForFile();

const VALVES = { description: 'Valve', qty: 2, unitPriceMinor: 5000 };

async function start() {
  const admin = await server.business();
  const client: any = await admin.post('/clients', {
    name: 'Grace Lee',
    sites: [{ address: '218 Alder Street' }],
  });
  const body = (more = {}) => ({ clientId: client.id, lines: [VALVES], taxRate: 0.1, ...more });
  return { admin, client, body, quote: (more = {}) => admin.post<any>('/quotes', body(more)) };
}

test('a quote gets its number, site and totals from the server', async () => {
  const { client, quote } = await start();
  expect(await quote()).toMatchObject({
    number: 'Q-0001',
    status: 'draft',
    siteId: client.sites[0].id,
    lines: [{ ...VALVES, id: expect.any(String), kind: 'text', partId: null }],
    subtotalMinor: 10000,
    taxMinor: 1000,
    totalMinor: 11000,
  });
});

test('quotes made at once are numbered without gaps, whatever is refused among them', async () => {
  const { quote } = await start();
  const negative = { lines: [{ ...VALVES, unitPriceMinor: -1 }] };
  const made = await Promise.allSettled([quote(), quote(negative), quote(), quote()]);
  const numbers = made.flatMap(one => (one.status === 'fulfilled' ? one.value.number : []));
  expect(numbers.sort()).toEqual(['Q-0001', 'Q-0002', 'Q-0003']);
});

test.each([
  [
    'lines',
    { lines: [VALVES, { description: 'Discount', qty: 1, unitPriceMinor: -10001 }] },
    '$0.01',
  ],
  ['lines', { lines: Array(501).fill(VALVES) }, '500'],
  ['lines.0.qty', { lines: [{ ...VALVES, qty: 0.0001 }] }, 'decimals'],
  [
    'lines.0.unitPriceMinor',
    { lines: [{ ...VALVES, unitPriceMinor: null }], status: 'sent' },
    'Valve',
  ],
  ['taxRate', { taxRate: 10 }, '100%'],
  ['validUntil', { validUntil: '2027-02-30' }, 'exist'],
])('a bad %s is refused with its reason', async (name, bad, reason) => {
  const { admin, body } = await start();
  const { fields } = await refusal(422, admin.request('POST', '/quotes', body(bad)));
  expect(fields).toEqual({ [name]: expect.stringContaining(reason) });
});

test('an accepted quote is final, and stays as long as its job', async () => {
  const { admin, quote } = await start();
  const { id } = await quote();
  const path = `/quotes/${id}`;
  expect(await admin.patch(path, { status: 'accepted' })).toMatchObject({
    status: 'accepted',
    totalMinor: 11000,
  });

  await refusal(422, admin.request('PATCH', path, { status: 'draft' }));
  await refusal(422, admin.request('PATCH', path, { lines: [{ ...VALVES, qty: 1 }] }));
  await admin.post('/jobs', { quoteId: id });
  await refusal(422, admin.request('DELETE', path));
});

test('lines that a colleague changed in between are not overwritten', async () => {
  const { admin, quote } = await start();
  const { id, lines } = await quote();
  const edit = qty =>
    admin.request('PATCH', `/quotes/${id}`, { lines: [{ ...lines[0], qty }], shown: { lines } });

  await edit(3);
  await refusal(409, edit(4));
  expect(await admin.get(`/quotes/${id}`)).toMatchObject({ totalMinor: 16500 });
});

test('a line may name a deleted part, but not another business’s', async () => {
  const [{ admin, body, quote }, other] = [await start(), await start()];
  const [deleted, foreign] = [
    await admin.post('/parts', { name: 'Valve' }),
    await other.admin.post('/parts', { name: 'Valve' }),
  ];
  await admin.delete(`/parts/${deleted.id}`);
  const naming = ({ id }) => ({ lines: [{ ...VALVES, partId: id }] });

  expect((await quote(naming(deleted))).lines).toMatchObject([{ kind: 'part' }]);
  await refusal(422, admin.request('POST', '/quotes', body(naming(foreign))));
  await refusal(422, admin.request('POST', '/quotes', other.body()));
});

test('a dispatcher makes quotes, and a technician has none', async () => {
  const { dispatcher, technician } = await server.team();
  const body = { client: { name: 'Grace Lee' }, lines: [VALVES] };
  const { id } = await dispatcher.post('/quotes', body);

  await refusal(403, technician.request('GET', `/quotes/${id}`));
  await refusal(403, technician.request('POST', '/quotes', body));
  expect((await technician.get<any>('/sync')).changes.quotes).toBeUndefined();
});
