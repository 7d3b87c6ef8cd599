import { dateIn } from '@vanclerk/core';
import { newEmail } from '../support/testServer';
import { enterCode, expect, test } from './support/fixtures';
import { button, tap, textbox, shown } from './support/page';

const totals = page => page.getByRole('group', { name: 'Totals' });

const GRACE = { name: 'Grace Lee', sites: [{ address: '218 Alder Street, Millbrook' }] };

test('acceptance check 1: a new business adds a client with a site, and Today is empty', async ({
  page,
  server,
}) => {
  await page.goto('');
  await enterCode(page, server, newEmail());
  await page.getByLabel('Business name').fill('Okafor Plumbing');
  await page.getByLabel('Your name').fill('Tess Okafor');
  await tap(page, 'Create business');
  await expect(shown(page, 'No jobs today')).toBeVisible();

  await page.goto('clients');
  await expect(shown(page, 'No clients yet')).toBeVisible();
  await tap(page, 'New client');
  await textbox(page, 'Email (optional)').fill('amelie@');
  await textbox(page, 'Site address').fill('152 Chestnut Street, Millbrook');
  await tap(page, 'Save');
  await expect(page.getByRole('alert')).toHaveText(['Fill this in.', /name@example.com/]);
  await textbox(page, 'Name').fill('Amélie Roux');
  await textbox(page, 'Email (optional)').fill('amelie@mail.example');
  await tap(page, 'Save');
  await expect(shown(page, '152 Chestnut Street')).toBeVisible();

  await tap(page, 'Back');
  await page.getByRole('searchbox').fill('nobody');
  await expect(shown(page, 'Nothing matches')).toBeVisible();
  await page.getByRole('searchbox').fill('AMELIE roux chestnut');
  await expect(shown(page, 'Amélie Roux')).toBeVisible();
  await tap(page, 'Back');
  await expect(shown(page, 'No jobs today')).toBeVisible();
});

test('acceptance check 2: a request becomes a quote of 110.00, and that a scheduled job', async ({
  page,
  server,
  signIn,
}) => {
  const admin = await server.business();
  await admin.post('/clients', GRACE);
  await signIn(admin, 'requests');

  await tap(page, 'New request');
  await tap(page, 'Client, Choose');
  await page.getByRole('radio', { name: 'Grace Lee' }).click();
  await textbox(page, 'Description').fill('Heater leaking');
  await tap(page, 'Save');

  await tap(page, 'Create quote');
  await tap(page, 'Add line');
  await textbox(page, 'Description').fill('Relief valve');
  await textbox(page, 'Qty').pressSequentially('2');
  await textbox(page, 'Unit price').pressSequentially('50.00');
  await textbox(page, 'Tax rate').pressSequentially('10');
  await expect(totals(page)).toContainText('Total$110.00');
  await tap(page, 'Save draft');
  await expect(shown(page, 'Quote Q-0001')).toBeVisible();
  await tap(page, 'Mark accepted');

  await tap(page, 'Schedule job');
  await tap(page, 'Save');
  await expect
    .poll(async () => (await admin.get<any>('/jobs')).items)
    .toMatchObject([{ title: 'Heater leaking', status: 'scheduled' }]);
  expect((await admin.get<any>('/quotes')).items).toMatchObject([
    { status: 'accepted', totalMinor: 11000 },
  ]);
  expect((await admin.get<any>('/requests')).items).toMatchObject([{ status: 'converted' }]);

  const [{ start }] = (await admin.get<any>('/jobs')).items;
  await page.goto(`schedule?date=${dateIn(start, 'America/New_York')}`);
  await expect(page.getByRole('button', { name: /^Heater leaking, .*Scheduled/ })).toBeVisible();
});

