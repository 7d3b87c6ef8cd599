export * from './barcode';
export * from './matching';
export * from './stock';
export * from './upcE';
