import { signInDirectly } from '@vanclerk/dev/caller';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { startGateway } from '../../support/gateway';
import { operationsOf, placesIn, withValueAt } from '../../support/openApi';
import { recordsOf } from '../../support/records';
import { serverForFile } from '../../support/serverForFile';
import { newEmail } from '../../support/testServer';
import { oddValueFor } from './oddValues';
import { sampleOf, send, SURROUNDINGS } from './requests';
import { LINK, ROUTES, SIGNED_IN } from './table';

const TRIES_PER_FIELD = Number(process.env.TRIES_PER_FIELD ?? 2);
/** Records are used again, so that one odd value meets what the last few left behind. */
const TRIES_PER_RECORD = 12;
const UPLOAD_FIELDS = { kind: {}, mime: {}, name: {}, jobId: { format: 'uuid' } };

const gateway = await startGateway();
const server = await serverForFile({ environment: { CARD_GATEWAY_URL: gateway.url } });
afterAll(gateway.stop);

function oddChangesFor(route, { params, query, body = { properties: {} } }) {
  for (const [name, schema] of Object.entries(sampleOf(route).file ? UPLOAD_FIELDS : {})) {
    body.properties[name] = { type: 'string', ...schema };
  }
  const places = placesIn({ properties: { params, query, body } }).filter(
    ({ at }) => at.length > 1,
  );
  return places.map(({ at, schema }) =>
    fc.record({ at: fc.constant(at), value: oddValueFor(schema, at.findLast(Boolean)) }),
  );
}

const cases = Object.entries(await operationsOf(server))
  .filter(([route]) => ROUTES[route][0] !== LINK)
  .map(([route, operation]) => [route, oddChangesFor(route, operation)] as const)
  .filter(([_route, changes]) => changes.length > 0);

test.each(cases)(
  'no odd request to %s is a server error',
  async (route, changes) => {
    const admin = await server.business();
    const sender =
      ROUTES[route][0] === SIGNED_IN ? await signInDirectly(server.app, newEmail()) : admin;
    let records;
    let tries = 0;

    await fc.assert(
      fc.asyncProperty(
        fc.array(fc.oneof(...changes), { minLength: 1, maxLength: 4 }),
        async odd => {
          records = tries++ % TRIES_PER_RECORD ? records : recordsOf(server, admin);
          const request = odd.reduce(
            (sample, { at, value }: any) => withValueAt(sample, at, value, SURROUNDINGS),
            sampleOf(route),
          );
          // An earlier request may have deleted or changed what a new record is made from.
          const resolved = await records
            .resolve(request)
            .catch(() => (records = recordsOf(server, admin)).resolve(request));

          expect((await send(sender, route, resolved)).statusCode).toBeLessThan(500);
        },
      ),
      { numRuns: changes.length * TRIES_PER_FIELD, endOnFailure: true },
    );

    // What was let in has to come out again, too.
    const everything = await admin.get<any>('/exports/accountant?from=1900-01-01&to=2999-12-31');
    for (const url of ['/sync', everything.url]) {
      expect((await admin.request('GET', url)).statusCode).toBe(200);
    }
  },
  TRIES_PER_FIELD * 30_000,
);
