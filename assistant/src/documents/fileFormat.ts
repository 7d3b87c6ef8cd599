import { fileTypeFromBuffer } from 'file-type';

const PHOTO_FORMATS = ['jpg', 'png', 'webp', 'heic'] as const;
/** Some web shops send a blank line ahead of their PDFs, and every viewer forgives it. */
const PDF_START = /^\s*%PDF-/;

export type FileFormat = (typeof PHOTO_FORMATS)[number] | 'pdf';

/** Judged by content. Undefined for every format that Vanclerk doesn't take. */
export async function formatOf(bytes: Uint8Array): Promise<FileFormat | undefined> {
  if (PDF_START.test(new TextDecoder().decode(bytes.subarray(0, 1024)))) {
    return 'pdf';
  }
  const type = await fileTypeFromBuffer(bytes);
  return PHOTO_FORMATS.find(format => format === type?.ext);
}
