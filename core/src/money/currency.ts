import Big from 'big.js';
import currencyCodes from 'currency-codes';

// From ISO 4217 rather than Intl, whose digits differ between a phone and the server.
const EXPONENTS = new Map(currencyCodes.data.map(({ code, digits }) => [code, digits]));

export const CURRENCIES = [...EXPONENTS.keys()];

export const isCurrency = (code: string) => EXPONENTS.has(code);

/** How many decimals the currency has: 2 for EUR, 0 for JPY. */
export const currencyExponent = (currency: string) => EXPONENTS.get(currency) ?? 2;

/** Not rounded: an amount with too many decimals stays fractional, and its schema refuses it. */
export const toMinor = (major: number, currency: string) =>
  Big(major)
    .times(10 ** currencyExponent(currency))
    .toNumber();

/** For display only. */
export const toMajor = (minor: number, currency: string) =>
  minor / 10 ** currencyExponent(currency);
