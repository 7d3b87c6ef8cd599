import { addMember, signInDirectly } from '@vanclerk/dev/caller';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { booksOf, expectToHoldExactly } from '../../support/books';
import { serverForFile } from '../../support/serverForFile';
import { eventually } from '../../support/testServer';
import { expectAppliedOnce, expectInOrder, expectNoneLost } from './checks';
import { needingAttention, unluckyDevice } from './device';
import { diceFor } from './dice';

const SEED = process.env.SEED ?? '42';
const OPERATIONS = Number(process.env.OPERATIONS ?? 400);
const MOST_PER_BUSINESS = 2500;
const STEPS_PER_DAY = 12;
const STAFF = ['admin', 'dispatcher', 'technician', 'technician', 'technician'];

const server = await serverForFile();
const { database } = server.services;

const counts = {};
const tally = (name, count = 1) => (counts[name] = (counts[name] ?? 0) + count);
afterAll(() => void (process.env.OPERATIONS && console.table(counts)));

/** What happens to a business between two days, while its devices go on syncing. */
async function night(dice, founder, devices) {
  const owner: any = await signInDirectly(server.app, founder.email);
  const { email, member } = dice.pick(devices.slice(1)).person;
  const role = dice.pick(STAFF);
  if (dice.chance(0.7)) {
    tally('role changes');
    await owner.patch(`/members/${member.id}`, { role });
  } else {
    tally('removals and returns');
    const theirs = devices.filter(({ person }) => person.email === email);
    await owner.delete(`/members/${member.id}`);
    await Promise.all(theirs.map(device => device.catchUp().then(device.kill)));
    await addMember(owner, { email, name: member.name, role });
    await Promise.all(theirs.map(device => device.signInAgain()));
  }
  if (dice.chance(0.4)) {
    tally('expiries of all tokens');
    server.advance({ minutes: 61 });
  }
}

async function appliedWrites(businessId, ledger) {
  const committed = await database.query<any>(
    `SELECT idempotency_key AS key, record_id AS "recordId" FROM writes
     WHERE business_id = $businessId AND idempotency_key IS NOT NULL ORDER BY created_at`,
    { businessId },
  );
  return committed.map(({ key, recordId }) => ({ ...ledger.get(key), recordId }));
}

const businesses = Math.ceil(OPERATIONS / MOST_PER_BUSINESS);

test.each(Array.from({ length: businesses }, (_, index) => `${SEED}.${index}`))(
  'business %s loses nothing, and each device ends with exactly what it may see',
  async seed => {
    const dice = diceFor(seed);
    const ledger = new Map();
    const founder = await server.business();
    const staff = await Promise.all(STAFF.map(role => server.join(founder, role)));
    const devices = await Promise.all(
      [founder, ...staff, staff.at(-1)].map((person, index) =>
        unluckyDevice(server, person, `${seed}.${index}`, { ledger, tally }),
      ),
    );
    onTestFinished(() => devices.forEach(device => device.kill()));

    const isBusy = () => ledger.size < OPERATIONS / businesses;
    while (isBusy()) {
      await Promise.all(
        devices.map(async device => {
          for (let step = 0; step < STEPS_PER_DAY && isBusy(); step++) {
            await device.step();
          }
        }),
      );
      await night(dice, founder, devices);
    }

    const apps = await Promise.all(devices.map(device => device.calmDown()));
    for (const { sync } of apps) {
      await eventually(async () => {
        await sync.catchUp();
        return new Set(needingAttention(sync.queue)).size === sync.queue.entries.length;
      }, 300);
      sync.queue.entries.forEach(({ id }) => (ledger.get(id).needsAttention = true));
      await sync.queue.remove(sync.queue.entries);
    }
    const unread = () => database.query(`SELECT 1 FROM drafts WHERE status = 'processing'`);
    await eventually(async () => (await unread()).length === 0);

    const applied = await appliedWrites(founder.member.businessId, ledger);
    tally('writes', ledger.size);
    tally('writes applied', applied.length);
    expect(applied.length).toBeGreaterThan(ledger.size / 2);
    const wholeBooks = await booksOf(await signInDirectly(server.app, founder.email));
    expectNoneLost(ledger, applied, wholeBooks);
    expectInOrder(applied, ledger);
    expectAppliedOnce(applied, wholeBooks);
    for (const [index, { person, phone, kill }] of devices.entries()) {
      const books = await booksOf(await signInDirectly(server.app, person.email));
      await apps[index].sync.catchUp();
      await expectToHoldExactly(apps[index], books);
      kill();
      phone.isOffline = true;
      await expectToHoldExactly(await phone.open(), books);
    }
  },
  1_800_000,
);
