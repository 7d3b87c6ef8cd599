export * from './components/DraftsCard';
export * from './hooks/useDroppedFiles';
export * from './hooks/useNewDrafts';
