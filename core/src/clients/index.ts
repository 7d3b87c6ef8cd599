export * from './address';
export * from './rules';
