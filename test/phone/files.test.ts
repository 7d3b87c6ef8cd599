import { phoneDevice } from '@vanclerk/app/src/services/device/phone';
import { Image, NativeModules, Platform } from 'react-native';
import { downloads, files, resetFileSystem } from './support/fileSystem';

const { Compressor, ImagePicker, RNDocumentPicker, RNShare } = NativeModules;

beforeEach(() => {
  jest.clearAllMocks();
  resetFileSystem();
});

describe('the gallery', () => {
  const answer = (response: object) =>
    ImagePicker.launchImageLibrary.mockImplementation((_options, reply) => reply(response));

  it('gives any number of photos', async () => {
    files.set('/tmp/1.jpg', 'jpeg');
    const type = Platform.select({ ios: 'image/jpg', android: 'image/jpeg' });
    answer({ assets: [{ uri: 'file:///tmp/1.jpg', fileName: '1.jpg', type }] });

    expect(await phoneDevice.pickPhotos({ multiple: true })).toEqual([
      { uri: 'file:///tmp/1.jpg', name: '1.jpg', mime: 'image/jpeg', size: 4 },
    ]);
    expect(ImagePicker.launchImageLibrary.mock.lastCall[0].selectionLimit).toBe(0);
  });

  it('tells cancelling from failing', async () => {
    answer({ didCancel: true });
    expect(await phoneDevice.pickPhotos({ multiple: false })).toEqual([]);
    answer({ errorCode: 'others', errorMessage: 'No space' });
    await expect(phoneDevice.pickPhotos({ multiple: false })).rejects.toThrow('No space');
  });
});

describe('the document picker', () => {
  const localUri = 'file:///app/Caches/1/Bill%2010-26.pdf';

  beforeEach(() => {
    files.set('/app/Caches/1/Bill 10-26.pdf', '%PDF');
    RNDocumentPicker.pick.mockResolvedValue([
      {
        uri: 'content://drive/7',
        name: 'Bill 10/26.pdf',
        type: 'application/pdf',
        nativeType: 'application/pdf',
        size: null,
      },
    ]);
    RNDocumentPicker.keepLocalCopy.mockResolvedValue([{ status: 'success', localUri }]);
  });

  it('copies a document out of the app that holds it', async () => {
    expect(await phoneDevice.pickDocuments({ multiple: false })).toEqual([
      { uri: localUri, name: 'Bill 10/26.pdf', mime: 'application/pdf', size: 4 },
    ]);
    expect(RNDocumentPicker.keepLocalCopy.mock.lastCall[0].files).toEqual([
      { uri: 'content://drive/7', fileName: 'Bill 10-26.pdf' },
    ]);
  });

  it("asks for a spreadsheet in the system's own terms", async () => {
    await phoneDevice.pickSpreadsheet();
    expect(RNDocumentPicker.pick.mock.lastCall[0].type).toContain(
      Platform.select({ ios: 'public.comma-separated-values-text', android: 'text/csv' }),
    );
  });

  it('reports a copy that failed', async () => {
    RNDocumentPicker.keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'No space' }]);
    await expect(phoneDevice.pickDocuments({ multiple: false })).rejects.toThrow('No space');
  });

  it('gives nothing when it is cancelled', async () => {
    RNDocumentPicker.pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });
    expect(await phoneDevice.pickDocuments({ multiple: true })).toEqual([]);
  });
});

describe('shrinking a photo', () => {
  const photo = { uri: 'file:///tmp/scan.png', name: 'scan.png', mime: 'image/png', size: 100 };
  const getSize = jest.spyOn(Image, 'getSize');
  const sidesAsked = () =>
    Compressor.image_compress.mock.calls.map(([, { maxHeight }]) => maxHeight);

  function compressTo(...sizes: number[]) {
    Compressor.image_compress.mockImplementation(async () => {
      files.set('/app/Caches/out.jpg', 'x'.repeat(sizes.shift()!));
      return `${Platform.select({ ios: 'file://', android: 'file:' })}/app/Caches/out.jpg`;
    });
  }

  it('leaves one within the limits untouched', async () => {
    getSize.mockResolvedValue({ width: 6000, height: 10_000 });
    expect(await phoneDevice.shrinkPhoto(photo, 100)).toBe(photo);
  });

  it('stops at the first step that fits', async () => {
    getSize.mockResolvedValue({ width: 6000, height: 8000 });
    compressTo(70, 50, 30);
    expect(await phoneDevice.shrinkPhoto(photo, 50)).toEqual({
      uri: 'file:///app/Caches/out.jpg',
      name: 'scan.jpg',
      mime: 'image/jpeg',
      size: 50,
    });
    expect(sidesAsked()).toEqual([4618, 4000]);
  });

  it('keeps every pixel of a long, narrow receipt', async () => {
    getSize.mockResolvedValue({ width: 1000, height: 12_000 });
    compressTo(10);
    await phoneDevice.shrinkPhoto(photo, 50);
    expect(sidesAsked()).toEqual([12_000]);
  });

  it('shrinks one that is light enough but has too many pixels', async () => {
    getSize.mockResolvedValue({ width: 12_000, height: 9000 });
    compressTo(10);
    expect(await phoneDevice.shrinkPhoto(photo, 500)).toMatchObject({ size: 10 });
  });

  it('leaves what it cannot decode for the server to judge', async () => {
    getSize.mockRejectedValue(new Error('unknown image format'));
    expect(await phoneDevice.shrinkPhoto(photo, 50)).toBe(photo);
  });
});

describe('sharing', () => {
  const file = { name: 'Lee / Müller.pdf', mime: 'application/pdf' };

  it.each(['https://server.test/invoice', 'file:///app/Documents/a'])(
    'hands %s over under its name, and takes a closed sheet calmly',
    async url => {
      downloads.set(url, { status: 200, body: '%PDF' });
      files.set('/app/Documents/a', '%PDF');
      RNShare.open.mockResolvedValue({ success: false });

      await phoneDevice.shareFile({ ...file, url });
      expect(files.get('/app/Caches/shared/Lee - Müller.pdf')).toBe('%PDF');
      const shared = RNShare.open.mock.lastCall[0];
      expect(shared.urls ?? [shared.url]).toEqual([
        'file:///app/Caches/shared/Lee%20-%20M%C3%BCller.pdf',
      ]);
    },
  );

  it('opens no sheet when the download is refused', async () => {
    downloads.set('url', { status: 403, body: '' });
    await expect(phoneDevice.shareFile({ ...file, url: 'url' })).rejects.toThrow('403');
    expect(RNShare.open).not.toHaveBeenCalled();
  });
});
