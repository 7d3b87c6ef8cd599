import {
  COLLECTION_NAMES,
  DRAFT_DEFAULTS,
  EMPTY_DRAFT_FIELDS,
  EXPENSE_DEFAULTS,
  pathOf,
} from '@vanclerk/core';
import { v4 as newId } from 'uuid';

export const FAKE_CODE = '482913';

const DEFAULTS = {
  expenses: EXPENSE_DEFAULTS,
  drafts: DRAFT_DEFAULTS,
  attachments: {
    jobId: null,
    expenseId: null,
    uploadState: 'uploaded',
    pages: [{ width: 600, height: 800 }],
    url: 'http://fake.test/files/original',
    thumbnailUrl: 'http://fake.test/files/thumbnail',
    pageUrls: ['http://fake.test/files/page'],
  },
};

const answer = (status, body = undefined) => ({
  status,
  ok: status < 400,
  json: async () => JSON.parse(JSON.stringify(body)),
});
const failure = (status, message, fields = undefined) =>
  answer(status, { error: { code: 'fake', message, fields } });

/** The API's routes over one generic record store. It has no rules: a test scripts what goes wrong. */
export function createFakeApi({ role = 'admin' } = {}) {
  const changes = new Map<string, any>();
  const scripts = [];
  let sequence = 0;
  let reading: object = { status: 'ready', fields: EMPTY_DRAFT_FIELDS };

  const find = id => changes.get(id)?.record;
  function put(collection, { id = newId(), ...values }: any) {
    const record = {
      ...(find(id) ?? {
        createdAt: new Date().toISOString(),
        createdBy: memberId,
        ...DEFAULTS[collection],
      }),
      ...values,
      id,
    };
    changes.set(id, { collection, id, record, sequence: ++sequence });
    return record;
  }

  const memberId = newId();
  const business = put('businesses', {
    name: 'Brightwell Home Services',
    currency: 'USD',
    locale: 'en',
    country: 'US',
    timeZone: 'America/New_York',
    reclaimsTax: false,
    expenseCategories: [],
    taxRates: [],
  });
  const member = put('members', {
    id: memberId,
    name: 'Dana Whitfield',
    role,
    language: 'en',
    active: true,
  });
  const identity = {
    token: 'token',
    refreshToken: 'refresh',
    email: 'dana@example.com',
    memberships: [{ id: memberId, businessId: business.id, businessName: business.name, role }],
    invites: [],
  };

  function feed(cursor) {
    const page = { changes: {}, cursor: String(sequence), hasMore: false, reset: !cursor };
    for (const { collection, id, record } of [...changes.values()].filter(
      change => change.sequence > Number(cursor),
    )) {
      const changed = (page.changes[collection] ??= { records: [], dropped: [] });
      const isKept =
        record && !(collection === 'drafts' && ['confirmed', 'discarded'].includes(record.status));
      changed[isKept ? 'records' : 'dropped'].push(isKept ? record : id);
    }
    return page;
  }

  function create(collection, { draftId, ...values }) {
    const attachmentId = find(draftId)?.sourceAttachmentId;
    const record = put(collection, draftId ? { ...values, draftId, attachmentId } : values);
    if (draftId) {
      put('drafts', { id: draftId, status: 'confirmed', targetRecordId: record.id });
    }
    if (collection === 'drafts') {
      put('drafts', { id: record.id, evidence: {}, ...reading });
    }
    return record;
  }

  function route(method, path, cursor, body) {
    const fixed = {
      '/sync': () => answer(200, feed(cursor)),
      '/account': () => answer(200, identity),
      '/auth/refresh': () => answer(200, { token: newId(), refreshToken: newId() }),
      '/auth/verify': () =>
        body.code === FAKE_CODE ? answer(200, identity) : failure(401, 'Wrong code.'),
    };
    const [, name, id] = path.split('/');
    const collection = COLLECTION_NAMES.find(each => pathOf(each) === `/${name}`);
    if (!collection) {
      return fixed[path]?.() ?? answer(204);
    }
    if (!id) {
      return method === 'GET'
        ? answer(200, { items: api.all(collection), nextCursor: null })
        : answer(201, create(collection, body));
    }
    if (!find(id)) {
      return failure(404, 'Not found.');
    }
    if (method === 'DELETE') {
      changes.set(id, { collection, id, sequence: ++sequence });
      return answer(204);
    }
    return answer(200, method === 'PATCH' ? put(collection, { ...body, id }) : find(id));
  }

  const api = {
    identity,
    business,
    member,
    put,
    all: collection =>
      [...changes.values()].flatMap(
        change => (change.collection === collection && change.record) || [],
      ),
    /** What the next drafts become, such as `{ status: 'failed', failure: 'too_dark' }`. */
    readsAs(outcome: object) {
      reading = outcome;
    },
    /** The next requests that start like "POST /expenses" wait for `until`, and then give `status` or `body`. */
    script(request: string, { times = 1, ...outcome }: any) {
      scripts.push({ request, times, ...outcome });
    },
    async fetch(url, { method, body }) {
      const [, path, cursor = ''] = /^http:\/\/[^/]+([^?]*)(?:\?cursor=(.*))?/.exec(url);
      const script =
        scripts.find(
          ({ request, times }) => times > 0 && `${method} ${path}`.startsWith(request),
        ) ?? {};
      script.times--;
      await script.until;
      if (script.status || script.body) {
        return script.body
          ? answer(200, script.body)
          : failure(script.status, script.message ?? 'Refused.', script.fields);
      }
      const { file: _file, ...values } =
        body instanceof FormData ? Object.fromEntries(body) : JSON.parse(body ?? '{}');
      return route(method, path, cursor, values);
    },
  };
  return api;
}
