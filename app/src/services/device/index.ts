export type * from './device';
export * from './DeviceContext';
export type * from './storage';
