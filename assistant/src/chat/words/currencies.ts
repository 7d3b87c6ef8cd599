/** How a currency is typed, and the English names of those that it can stand for. Slang names none. */
const SPELLINGS: [typed: RegExp, name: RegExp][] = [
  [/€|eur/, /Euro/],
  [/£|gbp|pound/, /Pound/],
  [/chf|fran[ck]/, /Franc/],
  [/usd|dol+ar/, /Dollar/],
  [/\$/, /Dollar|Peso|Real/],
];

const NAMES = new Intl.DisplayNames('en', { type: 'currency' });

export const isForeignMoney = (key: string, ownCurrency: string) =>
  SPELLINGS.some(([typed, name]) => typed.test(key) && !name.test(NAMES.of(ownCurrency) ?? ''));
