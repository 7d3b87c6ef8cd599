import { createStore, del, get, set } from 'idb-keyval';
import type { Secrets } from '../storage';

const KEY = 'session';
const store = createStore('secrets', 'secrets');

/** Not in localStorage, where a tab can still read a token that another has just replaced. */
export const secrets: Secrets = {
  read: async () => (await get<string>(KEY, store)) ?? null,
  write: secret => set(KEY, secret, store),
  clear: () => del(KEY, store),
};
