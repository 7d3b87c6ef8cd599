import Big from 'big.js';
import * as z from 'zod';
import { isCalendarDate } from '../dates/calendar';
import { isTimeZone } from '../dates/zone';
import { LANGUAGES } from '../languages';
import { LIMITS } from '../limits';
import type { MessageKey } from '../messages';
import { isCurrency } from '../money/currency';

/** A check's own message. `validate` words the checks that have none. */
export const says = (key: MessageKey) => ({ error: key });

const hasDecimals = (most: number) => (value: number) => Big(value).round(most).eq(value);

// PostgreSQL stores neither NUL nor half of a surrogate pair.
const storable = (typed: string) => typed.replace(/[\0\ud800-\udfff]/gu, '').normalize();

// Normalising megabytes of combining marks takes minutes, so what is far too long stays as it is.
export const text = (maxLength: number) =>
  z
    .string()
    .trim()
    .overwrite(typed => (typed.length > 2 * maxLength ? typed : storable(typed).trim()))
    .max(maxLength, { abort: true });

/** A field that may be left empty. A form's empty string is stored as null. */
export const orEmpty = <Schema extends z.ZodType<string, string>>(schema: Schema) =>
  z.preprocess(
    (typed: string | null) => (typeof typed === 'string' && !typed.trim() ? null : typed),
    schema.nullable(),
  );

export const id = z.guid().toLowerCase();
/** A no-break space, as pasted from a web page, would make two names of one. */
export const name = text(LIMITS.nameLength)
  .overwrite(typed => typed.replace(/[\u00a0\u202f]/g, ' '))
  .min(1);
export const description = text(LIMITS.descriptionLength).min(1);
export const note = text(LIMITS.noteLength);
export const language = z.enum(LANGUAGES);

export const email = text(254)
  .toLowerCase()
  .regex(
    /^[^\s@<>()[\]\\,;:"]+@(?:[^\s@<>()[\]\\,;:".]+\.)+[^\s@<>()[\]\\,;:".]{2,}$/,
    says('validation.email'),
  );

export const phone = text(40).refine(
  typed => /^[+\d\s()./-]+(?:(?:x|ext\.?) ?\d+)?$/i.test(typed) && /(?:\d\D*){5}/.test(typed),
  says('validation.phone'),
);

export const currency = z.string().trim().toUpperCase().refine(isCurrency);
export const country = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[A-Z]{2}$/);
export const timeZone = z.string().max(64).refine(isTimeZone);

export const date = z
  .string(says('validation.date'))
  .refine(isCalendarDate, says('validation.date'))
  .meta({ format: 'date' });

export const instant = z.iso
  .datetime({ offset: true, abort: true, ...says('validation.date') })
  .refine(given => isCalendarDate(given.slice(0, 10)), says('validation.date'))
  .overwrite(given => new Date(given).toISOString());

/** In minor units; negative for a discount or a return. */
export const signedAmount = z
  .number(says('validation.amount'))
  .min(-LIMITS.amountMinor, says('validation.amountTooLarge'))
  .max(LIMITS.amountMinor, says('validation.amountTooLarge'))
  .int(says('validation.decimals'));
export const amount = signedAmount.min(0, says('validation.negative'));
export const positiveAmount = signedAmount.positive(says('validation.positive'));

export const signedQuantity = z
  .number(says('validation.number'))
  .min(-LIMITS.quantity)
  .max(LIMITS.quantity)
  .refine(hasDecimals(3), says('validation.decimals'));
export const quantity = signedQuantity.positive(says('validation.positive'));

const fraction = z
  .number(says('validation.number'))
  .min(0, says('validation.negative'))
  .refine(hasDecimals(6), says('validation.decimals'));
/** 0.14975 for 14.975%. */
export const rate = fraction.max(1, says('validation.rate'));
export const markup = fraction.max(10, says('validation.markup'));

/** What every record that a member makes has. */
export const authored = { id, createdBy: id, createdAt: instant };
