import { plainPicture } from '../../support/documents';

const START_OF_FRAME = Buffer.from([0xff, 0xc0]);

/** The start of a JPEG of just over 60 megapixels. */
export async function hugePhotoHeader(): Promise<Buffer> {
  const jpeg = await plainPicture(8, 8, 'white').jpeg().toBuffer();
  const frame = jpeg.indexOf(START_OF_FRAME);
  jpeg.writeUInt16BE(7600, frame + 5);
  jpeg.writeUInt16BE(8000, frame + 7);
  return jpeg;
}
