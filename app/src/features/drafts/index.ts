export * from './components/DraftsCard';
export * from './hooks/useHeldPages';
export * from './hooks/useNewDrafts';
