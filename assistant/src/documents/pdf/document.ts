import type { PageSize } from '@vanclerk/core';
import sharp, { type Sharp } from 'sharp';
import { UnreadableDocument } from '../reader';
import { heap, pdfium, readFloats, withMemory } from './pdfium';

const NEEDS_PASSWORD = 4;
const UNKNOWN_SECURITY_SCHEME = 5;
const BITMAP_OF_FOUR_BYTES = 3;
const WITH_ANNOTATIONS = 0x01;
const RGB_ORDER = 0x10;
const WHITE = 0xffffffff;
const AS_DISPLAYED = 0;

export interface PdfPage extends PageSize {
  handle: number;
}

/** Lends an open PDF's handle to `use`. Rejects with `UnreadableDocument`. */
export async function withPdf<T>(
  bytes: Uint8Array,
  use: (pdf: number) => T | Promise<T>,
): Promise<T> {
  const pointer = heap.wasmExports.malloc(bytes.length);
  heap.HEAPU8.set(bytes, pointer);
  const pdf = pdfium.FPDF_LoadMemDocument(pointer, bytes.length, '');
  try {
    if (!pdf) {
      const isLocked = [NEEDS_PASSWORD, UNKNOWN_SECURITY_SCHEME].includes(
        pdfium.FPDF_GetLastError(),
      );
      throw new UnreadableDocument(isLocked ? 'locked_pdf' : 'damaged');
    }
    return await use(pdf);
  } finally {
    pdfium.FPDF_CloseDocument(pdf);
    heap.wasmExports.free(pointer);
  }
}

/** Lends a page, counted from 0, to `use`. */
export async function withPage<T>(
  pdf: number,
  index: number,
  use: (page: PdfPage) => T | Promise<T>,
): Promise<T> {
  const handle = loadFlatPage(pdf, index);
  if (!handle) {
    throw new UnreadableDocument('damaged');
  }
  try {
    return await use({ handle, ...pageSize(pdf, index) });
  } finally {
    pdfium.FPDF_ClosePage(handle);
  }
}

/** What was typed into a form's fields only counts as the page's text once it is flattened. */
function loadFlatPage(pdf: number, index: number): number {
  const page = pdfium.FPDF_LoadPage(pdf, index);
  if (!page || pdfium.FPDFPage_GetAnnotCount(page) === 0) {
    return page;
  }
  pdfium.FPDFPage_Flatten(page, AS_DISPLAYED);
  pdfium.FPDF_ClosePage(page);
  return pdfium.FPDF_LoadPage(pdf, index);
}

function pageSize(pdf: number, index: number): PageSize {
  return readFloats(['width', 'height'], size => pdfium.FPDF_GetPageSizeByIndexF(pdf, index, size));
}

/** In points, as displayed. */
export function pageSizes(pdf: number): PageSize[] {
  return Array.from({ length: pdfium.FPDF_GetPageCount(pdf) }, (_, index) => pageSize(pdf, index));
}

/** The page as displayed, at `scale` pixels a point. */
export function drawPage(page: PdfPage, scale: number): Sharp {
  const width = Math.max(1, Math.round(page.width * scale));
  const height = Math.max(1, Math.round(page.height * scale));
  const size = width * height * 4;
  const pixels = withMemory(size, pointer => {
    const bitmap = pdfium.FPDFBitmap_CreateEx(
      width,
      height,
      BITMAP_OF_FOUR_BYTES,
      pointer,
      width * 4,
    );
    pdfium.FPDFBitmap_FillRect(bitmap, 0, 0, width, height, WHITE);
    const flags = WITH_ANNOTATIONS | RGB_ORDER;
    pdfium.FPDF_RenderPageBitmap(bitmap, page.handle, 0, 0, width, height, 0, flags);
    pdfium.FPDFBitmap_Destroy(bitmap);
    return heap.HEAPU8.slice(pointer, pointer + size);
  });
  return sharp(pixels, { raw: { width, height, channels: 4 } });
}
