import { createFormat } from '@vanclerk/core';
import escape from 'escape-html';
import type { FastifyPluginAsync } from 'fastify';
import type { Ledger, LocalPayment } from './ledger';

const STYLE = `
  body { margin: 0; min-height: 100vh; display: grid; place-items: center; background: #eef2f7;
         font: 15px/1.5 system-ui, sans-serif; color: #1f2937 }
  main { box-sizing: border-box; width: min(400px, 100vw - 32px); padding: 24px; background: #fff;
         border-radius: 16px; box-shadow: 0 4px 16px #0002; overflow-wrap: anywhere }
  h1 { margin: 0; font-size: 17px }
  p { margin: 0; color: #4b5563 }
  strong { display: block; margin: 12px 0 16px; font-size: 32px }
  figure { margin: 0 0 20px; padding: 20px; border-radius: 12px; color: #fff;
           background: linear-gradient(135deg, #1e3a8a, #2563eb) }
  code { display: block; margin: 36px 0 8px; font-size: 20px }
  button { width: 100%; height: 48px; margin-bottom: 8px; border: 1px solid #878e9a; border-radius: 10px;
           background: #fff; color: inherit; font: inherit; font-weight: 600; cursor: pointer }
  button:first-child { border: 0; background: #1d4ed8; color: #fff }
  small { display: block; margin-top: 8px; color: #646b78; text-align: center }`;

const CHOICES = { pay: 'succeeded', decline: 'failed' } as const;

type ById = { Params: { id: string } };

const isPayable = ({ status, expiresAt }: LocalPayment) =>
  status === 'requires_payment_method' && Date.now() < expiresAt;

function form({ payment_id: id, amount, currency, ...payment }: LocalPayment) {
  const { money } = createFormat({ language: 'en', country: 'US', timeZone: 'UTC', currency });
  return `<h1>${escape(payment.payment_link_config?.seller_name)}</h1>
    <p>${escape(payment.description)}</p>
    <strong>${money(amount)}</strong>
    <figure>Test card<code>4242 4242 4242 4242</code>12/34</figure>
    <form method="post" enctype="text/plain">
      <button formaction="${escape(id)}/pay">Pay ${money(amount)}</button>
      <button formaction="${escape(id)}/decline">Decline the card</button>
    </form>`;
}

const page = (payment: LocalPayment | undefined) => `<!doctype html><html lang="en">
  <meta name="viewport" content="width=device-width"><title>Checkout</title>
  <style>${STYLE}</style>
  <main>${payment && isPayable(payment) ? form(payment) : '<h1>This checkout is closed</h1>'}
  <small>Local card gateway. No money moves.</small></main>`;

/** The page on which a client would type their card. Here a button decides how it goes. */
export const checkoutPage: FastifyPluginAsync<{ ledger: Ledger }> = async (app, { ledger }) => {
  app.get<ById>('/checkout/:id', ({ params }, reply) =>
    reply.type('text/html; charset=utf-8').send(page(ledger.payments.get(params.id))),
  );

  for (const [choice, status] of Object.entries(CHOICES)) {
    app.post<ById>(`/checkout/:id/${choice}`, ({ params }, reply) => {
      const payment = ledger.payments.get(params.id);
      if (!payment) {
        return reply.callNotFound();
      }
      if (isPayable(payment)) {
        payment.status = status;
      }
      return reply.redirect(`${payment.return_url}?status=${payment.status}`, 303);
    });
  }
};
