export * from './booking';
export * from './changes';
export * from './conversion';
export * from './partsUsed';
export * from './status';
