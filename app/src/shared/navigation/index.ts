export * from './MissingRecord';
export * from './RecordScreen';
export type * from './routes';
