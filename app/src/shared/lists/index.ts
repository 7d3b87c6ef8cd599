export * from './ListScreen';
export type { ListFilter } from './useFilters';
