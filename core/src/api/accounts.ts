import * as z from 'zod';
import * as field from '../rules/fields';
import { ROLES } from '../rules/permissions';

export const codeRequestSchema = z.strictObject({ email: field.email });

export const verificationSchema = z.strictObject({
  email: field.email,
  // A pasted code often brings spaces or a dash along.
  code: field
    .text(32)
    .overwrite(typed => typed.replace(/[\s-]/g, ''))
    .min(1),
});

export const refreshRequestSchema = z.strictObject({ refreshToken: z.string().max(200) });

export const acceptInviteSchema = z.strictObject({
  inviteId: field.id,
  language: field.language.optional(),
});

export const tokensSchema = z.strictObject({ token: z.string(), refreshToken: z.string() });

const placeInBusiness = z.strictObject({
  /** The member's id, or the invitation's. */
  id: field.id,
  businessId: field.id,
  businessName: z.string(),
  role: z.enum(ROLES),
});

/** Where a person belongs, and where they are invited. */
export const accountSchema = z.strictObject({
  email: z.string(),
  memberships: z.array(placeInBusiness),
  invites: z.array(placeInBusiness),
});

export const signedInSchema = accountSchema.extend(tokensSchema.shape);

export type Verification = z.output<typeof verificationSchema>;
export type AcceptInvite = z.output<typeof acceptInviteSchema>;
export type Tokens = z.output<typeof tokensSchema>;
export type Membership = z.output<typeof placeInBusiness>;
export type Account = z.output<typeof accountSchema>;
export type SignedIn = z.output<typeof signedInSchema>;
