import { expect, it } from 'vitest';
import { runScript } from './runScript';

it('brings no decoder, model or interpreter into the process that imports it', async () => {
  const loaded = await runScript('listImports.ts');

  expect(new Set(loaded.match(/(?<=node_modules\/)[^/]+/g))).toEqual(
    new Set(['p-limit', 'tinypool', 'yocto-queue']),
  );
  expect(loaded).not.toMatch(/documents\/(interpret|ocr|pdf|proofread)\//);
});
