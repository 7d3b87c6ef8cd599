import { createHash } from 'node:crypto';
import type { MultipartFile } from '@fastify/multipart';
import { RejectedFile, type PreparedFile } from '@vanclerk/assistant/documents';
import {
  extensionOf,
  field,
  invalid,
  LIMITS,
  MAX_UPLOAD_BYTES,
  newAttachmentSchema,
  PDF,
  validate,
  type NewAttachment,
} from '@vanclerk/core';
import type { FastifyRequest } from 'fastify';
import type { Services } from '../../services';
import type { AttachmentRow } from './model';
import { fileKey } from './storage';

export type Upload = NewAttachment &
  Pick<AttachmentRow, 'name' | 'mime' | 'storageKey' | 'fileMimes' | 'checksum' | 'pages'>;

export const UPLOAD_LIMITS = { fileSize: MAX_UPLOAD_BYTES, fields: 20, fieldSize: 1000 };

type Rejection = RejectedFile['reason'] | 'too_big' | 'too_many_files' | 'pdf_among_others';

const rejected = (reason: Rejection) =>
  invalid('file', { key: `attachments.rejected.${reason}`, values: LIMITS });

/** The parser throws plain errors, for a file past the limit and for a body that breaks off. */
async function* partsOf(request: FastifyRequest) {
  const { RequestFileTooLargeError } = request.server.multipartErrors;
  try {
    for await (const part of request.isMultipart() ? request.parts() : []) {
      const whole = part.type === 'file' ? { ...part, bytes: await part.toBuffer() } : part;
      // `toBuffer` misses a limit that falls exactly between two chunks.
      if (whole.type === 'file' && whole.file.truncated) {
        throw new RequestFileTooLargeError();
      }
      yield whole;
    }
  } catch (error) {
    throw rejected(error instanceof RequestFileTooLargeError ? 'too_big' : 'cut_short');
  }
}

/** The bytes of a request's first file, for one that is read and not kept. */
export async function receiveFile(request: FastifyRequest): Promise<Buffer> {
  for await (const part of partsOf(request)) {
    if (part.type === 'file') {
      return part.bytes;
    }
  }
  throw invalid('file', 'attachments.noFile');
}

export const prepare = ({ imaging }: Services, bytes: Uint8Array): Promise<PreparedFile> =>
  imaging
    .prepare(bytes)
    .catch(error => Promise.reject(error instanceof RejectedFile ? rejected(error.reason) : error));

const nameOf = ({ filename }: Pick<MultipartFile, 'filename'>, mime: string) =>
  field.name.safeParse(filename?.slice(-LIMITS.nameLength)).data ?? `1.${extensionOf(mime)}`;

/** Stores each file as it arrives, so that no more than one is in memory, and none holds a lock. */
export async function receiveUpload(request: FastifyRequest, storageKey: string): Promise<Upload> {
  const { services } = request.server;
  const fields = new Map<string, unknown>();
  const stored: (Omit<PreparedFile, 'bytes'> & { name: string })[] = [];
  const checksum = createHash('sha256');

  for await (const part of partsOf(request)) {
    if (part.type === 'field') {
      fields.set(part.fieldname, part.value || undefined);
      continue;
    }
    if (stored.length === LIMITS.pagesRead) {
      throw rejected('too_many_files');
    }
    const { bytes, ...file } = await prepare(services, part.bytes);
    stored.push({ ...file, name: nameOf(part, file.mime) });
    checksum.update(part.bytes);
    await services.files.write(fileKey(storageKey, stored.length, file.mime), bytes);
  }

  const [first] = stored;
  if (!first) {
    throw invalid('file', 'attachments.noFile');
  }
  if (stored.length > 1 && stored.some(file => file.mime === PDF)) {
    throw rejected('pdf_among_others');
  }
  const given = validate(newAttachmentSchema, Object.fromEntries(fields));
  return {
    ...given,
    name: given.name ?? first.name,
    mime: first.mime,
    storageKey,
    fileMimes: stored.map(file => file.mime),
    checksum: checksum.digest('base64url'),
    pages: stored.flatMap(file => file.pages),
  };
}
