import type { DocumentReader, Imaging } from '@vanclerk/assistant/documents';
import type { Instant } from '@vanclerk/core';
import type { FastifyBaseLogger } from 'fastify';
import type { Store } from '../database/store';
import type { Settings } from '../settings';
import type { CardGateway } from './cardGateway';
import type { FileStore } from './files';
import type { Mailer } from './mailer';

export type Clock = () => Instant;

/** What an entry point hands to the server. */
export interface ServerParts {
  settings: Settings;
  mailer: Mailer;
  files: FileStore;
  imaging: Imaging;
  reader: DocumentReader;
  /** Null on a server that takes no card payments. */
  cardGateway: CardGateway | null;
  clock: Clock;
  /** The built browser app. */
  appDir: string;
}

export interface Services extends ServerParts {
  database: Store;
  log: FastifyBaseLogger;
}

declare module 'fastify' {
  interface FastifyInstance {
    services: Services;
  }
}
