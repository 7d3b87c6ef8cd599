import { pageSizes, withPage, withPdf } from '../../assistant/src/documents/pdf/document';
import { pdfium } from '../../assistant/src/documents/pdf/pdfium';

function textOf({ handle }) {
  const text = pdfium.FPDFText_LoadPage(handle);
  const codes = Array.from({ length: pdfium.FPDFText_CountChars(text) }, (_, index) =>
    pdfium.FPDFText_GetUnicode(text, index),
  );
  pdfium.FPDFText_ClosePage(text);
  return String.fromCodePoint(...codes).replace(/\s+/g, ' ');
}

/** A PDF as a viewer reads it, with every run of white space as one space. */
export const readPdf = (bytes: Uint8Array) =>
  withPdf(bytes, async pdf => {
    const sizes = pageSizes(pdf);
    const pages: string[] = [];
    for (const index of sizes.keys()) {
      pages.push(await withPage(pdf, index, textOf));
    }
    return { pages, text: pages.join('\n'), width: Math.round(sizes[0].width) };
  });

/** Follows the signed link of `/quotes/:id` or `/invoices/:id`. */
export async function pdfOf(caller, path: string) {
  const link = await caller.get(`${path}/pdf`);
  const response = await fetch(link.url);
  const bytes = Buffer.from(await response.arrayBuffer());
  return { ...link, headers: response.headers, bytes, ...(await readPdf(bytes)) };
}
