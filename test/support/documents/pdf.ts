import { drawPdf } from '@vanclerk/dev/samples/paper';

export { drawPdf };

export type Draw = (pdf: PDFKit.PDFDocument) => void;

/** A row is centred text, or a label on the left with its amount on the right. */
export type Row = string | [string, string];

export const TILL_ROLL = 230;
export const ROW_HEIGHT = 16;
export const MARGIN = 20;

export const RECEIPT: Row[] = [
  'HARBOUR HARDWARE',
  '12 Quay Street, Dayton',
  ['Date', '11/23/2026'],
  ['Copper elbow', '12.40'],
  ['Ball valve', '27.60'],
  ['Subtotal', '40.00'],
  ['Sales tax', '2.90'],
  ['TOTAL', '42.90'],
  'Thank you for your visit',
];

export const sizeOfRows = (rows: Row[]) => [TILL_ROLL, rows.length * ROW_HEIGHT + 2 * MARGIN];

export function writeRows(pdf: PDFKit.PDFDocument, rows: Row[]): void {
  const width = TILL_ROLL - 2 * MARGIN;
  pdf.font('Helvetica').fontSize(11);
  rows.forEach((row, index) => {
    const top = MARGIN + index * ROW_HEIGHT;
    if (typeof row === 'string') {
      pdf.text(row, MARGIN, top, { width, align: 'center' });
    } else {
      pdf.text(row[0], MARGIN, top).text(row[1], MARGIN, top, { width, align: 'right' });
    }
  });
}

export function receiptPdf(rows = RECEIPT, options: PDFKit.PDFDocumentOptions = {}) {
  return drawPdf(pdf => writeRows(pdf, rows), { size: sizeOfRows(rows), ...options });
}
