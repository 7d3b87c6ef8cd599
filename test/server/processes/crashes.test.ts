import { randomUUID } from 'node:crypto';
import { SIGN_IN } from '@vanclerk/core';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { cash, QUOTED } from '../../support/billing';
import { startGateway } from '../../support/gateway';
import { addJob } from '../../support/jobs';
import { recordsOf } from '../../support/records';
import { EXPENSE, startDraft, whenRead } from '../../support/samples';
import { serverForFile } from '../../support/serverForFile';
import { eventually, newEmail } from '../../support/testServer';
import { relayTo } from './relay';
import { startProcess } from './serverProcess';

vi.setConfig({ testTimeout: 180_000 });

const gateway = await startGateway();
// It only sets things up and looks at them afterwards, and runs no task.
const server = await serverForFile({
  environment: { PROCESS_ROLE: 'api', CARD_GATEWAY_URL: gateway.url },
});
afterAll(gateway.stop);

async function start(environment) {
  const started = await startProcess(server, { environment });
  onTestFinished(() => started.kill());
  return started;
}

const times = (count, make) => Promise.all(Array.from({ length: count }, (_, at) => make(at)));

/** Sends a write as a device does: with one key, again and again until the server has judged it. */
async function insist(callers, url, body, statuses = []) {
  const headers = { 'idempotency-key': randomUUID() };
  let tries = 0;
  return eventually(async () => {
    const caller = callers[tries++ % callers.length];
    const answer = await caller.request('POST', url, body, headers).catch(() => undefined);
    statuses.push(answer?.statusCode);
    return answer?.statusCode < 500 && answer.json();
  });
}

async function expectSignInLimitsAcross(apis) {
  const email = newEmail();
  const post = (at, url, body) => apis[at % 2].as().request('POST', url, { email, ...body });
  const asked = await times(SIGN_IN.codesPerHour + 4, at => post(at, '/auth/code', {}));
  expect(asked.filter(({ statusCode }) => statusCode === 204)).toHaveLength(SIGN_IN.codesPerHour);

  const code = ['000000', '111111'].find(
    one => !server.inbox.mails.some(mail => mail.subject.includes(one)),
  );
  const tried = await times(50, at => post(at, '/auth/verify', { code }));
  const compared = tried.filter(answer => !/expired/i.test(answer.json().error.message));
  expect(compared).toHaveLength(SIGN_IN.triesPerCode);
}

test('of two API processes and two workers, one of each is killed in mid-work', async () => {
  const admin: any = await server.business();
  const [mail, cards] = [await relayTo(server.inbox.smtpUrl), await relayTo(gateway.url)];
  mail.mode = cards.mode = 'hold';
  const stalled = { HOLD_READINGS: '1', SMTP_URL: mail.url, CARD_GATEWAY_URL: cards.url };
  const [doomedApi, api, doomedWorker] = await Promise.all([
    start({ PROCESS_ROLE: 'api' }),
    start({ PROCESS_ROLE: 'api' }),
    start({ PROCESS_ROLE: 'worker', ...stalled }),
    start({ PROCESS_ROLE: 'worker' }),
  ]);
  await expectSignInLimitsAcross([doomedApi, api]);
  const jobs = await times(16, () => addJob(admin));

  // Either worker may take a task, so tasks are added until the doomed one is stuck in each kind.
  async function addUntil(isStuck, add) {
    const added = [];
    await eventually(async () => isStuck() || !added.push(await add()));
    return added;
  }
  const [drafts, invites, checkouts] = await Promise.all([
    addUntil(
      () => doomedWorker.log().includes('Reading'),
      () => startDraft(admin),
    ),
    addUntil(mail.isInUse, () =>
      admin.post('/invites', { email: newEmail(), name: 'Noor', role: 'technician' }),
    ),
    addUntil(cards.isInUse, async () => {
      const id = await recordsOf(server, admin).idOf('cardInvoice');
      return { id, ...(await admin.post(`/invoices/${id}/card-session`)) };
    }),
  ]);

  const callers = [doomedApi.as(admin), api.as(admin)];
  const statuses = [];
  const billing = jobs.map(async ({ id: jobId }) => {
    const invoice = await insist(callers, '/invoices', { jobId, lines: [QUOTED] }, statuses);
    const pay = (order, amount) => insist(order, '/payments', cash(invoice, amount), statuses);
    await Promise.all([pay(callers, 6000), pay(callers.toReversed(), 6000), pay(callers, 1000)]);
    return invoice.id;
  });
  await eventually(() => statuses.length >= 8);
  await Promise.all([doomedApi.kill(), doomedWorker.kill()]);
  checkouts.forEach(({ url }) => Object.assign(gateway.paymentAt(url), { status: 'succeeded' }));

  const paidOn = async id =>
    (await admin.get(`/payments?invoiceId=${id}`)).items.map(one => one.amountMinor).sort();
  for (const id of await Promise.all(billing)) {
    expect(await paidOn(id)).toEqual([1000, 6000]);
  }
  expect(statuses, 'requests that were cut off').toContain(undefined);
  expect((await admin.get('/invoices')).items.map(({ number }) => number).sort()).toEqual(
    await times(jobs.length + checkouts.length, at => `INV-${String(at + 1).padStart(4, '0')}`),
  );
  for (const { id } of drafts) {
    expect(await whenRead(admin, id)).toMatchObject({ status: 'ready' });
  }
  for (const { id } of checkouts) {
    await eventually(async () => (await paidOn(id)).length > 0);
    expect(await paidOn(id)).toEqual([10_000]);
  }
  for (const { email } of invites) {
    await server.mailTo(email);
    expect(server.inbox.mails.filter(({ recipient }) => recipient === email)).toHaveLength(1);
  }
});

test('fault 21: when PostgreSQL restarts in mid-reading, no acknowledged write is lost and every draft ends', async () => {
  const admin: any = await server.business();
  const postgres = await relayTo(server.services.settings.databaseUrl);
  const running = await start({ DATABASE_URL: postgres.url, HOLD_READINGS: '1' });
  const interrupted = await startDraft(admin);
  await eventually(() => running.log().includes('Reading'));

  const statuses = [];
  const saving = times(40, () => insist([running.as(admin)], '/expenses', EXPENSE, statuses));
  await eventually(() => statuses.length >= 5);
  postgres.cut();
  running.releaseReadings();
  await eventually(() => running.log().includes('The task queue broke off'));
  postgres.mode = 'pass';

  const idsOf = records => records.map(({ id }) => id).sort();
  const acknowledged = idsOf(await saving);
  expect(idsOf((await admin.get('/expenses')).items)).toEqual(acknowledged);
  expect(new Set(statuses)).toEqual(new Set([201, 503]));
  for (const { id } of [await startDraft(admin), interrupted]) {
    expect(await whenRead(admin, id)).toMatchObject({ status: 'ready' });
  }
  expect(await running.kill('SIGTERM'), running.log()).toBe(0);
});
