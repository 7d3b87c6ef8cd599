import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { phoneDevice } from '@vanclerk/app/src/services/device/phone';
import { NativeModules } from 'react-native';
import { downloads, files, resetFileSystem } from './support/fileSystem';

beforeEach(resetFileSystem);

describe('a folder', () => {
  const folder = phoneDevice.openFolder('queue');
  const kept = { key: 'a', name: 'März.pdf', mime: 'application/pdf' };

  function keep(contents: string) {
    files.set('/tmp/März #1.pdf', contents);
    return folder.keep('a', { ...kept, uri: 'file:///tmp/M%C3%A4rz%20%231.pdf', size: 3 });
  }

  it('uploads a kept file after the system has purged the original', async () => {
    await keep('pdf');
    files.delete('/tmp/März #1.pdf');

    const form: any = { append: jest.fn() };
    await folder.appendTo(form, 'file', kept);
    expect([...files]).toEqual([['/app/Documents/queue/a', 'pdf']]);
    expect(form.append).toHaveBeenCalledWith('file', {
      uri: 'file:///app/Documents/queue/a',
      name: 'März.pdf',
      type: 'application/pdf',
    });
  });

  it('names a file that is gone before the upload starts', async () => {
    await expect(folder.appendTo(new FormData(), 'file', kept)).rejects.toThrow('März.pdf');
  });

  it('survives two downloads of one file at once', async () => {
    downloads.set('url', { status: 200, body: 'photo' });
    await Promise.all([folder.download('a', 'url'), folder.download('a', 'url')]);
    expect([...files]).toEqual([['/app/Documents/queue/a', 'photo']]);
  });

  it.each([
    ['refused', { status: 403, body: '' }],
    ['cut short', { status: 200, body: 'pho', breaks: true }],
  ])('keeps nothing of a download that is %s', async (_name, answer) => {
    downloads.set('url', answer);
    await expect(folder.download('a', 'url')).rejects.toThrow();
    expect(await folder.uriOf('a')).toBeNull();
    expect(files.size).toBe(0);
  });

  it.each([
    ['removed', () => folder.remove('a')],
    ['cleared', () => folder.clear()],
  ])('can have its file %s twice, and be used again', async (_name, empty) => {
    await keep('first');
    await empty();
    await empty();
    expect(await folder.uriOf('a')).toBeNull();

    await keep('second');
    expect(files.get('/app/Documents/queue/a')).toBe('second');
  });
});

describe('secrets', () => {
  const { secrets } = phoneDevice;
  const keychain = NativeModules.RNKeychainManager;

  beforeEach(() => {
    const entries = new Map();
    keychain.setGenericPasswordForOptions.mockImplementation(async ({ service }, _user, password) =>
      entries.set(service, { password }),
    );
    keychain.getGenericPasswordForOptions.mockImplementation(
      async ({ service }) => entries.get(service) ?? false,
    );
    keychain.resetGenericPasswordForOptions.mockImplementation(async ({ service }) =>
      entries.delete(service),
    );
  });

  it('last until they are cleared', async () => {
    await secrets.write('token');
    expect(await secrets.read()).toBe('token');
    await secrets.clear();
    expect(await secrets.read()).toBeNull();
  });

  it('are not inherited by a new install', async () => {
    await secrets.write('token');
    await createAsyncStorage('install').clear();
    expect(await secrets.read()).toBeNull();
  });

  it('report a write that the keychain refused', async () => {
    keychain.setGenericPasswordForOptions.mockResolvedValue(false);
    await expect(secrets.write('token')).rejects.toThrow('keychain');
  });
});

it('runs work of one name in turn, also after a failure, and other work meanwhile', async () => {
  const { exclusively } = phoneDevice.instances;
  const done: string[] = [];

  await Promise.allSettled([
    exclusively('queue', async () => {
      await exclusively('session', async () => done.push('session'));
      done.push('first');
      throw new Error('offline');
    }),
    exclusively('queue', async () => done.push('second')),
  ]);
  expect(done).toEqual(['session', 'first', 'second']);
});
