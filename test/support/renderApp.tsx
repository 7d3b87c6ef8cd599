import { timeoutManager } from '@tanstack/react-query';
import { configure, fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { App } from '@vanclerk/app/App';
import { useEffect, useImperativeHandle } from 'react';
import { TextInput } from 'react-native';
import { createFakeApi } from './fakeApi';
import { createMemoryStorage } from './memoryStorage';

// React Query's minutes-long clean-up timers would keep Jest from exiting.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearTimeout: timer => clearTimeout(timer),
  clearInterval: timer => clearInterval(timer),
});

configure({ asyncUtilTimeout: 20_000 });

// The whole app syncs and polls by itself, so updates outside `act` are no mistake here.
beforeEach(() => void Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false }));

export const PHOTO = {
  uri: 'file:///photo.jpg',
  name: 'photo.jpg',
  mime: 'image/jpeg',
  size: 1000,
};

export const fakeCamera = (state: object = { status: 'ready', hasTorch: true }) =>
  function Camera({ ref, onState }) {
    useImperativeHandle(ref, () => ({ takePhoto: async () => PHOTO }));
    useEffect(() => onState(state), [onState]);
    return null;
  };

const DateTimeInput = ({ label, value, onChange }) => (
  <TextInput aria-label={label} value={value ?? ''} onChangeText={onChange} />
);

/** The whole app, on the fake API and a device that lives in memory. */
export async function renderApp({
  api = createFakeApi(),
  signedIn = true,
  device: given = {},
} = {}) {
  const storage = createMemoryStorage();
  const device = {
    ...storage.launch(),
    serverUrl: 'http://fake.test',
    locale: 'en-US',
    timeZone: 'America/New_York',
    Camera: fakeCamera(),
    DateTimeInput,
    pickPhotos: async () => [PHOTO],
    pickDocuments: async () => [PHOTO],
    shrinkPhoto: async photo => photo,
    listenForFiles: () => () => {},
    listenForKeys: () => () => {},
    ...given,
  };
  global.fetch = api.fetch as any;
  if (signedIn) {
    await device.secrets.write(JSON.stringify(api.identity));
  }
  render(<App device={device} />);

  const user = userEvent.setup();
  return {
    api,
    storage,
    press: async (name, role = 'button') => user.press(await screen.findByRole(role, { name })),
    fill: async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text),
  };
}
