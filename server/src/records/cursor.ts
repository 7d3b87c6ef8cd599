import * as z from 'zod';

function unpack(cursor: string): unknown {
  try {
    return JSON.parse(Buffer.from(cursor, 'base64url').toString());
  } catch {
    return cursor;
  }
}

/** A query's `cursor`: opaque to clients, and absent or empty for the first page. */
export const cursorSchema = <Position extends z.ZodType>(position: Position) =>
  z
    .string()
    .max(500)
    .transform(cursor => (cursor ? unpack(cursor) : undefined))
    .pipe(position.optional() as z.ZodType<z.output<Position> | undefined>)
    .optional();

export const toCursor = (position: object) =>
  Buffer.from(JSON.stringify(position)).toString('base64url');
