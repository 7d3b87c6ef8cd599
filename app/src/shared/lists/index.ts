export * from './firstFew';
export * from './ListScreen';
export type { ListFilter } from './useFilters';
export * from './useFirstFew';
