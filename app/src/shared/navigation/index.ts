export * from './MissingRecord';
export type * from './routes';
