import { gunzipSync } from 'node:zlib';
import { EXPENSE_DEFAULTS } from '@vanclerk/core';
import { expenses } from '@vanclerk/server/features/expenses/model';
import { writeAsServer } from '@vanclerk/server/records/write';
import { expect, test, vi } from 'vitest';
import { EXPENSE, readDraft } from '../support/samples';
import { serverForFile } from '../support/serverForFile';

const server = await serverForFile();

const sync = (caller, { cursor } = { cursor: '' }) => caller.get(`/sync?cursor=${cursor}`);
const vendorsIn = page => page.changes.expenses?.records.map(({ vendor }) => vendor).sort() ?? [];
const rowFor = ({ member }, vendor) => ({
  ...EXPENSE_DEFAULTS,
  ...EXPENSE,
  vendor,
  createdBy: member.id,
});

test('a first sync drops nothing, and later ones bring only what changed', async () => {
  const admin = await server.business();
  const [kept, gone] = [
    await admin.post('/expenses', EXPENSE),
    await admin.post('/expenses', EXPENSE),
  ];
  await admin.delete(`/expenses/${gone.id}`);

  const first = await sync(admin);
  expect(first.changes.expenses).toEqual({ records: [kept], dropped: [] });
  expect(await sync(admin, first)).toEqual({
    changes: {},
    cursor: first.cursor,
    hasMore: false,
    reset: false,
  });

  await admin.delete(`/expenses/${kept.id}`);
  expect((await sync(admin, first)).changes).toEqual({
    expenses: { records: [], dropped: [kept.id] },
  });
});

test('a technician’s feed holds nothing of a colleague’s expense', async () => {
  const { admin, technician } = await server.team();
  const before = await sync(technician);

  await admin.post('/expenses', { ...EXPENSE, draftId: (await readDraft(admin)).id });

  expect((await sync(technician, before)).changes).toEqual({});
  expect(Object.keys((await sync(technician)).changes).sort()).toEqual(['businesses', 'members']);
});

test('it leaves out evidence, file addresses and finished drafts', async () => {
  const admin = await server.business();
  const draft = await readDraft(admin);

  const first = await sync(admin);
  expect(JSON.stringify(first.changes)).not.toMatch(/"(evidence|text|url)"/);

  await admin.post('/expenses', { ...EXPENSE, draftId: draft.id });
  expect((await sync(admin, first)).changes.drafts).toEqual({ records: [], dropped: [draft.id] });
});

test('a transaction that commits late, while others sync, is missed by no device', async () => {
  const admin = await server.business();
  let during, waiting;

  await writeAsServer(server.services, admin.member.businessId, async ({ store }) => {
    await store.create(expenses, rowFor(admin, 'Late'));
    waiting = admin.post('/expenses', { ...EXPENSE, vendor: 'Next' });
    during = await sync(admin, await sync(admin));
  });
  await waiting;

  expect(vendorsIn(during)).toEqual([]);
  expect(vendorsIn(await sync(admin, during))).toEqual(['Late', 'Next']);
});

test('a new role starts the feed over', async () => {
  const { admin, dispatcher } = await server.team();
  const before = await sync(dispatcher);

  await admin.patch(`/members/${dispatcher.member.id}`, { role: 'technician' });

  expect(await sync(dispatcher, before)).toMatchObject({ reset: true });
});

test('one large write comes in pages', async () => {
  const admin = await server.business();
  const vendors = Array.from({ length: 1200 }, (_, index) => `Vendor ${index}`);
  await writeAsServer(server.services, admin.member.businessId, ({ store }) =>
    store.createMany(
      expenses,
      vendors.map(vendor => rowFor(admin, vendor)),
    ),
  );

  const pages = [await sync(admin)];
  while (pages.at(-1).hasMore) {
    pages.push(await sync(admin, pages.at(-1)));
  }

  expect(pages.length).toBeGreaterThan(1);
  expect(pages.flatMap(vendorsIn).sort()).toEqual(vendors.sort());
});

test('a technician’s first sync passes over colleagues’ records, and still drops what goes meanwhile', async () => {
  const { admin, technician } = await server.team();
  const early = await technician.post('/expenses', { ...EXPENSE, vendor: 'Early' });
  await writeAsServer(server.services, admin.member.businessId, ({ store }) =>
    store.createMany(expenses, Array(1500).fill(rowFor(admin, 'Office'))),
  );
  await technician.post('/expenses', { ...EXPENSE, vendor: 'Late' });

  const first = await sync(technician);
  await admin.delete(`/expenses/${early.id}`);
  const second = await sync(technician, first);

  expect([vendorsIn(first), first.hasMore]).toEqual([['Early'], true]);
  expect([vendorsIn(second), second.hasMore]).toEqual([['Late'], false]);
  expect(second.changes.expenses.dropped).toEqual([early.id]);
});

test('a page is gzipped for a device that takes it', async () => {
  const admin = await server.business();
  await admin.post('/expenses', { ...EXPENSE, notes: 'A long story. '.repeat(400) });

  const { rawPayload } = await admin.request('GET', '/sync', undefined, {
    'accept-encoding': 'gzip',
  });

  expect(JSON.parse(gunzipSync(rawPayload).toString())).toEqual(await sync(admin));
});

test('a write that commits while a page is read comes whole, on the next', async () => {
  const { admin, technician } = await server.team();
  const before = await sync(admin);
  const { id } = await admin.post('/expenses', EXPENSE);
  const { database } = server.services;
  const find = database.findTogether.bind(database);
  const spy = vi.spyOn(database, 'findTogether').mockImplementation(async (lookups, values) => {
    if (lookups.some(({ table }) => table === expenses)) {
      spy.mockRestore();
      await writeAsServer(server.services, admin.member.businessId, async ({ store }) => {
        await store.update(expenses, id, { vendor: 'One half' });
        await store.create(expenses, rowFor(technician, 'Other half'));
      });
    }
    return find(lookups, values);
  });

  const during = await sync(admin, before);

  expect([vendorsIn(during), during.hasMore]).toEqual([[], true]);
  expect(vendorsIn(await sync(admin, during))).toEqual(['One half', 'Other half']);
});
