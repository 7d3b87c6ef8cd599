import { LIMITS, sumOf } from '@vanclerk/core';
import sharp from 'sharp';
import { formatOf } from './fileFormat';
import { hasTooManyPixels, openPhoto } from './imaging/photo';
import { shadeRange, toGrey, type GreyImage } from './ocr/greyImage';
import { readImage } from './ocr/readImage';
import { THREADS } from './ocr/threads';
import { pageSizes, withPage, withPdf } from './pdf/document';
import { embeddedXml } from './pdf/embeddedXml';
import { readPage } from './pdf/readPage';
import type { ReadPage } from './placeText';
import { UnreadableDocument } from './reader';

const WORKING_PIXELS = 8_000_000;
const FEWEST_CHARACTERS = 8;
const LEGIBLE_FROM = 0.7;
const DARK_BELOW = 60;
/** A lamp or a reflection doesn't make a dark photo light. */
const GLINT_SHARE = 0.05;

sharp.concurrency(THREADS);

interface Contents {
  pages: ReadPage[];
  embeddedXml: string | null;
}

interface FileContents extends Contents {
  isDark: boolean;
}

/** The text in a document's files. It blocks, and rejects with `UnreadableDocument`. */
export async function readFiles(files: Uint8Array[]): Promise<Contents> {
  const counts = await Promise.all(files.map(countPages));
  if (sumOf(counts, count => count) > LIMITS.pagesRead) {
    throw new UnreadableDocument('too_many_pages');
  }
  const read: FileContents[] = [];
  for (const file of files) {
    freePixelsOf(read);
    read.push((await formatOf(file)) === 'pdf' ? await readPdf(file) : await readPhoto(file));
  }
  const pages = read.flatMap(file => file.pages);
  const xml = read.find(file => file.embeddedXml)?.embeddedXml ?? null;
  if (!xml && !hasText(pages)) {
    throw new UnreadableDocument(read.some(file => file.isDark) ? 'too_dark' : 'no_text');
  }
  return { pages, embeddedXml: xml };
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

function hasText(pages: ReadPage[]): boolean {
  const legible = pages
    .flatMap(page => page.lines.flatMap(line => line.words))
    .filter(word => word.confidence >= LEGIBLE_FROM)
    .flatMap(word => word.text.match(/[\p{L}\d]{2,}/gu) ?? []);
  return legible.join('').length >= FEWEST_CHARACTERS;
}

function readPdf(file: Uint8Array): Promise<FileContents> {
  return withPdf(file, async pdf => {
    const pages: ReadPage[] = [];
    for (const index of pageSizes(pdf).keys()) {
      freePixelsOf(pages);
      pages.push(await withPage(pdf, index, page => readPage(page, index === 0)));
    }
    return { pages, embeddedXml: embeddedXml(pdf), isDark: false };
  });
}

async function readPhoto(file: Uint8Array): Promise<FileContents> {
  const image = await decodePhoto(file).catch((cause: unknown) => {
    throw cause instanceof UnreadableDocument
      ? cause
      : new UnreadableDocument('damaged', { cause });
  });
  const size = { width: image.width, height: image.height };
  const pages: ReadPage[] = [{ ...(await readImage(image)), size, source: 'ocr' }];
  const isDark = !hasText(pages) && shadeRange(image, GLINT_SHARE).lightest < DARK_BELOW;
  return { pages, embeddedXml: null, isDark };
}

async function decodePhoto(file: Uint8Array): Promise<GreyImage> {
  const photo = openPhoto(file);
  const { autoOrient: size } = await photo.metadata();
  if (hasTooManyPixels(size)) {
    throw new UnreadableDocument('page_too_large');
  }
  const width = Math.ceil(Math.sqrt((WORKING_PIXELS * size.width) / size.height));
  return toGrey(photo.resize({ width, withoutEnlargement: true }));
}
