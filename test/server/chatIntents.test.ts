import { addDays, dateIn, fromWallClock } from '@vanclerk/core';
import { expect, test } from 'vitest';
import { applyAll, chattingTeam, say } from '../support/chat';
import { addPipe } from '../support/jobs';
import { serverForFile } from '../support/serverForFile';

const server = await serverForFile();

const ZONE = 'America/New_York';
const day = days => addDays(dateIn(Date.now(), ZONE), days);
const tomorrow = time => fromWallClock({ date: day(1), time }, ZONE);
const like = pattern => expect.stringMatching(pattern);

async function start() {
  const team = await chattingTeam(server);
  const { admin, job } = team;
  await addPipe(admin);
  await admin.post('/job-lines', { jobId: job.id, kind: 'labour', qty: 1 });
  const client = await admin.post('/clients', {
    name: 'Fiona Brandt',
    sites: [{ address: '4 Mill Lane' }],
  });
  await admin.post('/quotes', {
    clientId: client.id,
    lines: [{ description: 'Towel rail', qty: 1, unitPriceMinor: 14000 }],
    status: 'sent',
  });
  return team;
}

// prettier-ignore
const INTENTS: [string, string, string, object][] = [
  ['add a note', 'technician', 'note on lee: key is under the blue flowerpot', { text: like(/^key is under the blue flowerpot/i) }],
  ['add labour', 'technician', 'add 2 hours labour to the Lee job', { kind: 'labour', qty: 2, unitPriceMinor: 12000 }],
  ['add a part', 'technician', 'used 3 copper pipe on the Lee job', { qty: 3, unitPriceMinor: 2400 }],
  ['set a job’s status', 'technician', 'mark the Lee job complete', { status: 'completed' }],
  ['move a job', 'dispatcher', 'move the Lee job to tomorrow 9am', { start: tomorrow('09:00'), end: tomorrow('12:30') }],
  ['assign a job', 'admin', 'reassign the Lee job to Priya', { assigneeIds: [expect.any(String)] }],
  ['create a job', 'dispatcher', 'new job for brandt blocked kitchen sink tomorrow 2pm-3pm with marco', { title: like(/kitchen sink/i), start: tomorrow('14:00'), status: 'scheduled' }],
  ['create a client', 'dispatcher', 'new customer Nadia Voss 503 555 0199 nadia@example.com', { name: 'Nadia Voss', email: 'nadia@example.com' }],
  ['update a client', 'dispatcher', 'lee’s new number is 503 555 0111', { phone: like(/0111$/) }],
  ['create a request', 'technician', 'mrs lee also wants her outside tap looked at, log a request', { description: like(/outside tap/i), status: 'new' }],
  ['create a quote', 'dispatcher', 'quote for grace lee: 2 towel rails at 140 each plus 3 hours labour', { lines: [{ qty: 2, unitPriceMinor: 14000 }, { qty: 3, unitPriceMinor: 12000 }] }],
  ['set a quote’s status', 'dispatcher', 'fiona brandt accepted the quote', { status: 'accepted' }],
  ['create an invoice', 'admin', 'invoice the Lee job', { number: 'INV-0002', lines: [{ unitPriceMinor: 12000 }] }],
  ['record a payment', 'admin', 'haddad paid 300 by bank transfer', { amountMinor: 30000, method: 'transfer' }],
  ['create an expense', 'technician', 'spent 64.20 on diesel at Rivoil yesterday', { amountMinor: 6420, vendor: 'Rivoil', date: day(-1) }],
  ['create a part', 'dispatcher', 'new part expansion vessel sku EV-18 cost 31 sell 59.90', { sku: 'EV-18', unitCostMinor: 3100, unitPriceMinor: 5990 }],
  ['create a part', 'technician', 'new part expansion vessel sku EV-18', { name: like(/expansion vessel/i), sku: 'EV-18' }],
  ['update a part', 'dispatcher', 'put the copper pipe price up to 26.50', { unitPriceMinor: 2650 }],
];

test.each(INTENTS)(
  'the proposal to %s, for the %s, is accepted by its route',
  async (_, role, text, saved) => {
    const member = (await start())[role];
    const reply = await say(member, text);
    expect(reply.proposedActions, reply.text).toHaveLength(1);
    const [answer] = await applyAll(member, reply);
    expect(answer.json()).toMatchObject(saved);

    // Without its key an update is a new write, whose record is no longer as it was shown.
    if (reply.proposedActions[0].type === 'update') {
      const [again] = await applyAll(member, { ...reply, id: 'another' });
      expect(again.statusCode).toBe(409);
    }
  },
);

test('a job made from a request takes that request’s quote, and its card says so', async () => {
  const { admin, job } = await chattingTeam(server);
  const place = { clientId: job.clientId, siteId: job.siteId };
  const request = await admin.post('/requests', { ...place, description: 'Gutter overflows' });
  const lines = [{ description: 'Clearing', qty: 1, unitPriceMinor: 9000 }];
  const quote = await admin.post('/quotes', { requestId: request.id, lines, status: 'sent' });

  const reply = await say(admin, 'turn the Lee request into a job');
  const [made] = await applyAll(admin, reply);

  expect(JSON.stringify(reply)).toContain(`${quote.number} · Accepted`);
  expect(made.json()).toMatchObject({ requestId: request.id, quoteId: quote.id });
});
