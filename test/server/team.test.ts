import { signInDirectly } from '@vanclerk/dev/caller';
import { expect, test } from 'vitest';
import { EXPENSE } from '../support/samples';
import { refusal, serverForFile } from '../support/serverForFile';
import { newEmail } from '../support/testServer';

const server = await serverForFile();

const invite = (admin, email = newEmail()) =>
  admin.post('/invites', { email, name: 'Noor Aziz', role: 'technician' });
const accept = async (email, inviteId) =>
  (await signInDirectly(server.app, email)).request('POST', '/invites/accept', { inviteId });

test('a business reclaims tax everywhere but in the US', async () => {
  const [ohio, cologne] = [await server.business(), await server.business({ country: 'DE' })];

  expect((await ohio.get('/businesses')).items).toMatchObject([{ reclaimsTax: false }]);
  expect((await cologne.get('/businesses')).items).toMatchObject([{ reclaimsTax: true }]);
});

test('an invitation is mailed, shows at sign-in, and only its address can accept it', async () => {
  const { id, email } = await invite(await server.business());

  expect((await server.mailTo(email)).text).toContain('Dana Whitfield has invited you');
  expect((await (await signInDirectly(server.app, email)).get('/account')).invites).toMatchObject([
    { id, businessName: 'Brightwell Home Services' },
  ]);
  await refusal(404, accept(newEmail(), id));
  expect((await accept(email, id)).json()).toMatchObject({
    name: 'Noor Aziz',
    role: 'technician',
    active: true,
  });
});

test('an invitation expires after 14 days, can be resent, and can be withdrawn', async () => {
  const owner = await server.business();
  const [kept, withdrawn] = [await invite(owner), await invite(owner)];
  await owner.delete(`/invites/${withdrawn.id}`);
  await refusal(404, accept(withdrawn.email, withdrawn.id));

  server.advance({ days: 14 });
  await refusal(404, accept(kept.email, kept.id));
  await (await signInDirectly(server.app, owner.email)).post(`/invites/${kept.id}/resend`);

  expect((await accept(kept.email, kept.id)).statusCode).toBe(200);
});

test('the last admin can be neither demoted nor removed', async () => {
  const admin = await server.business();
  const path = `/members/${admin.member.id}`;

  expect(
    (await refusal(422, admin.request('PATCH', path, { role: 'dispatcher' }))).fields.role,
  ).toMatch(/at least one admin/);
  await refusal(422, admin.request('DELETE', path));
});

test('a member sets their own language, which refusals then speak, and nothing more', async () => {
  const { admin, technician } = await server.team();
  const own = `/members/${technician.member.id}`;

  await technician.patch(own, { language: 'fr' });

  expect((await refusal(403, technician.request('PATCH', own, { role: 'admin' }))).fields).toEqual({
    role: 'Votre rôle ne le permet pas.',
  });
  await refusal(403, technician.request('PATCH', `/members/${admin.member.id}`, { name: 'X' }));
});

test('a technician reads names, a dispatcher names and rates', async () => {
  const { dispatcher, technician } = await server.team();
  const businessFor = async caller => (await caller.get('/businesses')).items[0];

  expect(JSON.stringify(await technician.get('/members'))).not.toContain('@');
  expect(await businessFor(technician)).not.toHaveProperty('taxRates');
  expect(await businessFor(dispatcher)).toHaveProperty('taxRates');
  expect(await businessFor(dispatcher)).not.toHaveProperty('defaultMarkup');
});

test('a removed member is out at their next request, and their name stays', async () => {
  const { admin, technician } = await server.team();
  await admin.delete(`/members/${technician.member.id}`);

  expect((await refusal(403, technician.request('GET', '/sync'))).code).toBe('not_a_member');
  expect(await admin.get(`/members/${technician.member.id}`)).toMatchObject({
    name: 'Marco Ruiz',
    active: false,
  });
});

test('a member of two businesses names the one they mean', async () => {
  const [first, second] = [await server.business(), await server.business()];
  await first.post('/expenses', EXPENSE);
  await accept(first.email, (await invite(second, first.email)).id);
  const expensesIn = async ({ member }) =>
    (
      await first.request('GET', '/expenses', undefined, { 'x-business-id': member.businessId })
    ).json().items;

  await refusal(400, first.request('GET', '/expenses'));
  expect(await expensesIn(first)).toHaveLength(1);
  expect(await expensesIn(second)).toHaveLength(0);
});
