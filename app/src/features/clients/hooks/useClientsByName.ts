import { fold, sortBy } from '@vanclerk/core';
import { useMemo } from 'react';
import { useCollection } from '../../../services/workspace';

export function useClientsByName() {
  const { all } = useCollection('clients');
  return useMemo(() => sortBy(all, ({ name }) => fold(name)), [all]);
}
