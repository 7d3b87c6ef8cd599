import { signInDirectly } from '@vanclerk/dev/caller';
import { afterAll, describe, expect, test } from 'vitest';
import { startGateway } from '../../support/gateway';
import { operationsOf, placesIn, withValueAt } from '../../support/openApi';
import { recordsOf } from '../../support/records';
import { serverForFile } from '../../support/serverForFile';
import { newEmail } from '../../support/testServer';
import { kindIn, sampleOf, send, SURROUNDINGS } from './requests';
import { ANYONE, HIDDEN_FIELDS, LINK, ROLES, ROUTES, SIGNED_IN } from './table';

const gateway = await startGateway();
const server = await serverForFile({ environment: { CARD_GATEWAY_URL: gateway.url } });
afterAll(gateway.stop);

const operations = await operationsOf(server);
const team = await server.team();
const colleague = await server.join(team.admin, 'dispatcher');
const outsider = await server.business();
const foreign = recordsOf(server, outsider);

const freshRecords = owner => recordsOf(server, team.admin, owner);
/** For requests that change nothing. */
const lasting = new Map([colleague, ...Object.values(team)].map(one => [one, freshRecords(one)]));

const routesFor = suits => Object.keys(ROUTES).filter(route => suits(ROUTES[route][0]));
const MEMBER_ROUTES = routesFor(Array.isArray);

const ask = async (caller, route, records) =>
  send(caller, route, await records.resolve(sampleOf(route)));

const hiddenIn = (text, role) => HIDDEN_FIELDS[role].filter(name => text.includes(`"${name}":`));

/** How far a list or a feed reaches, judged by whose records are in it. */
async function reachOf(read, member, kind) {
  const ids = [];
  for (const records of [foreign, lasting.get(colleague), lasting.get(member)]) {
    ids.push(await records.idOf(kind));
  }
  const listed = await read();
  const found = ids.map(id => listed.includes(id)).join();
  return { 'false,true,true': 'all', 'false,false,true': 'own', 'false,false,false': 'none' }[
    found
  ];
}

async function idsListedBy(member, route) {
  const ids = [];
  for (let cursor = ''; cursor !== null;) {
    const sample = sampleOf(route);
    const page = (
      await send(member, route, { ...sample, query: { ...sample.query, cursor } })
    ).json();
    ids.push(...(page.ids ?? page.items?.map(({ id }) => id) ?? []));
    cursor = page.nextCursor ?? null;
  }
  return ids;
}

async function feedOf(member, collection) {
  const records = [];
  for (let page: any = { cursor: '', hasMore: true }; page.hasMore;) {
    page = await member.get(`/sync?cursor=${page.cursor}`);
    records.push(...(page.changes[collection]?.records ?? []));
  }
  return records;
}

test('the table has exactly the routes of the OpenAPI document', () => {
  expect(Object.keys(ROUTES).sort()).toEqual(Object.keys(operations).sort());
});

describe('the feed', () => {
  const page = operations['GET /sync'].responses[200].content['application/json'].schema;

  test.each(page.properties.changes.propertyNames.enum)(
    'has the %s that their route has, without hidden fields',
    async (collection: string) => {
      const kind = kindIn(collection);
      const route = MEMBER_ROUTES.find(each => each.startsWith('GET') && kindIn(each) === kind);
      for (const [index, role] of ROLES.entries()) {
        async function read() {
          const records = await feedOf(team[role], collection);
          expect(hiddenIn(JSON.stringify(records), role)).toEqual([]);
          return records.map(({ id }) => id);
        }
        expect(await reachOf(read, team[role], kind), role).toBe(ROUTES[route][0][index]);
      }
    },
  );

  test('gives an admin every field that it hides from the others', async () => {
    await lasting.get(colleague).resolve(['$jobLine', '$expense']);
    const { body } = await team.admin.request('GET', '/sync');
    expect(hiddenIn(body, 'technician')).toEqual(HIDDEN_FIELDS.technician);
  });
});