test('offline, a call from a new client becomes a quote with a part, labour and a discount', async ({
  page,
  context,
  server,
  signIn,
}) => {
  const admin = await server.business();
  await admin.patch(`/businesses/${admin.member.businessId}`, { labourRateMinor: 12000 });
  const part = await admin.post('/parts', { name: 'Water heater', unitPriceMinor: 115000 });
  await signIn(admin, 'requests/form');
  await tap(page, 'Client, Choose');
  await context.setOffline(true);

  await tap(page, 'New client');
  await textbox(page, 'New client’s name').fill('Grace Lee');
  await textbox(page, 'Site address').fill('218 Alder Street');
  await textbox(page, 'Description').fill('Heater leaking');
  await tap(page, 'Save');
  await tap(page, 'Create quote');

  await tap(page, 'Discount');
  await textbox(page, 'Amount off').pressSequentially('70');
  await tap(page, 'Save draft');
  await expect(page.getByText('A total can’t be negative.')).toBeVisible();
  await tap(page, 'Part');
  await tap(page, /Water heater/);
  await tap(page, 'Labour');
  await page.keyboard.type('3,5');
  await button(page, 'Remove line').first().click();
  await expect(totals(page)).toContainText('Total$1,570.00');
  await tap(page, 'Undo');
  await tap(page, 'Save draft');

  await expect(shown(page, 'Quote · Number pending')).toBeVisible();
  await expect(totals(page)).toContainText('Total$1,500.00');
  await tap(page, 'Edit');
  await textbox(page, 'Hours').pressSequentially('4');
  await tap(page, 'Save draft');
  await expect(shown(page, 'Quoted')).toBeVisible();
  await context.setOffline(false);

  await expect(shown(page, 'Quote Q-0001')).toBeVisible();
  await expect
    .poll(async () => (await admin.get<any>('/quotes')).items[0].lines)
    .toMatchObject([
      { kind: 'text', unitPriceMinor: -7000 },
      { kind: 'part', partId: part.id },
      { kind: 'labour', qty: 4, unitPriceMinor: 12000 },
    ]);
  expect((await admin.get<any>('/clients')).items).toMatchObject([
    { name: 'Grace Lee', sites: [{ address: '218 Alder Street' }] },
  ]);
});

test('a client is archived and restored, and deleting them says what goes too', async ({
  page,
  server,
  signIn,
}) => {
  const admin = await server.business();
  const { clientId }: any = await admin.post('/requests', { client: GRACE, description: 'Leak' });
  await admin.post('/jobs', { clientId, title: 'Boiler service' });
  await signIn(admin, `clients/${clientId}`);

  await tap(page, 'Add site');
  await textbox(page, 'Site address').fill('9 Orchard Row');
  await tap(page, 'Save');
  await expect(button(page, 'Maps')).toHaveCount(2);

  await tap(page, 'More actions');
  await tap(page, /Archive client/);
  await expect.poll(() => admin.get(`/clients/${clientId}`)).toMatchObject({ archived: true });
  await tap(page, 'Restore');
  await expect(shown(page, 'This client is archived.')).toBeHidden();

  await tap(page, 'More actions');
  await tap(page, 'Delete client');
  await expect(page.getByText('Their work is deleted too: 1 request, 1 job.')).toBeVisible();
  await tap(page, 'Delete client');
  await expect.poll(async () => (await admin.get<any>('/clients')).items).toEqual([]);
});

test('a long quote opens folded, and saving it doesn’t overwrite a colleague’s lines', async ({
  page,
  server,
  signIn,
}) => {
  const admin = await server.business();
  const lines = Array.from({ length: 30 }, (_, index) => ({
    description: `Valve ${index + 1}`,
    qty: 1,
    unitPriceMinor: 100,
  }));
  const { id } = await admin.post('/quotes', { client: GRACE, lines });
  await signIn(admin, `quotes/form?id=${id}`);

  await tap(page, /Valve 12/);
  await textbox(page, 'Qty').pressSequentially('5');
  await admin.patch(`/quotes/${id}`, { lines: lines.slice(1) });
  await tap(page, 'Save draft');

  // A refusal that is slow to come goes to Needs attention instead.
  await expect(page.getByText(/Someone changed this|change wasn’t accepted/).first()).toBeVisible();
  expect(await admin.get(`/quotes/${id}`)).toMatchObject({ totalMinor: 2900 });
});
