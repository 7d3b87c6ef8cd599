import { fold, oncePer, searchFor } from '@vanclerk/core';
import { useCallback, useMemo, useState } from 'react';
import { mapInSlices } from '../mapInSlices';
import { useBackgroundWork } from './useBackgroundWork';

/** Searches a list without regard to case or accents. `wordsOf` must keep its identity between draws. */
export function useSearch<Item extends object>(
  items: readonly Item[],
  wordsOf: (item: Item) => (string | null | undefined)[],
) {
  // Not deferred: each thumbnail that arrives would make React start the deferred draw again.
  const [query, setQuery] = useState('');
  const wanted = query.trim();

  // Each record is folded once, and ahead of the first key.
  const textOf = useMemo(() => oncePer((item: Item) => fold(wordsOf(item).join(' '))), [wordsOf]);
  useBackgroundWork(useCallback(signal => mapInSlices(items, textOf, signal), [items, textOf]));

  const found = useMemo(() => {
    const matches = searchFor(wanted);
    return wanted ? items.filter(item => matches(textOf(item))) : items;
  }, [items, wanted, textOf]);

  return { query, setQuery, found };
}
