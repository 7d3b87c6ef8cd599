import { LIMITS } from '@vanclerk/core';
import sharp from 'sharp';
import { formatOf } from './fileFormat';
import { hasTooManyPixels } from './imaging/photo';
import { shadeRange, toGrey, type GreyImage } from './ocr/greyImage';
import { readImage } from './ocr/readImage';
import { THREADS } from './ocr/threads';
import { pageSizes, withPage, withPdf } from './pdf/document';
import { embeddedXml } from './pdf/embeddedXml';
import { readPage } from './pdf/readPage';
import type { Sheet } from './placeText';
import { UnreadableDocument } from './reader';

const WORKING_PIXELS = 8_000_000;
const FEWEST_CHARACTERS = 8;
const LEGIBLE_FROM = 0.7;
const DARK_BELOW = 60;
/** A lamp or a reflection doesn't make a dark photo light. */
const GLINT_SHARE = 0.05;

// Each image is seen once, so a cache would only hold memory.
sharp.cache(false);
sharp.concurrency(THREADS);

interface Contents {
  sheets: Sheet[];
  embeddedXml: string | null;
}

interface Part extends Contents {
  isDark: boolean;
}

/** The text in a document's files. It blocks, and rejects with `UnreadableDocument`. */
export async function readFiles(files: Uint8Array[]): Promise<Contents> {
  const counts = await Promise.all(files.map(countPages));
  if (counts.reduce((sum, count) => sum + count, 0) > LIMITS.pagesRead) {
    throw new UnreadableDocument('too_many_pages');
  }
  const parts: Part[] = [];
  for (const file of files) {
    freePixelsOf(parts);
    parts.push((await formatOf(file)) === 'pdf' ? await readPdf(file) : await readPhoto(file));
  }
  const sheets = parts.flatMap(part => part.sheets);
  const xml = parts.find(part => part.embeddedXml)?.embeddedXml ?? null;
  if (!xml && !hasText(sheets)) {
    throw new UnreadableDocument(parts.some(part => part.isDark) ? 'too_dark' : 'no_text');
  }
  return { sheets, embeddedXml: xml };
}

/** Left to itself, the collector lets the images of several pages pile up. */
function freePixelsOf(pagesRead: unknown[]): void {
  if (pagesRead.length > 0) {
    globalThis.gc?.();
  }
}

async function countPages(file: Uint8Array): Promise<number> {
  return (await formatOf(file)) === 'pdf' ? withPdf(file, pdf => pageSizes(pdf).length) : 1;
}

function hasText(sheets: Sheet[]): boolean {
  const legible = sheets
    .flatMap(sheet => sheet.lines.flatMap(line => line.words))
    .filter(word => word.confidence >= LEGIBLE_FROM)
    .flatMap(word => word.text.match(/[\p{L}\d]{2,}/gu) ?? []);
  return legible.join('').length >= FEWEST_CHARACTERS;
}

function readPdf(file: Uint8Array): Promise<Part> {
  return withPdf(file, async pdf => {
    const sheets: Sheet[] = [];
    for (const index of pageSizes(pdf).keys()) {
      freePixelsOf(sheets);
      sheets.push(await withPage(pdf, index, page => readPage(page, index === 0)));
    }
    return { sheets, embeddedXml: embeddedXml(pdf), isDark: false };
  });
}

async function readPhoto(file: Uint8Array): Promise<Part> {
  const image = await decodePhoto(file).catch((cause: unknown) => {
    throw cause instanceof UnreadableDocument
      ? cause
      : new UnreadableDocument('damaged', { cause });
  });
  const size = { width: image.width, height: image.height };
  const sheets: Sheet[] = [{ ...(await readImage(image)), size, source: 'ocr' }];
  const isDark = !hasText(sheets) && shadeRange(image, GLINT_SHARE).lightest < DARK_BELOW;
  return { sheets, embeddedXml: null, isDark };
}

async function decodePhoto(file: Uint8Array): Promise<GreyImage> {
  const photo = sharp(file, { autoOrient: true, failOn: 'truncated', limitInputPixels: false });
  const { autoOrient: size } = await photo.metadata();
  if (hasTooManyPixels(size)) {
    throw new UnreadableDocument('page_too_large');
  }
  const width = Math.ceil(Math.sqrt((WORKING_PIXELS * size.width) / size.height));
  return toGrey(photo.resize({ width, withoutEnlargement: true }));
}
