import { heap, pdfium, withMemory } from './pdfium';

const LARGEST_XML_BYTES = 5_000_000;
/** The root of Factur-X and ZUGFeRD 2, and that of ZUGFeRD 1. File names vary more than these. */
const INVOICE_ROOT = /<(\w+:)?CrossIndustry(Invoice|Document)\b/;

export function embeddedXml(pdf: number): string | null {
  for (let index = 0; index < pdfium.FPDFDoc_GetAttachmentCount(pdf); index++) {
    const text = textOf(pdfium.FPDFDoc_GetAttachment(pdf, index));
    if (INVOICE_ROOT.test(text)) {
      return text;
    }
  }
  return null;
}

function textOf(attachment: number): string {
  return withMemory(4, sizePointer => {
    const exists = pdfium.FPDFAttachment_GetFile(attachment, 0, 0, sizePointer);
    const size = heap.getValue(sizePointer, 'i32');
    if (!exists || size > LARGEST_XML_BYTES) {
      return '';
    }
    return withMemory(size, pointer => {
      pdfium.FPDFAttachment_GetFile(attachment, pointer, size, sizePointer);
      return new TextDecoder().decode(heap.HEAPU8.subarray(pointer, pointer + size));
    });
  });
}
