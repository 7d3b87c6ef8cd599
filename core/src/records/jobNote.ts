import * as z from 'zod';
import * as field from '../rules/fields';

/** A dated, signed entry. Entries only ever get added. */
export const jobNoteSchema = z.strictObject({
  ...field.authored,
  jobId: field.id,
  text: field.note.min(1),
});

export const newJobNoteSchema = jobNoteSchema
  .pick({ id: true, jobId: true, text: true })
  .partial({ id: true });

export type NewJobNote = z.output<typeof newJobNoteSchema>;
