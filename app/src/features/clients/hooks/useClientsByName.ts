import { fold, oncePer, sortBy, type Client } from '@vanclerk/core';
import { useCollection } from '../../../services/workspace';

const byName = oncePer((clients: readonly Client[]) => sortBy(clients, ({ name }) => fold(name)));

export const useClientsByName = () => byName(useCollection('clients').all);
