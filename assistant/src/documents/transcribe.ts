import { LIMITS } from '@vanclerk/core';
import sharp, { type Sharp } from 'sharp';
import { formatOf } from './fileFormat';
import { boundsOf, cornersOf, type Band } from './geometry';
import { hasTooManyPixels } from './imaging/photo';
import { shadeRange, type GreyImage } from './ocr/greyImage';
import { readImage } from './ocr/readImage';
import { drawPage, pageSizes, withPage, withPdf, type PdfPage } from './pdf/document';
import { embeddedXml } from './pdf/embeddedXml';
import { visibleGlyphs } from './pdf/glyphs';
import { textLines } from './pdf/textLines';
import { placeText } from './placeText';
import { UnreadableDocument } from './reader';
import type { Transcript, TranscriptPage } from './transcript';

const WORKING_PIXELS = 8_000_000;
const SCAN_PIXELS = 5_000_000;
const ARTWORK_PIXELS = 2_000_000;
/** A page with less text of its own is a picture with a caption or a stamp. */
const TEXT_PAGE_GLYPHS = 200;
const FEWEST_CHARACTERS = 8;
const LEGIBLE_FROM = 0.7;
const DARK_BELOW = 60;

// Each image is seen once, so a cache would only hold memory.
sharp.cache(false);

interface Part extends Transcript {
  isDark: boolean;
}

/** The words of a document's files. It blocks, and rejects with `UnreadableDocument`. */
export async function transcribe(files: Uint8Array[]): Promise<Transcript> {
  const counts = await Promise.all(files.map(countPages));
  if (counts.reduce((sum, count) => sum + count, 0) > LIMITS.pagesRead) {
    throw new UnreadableDocument('too_many_pages');
  }
  const parts: Part[] = [];
  for (const file of files) {
    parts.push(
      (await formatOf(file)) === 'pdf' ? await transcribePdf(file) : await transcribePhoto(file),
    );
  }
  const pages = parts.flatMap(part => part.pages);
  const xml = parts.find(part => part.embeddedXml)?.embeddedXml ?? null;
  if (!xml && !hasText(pages)) {
    throw new UnreadableDocument(parts.some(part => part.isDark) ? 'too_dark' : 'no_text');
  }
  return { pages, embeddedXml: xml };
}

async function countPages(file: Uint8Array): Promise<number> {
  return (await formatOf(file)) === 'pdf' ? withPdf(file, pdf => pageSizes(pdf).length) : 1;
}

function hasText(pages: TranscriptPage[]): boolean {
  const legible = pages
    .flatMap(page => page.phrases.flatMap(phrase => phrase.words))
    .filter(word => word.confidence >= LEGIBLE_FROM)
    .flatMap(word => word.text.match(/[\p{L}\d]{2,}/gu) ?? []);
  return legible.join('').length >= FEWEST_CHARACTERS;
}

async function transcribePhoto(file: Uint8Array): Promise<Part> {
  const image = await decodePhoto(file).catch((cause: unknown) => {
    throw cause instanceof UnreadableDocument
      ? cause
      : new UnreadableDocument('damaged', { cause });
  });
  return {
    pages: [placeText(await readImage(image), image, 'ocr')],
    embeddedXml: null,
    isDark: shadeRange(image, 0.05).lightest < DARK_BELOW,
  };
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

async function toGrey(picture: Sharp): Promise<GreyImage> {
  const grey = picture.flatten({ background: 'white' }).greyscale().raw();
  const { data, info } = await grey.toBuffer({ resolveWithObject: true });
  return {
    pixels: new Uint8Array(data.buffer, data.byteOffset, data.length),
    width: info.width,
    height: info.height,
  };
}

function transcribePdf(file: Uint8Array): Promise<Part> {
  return withPdf(file, async pdf => {
    const pages: TranscriptPage[] = [];
    for (const index of pageSizes(pdf).keys()) {
      pages.push(await withPage(pdf, index, page => transcribePdfPage(page, index === 0)));
    }
    return { pages, embeddedXml: embeddedXml(pdf), isDark: false };
  });
}

async function transcribePdfPage(page: PdfPage, isFirst: boolean): Promise<TranscriptPage> {
  const isText = visibleGlyphs(page, 1).length >= TEXT_PAGE_GLYPHS;
  const scale = Math.sqrt((isText ? ARTWORK_PIXELS : SCAN_PIXELS) / (page.width * page.height));
  const size = { width: page.width * scale, height: page.height * scale };
  const own = textLines(visibleGlyphs(page, scale));
  if (isText && !isFirst) {
    return placeText(own, size, 'pdf');
  }
  // What is left without the page's own text is a scan, or a logo that may name the vendor.
  const { pixels, raw } = drawPage(page, scale);
  const image = await toGrey(sharp(pixels, { raw }));
  own.lines.forEach(({ band }) => erase(image, band));
  const drawn = await readImage(image);
  const lines = [...own.lines, ...drawn.lines];
  return isText || own.lines.length >= drawn.lines.length
    ? placeText({ angle: own.angle, lines }, size, 'pdf')
    : placeText({ angle: drawn.angle, lines }, size, 'ocr');
}

function erase({ pixels, width, height }: GreyImage, band: Band): void {
  const bounds = boundsOf(
    cornersOf({ ...band, length: band.length + 4, thickness: band.thickness * 1.3 }),
  );
  const left = Math.max(0, Math.floor(bounds.left));
  const right = Math.min(width, Math.ceil(bounds.right));
  for (
    let y = Math.max(0, Math.floor(bounds.top));
    y < Math.min(height, bounds.bottom) && left < right;
    y++
  ) {
    pixels.fill(pixels[y * width + left] ?? 0, y * width + left, y * width + right);
  }
}
