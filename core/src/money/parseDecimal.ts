export type DecimalMark = '.' | ',';

/** A unit typed before or after the number: a currency's sign or code, or a percent sign. */
const UNIT = /^(-?)(?:[A-Z]{0,2}[$€£¥₹]|[A-Z]{3})|(?:[$€£¥₹%][A-Z]{0,2}|[A-Z]{3})$/gi;
const GROUPED = /^[1-9]\d{0,2}([.,])(?:\d{2,3}\1)*\d{3}$/;

/**
 * Reads a number as people type it, with a comma or a point and any thousands marks.
 * `localMark` settles the one spelling that could mean two numbers, such as "1,250".
 */
export function parseDecimal(typed: string, localMark: DecimalMark): number | null {
  const signed = typed
    .replace(/[\s'’]/g, '')
    .replace(/[−–]/g, '-')
    .replace(UNIT, '$1')
    .replace(/[.,]-$/, '');
  const sign = signed.startsWith('-') ? '-' : '';
  const digits = signed.slice(sign.length);
  if (!/^[\d.,]{1,30}$/.test(digits) || !/\d/.test(digits)) {
    return null;
  }
  const ungroup = (grouped: string) => grouped.replace(/[.,]/g, '');
  if (GROUPED.test(digits) && digits.split(localMark).length !== 2) {
    return Number(sign + ungroup(digits));
  }
  const [, whole = digits, mark = '.', fraction = ''] = /^(.*)([.,])(\d*)$/.exec(digits) ?? [];
  const isWellFormed = /^\d*$/.test(whole) || (GROUPED.test(whole) && !whole.includes(mark));
  return isWellFormed ? Number(`${sign}0${ungroup(whole)}.${fraction}`) + 0 : null;
}
