import { dependentsOf } from '@vanclerk/app/src/services/sync/dependencies';
import { StorageFailure } from '@vanclerk/app/src/services/sync/queue';
import { expect, test } from 'vitest';
import { losingReplyTo } from '../support/phone';
import { phoneOf, vendorsIn, vendorsOnServer } from '../support/phoneForTest';
import { readDraft } from '../support/samples';
import { serverForFile } from '../support/serverForFile';
import { eventually } from '../support/testServer';

const server = await serverForFile();

async function start() {
  const admin = await server.business();
  return { admin, ...(await phoneOf(server, admin)) };
}

test('a write saved offline arrives once, though the app is killed right after', async () => {
  const { admin, phone, app } = await start();
  phone.isOffline = true;
  await app.addExpense({ vendor: 'Kept' });
  phone.kill();

  const reopened = await phone.open();
  expect(vendorsIn(await reopened.shows('expenses'))).toEqual(['Kept']);
  phone.isOffline = false;
  await reopened.settle();

  expect(await vendorsOnServer(admin)).toEqual(['Kept']);
});

test('a write arrives once, though the app is killed in mid-request', async () => {
  const { admin, phone, app } = await start();
  await new Promise(killed => {
    phone.network = (_request, pass) => pass().finally(() => killed(phone.kill()));
    app.addExpense({ vendor: 'Kept' });
  });
  expect(phone.storage.area(`queue-${admin.member.id}`).size).toBe(1);

  phone.network = (_request, pass) => pass();
  const reopened = await phone.open();
  await reopened.settle();

  expect(await vendorsOnServer(admin)).toEqual(['Kept']);
  expect(vendorsIn(await reopened.shows('expenses'))).toEqual(['Kept']);
});

test('when the reply to Confirm is lost, the retry makes no second expense', async () => {
  const { admin, phone, app } = await start();
  phone.network = losingReplyTo('POST /expenses');

  await app.addExpense({ draftId: (await readDraft(admin)).id });
  await app.settle();

  expect(await vendorsOnServer(admin)).toHaveLength(1);
});

test('a draft that someone else confirmed meanwhile becomes their expense, with the later edits', async () => {
  const { admin, phone, app } = await start();
  const { id: draftId, fields } = await readDraft(admin);
  phone.isOffline = true;
  await app.addExpense({ draftId });
  await app.writes.update('expenses', (await app.shows('expenses'))[0], { notes: 'For the van' });
  const theirs = await admin.post('/expenses', {
    draftId,
    vendor: 'Theirs',
    date: fields.date,
    amountMinor: 1,
  });

  phone.isOffline = false;
  await app.settle();

  expect(await app.shows('expenses')).toMatchObject([{ id: theirs.id, notes: 'For the van' }]);
});

test('a full device says so, and neither shows nor sends the write', async () => {
  const { admin, phone, app } = await start();
  phone.storage.isFull = true;

  await expect(app.addExpense()).rejects.toBeInstanceOf(StorageFailure);

  await app.settle();
  expect([await app.shows('expenses'), await vendorsOnServer(admin)]).toEqual([[], []]);
});

test('a prompt refusal goes to the open form, and nothing is kept', async () => {
  const { app } = await start();

  await expect(app.addExpense({ taxMinor: 99999 })).rejects.toMatchObject({
    body: { fields: { taxMinor: 'Tax can’t be more than the total.' } },
  });

  await app.settle();
  expect(await app.shows('expenses')).toEqual([]);
});

test('only the writes that depend on a refused one wait, and they follow once it is fixed', async () => {
  const { admin, phone, app } = await start();
  phone.isOffline = true;
  await app.addExpense({ vendor: 'Refused', taxMinor: 99999 });
  await app.writes.update('expenses', (await app.shows('expenses'))[0], { vendor: 'Renamed' });
  await app.addExpense({ vendor: 'Independent' });

  phone.isOffline = false;
  await app.settle(2);

  const [refused, waiting] = app.sync.queue.entries;
  expect(await vendorsOnServer(admin)).toEqual(['Independent']);
  expect(refused).toMatchObject({ state: 'refused', title: 'Refused' });
  expect(dependentsOf(refused, app.sync.queue.entries)).toEqual([waiting]);

  await app.sync.retry(refused, { taxMinor: 780 });
  await app.settle();
  expect(await vendorsOnServer(admin)).toEqual(['Independent', 'Renamed']);
});

test.each([
  ['429s', 429, 'POST /expenses'],
  ['500s from a server that is unwell', 500, ''],
])('a write outlasts any number of %s', async (_what, status, affected) => {
  const { admin, phone, app } = await start();
  let tries = 0;
  phone.network = async (request, pass) => {
    tries += Number(request === 'POST /expenses');
    return request.includes(affected) && tries < 9 ? new Response('', { status }) : pass();
  };

  await app.addExpense();
  await app.settle();

  expect(await vendorsOnServer(admin)).toHaveLength(1);
});

test('five 500s from a healthy server put a write under Needs attention', async () => {
  const { phone, app } = await start();
  let tries = 0;
  phone.network = async (request, pass) =>
    request === 'POST /expenses' && ++tries ? new Response('', { status: 500 }) : pass();

  app.addExpense();

  await eventually(() => app.sync.queue.entries[0]?.state === 'refused');
  expect(tries).toBe(5);
});

test('an entry carries its format, and one of a later format is left alone', async () => {
  const { admin, phone, app } = await start();
  const stored = phone.storage.area(`queue-${admin.member.id}`).set('later', '{"format":2}');
  phone.isOffline = true;
  await app.addExpense();
  expect([...stored.values()].map(text => JSON.parse(text).format)).toEqual([2, 1]);

  phone.isOffline = false;
  await app.settle();

  expect([...stored.keys()]).toEqual(['later']);
});

test('two tabs share one queue, and nothing is lost or sent twice', async () => {
  const { admin, phone, app: first } = await start();
  const second = await phone.open();
  const sent = [];
  phone.network = (request, pass) => sent.push(request) && pass();
  phone.isOffline = true;
  await Promise.all(
    ['A', 'B', 'C', 'D'].map((vendor, index) => [first, second][index % 2].addExpense({ vendor })),
  );

  phone.isOffline = false;
  await Promise.all([first.settle(), second.settle()]);

  expect(sent.filter(request => request === 'POST /expenses')).toHaveLength(4);
  for (const vendors of [
    await vendorsOnServer(admin),
    vendorsIn(await first.shows('expenses')),
    vendorsIn(await second.shows('expenses')),
  ]) {
    expect(vendors).toEqual(['A', 'B', 'C', 'D']);
  }
});

test.each([401, 403, 404])(
  'a proxy’s %i page neither settles a write nor ends the session',
  async status => {
    const { admin, phone, app } = await start();
    await app.addExpense();
    let tries = 0;
    phone.network = async (request, pass) => {
      tries += Number(request.startsWith('DELETE'));
      return tries < 9 ? new Response('<h1>Sorry</h1>', { status }) : pass();
    };

    await app.writes.remove('expenses', (await app.shows('expenses'))[0]);
    await app.settle();

    expect(await vendorsOnServer(admin)).toEqual([]);
  },
);
