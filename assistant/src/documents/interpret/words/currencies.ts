/** Signs and codes that stand by an amount, and the currency that each means if only one. */
export const CURRENCY_SIGNS: Record<string, string> = {
  '€': 'EUR',
  '£': 'GBP',
  '¥': 'JPY',
  US$: 'USD',
  CA$: 'CAD',
  AU$: 'AUD',
  NZ$: 'NZD',
  HK$: 'HKD',
  RD$: 'DOP',
  RM: 'MYR',
  EURO: 'EUR',
  EUROS: 'EUR',
  SFR: 'CHF',
};

const CODES =
  'EUROS?|EUR|USD|GBP|CAD|AUD|NZD|CHF|SFR|MYR|RM|SGD|HKD|MXN|DOP|COP|CLP|ARS|PEN|UYU|GTQ|CRC|PLN|CZK|DKK|SEK|NOK|HUF|ZAR|INR|JPY|MAD|XOF|XPF';

export const CURRENCY_MARKS = new RegExp(
  String.raw`(?:\b(?:US|CA|AU|NZ|HK|RD))?\$|[€£¥]|(?<!\p{L})(?:${CODES})(?!\p{L})`,
  'giu',
);

export const hasCurrency = (text: string) => text.search(CURRENCY_MARKS) >= 0;

/** The currencies that are written with a bare "$". */
export const DOLLARS = 'USD CAD AUD NZD SGD HKD MXN DOP COP CLP ARS UYU'.split(' ');
