export type { Collection } from '../sync/collection';
export type { Effect, Entry } from '../sync/entry';
export type { Preview, Writes } from '../sync/writes';
export * from './context';
export * from './useCollection';
export * from './useIsOnline';
export * from './usePreference';
export * from './useShareFile';
export * from './workspace';
