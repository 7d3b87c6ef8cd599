import { pick } from '@vanclerk/core';
import * as z from 'zod';

/** A list's query by exact values of these fields, such as `?clientId=`. */
export function filterBy<Shape extends z.ZodRawShape, Name extends keyof Shape & string>(
  record: { shape: Shape },
  ...names: Name[]
) {
  const query = z.object(pick(record.shape, names)).partial();
  // Parsed again to leave the cursor out.
  return { query, where: (given: unknown) => query.parse(given) };
}
