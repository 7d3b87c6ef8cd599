import type {
  CalendarDate,
  DocType,
  Language,
  PageSize,
  Reading,
  ReadingFailure,
} from '@vanclerk/core';

/** All that the reader may know beside the bytes. */
export interface ReadingContext {
  docType: DocType;
  today: CalendarDate;
  business: {
    name: string;
    address: string | null;
    country: string;
    currency: string;
    language: Language;
  };
}

export interface DocumentReader {
  /** Reads one document: a PDF, or a photo of each page. Rejects with `UnreadableDocument`. */
  read(files: Uint8Array[], context: ReadingContext): Promise<Reading>;
  close(): Promise<void>;
}

export class UnreadableDocument extends Error {
  readonly reason: ReadingFailure;

  constructor(reason: ReadingFailure, options?: ErrorOptions) {
    super(`The document could not be read: ${reason}`, options);
    this.reason = reason;
  }
}

/** An upload as it is stored: a PDF unchanged, a photo upright and without its metadata. */
export interface PreparedFile {
  mime: 'image/jpeg' | 'image/png' | 'application/pdf';
  bytes: Uint8Array;
  /** None for a locked PDF, which is kept all the same. */
  pages: PageSize[];
}

/** Turns uploads into files that can be stored and shown, without holding up the event loop. */
export interface Imaging {
  /** Judges a file by its content. Rejects with `RejectedFile`. */
  prepare(bytes: Uint8Array): Promise<PreparedFile>;
  /** A JPEG of a prepared file's page, counted from 1, no larger than `longSide`. */
  render(bytes: Uint8Array, page: number, longSide: number): Promise<Uint8Array>;
  close(): Promise<void>;
}

export const FILE_REJECTIONS = ['unsupported', 'cut_short', 'too_many_pixels'] as const;

export type FileRejection = (typeof FILE_REJECTIONS)[number];

export class RejectedFile extends Error {
  readonly reason: FileRejection;

  constructor(reason: FileRejection, options?: ErrorOptions) {
    super(`The file was rejected: ${reason}`, options);
    this.reason = reason;
  }
}
