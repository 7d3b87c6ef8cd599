import { CURRENCIES, LANGUAGE_NAMES, LANGUAGES, type Language } from '@vanclerk/core';
import currencyByCountry from 'country-to-currency';
import de from 'i18n-iso-countries/langs/de.json';
import en from 'i18n-iso-countries/langs/en.json';
import es from 'i18n-iso-countries/langs/es.json';
import fr from 'i18n-iso-countries/langs/fr.json';

const COUNTRY_NAMES = { en, fr, de, es };
const USUAL_CURRENCIES: Record<string, string | undefined> = currencyByCountry;

export const LANGUAGE_OPTIONS = LANGUAGES.map(value => ({ value, label: LANGUAGE_NAMES[value] }));

export const CURRENCY_OPTIONS = CURRENCIES.filter(code =>
  Object.values(USUAL_CURRENCIES).includes(code),
).map(code => ({ value: code, label: code }));

export const currencyOf = (country: string) => USUAL_CURRENCIES[country];

/** Not from Intl.DisplayNames, which Hermes lacks. */
export const countryOptions = (language: Language) =>
  Object.entries(COUNTRY_NAMES[language].countries)
    .map(([value, names]) => {
      const [label = value, ...others] = [names].flat();
      return { value, label, keywords: others.join(' ') };
    })
    .sort((a, b) => a.label.localeCompare(b.label, language));
