import { screen, waitFor } from '@testing-library/react-native';
import { EMPTY_DRAFT_FIELDS } from '@vanclerk/core';
import { createFakeApi } from '../support/fakeApi';
import { fakeCamera, PHOTO, renderApp } from '../support/renderApp';

const READ = { vendor: 'Harlow Hardware', date: '2026-10-15', amountMinor: 10530, taxMinor: 780 };
const ready = (fields = {}, rest = {}) => ({
  status: 'ready',
  fields: { ...EMPTY_DRAFT_FIELDS, ...READ, ...fields },
  ...rest,
});

async function openCamera(outcome, { role = 'admin', device = {} } = {}) {
  const api = createFakeApi({ role });
  api.readsAs(outcome);
  const app = await renderApp({ api, device });
  await app.press('Capture');
  return app;
}

async function shoot(outcome) {
  const app = await openCamera(outcome);
  await app.press('Take photo');
  return app;
}

const saved = (api, values, collection = 'expenses') =>
  waitFor(() => expect(api.all(collection)).toMatchObject([values]));

test('a ready draft is confirmed as it was read, but a date that wasn’t found has to be given', async () => {
  const { api, press, fill } = await shoot(ready({ date: null }));

  await press(/^Confirm \$105\.30/);
  expect(screen.getByText('1 field needs a look')).toBeOnTheScreen();
  expect(screen.getByLabelText('Date')).toHaveDisplayValue('');
  expect(api.all('expenses')).toEqual([]);
  await fill('Date', READ.date);
  await press(/^Confirm/);

  await saved(api, { ...READ, attachmentId: api.all('attachments')[0].id });
});

test('a doubted total says why, and must be picked before Confirm', async () => {
  const alternatives = [{ value: 10530, addsUp: true, page: null, box: null }];
  const { api, press } = await shoot(
    ready(
      { amountMinor: 18530, netMinor: 9750 },
      { doubts: { amountMinor: 'sums_disagree' }, evidence: { amountMinor: { alternatives } } },
    ),
  );

  expect(await screen.findByText('Net and tax don’t add up to this total.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Pick a total to confirm' })).toBeDisabled();
  await press('Adds up', 'radio');
  await press(/^Confirm \$105\.30/);

  await saved(api, { amountMinor: 10530 });
});

test('a corrected total that an expense already has is flagged before Confirm', async () => {
  const { api, fill } = await shoot(ready({ amountMinor: 18530 }));
  api.put('expenses', READ);

  await fill('Total', '105.30');

  expect(await screen.findByText('Possible duplicate')).toBeOnTheScreen();
});

test('a document in another currency asks what it cost, and keeps its own amount', async () => {
  const { api, press, fill } = await shoot(ready({ currency: 'EUR' }));

  expect(await screen.findByLabelText('Cost in USD')).toHaveDisplayValue('');
  await fill('Cost in USD', '114');
  await press(/^Confirm/);

  await saved(api, { amountMinor: 11400, originalAmountMinor: 10530, originalCurrency: 'EUR' });
});

test('a failed draft says why, and is entered manually with its image', async () => {
  const { api, press, fill } = await shoot({ status: 'failed', failure: 'too_dark' });

  expect(await screen.findByText('Too dark to read')).toBeOnTheScreen();
  await press('Enter manually');
  await fill('Vendor', 'Redfern Fuel');
  await fill('Date', '2026-10-14');
  await fill('Total', '68.40');
  await press(/^Confirm/);

  await saved(api, { amountMinor: 6840, attachmentId: api.all('attachments')[0].id });
});

test('a slow reading shows progress, and later fills in what wasn’t typed meanwhile', async () => {
  const { api, press, fill } = await shoot({ status: 'processing' });

  expect(await screen.findByLabelText('Reading')).toBeOnTheScreen();
  await press('Enter manually');
  await fill('Vendor', 'Harlow’s');
  await saved(api, { status: 'processing' }, 'drafts');
  api.put('drafts', { id: api.all('drafts')[0].id, ...ready() });
  await press('Fill in the rest');
  await press(/^Confirm \$105\.30/);

  await saved(api, { ...READ, vendor: 'Harlow’s' });
});

test('a Confirm that the server refuses shows why beside the field, and the draft stays', async () => {
  const { api, press } = await shoot(ready());
  api.script('POST /expenses', { status: 422, fields: { vendor: 'Not this vendor.' } });

  await press(/^Confirm/);

  expect(await screen.findByText('Not this vendor.')).toBeOnTheScreen();
  await press(/^Confirm/);
  await saved(api, READ);
});

test('with the camera denied there is a link to the settings, and the gallery still works', async () => {
  const device = { Camera: fakeCamera({ status: 'denied' }), openSettings: jest.fn() };
  const { press } = await openCamera(ready(), { device });

  expect(await screen.findByText('Camera access is off')).toBeOnTheScreen();
  await press('Open settings');
  expect(device.openSettings).toHaveBeenCalled();
  await press('Gallery');

  expect(await screen.findByLabelText('Vendor')).toHaveDisplayValue('Harlow Hardware');
});

test('a file past the limit is named, and the others are kept', async () => {
  const huge = { ...PHOTO, name: 'catalogue.pdf', mime: 'application/pdf', size: 16 * 2 ** 20 };
  const device = { pickDocuments: async () => [huge, PHOTO] };
  const { api, press } = await openCamera(ready(), { device });

  await press('PDF');

  expect(
    await screen.findByText('catalogue.pdf: This file is larger than 15 MB.'),
  ).toBeOnTheScreen();
  await saved(api, { status: 'ready' }, 'drafts');
});

test('a technician’s work order becomes a request for the office', async () => {
  const order = {
    clientName: 'Fenwick Lettings',
    address: '27 Alder Court',
    title: 'No hot water',
  };
  const { api, press } = await openCamera(ready(order), { role: 'technician' });

  await press('Work order', 'radio');
  await press('Take photo');
  await press('Confirm');

  await saved(
    api,
    {
      client: { name: order.clientName },
      site: { address: order.address },
      description: order.title,
    },
    'requests',
  );
});

test('a work order that waits to be sent as a request has left the inbox', async () => {
  const order = { clientName: 'Fenwick Lettings', address: '27 Alder Court', title: 'Leak' };
  const { api, press } = await openCamera(ready(order), { role: 'technician' });
  api.script('POST /requests', { status: 503, times: Infinity });

  await press('Work order', 'radio');
  await press('Take photo');
  await press('Confirm');

  expect(await screen.findByText('No jobs today')).toBeOnTheScreen();
  expect(screen.queryByText('1 draft to review')).toBeNull();
});
