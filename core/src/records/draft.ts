import * as z from 'zod';
import * as field from '../rules/fields';
import {
  DOC_TYPES,
  DOUBTS,
  draftFieldsSchema,
  EMPTY_DRAFT_FIELDS,
  READING_FAILURES,
  readingSchema,
} from './reading';

export const OPEN_DRAFT_STATUSES = ['processing', 'ready', 'failed'] as const;
export const DRAFT_STATUSES = [...OPEN_DRAFT_STATUSES, 'confirmed', 'discarded'] as const;

/** Both ids are null for a member who may not see the other record. */
export const duplicateSchema = z.strictObject({
  reason: z.enum(['same_file', 'same_number', 'same_amount']),
  expenseId: field.id.nullable(),
  draftId: field.id.nullable(),
});

export const draftSchema = readingSchema.omit({ evidence: true, text: true }).extend({
  ...field.authored,
  sourceAttachmentId: field.id,
  docType: z.enum(DOC_TYPES),
  status: z.enum(DRAFT_STATUSES),
  failure: z.enum(READING_FAILURES).nullable(),
  /** The doubts alone, for the inbox: the feed leaves the evidence out. */
  doubts: z.partialRecord(draftFieldsSchema.keyof(), z.enum(DOUBTS)),
  duplicate: duplicateSchema.nullable(),
  /** Where `fields.jobId` comes from. */
  jobReason: z.enum(['job_number', 'site_address', 'captured_for']).nullable(),
  /** `fields.vendor` is the name that the business knows this vendor by. */
  vendorAsRead: z.string().nullable(),
  targetRecordId: field.id.nullable(),
});

export const draftEvidenceSchema = readingSchema.pick({ evidence: true });

export const newDraftSchema = z.strictObject({
  id: field.id.optional(),
  sourceAttachmentId: field.id,
  docType: z.enum(DOC_TYPES),
  /** The job from which the camera was opened. */
  jobId: field.id.optional(),
});

/** `processing` reads the document again, as does a new type. `ready` or `failed` undoes a discard. */
export const draftPatchSchema = z
  .strictObject({
    docType: z.enum(DOC_TYPES),
    status: z.enum(DRAFT_STATUSES).exclude(['confirmed']),
  })
  .partial();

/** A draft that has not been read yet. */
export const DRAFT_DEFAULTS = {
  status: 'processing',
  fields: EMPTY_DRAFT_FIELDS,
  addsUp: false,
  suggestedDocType: null,
  pageTurns: [],
  failure: null,
  doubts: {},
  duplicate: null,
  jobReason: null,
  vendorAsRead: null,
  targetRecordId: null,
} satisfies Partial<z.output<typeof draftSchema>>;

/** As `DRAFT_DEFAULTS`, for a document that may have been captured for a job. */
export const unreadDraft = (jobId?: string | null) => ({
  ...DRAFT_DEFAULTS,
  ...(jobId && { fields: { ...EMPTY_DRAFT_FIELDS, jobId }, jobReason: 'captured_for' as const }),
});

export type DraftStatus = (typeof DRAFT_STATUSES)[number];
export type Duplicate = z.output<typeof duplicateSchema>;
export type DraftEvidence = z.output<typeof draftEvidenceSchema>;
export type NewDraft = z.output<typeof newDraftSchema>;
export type DraftPatch = z.output<typeof draftPatchSchema>;

/** Its reading has ended, well or badly, and now it needs a person. */
export const awaitsReview = ({ status }: { status: DraftStatus }) =>
  status === 'ready' || status === 'failed';
