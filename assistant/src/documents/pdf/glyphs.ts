import type { Point } from '@vanclerk/core';
import type { PdfPage } from './document';
import { heap, pdfium, readFloats, withMemory } from './pdfium';

/** One character of a PDF's own text, on the page as displayed. */
export interface Glyph {
  text: string;
  /** Where it starts, on its baseline. */
  origin: Point;
  corners: Point[];
  angle: number;
  size: number;
  followsSpace: boolean;
}

const INVISIBLE = 3;
const TEXT_OBJECT = 1;
const IMAGE_OBJECT = 3;
const SCAN_COVERS = 0.5;
const MOST_UNMAPPED = 0.1;
/** PDFium maps to whole pixels, so it is asked for very small ones. */
const PRECISION = 1000;

/**
 * The text that a page shows, at `scale` pixels a point. A scanner's hidden text layer is left
 * out, since it is often poor, and so is a page whose fonts don't say which letters they draw.
 */
export function visibleGlyphs(page: PdfPage, scale: number): Glyph[] {
  if (isCoveredByImage(page)) {
    return [];
  }
  const textPage = pdfium.FPDFText_LoadPage(page.handle);
  try {
    const glyphs = readGlyphs(textPage, displayTransform(page, scale));
    const mapped = glyphs.filter(glyph => !/[\p{C}\uFFFD]/u.test(glyph.text));
    return mapped.length >= glyphs.length * (1 - MOST_UNMAPPED) ? mapped : [];
  } finally {
    pdfium.FPDFText_ClosePage(textPage);
  }
}

function readGlyphs(textPage: number, display: (x: number, y: number) => Point): Glyph[] {
  const glyphs: Glyph[] = [];
  let followsSpace = false;
  for (let index = 0; index < pdfium.FPDFText_CountChars(textPage); index++) {
    const text = pdfium.FPDFText_IsHyphen(textPage, index)
      ? '-'
      : String.fromCodePoint(pdfium.FPDFText_GetUnicode(textPage, index)).replace('\u00AD', '-');
    if (/\s/.test(text)) {
      followsSpace = true;
      continue;
    }
    const object = pdfium.FPDFText_GetTextObject(textPage, index);
    if (pdfium.FPDFTextObj_GetTextRenderMode(object) === INVISIBLE) {
      continue;
    }
    const box = readFloats(['left', 'top', 'right', 'bottom'], pointer =>
      pdfium.FPDFText_GetLooseCharBox(textPage, index, pointer),
    );
    const { a, b, c, d } = readFloats(['a', 'b', 'c', 'd', 'e', 'f'], pointer =>
      pdfium.FPDFText_GetMatrix(textPage, index, pointer),
    );
    const { x, y } = readPoint('double', (atX, atY) =>
      pdfium.FPDFText_GetCharOrigin(textPage, index, atX, atY),
    );
    const em = pdfium.FPDFText_GetFontSize(textPage, index);
    const origin = display(x, y);
    const ahead = display(x + a * em, y + b * em);
    const above = display(x + c * em, y + d * em);
    glyphs.push({
      text,
      origin,
      corners: [display(box.left, box.top), display(box.right, box.bottom)],
      angle: Math.atan2(ahead.y - origin.y, ahead.x - origin.x),
      size: Math.max(1, Math.hypot(above.x - origin.x, above.y - origin.y)),
      followsSpace,
    });
    followsSpace = false;
  }
  return glyphs;
}

/** From the PDF's coordinates to those of the page as drawn: cropped, rotated and scaled. */
function displayTransform({ handle, width, height }: PdfPage, scale: number) {
  const [across, down] = [Math.round(width * PRECISION), Math.round(height * PRECISION)];
  const probe = (x: number, y: number) =>
    readPoint('i32', (atX, atY) =>
      pdfium.FPDF_PageToDevice(handle, 0, 0, across, down, 0, x, y, atX, atY),
    );
  const [zero, right, up] = [probe(0, 0), probe(width, 0), probe(0, height)];
  return (x: number, y: number): Point => {
    const along = (axis: keyof Point) =>
      zero[axis] +
      ((right[axis] - zero[axis]) * x) / width +
      ((up[axis] - zero[axis]) * y) / height;
    return { x: (along('x') * scale) / PRECISION, y: (along('y') * scale) / PRECISION };
  };
}

function readPoint(type: 'i32' | 'double', fill: (atX: number, atY: number) => void): Point {
  return withMemory(16, pointer => {
    fill(pointer, pointer + 8);
    return { x: heap.getValue(pointer, type), y: heap.getValue(pointer + 8, type) };
  });
}

/** Some scanners hide their text by drawing the scan over it. */
function isCoveredByImage({ handle, width, height }: PdfPage): boolean {
  for (let index = pdfium.FPDFPage_CountObjects(handle) - 1; index >= 0; index--) {
    const object = pdfium.FPDFPage_GetObject(handle, index);
    const type = pdfium.FPDFPageObj_GetType(object);
    if (type === TEXT_OBJECT) {
      return false;
    }
    if (type === IMAGE_OBJECT && index > 0) {
      const { left, bottom, right, top } = readFloats(['left', 'bottom', 'right', 'top'], at =>
        pdfium.FPDFPageObj_GetBounds(object, at, at + 4, at + 8, at + 12),
      );
      if ((right - left) * (top - bottom) >= SCAN_COVERS * width * height) {
        return true;
      }
    }
  }
  return false;
}
