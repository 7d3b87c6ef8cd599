import * as z from 'zod';
import { GatewayFailure, type CardGateway, type CardPayment } from '../../services/cardGateway';

/** Well within the time that the app waits for the server. */
const TIMEOUT_MS = 10_000;

const UNUSED_REFERENCE = 'pay_'.padEnd(30, '0');

/** Any other status is neither an end nor open to cancelling. */
const STATUSES: Record<string, CardPayment['status']> = {
  requires_payment_method: 'waiting',
  requires_confirmation: 'waiting',
  requires_customer_action: 'waiting',
  requires_capture: 'waiting',
  succeeded: 'paid',
  failed: 'declined',
  expired: 'expired',
  cancelled: 'cancelled',
  cancelled_post_capture: 'cancelled',
};

const FAILURES: Record<number, GatewayFailure['reason']> = {
  400: 'refused',
  401: 'wrongKey',
  403: 'wrongKey',
  404: 'unknownPayment',
  422: 'refused',
};

const linkSchema = z
  .object({ payment_link: z.object({ link: z.url({ protocol: /^https?$/ }) }) })
  .transform(answer => answer.payment_link.link);

const paymentSchema = z
  .object({
    status: z.string(),
    amount: z.int(),
    amount_received: z.int().nullish(),
    manual_retry_allowed: z.boolean().nullish(),
  })
  .transform((answer): CardPayment => ({
    status: STATUSES[answer.status] ?? 'processing',
    amountMinor: answer.amount_received || answer.amount,
    allowsRetry: answer.manual_retry_allowed ?? false,
  }));

interface Call {
  path: string;
  body?: object;
  headers?: Record<string, string>;
}

/** Speaks version 1 of Hyperswitch's HTTP API. */
export function createHyperswitch(baseUrl: string, timeoutMs = TIMEOUT_MS): CardGateway {
  async function call<Answer>(
    key: string,
    { path, body, headers }: Call,
    schema: z.ZodType<Answer>,
  ) {
    try {
      const response = await fetch(baseUrl + path, {
        method: body ? 'POST' : 'GET',
        headers: { ...headers, 'api-key': key, 'content-type': 'application/json' },
        body: body && JSON.stringify(body),
        // A redirect would take the key along to wherever it leads.
        redirect: 'error',
        signal: AbortSignal.timeout(timeoutMs),
      });
      if (!response.ok) {
        await response.body?.cancel();
        throw new GatewayFailure(
          FAILURES[response.status] ?? 'unreachable',
          `HTTP ${response.status}`,
        );
      }
      return schema.parse(await response.json());
    } catch (error) {
      throw error instanceof GatewayFailure
        ? error
        : new GatewayFailure('unreachable', String(error));
    }
  }

  const findPayment: CardGateway['findPayment'] = (key, reference) =>
    call(key, { path: `/payments/${reference}?force_sync=true` }, paymentSchema);

  return {
    findPayment,

    async checkKey(key) {
      // Only a key that the gateway accepts gets as far as "no such payment".
      await findPayment(key, UNUSED_REFERENCE).catch((failure: GatewayFailure) => {
        if (failure.reason !== 'unknownPayment') {
          throw failure;
        }
      });
    },

    openCheckout(key, order) {
      const body = {
        payment_id: order.reference,
        amount: order.amountMinor,
        currency: order.currency,
        description: order.description,
        capture_method: 'automatic',
        payment_link: true,
        payment_link_config: { seller_name: order.seller },
        session_expiry: order.minutesOpen * 60,
        return_url: order.returnUrl,
      };
      const headers = { 'accept-language': order.language };
      return call(key, { path: '/payments', body, headers }, linkSchema);
    },

    cancelPayment(key, reference) {
      const body = { cancellation_reason: 'abandoned' };
      return call(key, { path: `/payments/${reference}/cancel`, body }, paymentSchema);
    },
  };
}
