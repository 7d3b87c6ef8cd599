import { screen } from '@testing-library/react-native';
import { createFakeApi, FAKE_CODE } from '../support/fakeApi';
import { renderApp } from '../support/renderApp';

test('a bad address and a wrong code each get an inline error, and the right code signs in', async () => {
  const { press, fill } = await renderApp({ signedIn: false });

  await fill('Email', 'dana@');
  await press('Send code');
  expect(await screen.findByText(/Enter an email address like/)).toBeOnTheScreen();

  await fill('Email', 'dana@example.com');
  await press('Send code');
  await fill('Code', '000000');
  expect(await screen.findByText('Wrong code.')).toBeOnTheScreen();

  await fill('Code', FAKE_CODE);
  expect(await screen.findByRole('link', { name: 'Expenses' })).toBeOnTheScreen();
});

test('sign-in speaks the device’s language', async () => {
  await renderApp({ signedIn: false, device: { locale: 'fr-CA' } });

  expect(await screen.findByRole('button', { name: 'Envoyer le code' })).toBeOnTheScreen();
});

test('a 401 renews the session', async () => {
  const api = createFakeApi();
  api.script('GET /sync', { status: 401 });
  await renderApp({ api });

  expect(await screen.findByRole('link', { name: 'Expenses' })).toBeOnTheScreen();
});

test('a session that can’t be renewed leads back to sign-in', async () => {
  const api = createFakeApi();
  api.script('GET /sync', { status: 401 });
  api.script('POST /auth/refresh', { status: 401 });
  await renderApp({ api });

  expect(await screen.findByRole('button', { name: 'Send code' })).toBeOnTheScreen();
});

test('a first sync that fails says so instead of showing an empty business', async () => {
  const api = createFakeApi();
  api.script('GET /sync', { status: 500, message: 'The server is in trouble.', times: Infinity });
  await renderApp({ api });

  expect(await screen.findByText('The server is in trouble.')).toBeOnTheScreen();
  expect(screen.queryByRole('link', { name: 'Expenses' })).toBeNull();
});
