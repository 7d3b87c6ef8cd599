export * from './components/RequestBadge';
export * from './components/RequestRow';
export * from './hooks/useCreateRequest';
export * from './hooks/useRequestWords';
