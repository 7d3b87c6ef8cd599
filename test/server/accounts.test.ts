import { createCaller, signInDirectly } from '@vanclerk/dev/caller';
import { signInCodes } from '@vanclerk/server/features/accounts/model';
import { describe, expect, test, vi } from 'vitest';
import { refusal, serverForFile } from '../support/serverForFile';
import { newEmail } from '../support/testServer';

const server = await serverForFile();

/** Each person calls from an address of their own, as the limit on one address is tight. */
let visitors = 0;
function visitor(email = newEmail()) {
  const remoteAddress = `127.0.1.${++visitors}`;
  const post = (url, payload, headers = {}) =>
    server.app.inject({ method: 'POST', url, payload, headers, remoteAddress });
  return {
    email,
    post,
    async askForCode() {
      expect((await post('/auth/code', { email })).statusCode).toBe(204);
      return server.codeFor(email);
    },
    verify: code => post('/auth/verify', { email, code }),
  };
}

const otherThan = code => String((Number(code) + 1) % 1e6).padStart(6, '0');

describe('signing in', () => {
  test('a mailed code signs a new person in, once', async () => {
    const { askForCode, verify } = visitor();
    const code = await askForCode();

    expect((await verify(code)).json()).toMatchObject({
      token: expect.any(String),
      refreshToken: expect.any(String),
      memberships: [],
      invites: [],
    });
    await refusal(401, verify(code));
  });

  test('an address and a code work as people type them', async () => {
    const { post, email } = visitor();
    await post('/auth/code', { email: ` ${email.toUpperCase()} ` }, { 'accept-language': 'de-AT' });
    const code = server.codeFor(email).replace(/^.../, '$& ');

    expect((await server.mailTo(email)).text).toContain('Ihr Anmeldecode');
    expect((await post('/auth/verify', { email, code })).statusCode).toBe(200);
  });

  test('a wrong code and an expired one are each a 401 that says which', async () => {
    const { askForCode, verify } = visitor();
    const code = await askForCode();

    expect((await refusal(401, verify(otherThan(code)))).message).toMatch(/isn’t right/);
    server.advance({ minutes: 10 });
    expect((await refusal(401, verify(code))).message).toMatch(/expired/);
  });

  test('of 50 wrong codes tried at once, five are compared', async () => {
    const { askForCode, verify, email } = visitor();
    const code = await askForCode();

    const errors = await Promise.all(
      Array.from({ length: 50 }, () => refusal(401, verify(otherThan(code)))),
    );

    expect(errors.filter(({ message }) => /isn’t right/.test(message))).toHaveLength(5);
    expect(await server.services.database.findOne(signInCodes, { email })).toMatchObject({
      wrongTries: 5,
    });
    await refusal(401, verify(code));
  });

  test('wrong tries on an address are capped for the day, across its codes', async () => {
    const { askForCode, verify, post, email } = visitor();
    for (let round = 0; round < 6; round++) {
      const wrong = otherThan(await askForCode());
      await Promise.all(Array.from({ length: 5 }, () => verify(wrong)));
    }

    expect((await refusal(429, post('/auth/code', { email }))).message).toContain('30 wrong codes');
    server.advance({ days: 1 });
    expect((await verify(await askForCode())).statusCode).toBe(200);
  });

  test('a mail server that is down gives a clear error', async () => {
    const { post, email } = visitor();
    vi.spyOn(server.services.mailer, 'send').mockRejectedValueOnce(new Error('ECONNREFUSED'));

    expect((await refusal(503, post('/auth/code', { email }))).message).toMatch(/couldn’t be sent/);
  });
});

describe('a session', () => {
  const refresh = ({ refreshToken }) =>
    server.anonymous.request('POST', '/auth/refresh', { refreshToken });
  const use = ({ token }) => createCaller(server.app, token).request('GET', '/account');

  test('its refresh token works until its successor is first used', async () => {
    const { tokens } = await signInDirectly(server.app, newEmail());
    server.advance({ minutes: 61 });
    await refusal(401, use(tokens));

    const lost = (await refresh(tokens)).json();
    const received = (await refresh(tokens)).json();

    expect((await use(received)).statusCode).toBe(200);
    await refusal(401, refresh(tokens));
    await refusal(401, refresh(lost));
  });

  test('signing out ends it, and no other', async () => {
    const phone = await signInDirectly(server.app, newEmail());
    const desk = await signInDirectly(server.app, phone.email);

    await phone.post('/auth/sign-out');

    await refusal(401, use(phone.tokens));
    await refusal(401, refresh(phone.tokens));
    expect((await use(desk.tokens)).statusCode).toBe(200);
  });
});
