import { localGateway } from '@vanclerk/dev/gateway/index';
import { createLedger } from '@vanclerk/dev/gateway/ledger';
import fastify from 'fastify';

/** The local card gateway on a free port. */
export async function startGateway() {
  const ledger = createLedger();
  const app = fastify({ forceCloseConnections: true }).register(localGateway, { ledger });
  return {
    ledger,
    url: await app.listen({ host: '127.0.0.1', port: 0 }),
    /** The gateway's own record of the checkout at that address. */
    paymentAt: (url: string) => ledger.payments.get(url.split('/').at(-1)),
    stop: () => app.close(),
  };
}
