import { chromium, expect, test as base, type Page } from '@playwright/test';
import { createReader } from '@vanclerk/assistant/documents';
import sharp from 'sharp';
import { createStubReader } from '../../support/stubReader';
import { startTestServer, type TestServer } from '../../support/testServer';
import { launchOptions } from '@vanclerk/dev/chromium';

export { DESKTOP, PHONE } from '@vanclerk/dev/chromium';
export { expect };

/** The real reader, started when first needed, unless a test has asked for the stubbed one. */
function switchableReader() {
  let real;
  const reader = {
    stub: null,
    read: (...given) => (reader.stub ?? (real ??= createReader())).read(...given),
    close: async () => real?.close(),
  };
  return reader;
}

export async function enterCode(page: Page, server: TestServer, email: string) {
  await page.getByLabel('Email').fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByText('Check your email')).toBeVisible();
  await page.getByLabel('Code', { exact: true }).fill(server.codeFor(email));
}

/** Resolves once the app would open without a network. */
export const installed = (page: Page) =>
  page.evaluate(() => navigator.serviceWorker.ready.then(Boolean));

interface Fixtures {
  /** Signs in through the screens and lands on that address under /app/. */
  signIn(member: { email: string }, path?: string, on?: Page): Promise<Page>;
  /** A second person's device. */
  otherPage: Page;
  /** A browser whose camera sees this image. */
  pageWithCamera(image: Uint8Array): Promise<Page>;
  stubReader: ReturnType<typeof createStubReader>;
  /** Any error in a watched page's console fails the test. */
  watch(page: Page): Page;
}

export const test = base.extend<Fixtures, { server: TestServer }>({
  server: [
    async ({ browserName: _ }, use) => {
      const server = await startTestServer({ reader: switchableReader() });
      await use(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 60_000 },
  ],

  baseURL: ({ server }, use) => use(`${server.url}/app/`),

  async watch({ browserName: _ }, use) {
    const errors = [];
    await use(page =>
      page
        .on('pageerror', error => errors.push(error.message))
        .on('console', message => {
          // The browser itself logs each refused or offline request.
          if (message.type() === 'error' && !message.text().startsWith('Failed to load resource')) {
            errors.push(message.text());
          }
        }),
    );
    expect(errors).toEqual([]);
  },

  page: ({ page, watch }, use) => use(watch(page)),

  async otherPage({ browser, watch }, use) {
    const context = await browser.newContext();
    await use(watch(await context.newPage()));
    await context.close();
  },

  async pageWithCamera({ watch }, use, testInfo) {
    let browser;
    await use(async image => {
      const film = testInfo.outputPath('camera.mjpeg');
      await sharp(image)
        .flatten({ background: 'white' })
        .toColourspace('srgb')
        .jpeg({ quality: 95 })
        .toFile(film);
      browser = await chromium.launch(
        launchOptions(
          '--use-fake-ui-for-media-stream',
          '--use-fake-device-for-media-stream',
          `--use-file-for-fake-video-capture=${film}`,
        ),
      );
      return watch(await browser.newPage());
    });
    await browser?.close();
  },

  async stubReader({ server }, use) {
    const reader: any = server.services.reader;
    await use((reader.stub = createStubReader()));
    reader.stub = null;
  },

  signIn: ({ page, server }, use) =>
    use(async ({ email }, path = '', on = page) => {
      await on.goto(`${server.url}/app/${path}`);
      const synced = on.waitForResponse(/\/sync/);
      await enterCode(on, server, email);
      await synced;
      return on;
    }),
});
