import * as z from 'zod';
import * as field from '../rules/fields';

/** A dated, signed entry. Entries only ever get added. */
export const jobNoteSchema = z.strictObject({
  ...field.authored,
  jobId: field.id,
  text: field.note.min(1),
});

/** `createdAt` is for a note that was written offline. */
export const newJobNoteSchema = jobNoteSchema
  .omit({ createdBy: true })
  .partial({ id: true, createdAt: true });

export type NewJobNote = z.output<typeof newJobNoteSchema>;
