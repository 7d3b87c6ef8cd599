// What imaging runs in child processes: the WebAssembly decoders, which block.
import decodeHeic from 'heic-decode';
import sharp from 'sharp';
import { drawPage, pageSizes, withPage, withPdf } from '../pdf/document';
import { pdfium } from '../pdf/pdfium';
import { RejectedFile, UnreadableDocument, type PreparedFile } from '../reader';
import { checkPixels, encodeForDisplay, encodeForStorage, rejectUndecodable } from './photo';

export async function prepareHeic(bytes: Uint8Array): Promise<PreparedFile> {
  const images = await decodeHeic.all({ buffer: bytes }).catch(rejectUndecodable);
  try {
    const [image] = images;
    if (!image) {
      throw new RejectedFile('cut_short');
    }
    checkPixels(image);
    const { data, width, height } = await image.decode().catch(rejectUndecodable);
    return await encodeForStorage(sharp(data, { raw: { width, height, channels: 4 } }), 'jpeg');
  } finally {
    images.dispose();
  }
}

export async function preparePdf(bytes: Uint8Array): Promise<PreparedFile['pages']> {
  try {
    return await withPdf(bytes, pdf => {
      // PDFium opens what there is of a file that stops halfway.
      const file = Buffer.from(bytes);
      const hasEndMark = file.lastIndexOf('%%EOF') > file.lastIndexOf(' obj');
      if (!hasEndMark && !pdfium.FPDF_DocumentHasValidCrossReferenceTable(pdf)) {
        throw new RejectedFile('cut_short');
      }
      return pageSizes(pdf);
    });
  } catch (error) {
    if (error instanceof UnreadableDocument && error.reason === 'locked_pdf') {
      return [];
    }
    return rejectUndecodable(error);
  }
}

export interface WantedPage {
  bytes: Uint8Array;
  /** Counted from 1. */
  page: number;
  longSide: number;
}

export async function renderPdfPage(input: WantedPage) {
  const picture = await withPdf(input.bytes, pdf =>
    withPage(pdf, input.page - 1, page =>
      drawPage(page, input.longSide / Math.max(page.width, page.height)),
    ),
  );
  return encodeForDisplay(picture, input.longSide);
}
