import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createCaller } from '@vanclerk/dev/caller';
import getPort from 'get-port';
import { eventually } from '../../support/testServer';

export const REAL_ENTRY = 'server/src/main.ts';
const STUBBED_ENTRY = 'test/server/processes/stubbedMain.ts';

const environmentOf = ({ settings }) => ({
  PATH: process.env.PATH,
  DATABASE_URL: settings.databaseUrl,
  SMTP_URL: settings.smtpUrl,
  MAIL_FROM: settings.mailFrom,
  APP_SECRET: settings.appSecret,
  MEDIA_DIR: settings.mediaDir,
  CARD_GATEWAY_URL: settings.cardGatewayUrl,
  HOST: '127.0.0.1',
});

/** What `createCaller` needs of a server, over real HTTP. */
const overHttp = (address): any => ({
  async inject({ method, url, payload, headers }) {
    const isJson = payload && !(payload instanceof FormData);
    const response = await fetch(new URL(url, address), {
      method,
      headers: isJson ? { ...headers, 'content-type': 'application/json' } : headers,
      body: isJson ? JSON.stringify(payload) : payload,
    });
    const body = await response.text();
    return { statusCode: response.status, body, json: () => JSON.parse(body) };
  },
});

/**
 * Another process on the test server's database, media folder and inbox. Its reader is the stubbed
 * one, unless `entry` is the real entry point. `node` is the command that runs it.
 */
export async function startProcess(
  server,
  { environment = {}, entry = STUBBED_ENTRY, node = [process.execPath] } = {},
) {
  const port = await getPort({ host: '127.0.0.1' });
  const url = `http://127.0.0.1:${port}`;
  const child = spawn(node[0], [...node.slice(1), '--import', 'tsx', entry], {
    env: { ...environmentOf(server.services), PORT: String(port), PUBLIC_URL: url, ...environment },
  });
  const ended = once(child, 'close').then(([exitCode]) => exitCode);
  const isRunning = () => child.exitCode === null && child.signalCode === null;
  let log = '';
  [child.stdout, child.stderr].forEach(output => output.on('data', text => (log += text)));

  // Not the child's own, which may be a program that runs the server.
  const [, pid] = await eventually(() => {
    if (!isRunning()) {
      throw new Error(log);
    }
    return /"pid":(\d+).*"msg":"(Server listening|Started)/.exec(log);
  }, 100);

  return {
    url,
    log: () => log,
    isRunning,
    releaseReadings: () => child.stdin.end(),
    as: (person?) => createCaller(overHttp(url), person?.tokens.token),
    /** Resolves with the exit code. */
    kill(signal = 'SIGKILL') {
      if (isRunning()) {
        process.kill(Number(pid), signal);
      }
      return ended;
    },
  };
}
