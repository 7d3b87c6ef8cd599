import { boundsOf, cornersOf, QUARTER_TURN, type Band } from '../geometry';
import { toGrey, type GreyImage } from '../ocr/greyImage';
import { readImage } from '../ocr/readImage';
import type { ReadPage, TextLine } from '../placeText';
import { drawPage, type PdfPage } from './document';
import { visibleGlyphs } from './glyphs';
import { textLines } from './textLines';

const SCAN_PIXELS = 5_000_000;
const ARTWORK_PIXELS = 2_000_000;
/** A page with less text of its own may be a scan with a caption or a stamp. */
const TEXT_PAGE_GLYPHS = 200;
/** Accents and descenders reach beyond a font's size. */
const ERASER_MARGIN = 0.3;
const LOGO_CONFIDENCE = 0.6;

/** A page's own text, and what can be read in the rest of it: a scan, or the vendor's logo. */
export async function readPage(page: PdfPage, isFirst: boolean): Promise<ReadPage> {
  const isText = visibleGlyphs(page, 1).length >= TEXT_PAGE_GLYPHS;
  const scale = Math.sqrt((isText ? ARTWORK_PIXELS : SCAN_PIXELS) / (page.width * page.height));
  const size = { width: page.width * scale, height: page.height * scale };
  const own = textLines(visibleGlyphs(page, scale));
  if (isText && !isFirst) {
    return { ...own, size, source: 'pdf' };
  }

  const image = await toGrey(drawPage(page, scale));
  own.lines.forEach(({ band }) => erase(image, band));
  const drawn = await readImage(image);
  if (drawn.lines.length > own.lines.length) {
    return { angle: drawn.angle, lines: [...own.lines, ...drawn.lines], size, source: 'ocr' };
  }
  const logos = drawn.lines.filter(line => isLettering(line, own.angle));
  return { angle: own.angle, lines: [...own.lines, ...logos], size, source: 'pdf' };
}

/** Bullets, icons and tick boxes read as stray characters. */
function isLettering({ band, words }: TextLine, pageAngle: number): boolean {
  return (
    Math.cos(band.angle - pageAngle) > Math.cos(QUARTER_TURN / 2) &&
    words.some(word => word.confidence >= LOGO_CONFIDENCE && /[\p{L}\d]{2}/u.test(word.text))
  );
}

/** Paints over a line with whatever lies to its left. */
function erase({ pixels, width, height }: GreyImage, band: Band): void {
  const margin = band.thickness * ERASER_MARGIN;
  const bounds = boundsOf(
    cornersOf({ ...band, length: band.length + margin, thickness: band.thickness + margin }),
  );
  const left = Math.max(0, Math.floor(bounds.left));
  const right = Math.max(left, Math.min(width, Math.ceil(bounds.right)));
  for (let y = Math.max(0, Math.floor(bounds.top)); y < Math.min(height, bounds.bottom); y++) {
    pixels.fill(pixels[y * width + left] ?? 0, y * width + left, y * width + right);
  }
}
