import { fileTypeFromBuffer } from 'file-type';

const FORMATS = ['jpg', 'png', 'webp', 'heic', 'pdf'] as const;

export type FileFormat = (typeof FORMATS)[number];

/** Judged by content. Undefined for every format that Vanclerk doesn't take. */
export async function formatOf(bytes: Uint8Array): Promise<FileFormat | undefined> {
  const type = await fileTypeFromBuffer(bytes);
  return FORMATS.find(format => format === type?.ext);
}
