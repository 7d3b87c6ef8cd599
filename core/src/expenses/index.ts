export * from './categories';
export * from './filters';
export * from './history';
export * from './rules';
export * from './shares';
export * from './taxes';
export * from './totals';
