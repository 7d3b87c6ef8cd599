export * from './reader';
export { createImaging } from './imaging/createImaging';
