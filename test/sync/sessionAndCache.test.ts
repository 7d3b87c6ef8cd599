import { expect, test } from 'vitest';
import { losingReplyTo } from '../support/phone';
import { phoneOf, vendorsIn, vendorsOnServer } from '../support/phoneForTest';
import { EXPENSE } from '../support/samples';
import { serverForFile } from '../support/serverForFile';

const server = await serverForFile();

test('a lost reply to a token refresh signs no one out', async () => {
  const admin = await server.business();
  const { phone, app } = await phoneOf(server, admin);
  const { token } = app.session.state.getState().identity;
  server.advance({ days: 1 });
  phone.network = losingReplyTo('POST /auth/refresh');

  await app.addExpense();
  await app.settle();

  expect(app.session.state.getState().identity).toMatchObject({
    email: admin.email,
    token: expect.not.stringContaining(token),
  });
  expect(await app.shows('expenses')).toHaveLength(1);
});

test('after a session ends, the next person sees none of its queue, which waits for its owner', async () => {
  const { admin, dispatcher, technician } = await server.team();
  const { phone, app } = await phoneOf(server, technician);
  await app.send({ method: 'POST', path: '/auth/sign-out' });
  phone.isOffline = true;
  await app.addExpense({ vendor: 'Marco’s' });
  phone.isOffline = false;
  await app.sync.catchUp();
  expect(app.session.state.getState().identity).toBeNull();

  await phone.signIn(dispatcher);
  const theirs = await phone.open();
  // The first tab is still open, and learns of the new session.
  await app.session.load();
  await Promise.all([app.sync.catchUp(), theirs.settle()]);
  expect([await theirs.shows('expenses'), await vendorsOnServer(admin)]).toEqual([[], []]);

  phone.kill();
  await phone.signIn(technician);
  await (await phone.open()).settle();
  expect((await admin.get('/expenses')).items).toMatchObject([
    { vendor: 'Marco’s', createdBy: technician.member.id },
  ]);
});

test.each([
  ['chunk', 'expenses.0', '[{"id":"cut sho'],
  ['chunk', 'expenses.0', '[null]'],
  ['manifest', 'manifest', '{}'],
])(
  'a corrupt %s (%s = %s) rebuilds the cache and leaves the queue alone',
  async (_what, key, text) => {
    const admin = await server.business();
    await admin.post('/expenses', { ...EXPENSE, vendor: 'Stored' });
    const { phone, app } = await phoneOf(server, admin);
    phone.isOffline = true;
    await app.addExpense({ vendor: 'Queued' });
    phone.kill();
    phone.storage.area(`cache-${admin.member.id}`).set(key, text);

    const reopened = await phone.open();
    expect(vendorsIn(await reopened.shows('expenses'))).toEqual(['Queued']);
    expect(reopened.sync.state.getState().hasRecords).toBe(false);
    phone.isOffline = false;
    await reopened.settle();

    expect(vendorsIn(await reopened.shows('expenses'))).toEqual(['Queued', 'Stored']);
  },
);

test('a demoted member’s device drops what they may no longer see, and a removed one’s drops all', async () => {
  const owner = await server.business();
  const partner = await server.join(owner, 'admin');
  await owner.post('/expenses', { ...EXPENSE, vendor: 'Private' });
  const { phone, app } = await phoneOf(server, partner);
  const onDevice = () => [...phone.storage.area(`cache-${partner.member.id}`).values()].join();
  expect(onDevice()).toContain('Private');

  await owner.patch(`/members/${partner.member.id}`, { role: 'technician' });
  await app.settle();
  expect(await app.shows('expenses')).toEqual([]);
  expect(onDevice()).not.toContain('Private');

  await owner.delete(`/members/${partner.member.id}`);
  await app.settle();
  expect(onDevice()).toBe('');
  expect(app.session.state.getState().identity.memberships).toEqual([]);
});
