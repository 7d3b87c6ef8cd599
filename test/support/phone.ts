import { createHttp } from '@vanclerk/app/src/services/api/http';
import { membershipOf, Session } from '@vanclerk/app/src/services/api/session';
import { openWorkspace } from '@vanclerk/app/src/services/workspace/workspace';
import { EXPENSE_DEFAULTS } from '@vanclerk/core';
import { signInDirectly } from '@vanclerk/dev/caller';
import { createMemoryStorage } from './memoryStorage';
import { EXPENSE } from './samples';
import { eventually } from './testServer';

const PACE = { verdictMs: 5000, retryDelay: () => 20 };

/** The app's real sync code, without its screens, on a storage and a network that a test controls. */
export function createPhone(server) {
  const temporaryFiles = new Map();
  const storage = createMemoryStorage({ readFile: async ({ uri }) => temporaryFiles.get(uri) });
  const running = new Set<() => void>();

  const phone = {
    storage,
    temporaryFiles,
    isOffline: false,
    /** Stands between app and server. `request` reads like "POST /expenses", and `pass` sends it on. */
    network: (_request: string, pass: () => Promise<Response>): Promise<Response> => pass(),

    async signIn({ email }) {
      const person = await signInDirectly(server.app, email);
      await storage
        .launch()
        .secrets.write(JSON.stringify({ ...person.tokens, ...(await person.get('/account')) }));
    },

    /** Starts the app, or one more tab of it. */
    async open(pace = {}) {
      const device = { ...storage.launch(), serverUrl: server.url };
      const send = (url, init) =>
        phone.isOffline
          ? Promise.reject(new TypeError('Network request failed'))
          : phone.network(`${init.method} ${new URL(url).pathname}`, () => fetch(url, init));
      const session = new Session(device, createHttp({ serverUrl: server.url, fetch: send }));
      const workspace = openWorkspace(device, session, membershipOf(await session.load()), {
        isOnline: () => !phone.isOffline,
        pace: { ...PACE, ...pace },
      });
      const { sync, writes, queryClient } = workspace;
      running.add(session.start()).add(sync.start());
      await Promise.all([sync.queue.load(), sync.feed.pull()]);

      return {
        ...workspace,
        session,
        /** What a screen would show. */
        async shows(name) {
          await queryClient.fetchQuery(sync.stored(name));
          return sync.current(name).all;
        },
        addExpense(values = {}) {
          const input = { ...EXPENSE, ...values };
          return writes.create('expenses', input, { preview: { ...EXPENSE_DEFAULTS, ...input } });
        },
        /** Syncs until only so many entries are left in the queue. */
        settle: (left = 0) =>
          eventually(async () => {
            await sync.catchUp();
            return sync.queue.entries.length === left;
          }),
      };
    },

    kill() {
      storage.killApp();
      running.forEach(stop => stop());
      running.clear();
    },
  };
  return phone;
}

/** A network on which the reply to the first such request is lost, after the server has acted. */
export function losingReplyTo(lostRequest: string) {
  let isLost = false;
  return async (request, pass) => {
    const response = await pass();
    if (request === lostRequest && !isLost) {
      isLost = true;
      throw new TypeError('Network request failed');
    }
    return response;
  };
}
