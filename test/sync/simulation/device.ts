import { ApiError } from '@vanclerk/app/src/services/api/errors';
import { dependentsOf, firstSendable } from '@vanclerk/app/src/services/sync/dependencies';
import { StorageFailure } from '@vanclerk/app/src/services/sync/queue';
import { createPhone } from '../../support/phone';
import { eventually } from '../../support/testServer';
import { diceFor } from './dice';
import { makeAnEdit } from './edits';

const PACE = { verdictMs: 40, retryDelay: () => 50 };

const lost = () => Promise.reject(new TypeError('Network request failed'));

/** What Needs attention shows: each refused write, and those that can't do without it. */
export const needingAttention = ({ entries }) =>
  entries
    .filter(({ state }) => state === 'refused')
    .flatMap(entry => [entry, ...dependentsOf(entry, entries)]);

/**
 * A member's phone with bad luck. It notes each write in the `ledger` with what the member was told
 * of it, and each mishap in the `tally`.
 */
export async function unluckyDevice(server, person, seed, { ledger, tally }) {
  const [dice, networkDice] = [diceFor(seed), diceFor(`${seed} network`)];
  const phone = createPhone(server);
  let tabs = [];
  let isCalm = false;
  let onKilled = () => {};

  function kill() {
    phone.kill();
    tabs = [];
    onKilled();
  }

  async function openTab() {
    // A tab that is killed while it opens joins the dead ones.
    const siblings = tabs;
    const app = await phone.open(PACE);
    const { sync } = app;
    const [add, save] = [sync.queue.add.bind(sync.queue), sync.save.bind(sync)];
    const noted = new WeakMap();
    sync.queue.add = async write => {
      const entry = await add(write);
      ledger.set(entry.id, { entry, seed, told: 'nothing' });
      noted.set(write, ledger.get(entry.id));
      return entry;
    };
    sync.save = async write => {
      try {
        const id = await save(write);
        noted.get(write).told = 'saved';
        return id;
      } catch (error) {
        Object.assign(noted.get(write) ?? {}, { told: 'refused' });
        throw error;
      }
    };
    siblings.push(app);
  }

  const NETWORK_MISHAPS = {
    'lost requests': lost,
    'lost replies': pass => pass().then(lost),
    'doubled requests': async pass => {
      const answers = await Promise.all([pass(), pass()]);
      return (
        answers.find(({ ok }) => ok) ?? answers.find(({ status }) => status >= 500) ?? answers[0]
      );
    },
    'error pages from a proxy': async () =>
      new Response('<h1>Sorry</h1>', { status: networkDice.pick([401, 403, 404, 500, 502]) }),
    'kills in mid-request': pass => pass().finally(() => isCalm || kill()),
  };

  const MISHAPS = {
    'changes of connection': [0.06, () => (phone.isOffline = !phone.isOffline && dice.chance(0.6))],
    restarts: [0.02, kill],
    'second tabs': [0.01, () => tabs.length < 2 && openTab()],
    'full disks': [0.01, () => (phone.storage.isFull = true)],
    'corrupt caches': [
      0.005,
      () => {
        kill();
        const cache = phone.storage.area(`cache-${person.member.id}`);
        cache.set(dice.pick([...cache.keys()]) ?? 'manifest', '[{"id":"cut sho');
      },
    ],
  };

  /** The member tries a refused write again, or gives it up. */
  async function attendTo({ sync }) {
    const [refused] = needingAttention(sync.queue);
    if (refused && dice.chance(0.3)) {
      await sync.retry(refused);
    } else if (refused) {
      const doomed = [refused, ...dependentsOf(refused, sync.queue.entries)];
      doomed.forEach(({ id }) => Object.assign(ledger.get(id) ?? {}, { needsAttention: true }));
      await sync.drop(refused);
    }
  }

  async function useTheApp() {
    phone.storage.isFull = false;
    if (tabs.length === 0) {
      await openTab();
    }
    const app = dice.pick(tabs);
    for (const [name, [odds, happen]] of Object.entries<any>(MISHAPS)) {
      if (dice.chance(odds)) {
        tally(name);
        await happen();
      }
    }
    if (dice.chance(0.2)) {
      await app.sync.catchUp();
      await app.sync.queue.load();
      await (phone.storage.isFull || attendTo(app));
    }
    await makeAnEdit(app, phone, dice).catch(error =>
      error instanceof ApiError || error instanceof StorageFailure
        ? undefined
        : Promise.reject(error),
    );
    // People are slower than the network, mostly.
    const isSending = () =>
      !phone.isOffline &&
      !phone.storage.isFull &&
      tabs.includes(app) &&
      firstSendable(app.sync.queue.entries, Boolean);
    await (dice.chance(0.6) || eventually(() => !isSending()));
  }

  phone.network = (_request, pass) => {
    if (isCalm || !networkDice.chance(0.12)) {
      return pass();
    }
    const name = networkDice.pick(Object.keys(NETWORK_MISHAPS));
    tally(name);
    return NETWORK_MISHAPS[name](pass);
  };
  await phone.signIn(person);

  /** A killed app never finishes what it was doing. */
  const unlessKilled = work => Promise.race([new Promise<void>(end => (onKilled = end)), work()]);

  return {
    person,
    phone,
    kill,
    step: () => unlessKilled(useTheApp),
    catchUp: () => unlessKilled(async () => tabs[0]?.sync.catchUp()),
    signInAgain() {
      phone.storage.isFull = false;
      return phone.signIn(person);
    },
    /** Ends the bad luck, and gives the open app. */
    async calmDown() {
      isCalm = true;
      phone.isOffline = phone.storage.isFull = false;
      await (tabs.length > 0 || openTab());
      return tabs[0];
    },
  };
}
