import { LANGUAGES } from '@vanclerk/core';
import { expect, test } from 'vitest';
import { chatAs } from './business';

const HALF_READ = '2 horas y 4 tacos en okafor';

test.each([
  [HALF_READ, '4'],
  ['2 or 3 hours on okafor', '2'],
  ['chez okafor 2 siphons et 4 colliers', '4'],
  ['fenwick paid 100 of the 144.00 by transfer', '100'],
  ['fenwick pagó 100 en efectivo y el resto por transferencia', 'transferencia'],
  ["fenwick's cheque for 100 bounced", 'bounced'],
  ['spent 40 euros on diesel at moorside fuels', '40 euros'],
  ['tess spent 30 on diesel at moorside fuels', 'tess'],
  ['invoice fenwick for 500', '500'],
  ['köhler monday 2 hours', 'monday'],
  ['waited 2 hours at okafor', 'waited'],
  ['attendu 2h chez okafor', 'attendu'],
  ['bei okafor 2 Stunden gewartet', 'gewartet'],
  ['esperé 2 horas en okafor', 'esperé'],
  ['okafor leaked for 2 hours', 'leaked'],
  ['okafor is a 4 hour job', 'job'],
  ['faut compter 3h pour okafor', 'faut compter'],
  ['okafor rang about the 3 hours', 'rang'],
  ['okafor was 5 hours not 4', 'not'],
  ['okafor soll um 18 Uhr fertig sein', 'soll um 18 Uhr'],
  ['okafor lo termino después de comer', 'después de comer'],
  ['fenwick should pay 100 by transfer', 'should'],
  ['fenwick doit passer déposer un chèque de 100', 'doit'],
  ['fenwick tiene que pagar 100 por transferencia', 'tiene que'],
  ['le chèque de 100 de fenwick est revenu impayé', 'impayé'],
  ['fenwick accepted the quote but only 1 room', 'only'],
  ['give the radiator to tess and steve', 'steve'],
  ['facture fenwick et envoie-la', 'envoie'],
  ['siphon kostet bei brandl 12', 'brandl'],
  ['okafor called, 503 555 0177, pump is dead, wants tuesday', 'tuesday'],
  ['invoice fenwick but not the labour', 'not'],
  ['quote okafor 2 taps at 45 with 10% discount', '10%'],
  ['add 2 hours to the okafor quote', 'quote'],
  ['bei okafor fehlen 2 siphons', 'fehlen'],
  ['move the shower to monday or friday', 'monday'],
  ['move the shower to next week at 10', 'next week'],
  ['annule la douche de lundi', 'lundi'],
  ['cancel everything tomorrow except anna', 'except'],
  ['cancel the shower and rebook for monday 9am', 'cancel'],
  ['new client Ivo Brandt 07700 900111 or 07700 900222', '07700 900111'],
])('"%s" is asked about, since no change would hold "%s"', async (text, leftover) => {
  expect(await chatAs('dana').say(text)).toMatchObject({
    text: expect.stringContaining(`“${leftover}”`),
    proposedActions: [],
  });
});

test.each([
  '2 hours on okafor, the boiler is 25 years old',
  '2 bottle traps in room 4 at okafor',
  'add 2 hours waiting to okafor',
  'finished okafor at 9.30',
  'new job for okafor weekly check monday 9am',
  '2 hours missing on okafor, add them',
  'move the shower from thursday 9am to monday 8am',
  'put the bottle trap price up by 0.50',
  'cheque 001234 from fenwick for 44.50',
  '3 coffees 7.50 at corner cafe with tess',
  'note for okafor: 3 or 4 radiators, except on friday',
])('"%s" needs no question', async text => {
  expect((await chatAs('dana').say(text)).deeds).toHaveLength(1);
});

test.each([
  ['new job for okafor every monday 9am flush pump', 'Flush pump'],
  ['nouveau chantier okafor tous les lundis 9h rinçage pompe', 'Rinçage pompe'],
  ['neuer Auftrag okafor montags 9 Uhr Pumpe spülen', 'Pumpe spülen'],
  ['nuevo trabajo okafor cada lunes a las 9 purgar bomba', 'Purgar bomba'],
])('"%s" says that a job can’t repeat, and offers one visit', async (text, contains) => {
  const { say } = chatAs('dana');
  expect(await say(text)).toMatchObject({ text: expect.stringContaining('repeat'), deeds: [] });
  expect((await say('yes')).deeds).toMatchObject([{ contains, start: '2026-10-19T09:00' }]);
});

test('a break isn’t taken for the hours worked', async () => {
  const { text } = await chatAs('tess').say(
    'estuve de 8 a 12 en okafor con media hora de pausa, apunta las horas',
  );
  expect(text).toContain('“8 a 12”');
});

test.each(LANGUAGES)('a tap shows what was understood (%s)', async language => {
  const { say } = chatAs('dana', { language });
  const [{ label, value }] = (await say(HALF_READ)).choices;
  expect((await say(label, value)).deeds).toMatchObject([{ job: 'boiler', hours: 2 }]);
});

test.each([
  ['yes please', [{ job: 'boiler', hours: 2 }]],
  ['no', []],
  ['what nonsense', []],
  ['3 bottle traps at pavel', [{ job: 'radiator', qty: 3 }]],
])('only agreement goes on with it: %s', async (text, deeds) => {
  const { say } = chatAs('dana');
  await say(HALF_READ);
  expect((await say(text)).deeds).toMatchObject(deeds);
});
