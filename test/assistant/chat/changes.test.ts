import { describe, expect, test } from 'vitest';
import { chatAs, idOf } from './business';

const labour = hours => ({ do: 'add_labour', job: 'boiler', hours });
const used = (part, qty) => ({ do: 'add_part', job: 'boiler', part, qty });
const done = { do: 'set_job_status', job: 'boiler', status: 'completed' };
const moved = (job, start, end?) => ({
  do: 'reschedule_job',
  job,
  start: `2026-${start}`,
  ...(end && { end: `2026-${end}` }),
});
const team = (job, ...assignees) => ({ do: 'assign_job', job, assignees });
const paid = (amountMinor, method) => ({
  do: 'record_payment',
  invoice: 'invoice',
  amountMinor,
  method,
});

// prettier-ignore
const ORDERS: [string, ...object[]][] = [
  ['log an hour and a quarter at okafor', labour(1.25)],
  ['add 2 hours to okafor, sorry, i mean 3', labour(3)],
  ["j'ai bossé de 8h à 11h30 chez okafor", labour(3.5)],
  ['zweieinhalb stunden bei okafor eintragen', labour(2.5)],
  ['apunta tres cuartos de hora en lo de okafor', labour(0.75)],
  ['okafro done, used 2 bottle traps and 1 BH-15', done, used('trap', 2), used('hose15', 1)],
  ["j'ai posé trois siphons chez okafor", used('trap', 3)],
  ['okafor isnt finished but put 2 hours on', labour(2)],
  ['sag den termin bei anna novak ab', { do: 'set_job_status', job: 'shower', status: 'cancelled' }],
  ['move the shower to friday half past 2', moved('shower', '10-16T14:30', '10-16T16:30')],
  ['verschieb die dusche auf montag halb drei', moved('shower', '10-19T14:30')],
  ['push the radiator back a week', moved('radiator', '10-30T09:00')],
  ['planifie koehler le 3 novembre de 8h à midi avec ruben', moved('roof', '11-03T08:00', '11-03T12:00'), team('roof', 'ruben')],
  ['que vaya ruben en vez de tess a lo de anna', team('shower', 'ruben')],
  ['add ruben to the okafor job', team('boiler', 'tess', 'ruben')],
  ['new job for okafor: cancel old alarm, friday 9am', { do: 'create_job', client: 'okafor', contains: 'Cancel old alarm', start: '2026-10-16T09:00' }],
  ['turn the fenwick request into a job', { do: 'create_job', request: 'gutter' }],
  ['add Bill Mark as a client, 07700 900123, 14 Mill Lane', { do: 'create_client', name: 'Bill Mark', phone: '07700 900123', contains: '14 Mill Lane' }],
  ['köhler hat eine neue mail jk@example.org', { do: 'update_client', client: 'joerg', email: 'jk@example.org' }],
  ['request from okafor: no hot water since monday, ideally friday', { do: 'create_request', contains: 'No hot water since monday', preferredDate: '2026-10-16' }],
  ['quote okafor a cylinder 1,250 and 3 hours, vat 5%', { do: 'create_quote', taxRate: 0.05, lines: [{ description: 'Cylinder', unitPriceMinor: 125000 }, { kind: 'labour', qty: 3, unitPriceMinor: 6000 }] }],
  ['fenwick a refusé le devis', { do: 'set_quote_status', quote: 'quote', status: 'declined' }],
  ['2 bottle traps at okafor... no 3', used('trap', 3)],
  ['90 mins on the boiler, had to bleed the radiator twice', labour(1.5)],
  ['30 min at okafor, put it on my time', labour(0.5)],
  ['tess tiene dentista, que vaya ruben a lo de anna', team('shower', 'ruben')],
  ['move the shower to friday 10, she has a delivery at 2', moved('shower', '10-16T10:00')],
  ['bump the shower to 3:30', moved('shower', '10-15T15:30')],
  ['fenwick paid 100 cash, still owes 44.00', paid(10000, 'cash')],
  ["fenwick pagó 14'60 en efectivo", paid(1460, 'cash')],
  ['hab bei okafor einen neuen siphon eingebaut', used('trap', 1)],
  ['invoice fenwick', { do: 'create_invoice', job: 'stopcock' }],
  ['fenwick pagó sesenta en efectivo', paid(6000, 'cash')],
  ['invoice 31 paid in full by bacs', paid(14400, 'transfer')],
  ['58.40 diesel at moorside fuels on monday', { do: 'create_expense', amountMinor: 5840, vendor: 'Moorside Fuels', date: '2026-10-12' }],
  ['neuer artikel Eckventil, ek 3,20 vk 7,90', { do: 'create_part', contains: 'Eckventil', unitCostMinor: 320, unitPriceMinor: 790 }],
  ['stock count: bottle trap 6, BH-10 20', { part: 'trap', stockQty: 6 }, { part: 'hose10', stockQty: 20 }],
  ['please record that fenwick paid forty pounds by cheque', paid(4000, 'cheque')],
  ['move the shower to thursday the twenty second at two', moved('shower', '10-22T14:00')],
  ['12 bottle traps came in', { do: 'update_part', part: 'trap', stockQty: 22 }],
  ["tess's off sick so ruben takes the shower", team('shower', 'ruben')],
  ['put ruben on the shower, tess is off till the 20th', team('shower', 'ruben')],
  ['décale anna novak à vendredi 10h, tess a rdv à 14h', moved('shower', '10-16T10:00')],
  ['move the shower to friday 9am and tell ruben', moved('shower', '10-16T09:00')],
  ["cancel pavel, he's away until the 30th", { do: 'set_job_status', job: 'radiator', status: 'cancelled' }],
  ['omw to anna, eta 20 mins', { do: 'set_job_status', job: 'shower', status: 'en_route' }],
  ['köhler donnerstag 9 uhr, ca 3 stunden', moved('roof', '10-15T09:00', '10-15T12:00')],
  ['2 hours at okafor and 1 at pavel', labour(2), { job: 'radiator', hours: 1 }],
  ['koehler jeudi à 9h pour 3h', moved('roof', '10-15T09:00', '10-15T12:00')],
  ['2h chez okafor, 3e étage', { ...labour(2), unitPriceMinor: 6000 }],
  ['BT-32 vk um 2 erhöhen', { part: 'trap', unitPriceMinor: 1100 }],
  ['saca la factura de fenwick', { do: 'create_invoice', job: 'stopcock' }],
  ['quote okafor 2 towel rails 120 each, 240 total', { do: 'create_quote', lines: [{ qty: 2, unitPriceMinor: 12000 }] }],
  ['devis okafor : 1 paroi pour bottle trap à 42', { do: 'create_quote', lines: [{ kind: 'text', unitPriceMinor: 4200 }] }],
];

