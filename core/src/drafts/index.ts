export * from './duplicates';
export * from './names';
export * from './partUpdates';
export * from './places';
export * from './verdict';
