import * as z from 'zod';
import * as field from '../rules/fields';
import { ROLES } from '../rules/permissions';

export const memberSchema = z.strictObject({
  id: field.id,
  businessId: field.id,
  /** Null once the person has deleted their account. Their name stays on their records. */
  userId: field.id.nullable(),
  name: field.name,
  email: field.email.nullable(),
  role: z.enum(ROLES),
  language: field.language,
  active: z.boolean(),
  createdAt: field.instant,
});

export const memberPatchSchema = memberSchema
  .pick({ name: true, role: true, language: true })
  .partial();

export type MemberPatch = z.output<typeof memberPatchSchema>;
