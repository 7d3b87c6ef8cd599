import { once } from 'node:events';
import type { FastifyPluginAsync, FastifyReply } from 'fastify';
import { KEY_PREFIX, type Ledger, type LocalPayment, type PaymentOrder } from './ledger';

const MERCHANT = 'merchant_local';

type ById = { Params: { id: string } };

const refuse = (reply: FastifyReply, status: number, code: string, message: string) =>
  reply.code(status).send({ error_type: 'invalid_request', code, message });

const noSuchPayment = (reply: FastifyReply) => refuse(reply, 404, 'HE_02', 'No such payment');

const answerOf = (payment: LocalPayment) => ({
  payment_id: payment.payment_id,
  merchant_id: MERCHANT,
  processor_merchant_id: MERCHANT,
  status: payment.status,
  amount: payment.amount,
  net_amount: payment.amount,
  amount_capturable: payment.amount,
  amount_received: payment.status === 'succeeded' ? payment.amount : null,
  currency: payment.currency,
  payment_method: 'card',
  attempt_count: 1,
  manual_retry_allowed: payment.manual_retry_allowed ?? null,
});

/** The three calls of Hyperswitch's API that Vanclerk makes. */
export const gatewayApi: FastifyPluginAsync<{ ledger: Ledger }> = async (app, { ledger }) => {
  const { payments } = ledger;

  app.addHook('preHandler', async (request, reply) => {
    const { fault } = ledger;
    const key = String(request.headers['api-key']);
    if (fault === 'hangs') {
      await once(reply.raw, 'close');
    }
    if (fault) {
      return refuse(reply, fault === 'refuses' ? 400 : 500, 'HE_00', `The gateway ${fault}`);
    }
    if (!key.startsWith(KEY_PREFIX) || ledger.revokedKeys.has(key)) {
      return refuse(reply, 401, 'IR_01', 'Unknown API key');
    }
  });

  app.post<{ Body: PaymentOrder }>('/payments', async ({ body, protocol, host }, reply) => {
    const id = body.payment_id;
    if (payments.has(id)) {
      return refuse(reply, 400, 'HE_01', 'This payment_id is taken');
    }
    const expiresAt = Date.now() + body.session_expiry * 1000;
    const payment: LocalPayment = { ...body, status: 'requires_payment_method', expiresAt };
    payments.set(id, payment);
    const link = `${protocol}://${host}${app.prefix}/checkout/${id}`;
    return { ...answerOf(payment), payment_link: { link, payment_link_id: `plink_${id}` } };
  });

  app.get<ById>('/payments/:id', async ({ params }, reply) => {
    const payment = payments.get(params.id);
    return payment ? answerOf(payment) : noSuchPayment(reply);
  });

  app.post<ById>('/payments/:id/cancel', async ({ params }, reply) => {
    const payment = payments.get(params.id);
    if (!payment) {
      return noSuchPayment(reply);
    }
    if (payment.status !== 'requires_payment_method') {
      return refuse(reply, 400, 'IR_16', `Too late to cancel: ${payment.status}`);
    }
    payment.status = 'cancelled';
    return answerOf(payment);
  });
};
