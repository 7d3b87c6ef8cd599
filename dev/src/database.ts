import { userInfo } from 'node:os';
import { SetupError } from '@vanclerk/server/settings';
import pg from 'pg';

const NO_SUCH_DATABASE = '3D000';

export const DATABASE_URL =
  process.env.DATABASE_URL ||
  `postgres://${encodeURIComponent(userInfo().username)}@127.0.0.1:5432/vanclerk_dev`;

/** The address of another database on the same server. */
export const siblingUrl = (url: string, name: string) =>
  Object.assign(new URL(url), { pathname: name }).href;

const quotedNameIn = (url: string) =>
  pg.escapeIdentifier(decodeURI(new URL(url).pathname.slice(1)));

async function run(connectionString: string, sql: string): Promise<void> {
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    await client.query(sql);
  } finally {
    await client.end();
  }
}

/** Creates the database unless it is there. */
export async function ensureDatabase(url: string): Promise<void> {
  try {
    await run(url, 'SELECT 1').catch((error: pg.DatabaseError) =>
      error.code === NO_SUCH_DATABASE
        ? run(siblingUrl(url, 'postgres'), `CREATE DATABASE ${quotedNameIn(url)}`)
        : Promise.reject(error),
    );
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new SetupError(
      `Can't use PostgreSQL (${message || code}). Start it, and set DATABASE_URL to a login that may ` +
        'create databases, such as postgres://user:password@127.0.0.1:5432/vanclerk_dev',
    );
  }
}

export const dropDatabase = (url: string) =>
  run(siblingUrl(url, 'postgres'), `DROP DATABASE IF EXISTS ${quotedNameIn(url)} WITH (FORCE)`);
