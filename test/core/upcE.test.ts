import { toUpcE } from '@vanclerk/core';
import { expect, test } from 'vitest';

test.each([
  ['0042100005264', '04252614'],
  ['0012300000451', '01234531'],
  ['0012340000053', '01234543'],
  ['0012345000072', '01234572'],
])('a browser reports the UPC-E %s as a phone does', (widened, printed) => {
  expect(toUpcE(widened)).toBe(printed);
});
