import * as z from 'zod';
import * as field from '../rules/fields';

export const LINE_KINDS = ['part', 'labour', 'text'] as const;

/** A line of a quote, of a job's parts used, or of an invoice. */
export const lineSchema = z.strictObject({
  id: field.id,
  kind: z.enum(LINE_KINDS),
  partId: field.id.nullable(),
  description: field.description,
  /** Hours, for labour. */
  qty: field.quantity,
  /** Negative for a discount or a return. Null while a part still has no price. */
  unitPriceMinor: field.signedAmount.nullable(),
});

/** Without a `kind`, a line that names a part is a part and any other is text. */
export const newLineSchema = lineSchema.partial({ id: true, kind: true, partId: true });

export type LineKind = (typeof LINE_KINDS)[number];
export type Line = z.output<typeof lineSchema>;
export type NewLine = z.output<typeof newLineSchema>;
