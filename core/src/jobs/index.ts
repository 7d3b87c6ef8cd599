export * from './booking';
export * from './changes';
export * from './partsUsed';
export * from './status';