test.each(MEMBER_ROUTES)('%s, as each role, an outsider and signed out', async route => {
  const [reaches, { status, onColleagues, ...row } = {} as any] = ROUTES[route];
  const lists = row.lists ?? (route.startsWith('GET') && ROUTES[`${route}/{id}`] && kindIn(route));
  const namesRecords = JSON.stringify(sampleOf(route)).includes('"$');
  const notTheirs = route.includes('{id}') ? 404 : 422;

  async function expectAnswer(role, records, wanted) {
    const { statusCode, body } = await ask(team[role], route, records);
    expect(wanted, `${role}: ${body}`).toContain(statusCode);
    expect(hiddenIn(body, role), role).toEqual([]);
  }

  for (const [index, role] of ROLES.entries()) {
    const reach = reaches[index];
    const owner = reach === 'all' ? colleague : team[role];
    if (reach === 'none') {
      await expectAnswer(role, lasting.get(owner), [403, 404]);
    } else {
      const records = route.startsWith('GET') ? lasting.get(owner) : freshRecords(owner);
      await expectAnswer(role, records, status ? [status] : [200, 201, 204]);
    }
    if (lists) {
      expect(await reachOf(() => idsListedBy(team[role], route), team[role], lists), role).toBe(
        reach,
      );
    } else if (reach === 'own') {
      await expectAnswer(role, lasting.get(colleague), [onColleagues ?? notTheirs]);
    }
  }

  const request = await lasting.get(colleague).resolve(sampleOf(route));
  const posing = { 'x-business-id': team.admin.member.businessId };
  expect((await send(server.anonymous, route, request, posing)).statusCode).toBe(401);
  expect((await send(outsider, route, request, posing)).json().error.code).toBe('not_a_member');
  if (namesRecords) {
    expect((await send(outsider, route, request)).statusCode).toBe(notTheirs);
  }
});

/** What only this person can have been told. */
const CREDENTIALS = {
  async 'POST /auth/verify'({ email }) {
    await server.anonymous.post('/auth/code', { email });
    return { email, code: server.codeFor(email) };
  },
  'POST /auth/refresh': ({ tokens }) => ({ refreshToken: tokens.refreshToken }),
  'POST /invites/accept': async ({ email }) => ({
    inviteId: (await outsider.post('/invites', { email, name: 'Noor', role: 'technician' })).id,
  }),
};

test.each(routesFor(who => [ANYONE, SIGNED_IN].includes(who)))(
  '%s, as each role, a stranger and signed out',
  async route => {
    const { body, ...sample } = sampleOf(route);
    const statusFor = async (person, caller = person) =>
      (await send(caller, route, { ...sample, body: (await CREDENTIALS[route]?.(person)) ?? body }))
        .statusCode;
    const stranger = await signInDirectly(server.app, newEmail());

    const signedOut = await statusFor(stranger, server.anonymous);
    expect(ROUTES[route][0] === ANYONE ? [200, 204] : [401]).toContain(signedOut);
    expect(await statusFor(stranger)).toBeLessThan(300);
    for (const role of ROLES) {
      expect(await statusFor(await server.join(team.admin, role)), role).toBeLessThan(300);
    }
  },
);

test.each(routesFor(who => who === LINK))('%s opens only by its link, unchanged', async route => {
  const linkOf = async records =>
    (await ask(records.admin, ROUTES[route][1].from, records)).json().url;
  const [link, foreignLink] = [await linkOf(lasting.get(team.admin)), await linkOf(foreign)];
  const [address, signature] = link.split(/(?=&signature=)/);

  expect((await server.anonymous.request('GET', link)).statusCode).toBe(200);
  for (const caller of [...Object.values(team), outsider, server.anonymous]) {
    for (const url of [address, foreignLink.replace(/&signature=.*/, signature)]) {
      expect((await caller.request('GET', url)).statusCode).toBe(404);
    }
  }
});

describe('fault 17: another business’s id is refused', () => {
  const KINDS = {
    assigneeIds: 'member',
    replacesId: 'invoice',
    source: 'expense',
    sourceAttachmentId: 'attachment',
    logoAttachmentId: 'attachment',
    updatePartIds: 'part',
    partsUsed: 'jobLine',
  };
  /** These ids tell the items of one record apart, and point at nothing. */
  const LABELS = /\.(lines|taxRates)\.0\.id$/;
  const UPLOAD_IDS = ['id', 'jobId', 'expenseId'].map(name => ['body', name]);

  const cases = Object.entries(operations).flatMap(([route, { query, body = {} }]) =>
    placesIn({ properties: { query, body } })
      .filter(({ schema }) => schema.format === 'uuid')
      .map(({ at }) => at)
      .concat(route === 'POST /attachments' ? UPLOAD_IDS : [])
      .filter(at => ROUTES[route]?.[0] !== LINK && !LABELS.test(at.join('.')))
      .map(at => [route, at.join('.'), at] as const),
  );

  test.each(cases)('by %s in %s', async (route, _place, at) => {
    const name = at.slice(1).findLast(step => step !== 'id' && step !== 0);
    const kind = KINDS[name] ?? kindIn(name?.replace(/Ids?$/, '') ?? route);
    const id = await foreign.idOf(route.endsWith('/refund') ? 'payment' : kind);
    const sample = withValueAt(sampleOf(route), at, id, SURROUNDINGS);

    const answer = await send(team.admin, route, await freshRecords(team.admin).resolve(sample));

    expect([404, 422], answer.body).toContain(answer.statusCode);
    // That would be a refusal of the request's shape, before any id is looked at.
    expect(answer.json().error.message, answer.body).not.toBe('Check the marked fields.');
  });
});
