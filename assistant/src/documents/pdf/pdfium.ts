import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { init } from '@embedpdf/pdfium';

const wasm = await readFile(createRequire(import.meta.url).resolve('@embedpdf/pdfium/pdfium.wasm'));

/** PDFium's C functions. They block, so only child processes import this module. */
export const pdfium = await init({ wasmBinary: new Uint8Array(wasm).buffer });
pdfium.PDFiumExt_Init();

/** The WebAssembly heap. Its views are replaced as it grows, so none may be kept. */
export const heap = pdfium.pdfium;

export function withMemory<T>(size: number, use: (pointer: number) => T): T {
  const pointer = heap.wasmExports.malloc(size);
  try {
    return use(pointer);
  } finally {
    heap.wasmExports.free(pointer);
  }
}

/** Reads a struct of floats that a PDFium function fills in. */
export function readFloats<Name extends string>(
  names: readonly Name[],
  fill: (pointer: number) => boolean,
): Record<Name, number> {
  return withMemory(names.length * 4, pointer => {
    const isFilled = fill(pointer);
    const valueAt = (index: number) => (isFilled ? heap.getValue(pointer + index * 4, 'float') : 0);
    return Object.fromEntries(names.map((name, index) => [name, valueAt(index)]));
  }) as Record<Name, number>;
}
