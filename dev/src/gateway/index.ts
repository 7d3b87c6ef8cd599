import type { FastifyPluginAsync } from 'fastify';
import { gatewayApi } from './api';
import { checkoutPage } from './checkoutPage';
import { createLedger, type Ledger } from './ledger';

/** A stand-in for Hyperswitch. */
export const localGateway: FastifyPluginAsync<{ ledger?: Ledger }> = async (
  app,
  { ledger = createLedger() },
) => {
  await app.register(gatewayApi, { ledger }).register(checkoutPage, { ledger });
};
