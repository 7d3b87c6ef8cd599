import { toUpcE } from '@vanclerk/core';
import { BarcodeDetector, prepareZXingModule } from 'barcode-detector/ponyfill';

// Left alone, the library fetches its decoder from a CDN.
const decoder = new URL('zxing-wasm/reader/zxing_reader.wasm', import.meta.url);
prepareZXingModule({ overrides: { locateFile: () => decoder.href } });

const detector = new BarcodeDetector({
  // The library's `code_39` would take the "/A" of a part number for an escaped "!".
  formats: ['ean_13', 'ean_8', 'upc_a', 'upc_e', 'code_128', 'code_39_standard', 'qr_code'],
});

export async function readCodes(video: HTMLVideoElement) {
  if (video.readyState < video.HAVE_CURRENT_DATA) return [];
  const codes = await detector.detect(video);
  return codes.map(({ format, rawValue }) => (format === 'upc_e' ? toUpcE(rawValue) : rawValue));
}
