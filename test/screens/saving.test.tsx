import { screen, waitFor } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';

const REFUSAL = { status: 422, fields: { amountMinor: 'That is too much.' } };

async function fillInExpense() {
  const app = await renderApp();
  await app.press('Expenses', 'link');
  await app.press('New expense');
  await app.fill('Vendor', 'Redfern Fuel');
  await app.fill('Total', '68,40');
  return app;
}

const arrives = (api, amountMinor) =>
  waitFor(() =>
    expect(api.all('expenses')).toMatchObject([{ vendor: 'Redfern Fuel', amountMinor }]),
  );

test('a 422 shows beside its field, and nothing is saved', async () => {
  const { api, press } = await fillInExpense();
  api.script('POST /expenses', REFUSAL);

  await press('Save');

  expect(await screen.findByText('That is too much.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Vendor')).toHaveDisplayValue('Redfern Fuel');
  expect(api.all('expenses')).toEqual([]);
});

test('on a full device there is an error, no "Saved", and the form keeps its input', async () => {
  const { storage, press } = await fillInExpense();
  storage.isFull = true;

  await press('Save');

  expect(await screen.findByText(/this device has no room left/)).toBeOnTheScreen();
  expect(screen.queryByText('Saved')).toBeNull();
  expect(screen.getByLabelText('Vendor')).toHaveDisplayValue('Redfern Fuel');
});

test('after a 5xx the expense shows as saved, and arrives on the next try', async () => {
  const { api, press } = await fillInExpense();
  api.script('POST /expenses', { status: 500 });

  await press('Save');

  expect(await screen.findByText('Redfern Fuel')).toBeOnTheScreen();
  await arrives(api, 6840);
});

test('a refusal that comes after the form has closed can be fixed under Needs attention', async () => {
  const { api, press, fill } = await fillInExpense();
  let release;
  api.script('POST /expenses', { ...REFUSAL, until: new Promise(resolve => (release = resolve)) });
  await press('Save');
  await screen.findByText('Saved');

  release();
  await press('Show');
  await press('Fix');
  await fill('Amount', '60');
  await press('Save');

  expect(await screen.findByText('Nothing needs attention')).toBeOnTheScreen();
  await arrives(api, 6000);
});
