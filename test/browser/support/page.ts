import { readFile } from 'node:fs/promises';
import { expect, type Page } from '@playwright/test';

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

export const field = (page: Page, label: string) => page.getByLabel(label, { exact: true });

/** The last one, since a sheet's button comes after its namesake on the screen. */
export const tap = (page: Page, name: string | RegExp) => button(page, name).last().click();

export const textbox = (page: Page, name: string) =>
  page.getByRole('textbox', { name, exact: true });

/** The screens under the one in view are still in the page. */
export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text, { exact: true }).filter({ visible: true });

export async function fromMenu(page: Page, name: string) {
  await button(page, 'More actions').click();
  await page.getByRole('dialog').getByRole('button', { name }).click();
}

export async function goOffline(page: Page) {
  await page.context().setOffline(true);
  await expect(page.getByText('Offline.')).toBeVisible();
}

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
