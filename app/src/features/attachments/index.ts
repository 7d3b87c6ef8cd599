export * from './components/Thumbnail';
export * from './hooks/useImage';
export * from './hooks/useUpload';
