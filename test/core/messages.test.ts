import { i18n, LANGUAGES } from '@vanclerk/core';
import { expect, test } from 'vitest';

/** Each key, with the names of the values that its text takes. A singular may spell its count out. */
const shapeOf = (messages, key = '') =>
  typeof messages === 'string'
    ? [...new Set(messages.match(/(?<={{)\w+/g))]
        .filter(name => !(name === 'count' && key.endsWith('_one')))
        .sort()
    : Object.fromEntries(
        Object.entries(messages).map(([name, inner]) => [name, shapeOf(inner, name)]),
      );

test.each(LANGUAGES.slice(1))('%s has the keys and values that English has', language => {
  expect(shapeOf(i18n.getDataByLanguage(language))).toEqual(shapeOf(i18n.getDataByLanguage('en')));
});