describe('whatever the language of the interface', () => {
  test.each(ORDERS)('%s', async (text, ...deeds) => {
    expect((await chatAs('dana').say(text)).deeds).toMatchObject(deeds);
  });
});

test('a note is taken as text, whatever it says', async () => {
  const text = 'cancel Friday, she paid 60 cash & wants 2 hours <b>free</b>';
  const { deeds } = await chatAs('dana').say(`note for okafor: ${text}`);
  expect(deeds).toEqual([{ do: 'add_note', job: 'boiler', contains: text }]);
});

test.each([
  "don't cancel the shower",
  'okafor ist noch nicht fertig',
  'ne facture pas fenwick',
  'is okafor done',
  'fenwick will pay 50 cash tomorrow',
  'okafor will take 2 more hours',
  'cancel the shower, no wait',
  'delete the okafor job',
  '2 hours left at okafor',
  'il reste 2h de boulot chez okafor',
  'move the shower to 31 november 9am',
])('"%s" proposes nothing', async text => {
  expect((await chatAs('dana').say(text)).proposedActions).toEqual([]);
});

test('a technician who says when they arrived isn’t trying to move the job', async () => {
  const { deeds } = await chatAs('tess').say('got to okafor at half 7, stick 3 hours on it');
  expect(deeds).toMatchObject([labour(3)]);
});

test('a number too large to hold is refused like any large one', async () => {
  const reply = await chatAs('dana').say(`fenwick paid ${'hundred '.repeat(200)} cash`);
  expect(reply).toMatchObject({ proposedActions: [], choices: [] });
});

test('an update is the body of its route, with the values that it replaces', async () => {
  const { proposedActions } = await chatAs('priya').say(
    'move the shower to today 10.30 and add ruben',
  );
  expect(proposedActions).toMatchObject([
    {
      type: 'update',
      entity: 'jobs',
      recordId: 'shower',
      applied: false,
      patch: {
        start: '2026-10-14T09:30:00.000Z',
        assigneeIds: ['tess', 'ruben'],
        shown: { start: '2026-10-15T08:00:00.000Z', assigneeIds: ['tess'] },
      },
      card: { warnings: [expect.stringMatching(/Tess Aldous is also booked on J-0003/)] },
    },
  ]);
  expect(proposedActions[0].card.rows).toContainEqual({
    label: 'Team',
    before: 'Tess Aldous',
    after: 'Tess Aldous, Rubén Soto',
  });
});

test('a later action names the record that an earlier one makes', async () => {
  const reply = await chatAs('priya').say(
    'new client Ivo Brandt, 2 Mill Lane, and create a job for him: grease trap',
  );
  const [client, job] = reply.proposedActions;
  expect(job.patch).toMatchObject({ clientId: client.patch.id, siteId: client.patch.sites[0].id });
});

test.each([
  ['tess', 'move the shower to friday 9am', 'Your role doesn’t allow this.'],
  ['tess', '2 hours at 90 an hour on okafor', 'Your role doesn’t allow this.'],
  ['tess', 'cancel okafor', 'Only the office can cancel a job.'],
  ['priya', 'invoice fenwick', 'Your role doesn’t allow this.'],
  ['dana', 'fenwick paid 150 cash', 'That is £6.00 over the balance.'],
  ['dana', 'cancel the cistern job', 'This job has an invoice, so it stays as it is.'],
])('%s is told why not: %s', async (member, text, reason) => {
  expect(await chatAs(member).say(text)).toMatchObject({ text: reason, proposedActions: [] });
});

test('a quoted job’s total grows only by the hours beyond its quote, which a technician never sees', async () => {
  const lastRowFor = async member => {
    const { world, say } = chatAs(member);
    world.jobs.put([{ ...world.jobs.get(idOf('boiler')), quoteId: idOf('quote') }]);
    const { proposedActions } = await say('add 3 hours to okafor');
    return proposedActions[0].card.rows.at(-1);
  };
  expect(await lastRowFor('priya')).toEqual({
    label: 'Job before tax',
    before: '£120.00',
    after: '£180.00',
  });
  expect(await lastRowFor('tess')).not.toMatchObject({ label: 'Job before tax' });
});
