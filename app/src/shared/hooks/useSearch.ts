import { fold, searchFor } from '@vanclerk/core';
import { useDeferredValue, useMemo, useState } from 'react';

/** Searches a list without regard to case or accents. `wordsOf` must keep its identity between draws. */
export function useSearch<Item extends object>(
  items: readonly Item[],
  wordsOf: (item: Item) => (string | null | undefined)[],
) {
  const [query, setQuery] = useState('');
  const settledQuery = useDeferredValue(query).trim();

  // Each record is folded once, however the list around it changes.
  const textOf = useMemo(() => {
    const texts = new WeakMap<Item, string>();
    return (item: Item) => {
      let text = texts.get(item);
      if (text === undefined) {
        texts.set(item, (text = fold(wordsOf(item).join(' '))));
      }
      return text;
    };
  }, [wordsOf]);

  const found = useMemo(() => {
    const matches = searchFor(settledQuery);
    return settledQuery ? items.filter(item => matches(textOf(item))) : items;
  }, [items, settledQuery, textOf]);

  return { query, setQuery, found };
}
