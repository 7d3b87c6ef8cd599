import { hasKind } from '../words/lexicon';
import { findAddressWords, STREET_ENDINGS } from '../words/parties';
import { countDigits } from '../words/spelling';

const POSTCODES = [
  /(?<![\d.,/-])\b(?:[A-Z]{1,2}-)?\d{4,5},? ?\p{Lu}[\p{L}' -]{2}/u,
  /\b[A-Z]{2,3}[.,]? ?\d{4,5}(?:-\d{4})?$/,
  /\b[A-Z]{1,2}\d[\dA-Z]? ?\d[A-Z]{2}\b/,
  /\b[A-Z]\d[A-Z] ?\d[A-Z]\d\b/,
];

export const EMAIL = /[\w.+-]{1,64}@[\w-]{1,63}(?:\.[\w-]{1,63}){0,3}\.[a-z]{2,12}\b/i;
export const WEB_ADDRESS =
  /(?:www\.|@|\/\/)([a-z\d-]{3,63})\.[a-z]|\b([a-z\d-]{3,63})\.(?:com|net|co\.uk|ca|fr|be|de|at|ch|es|mx)\b/i;

export const hasPostcode = (text: string) => POSTCODES.some(shape => shape.test(text));

export const namesStreet = (text: string) =>
  STREET_ENDINGS.test(text) || (/\d|s\/n/.test(text) && hasKind(findAddressWords(text), 'street'));

export const isAddress = (text: string) =>
  namesStreet(text) ||
  hasPostcode(text) ||
  (countDigits(text) > 0 && findAddressWords(text).length > 0);
