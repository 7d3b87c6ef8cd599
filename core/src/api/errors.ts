import * as z from 'zod';

export const errorBodySchema = z.object({
  error: z.object({
    code: z.string(),
    /** In the member's language, like each of `fields`. */
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
    existingId: z.string().optional(),
  }),
});

export type ErrorBody = z.output<typeof errorBodySchema>;
