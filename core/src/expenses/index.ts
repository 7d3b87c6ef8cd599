export * from './categories';
export * from './history';
export * from './rules';
export * from './shares';
export * from './taxes';
