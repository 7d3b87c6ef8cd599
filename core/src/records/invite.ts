import * as z from 'zod';
import * as field from '../rules/fields';
import { ROLES } from '../rules/permissions';

export const inviteSchema = z.strictObject({
  ...field.authored,
  email: field.email,
  name: field.name,
  role: z.enum(ROLES),
  expiresAt: field.instant,
});

export const newInviteSchema = inviteSchema
  .pick({ id: true, email: true, name: true, role: true })
  .partial({ id: true });

export type NewInvite = z.output<typeof newInviteSchema>;
