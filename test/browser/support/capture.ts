import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

export const field = (page: Page, label: string) => page.getByLabel(label, { exact: true });

export const sample = async (name: string) => ({
  name,
  bytes: await readFile(new URL(`../../../dev/samples/${name}`, import.meta.url)),
});

/** Presses a button that opens the file picker, and picks these files. */
export async function pick(page: Page, name: string | RegExp, ...files) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, name).click();
  await (
    await chooser
  ).setFiles(
    files.map(file => ({
      name: file.name,
      mimeType: file.name.endsWith('.pdf') ? 'application/pdf' : 'image/jpeg',
      buffer: Buffer.from(file.bytes),
    })),
  );
}

export const itemsOf = async (caller, path: string) => (await caller.get(path)).items;
