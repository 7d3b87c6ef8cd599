import type { CalendarDate } from './dates/calendar';
import { dateIn, type Instant } from './dates/zone';
import type { Language } from './languages';
import { fromPercent, toPercent } from './money/arithmetic';
import { currencyExponent, toMajor, toMinor } from './money/currency';
import { parseDecimal, type DecimalMark } from './money/parseDecimal';
import { pick } from './pick';

/** The member's language, with the business's country, currency and zone. */
export interface Region {
  language: Language;
  country: string;
  currency: string;
  timeZone: string;
}

const DATE_STYLES = {
  /** Oct 15, 2026 */
  medium: { year: 'numeric', month: 'short', day: 'numeric' },
  /** 10/15/2026 */
  numeric: { year: 'numeric', month: '2-digit', day: '2-digit' },
  /** Oct 15 */
  short: { month: 'short', day: 'numeric' },
  /** Thursday, October 15 */
  long: { weekday: 'long', month: 'long', day: 'numeric' },
  /** Thu, Oct 15 */
  weekdayAndDate: { weekday: 'short', month: 'short', day: 'numeric' },
  weekday: { weekday: 'short' },
  month: { month: 'long' },
  shortMonth: { month: 'short' },
  monthAndYear: { month: 'long', year: 'numeric' },
  shortMonthAndYear: { month: 'short', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

function localeOf({ language, country }: Region): string {
  const locale = `${language}-${country}`;
  // English of a country that Intl has no data for would fall back to month-first dates.
  const isUnknownEnglish = new Intl.DateTimeFormat(locale).resolvedOptions().locale === 'en';
  return isUnknownEnglish && country !== 'US' ? 'en-GB' : locale;
}

/** Making an Intl formatter costs a hundred times more than using one. */
function cached<Key, Value>(make: (key: Key) => Value): (key: Key) => Value {
  const made = new Map<Key, Value>();
  return key => {
    const value = made.get(key) ?? make(key);
    made.set(key, value);
    return value;
  };
}

function buildFormat(region: Region) {
  const locale = localeOf(region);
  const decimalsOf = (currency: string) => ({
    minimumFractionDigits: currencyExponent(currency),
    maximumFractionDigits: currencyExponent(currency),
  });
  const moneyFormat = (optionsFor: (currency: string) => Intl.NumberFormatOptions) => {
    const formatFor = cached((code: string) => new Intl.NumberFormat(locale, optionsFor(code)));
    return (minor: number, currency = region.currency) =>
      formatFor(currency).format(toMajor(minor, currency));
  };
  const dateFormat = cached(
    (style: DateStyle) =>
      new Intl.DateTimeFormat(locale, { ...DATE_STYLES[style], timeZone: 'UTC' }),
  );
  const timeFormat = new Intl.DateTimeFormat(locale, {
    hour: 'numeric',
    minute: '2-digit',
    timeZone: region.timeZone,
  });
  const plain = new Intl.NumberFormat(locale, { maximumFractionDigits: 4, useGrouping: false });
  const percent = new Intl.NumberFormat(locale, { style: 'percent', maximumFractionDigits: 4 });
  const decimalMark: DecimalMark = plain.format(0.5).includes(',') ? ',' : '.';

  const date = (day: CalendarDate, style: DateStyle = 'medium') =>
    dateFormat(style).format(new Date(`${day}T12:00:00Z`));
  const time = (instant: Instant) => timeFormat.format(new Date(instant));
  const parseThen = (typed: string, convert: (value: number) => number) => {
    const value = parseDecimal(typed, decimalMark);
    return value === null ? null : convert(value);
  };

  return {
    ...region,
    locale,
    decimalMark,
    /** $1,250.00 */
    money: moneyFormat(currency => ({ style: 'currency', currency, ...decimalsOf(currency) })),
    /** $1,250 */
    wholeMoney: moneyFormat(currency => ({
      style: 'currency',
      currency,
      minimumFractionDigits: 0,
      maximumFractionDigits: 0,
    })),
    /** 1250.00, for an input or a spreadsheet. */
    plainAmount: moneyFormat(currency => ({ useGrouping: false, ...decimalsOf(currency) })),
    quantity: (quantity: number) => plain.format(quantity),
    /** 1.5 for 90 minutes. */
    hours: (minutes: number) => plain.format(Number((minutes / 60).toFixed(2))),
    /** 14.975% for the rate 0.14975. */
    percent: (rate: number) => percent.format(rate),
    plainPercent: (rate: number) => plain.format(toPercent(rate)),
    date,
    /** The business's day at that instant. */
    dayOf: (instant: Instant, style?: DateStyle) => date(dateIn(instant, region.timeZone), style),
    time,
    /** 8:00–11:30 AM */
    timeRange(start: Instant, end: Instant) {
      const [from, to] = [time(start), time(end)];
      return `${from.replace(/\D+$/, halfOfDay => (to.endsWith(halfOfDay) ? '' : halfOfDay))}–${to}`;
    },
    parseAmount: (typed: string, currency = region.currency) =>
      parseThen(typed, major => toMinor(major, currency)),
    parseQuantity: (typed: string) => parseDecimal(typed, decimalMark),
    // No rate runs into thousands, so either mark is the decimal one.
    parsePercent: (typed: string) => parseThen(typed.replace(/[.,]/, decimalMark), fromPercent),
  };
}

export type Format = ReturnType<typeof buildFormat>;

const REGION_FIELDS = ['language', 'country', 'currency', 'timeZone'] as const;

const formatOfRegion = cached((region: string) => buildFormat(JSON.parse(region)));

/** Writes and reads numbers and dates the way one member expects them. */
export const createFormat = (region: Region): Format =>
  formatOfRegion(JSON.stringify(pick(region, REGION_FIELDS)));
