import { randomUUID } from 'node:crypto';
import { signInCodes } from '@vanclerk/server/features/accounts/model';
import { removeExpired, removeOrphanedFiles } from '@vanclerk/server/features/housekeeping/tasks';
import { expect, onTestFinished, test } from 'vitest';
import { anyPhoto } from '../support/samples';
import { serverForFile } from '../support/serverForFile';
import { newEmail } from '../support/testServer';

const server = await serverForFile({ environment: { TRUST_PROXY: '127.0.0.1' } });
const { database, files, settings } = server.services;

test('with sign-up closed, only members and the invited get a code, and no business is made', async () => {
  const admin = await server.business();
  const [invited, stranger] = [newEmail(), newEmail()];
  await admin.post('/invites', { email: invited, name: 'Noor Aziz', role: 'technician' });
  settings.isSignUpOpen = false;
  onTestFinished(() => void (settings.isSignUpOpen = true));

  for (const email of [admin.email, invited, stranger]) {
    await server.anonymous.post('/auth/code', { email });
    expect(Boolean(server.codeFor(email))).toBe(email !== stranger);
  }
  await expect(server.business()).rejects.toThrow(/takes no new businesses/);
});

test('the sign-in limit goes by the client behind a trusted proxy, and by no one else’s word', async () => {
  const lastStatusFrom = async (remoteAddress, clientOf) => {
    let response;
    for (let count = 0; count <= 100; count++) {
      const headers = { 'x-forwarded-for': clientOf(count) };
      response = await server.app.inject({
        method: 'POST',
        url: '/auth/verify',
        payload: {},
        remoteAddress,
        headers,
      });
    }
    return response.statusCode;
  };

  expect(await lastStatusFrom('127.0.0.1', count => `127.0.2.${count}`)).toBe(422);
  expect(await lastStatusFrom('127.0.0.1', () => '127.0.3.1')).toBe(429);
  expect(await lastStatusFrom('127.0.4.1', count => `127.0.5.${count}`)).toBe(429);
});

test('housekeeping removes expired codes and old files that no record names, and nothing else', async () => {
  const admin = await server.business();
  const { storageKey } = await admin.upload({}, await anyPhoto());
  const keys = [
    `${storageKey}/1.jpg`,
    `${admin.member.businessId}/orphan/1.jpg`,
    `${randomUUID()}/foreign/1.jpg`,
  ];
  await Promise.all(keys.map(key => files.write(key, Buffer.from('x'))));
  await server.anonymous.post('/auth/code', { email: admin.email });
  async function leftAfter(days) {
    server.advance({ days });
    await Promise.all(
      [removeExpired, removeOrphanedFiles].map(task =>
        task.run(server.services, {}, { isLast: false }),
      ),
    );
    const found = await Promise.all([
      ...keys.map(files.read),
      database.count(signInCodes, { email: admin.email }),
    ]);
    return found.map(Boolean);
  }

  expect(await leftAfter(0)).toEqual([true, true, true, true]);
  expect(await leftAfter(31)).toEqual([true, false, true, false]);
});
