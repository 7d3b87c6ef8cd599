import { expect, test } from 'vitest';
import { chatAs, idOf } from './business';

async function afterOkafor(text: string) {
  const { say } = chatAs('dana');
  await say('add 1 hour to okafor');
  return say(text);
}

async function withJobTitled(title: string, text: string) {
  const { world, say } = chatAs('dana');
  const job = world.jobs.get(idOf('radiator'))!;
  world.jobs.put([{ ...job, title }]);
  return say(text).finally(() => world.jobs.put([job]));
}

test.each([
  [
    'Omar Haddad called, 503 555 0177, sump pump is dead at 14 Birch Lane, wants Tuesday',
    '14 Birch Lane',
    'Sump pump is dead',
  ],
  [
    'Omar Haddad a appelé, 503 555 0177, pompe en panne au 14 rue des Lilas, voudrait mardi',
    '14 rue des Lilas',
    'Pompe en panne',
  ],
  [
    'Omar Haddad hat angerufen, 503 555 0177, Pumpe defekt in der Kieler Straße 14, möchte Dienstag',
    'Kieler Straße 14',
    'Pumpe defekt',
  ],
  [
    'Ha llamado Omar Haddad, 503 555 0177, la bomba no funciona en la calle Mayor, 14, quiere el martes',
    'calle Mayor, 14',
    'Bomba no funciona',
  ],
  [
    'Anruf von Omar Haddad, 503 555 0177, Birkenweg 3, Heizung kalt, möchte Dienstag',
    'Birkenweg 3',
    'Heizung kalt',
  ],
])('"%s" is a new client with a request', async (text, address, description) => {
  expect((await afterOkafor(text)).deeds).toMatchObject([
    { do: 'create_client', name: 'Omar Haddad', phone: '503 555 0177', contains: address },
    { do: 'create_request', contains: description, preferredDate: '2026-10-20' },
  ]);
});

test.each([
  ['omar haddad called, 503 555 0177, pump is dead', 'okafor'],
  ['update haddad phone 503 555 0177', 'okafor'],
  ['le numéro de haddad est 06 12 34 56 78', 'okafor'],
  ['haddad auf Freitag 9 Uhr verschieben', 'boiler'],
  ['añade 2 horas para haddad', 'boiler'],
  ['finished haddad', 'boiler'],
])('"%s" names a stranger, so the record just discussed is only offered', async (text, value) => {
  const { deeds, choices } = await afterOkafor(text);
  expect(deeds).toEqual([]);
  expect(choices[0]).toMatchObject({ value });
});

test.each([
  ['got 50 cash off haddad', []],
  ['they paid 50 cash', [{ invoice: 'invoice', amountMinor: 5000 }]],
])('the invoice just discussed takes no stranger’s payment: %s', async (text, deeds) => {
  const { say } = chatAs('dana');
  await say('how much does fenwick owe');
  expect((await say(text)).deeds).toMatchObject(deeds);
});

test.each([
  ['No heat', 'give the no heat job to Tess'],
  ["Furnace won't start", 'give the furnace wont start job to Tess'],
  ['Pas de chauffage', 'donne le chantier pas de chauffage à Tess'],
  ['Heizung geht nicht', 'gib den Auftrag Heizung geht nicht an Tess'],
  ['Sin agua caliente', 'asigna el trabajo sin agua caliente a Tess'],
])('the title "%s" denies nothing', async (title, text) => {
  expect((await withJobTitled(title, text)).deeds).toEqual([
    { do: 'assign_job', job: 'radiator', assignees: ['tess'] },
  ]);
});

test.each([
  ['No heat', "don't give the no heat job to Tess"],
  ['Furnace not firing', 'furnace not done'],
  ['Heizung geht nicht', 'Heizung nicht stornieren'],
  ['No enciende la estufa', 'no la canceles la estufa'],
])('beside the title "%s", "%s" is still denied', async (title, text) => {
  expect((await withJobTitled(title, text)).text).toBe('All right, nothing changes.');
});

test('"where is" gives the job under way, or else the whole day', async () => {
  const { world, say } = chatAs('dana');
  const [boiler, shower] = ['boiler', 'shower'].map(key => world.jobs.get(idOf(key))!);
  const whereabouts = async () => (await say('where is Tess')).links.map(link => link.recordId);
  world.jobs.put([{ ...shower, start: boiler.end, end: '2026-10-14T12:00:00.000Z' }]);
  expect(await whereabouts()).toEqual(['boiler']);
  world.jobs.put([{ ...boiler, status: 'scheduled' }]);
  expect(await whereabouts()).toEqual(['boiler', 'shower']);
});

test.each([
  ['make it finish at 6', '18:00'],
  ['fais-le terminer à 18h', '18:00'],
  ['haz que termine a las 6', '18:00'],
  ['es dauert 1 Stunde mehr', '12:00'],
])('"%s" moves the end', async (text, time) => {
  expect((await afterOkafor(text)).deeds).toEqual([
    { do: 'reschedule_job', job: 'boiler', start: '2026-10-14T09:00', end: `2026-10-14T${time}` },
  ]);
});

test.each([
  'hope fenwick accepts the quote',
  "j'espère que fenwick accepte le devis",
  'hoffentlich nimmt fenwick das angebot an',
  'ojalá acepte fenwick el presupuesto',
])('the wish "%s" is no report', async text => {
  expect((await chatAs('dana').say(text)).text).toBe('All right, nothing changes.');
});
