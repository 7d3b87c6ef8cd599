import * as z from 'zod';
import * as field from '../rules/fields';

export const ATTACHMENT_KINDS = ['photo', 'document', 'receipt', 'capture', 'logo'] as const;

export const pageSizeSchema = z.strictObject({ width: z.number(), height: z.number() });

export const attachmentSchema = z.strictObject({
  ...field.authored,
  kind: z.enum(ATTACHMENT_KINDS),
  jobId: field.id.nullable(),
  expenseId: field.id.nullable(),
  name: field.name,
  mime: z.string(),
  storageKey: z.string(),
  /** The photos of one document, or the pages of a PDF. None for a PDF that is locked. */
  pages: z.array(pageSizeSchema),
  /** The server holds only uploaded files; the other states are the device's. */
  uploadState: z.enum(['pending', 'uploaded', 'failed']),
});

/** Signed, short-lived addresses, made on demand and left out of the feed. */
export const attachmentLinksSchema = z.strictObject({
  url: z.string(),
  thumbnailUrl: z.string().nullable(),
  /** An image of each page, also for a PDF. */
  pageUrls: z.array(z.string()),
});

/** The fields that come before the files in an upload. */
export const newAttachmentSchema = z.strictObject({
  id: field.id.optional(),
  /** Left out, it follows from what the file is added to. */
  kind: z.enum(ATTACHMENT_KINDS).optional(),
  /** What the sender believes. The server goes by the content. */
  mime: field.text(100).optional(),
  /** Instead of the first file's own name. */
  name: field.name.optional(),
  jobId: field.id.optional(),
  expenseId: field.id.optional(),
  /** When the device took it, which may be long before the upload. */
  createdAt: field.instant.optional(),
});

export type AttachmentKind = (typeof ATTACHMENT_KINDS)[number];
export type PageSize = z.output<typeof pageSizeSchema>;
export type AttachmentLinks = z.output<typeof attachmentLinksSchema>;
export type NewAttachment = z.output<typeof newAttachmentSchema>;
