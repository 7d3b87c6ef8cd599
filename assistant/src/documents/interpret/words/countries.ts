/** The rates of value-added taxes in the countries served, now and lately, in percent. */
export const USUAL_TAX_PERCENTS = [
  2.1, 2.5, 2.6, 3.7, 3.8, 4, 5, 5.5, 6, 7, 7.7, 8, 8.1, 9.975, 10, 12, 13, 13.5, 14, 15, 16, 17.5,
  18, 19, 19.6, 20, 21, 23,
];

export const MONTH_FIRST_COUNTRIES = ['US', 'PR', 'PH'];
/** Tills there print day, month and year in any order. */
export const MIXED_ORDER_COUNTRIES = ['CA'];

const US_STATES =
  'A[KLRZ]|C[AOT]|D[CE]|FL|GA|HI|I[ADLN]|K[SY]|LA|M[ADEINOST]|N[CDEHJMVY]|O[HKR]|PA|RI|S[CD]|T[NX]|UT|V[AT]|W[AIVY]';

/** Postcodes and tax numbers that give away where a document was printed. */
export const ORIGINS = [
  {
    country: 'US',
    currency: 'USD',
    mark: new RegExp(String.raw`[A-Za-z]{3},? (?:${US_STATES})\.? \d{5}(?:-\d{4})?(?: |$)`, 'm'),
  },
  {
    country: 'CA',
    currency: 'CAD',
    mark: /\b[A-CEGHJ-NPR-TVXY]\d[A-Z] \d[A-Z]\d\b|\b(?:TVQ|HST)\b/,
  },
  {
    country: 'GB',
    currency: 'GBP',
    mark: /\b[A-Z]{1,2}\d[\dA-Z]? \d[ABD-HJLNP-UW-Z]{2}\b[^]*\bVAT\b|\.co\.uk\b/,
  },
  { country: 'AU', currency: 'AUD', mark: /\bABN:? ?\d\d ?\d{3}|\.com\.au\b/ },
  { country: 'MY', currency: 'MYR', mark: /\bsdn\.? ?bhd\b/i },
  { country: 'CH', currency: 'CHF', mark: /\bCHE-\d{3}\.\d{3}/ },
  { country: 'AT', currency: 'EUR', mark: /\bATU ?\d{8}\b/ },
  { country: 'DE', currency: 'EUR', mark: /\bDE ?\d{9}\b/ },
  { country: 'FR', currency: 'EUR', mark: /\b(?:SIRET|SIREN|RCS)\b/i },
  { country: 'ES', currency: 'EUR', mark: /\b[CN]\.?I\.?F\W{0,3}[A-Z]-?\d{8}\b/ },
  { country: 'MX', currency: 'MXN', mark: /\bRFC\W{0,3}[A-Z]{3,4}-?\d{6}/ },
];
