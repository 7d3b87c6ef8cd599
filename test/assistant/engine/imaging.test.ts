import { createImaging } from '@vanclerk/assistant/documents';
import sharp from 'sharp';
import { afterAll, describe, expect, it } from 'vitest';
import {
  asPhoneSavesIt,
  drawPdf,
  plainPicture,
  RECEIPT,
  receiptHeic,
  receiptPdf,
  receiptPhoto,
} from '../../support/documents';
import { hugePhotoHeader } from './hugePhoto';

const imaging = createImaging();
afterAll(() => imaging.close());

const photo = await receiptPhoto();
const { width, height } = await sharp(photo).metadata();

/** The mean difference in shade, from 0 to 255, between two pictures of one size. */
async function difference(...pictures: [Uint8Array, Uint8Array]) {
  const [a, b] = await Promise.all(
    pictures.map(bytes => sharp(bytes).greyscale().raw().toBuffer()),
  );
  return a.reduce((sum, shade, index) => sum + Math.abs(shade - b[index]), 0) / a.length;
}

describe('preparing an upload', () => {
  it.each([
    ['JPEG', 'image/jpeg', async () => photo],
    ['PNG', 'image/png', () => sharp(photo).png().toBuffer()],
    ['WebP', 'image/jpeg', () => sharp(photo).webp().toBuffer()],
    ['HEIC', 'image/jpeg', receiptHeic],
    ['JPEG with EXIF orientation 6', 'image/jpeg', () => asPhoneSavesIt(photo)],
  ])('stores a %s upright, as %s', async (_, mime, make) => {
    const prepared = await imaging.prepare(await make());

    expect(prepared).toMatchObject({ mime, pages: [{ width, height }] });
    expect(`image/${(await sharp(prepared.bytes).metadata()).format}`).toBe(mime);
    expect(await difference(prepared.bytes, photo)).toBeLessThan(3);
  });

  it('drops the camera and the place from a photo', async () => {
    const taken = await asPhoneSavesIt(photo);
    const { bytes } = await imaging.prepare(taken);

    expect(taken.includes('Pocketcam')).toBe(true);
    expect(Buffer.from(bytes).includes('Pocketcam')).toBe(false);
    expect((await sharp(bytes).metadata()).exif).toBeUndefined();
  });

  it('keeps a PDF unchanged, and measures its pages', async () => {
    const bytes = await drawPdf(pdf => pdf.addPage({ size: [300, 200] }), { size: [200, 400] });

    expect(await imaging.prepare(bytes)).toEqual({
      mime: 'application/pdf',
      bytes,
      pages: [
        { width: 200, height: 400 },
        { width: 300, height: 200 },
      ],
    });
  });

  it('keeps a locked PDF, with no pages', async () => {
    const bytes = await receiptPdf(RECEIPT, { userPassword: 'secret' });

    expect(await imaging.prepare(bytes)).toEqual({ mime: 'application/pdf', bytes, pages: [] });
  });

  it.each([
    ['that only forbids editing', () => receiptPdf(RECEIPT, { ownerPassword: 'secret' })],
    [
      'with padding after its end',
      async () => Buffer.concat([await receiptPdf(), Buffer.alloc(4096)]),
    ],
    [
      'with a blank line before its start',
      async () => Buffer.concat([Buffer.from('\r\n'), await receiptPdf()]),
    ],
  ])('opens a PDF %s', async (_, make) => {
    expect((await imaging.prepare(await make())).pages).toHaveLength(1);
  });

  it.each([
    ['JPEG', async () => photo],
    ['PNG', () => sharp(photo).png().toBuffer()],
    ['WebP', () => sharp(photo).webp().toBuffer()],
    ['HEIC', receiptHeic],
    ['PDF', () => receiptPdf()],
  ])('rejects a %s that was cut short', async (_, make) => {
    const whole = await make();

    await expect(imaging.prepare(whole.subarray(0, whole.length * 0.8))).rejects.toMatchObject({
      reason: 'cut_short',
    });
  });

  it.each([
    [
      'an SVG',
      async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    ],
    ['a page that mentions a PDF', async () => Buffer.from('<html><body>%PDF-1.4</body></html>')],
    ['a GIF', () => plainPicture(9, 9, 'red').gif().toBuffer()],
    ['an empty file', async () => Buffer.alloc(0)],
  ])('rejects %s', async (_, make) => {
    await expect(imaging.prepare(await make())).rejects.toMatchObject({ reason: 'unsupported' });
  });

  it('rejects too many pixels by the header alone', async () => {
    await expect(imaging.prepare(await hugePhotoHeader())).rejects.toMatchObject({
      reason: 'too_many_pixels',
    });
  });
});

describe('rendering', () => {
  it('shrinks a photo, and never enlarges it', async () => {
    const render = async (longSide: number) =>
      sharp(await imaging.render(photo, 1, longSide)).metadata();

    expect(await render(345)).toMatchObject({ format: 'jpeg', width: 345, height: 276 });
    expect(await render(2000)).toMatchObject({ width, height });
  });

  it('shows what is transparent as white', async () => {
    const clear = await plainPicture(40, 40, 'black').ensureAlpha(0).png().toBuffer();
    const { channels } = await sharp(await imaging.render(clear, 1, 40)).stats();

    expect(channels[0].min).toBe(255);
  });

  it('draws the page of a PDF that is asked for, in its colours', async () => {
    const bytes = await drawPdf(pdf =>
      pdf
        .addPage({ size: [300, 200] })
        .rect(0, 0, 300, 200)
        .fill('red'),
    );
    const page = sharp(await imaging.render(bytes, 2, 600));

    expect(await page.metadata()).toMatchObject({ width: 600, height: 400 });
    expect((await page.stats()).dominant).toEqual({ r: 248, g: 8, b: 8 });
    await expect(imaging.render(bytes, 3, 600)).rejects.toMatchObject({ reason: 'damaged' });
  });
});
