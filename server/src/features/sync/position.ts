import { field, ROLES } from '@vanclerk/core';
import * as z from 'zod';

/** How far a device has read the feed. A cursor holds it. */
export const positionSchema = z.object({
  sequence: z.int(),
  /** Where the business stood at the device's first sync. Nothing that went before needs dropping. */
  firstSync: z.int(),
  role: z.enum(ROLES),
  /** The latest write that the device has seen. A database restored from before doesn't know it. */
  epoch: field.id.nullable(),
});

export type Position = z.output<typeof positionSchema>;
