import { fold } from '@vanclerk/core';
import { defineIndex, useCollection } from '../../../services/workspace';

const byName = defineIndex('clients', { sortKeyOf: ({ name }) => fold(name) });

export const useClientsByName = () => useCollection('clients').listed(byName);
