export * from './documents';
export * from './letters';
export * from './paper';
export * from './receipt';
