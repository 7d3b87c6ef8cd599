import path from 'node:path';
import { createImaging, createReader } from '@vanclerk/assistant/documents';
import { createHyperswitch } from './features/cards/hyperswitch';
import type { ServerParts } from './services';
import { createDiskFiles } from './services/files';
import { createSmtpMailer } from './services/mailer';
import type { Settings } from './settings';

/** The real thing for each part that the entry point doesn't hand in itself. */
export const realParts = (settings: Settings, given: Partial<ServerParts> = {}): ServerParts => ({
  settings,
  mailer: createSmtpMailer(settings),
  files: createDiskFiles(settings.mediaDir),
  // These two start processes, so they are made only when needed.
  imaging: given.imaging ?? createImaging(),
  reader: given.reader ?? createReader({ keepWarm: settings.runsTasks }),
  cardGateway: settings.cardGatewayUrl ? createHyperswitch(settings.cardGatewayUrl) : null,
  clock: () => new Date().toISOString(),
  appDir: path.resolve(import.meta.dirname, '../../app/dist'),
  ...given,
});
