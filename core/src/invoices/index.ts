export * from './balance';
export * from './drafting';
export * from './margin';
export * from './payments';
export * from './sources';
export * from './status';
export * from './unbilled';
