import { DEMO_KEY } from '@vanclerk/dev/gateway/ledger';
import { createHyperswitch } from '@vanclerk/server/features/cards/hyperswitch';
import { checkCheckout, checkUnfinishedCheckouts } from '@vanclerk/server/features/cards/watch';
import { afterAll, afterEach, expect, test, vi } from 'vitest';
import { cash, correctionOf, QUOTED, sentInvoice } from '../support/billing';
import { startGateway } from '../support/gateway';
import { refusal, serverForFile } from '../support/serverForFile';
import { eventually } from '../support/testServer';

const gateway = await startGateway();
const { ledger } = gateway;
const server = await serverForFile({ environment: { CARD_GATEWAY_URL: gateway.url } });
const { services } = server;
afterAll(gateway.stop);
afterEach(() => {
  ledger.fault = null;
  vi.restoreAllMocks();
});

async function takingCards(details = {}, key = DEMO_KEY) {
  const admin = await server.business(details);
  await admin.put('/card-setup', { key });
  return admin;
}

const askForSession = (caller, { id }) => caller.request('POST', `/invoices/${id}/card-session`);
const paymentsOf = async admin => (await admin.get('/payments')).items;

/** An invoice over 110.00 with a checkout. `check` asks the gateway now, and gives the invoice. */
async function openCheckout(admin, invoice = undefined) {
  invoice ??= await sentInvoice(admin);
  const { url } = (await askForSession(admin, invoice)).json();
  const read = () => admin.get(`/invoices/${invoice.id}`);
  const { id } = (await read()).checkout;
  return {
    invoice,
    url,
    read,
    payment: gateway.paymentAt(url),
    check: () => checkCheckout.run(services, { id }, { isLast: false }).then(read),
    runOut: () =>
      services.database.query(
        "UPDATE checkouts SET expires_at = now() - interval '1 minute' WHERE id = $id",
        { id },
      ),
  };
}

test('a key is checked, stored encrypted, never sent back, and only an admin’s to set', async () => {
  const { admin, dispatcher } = await server.team();
  const put = (key, caller = admin) => caller.request('PUT', '/card-setup', { key });
  expect((await refusal(422, put('mistyped'))).fields.key).toMatch(/doesn’t accept/);
  expect((await refusal(422, put('dev_a\nb'))).fields.key).toMatch(/without spaces/);
  await refusal(403, put(DEMO_KEY, dispatcher));
  await refusal(403, dispatcher.request('DELETE', '/card-setup'));

  await put(` ${DEMO_KEY}\n`);

  expect(await admin.get('/card-setup')).toEqual({ hasGateway: true, hasKey: true });
  const stored = await services.database.query<any>('SELECT sealed_key FROM card_keys');
  const sent = JSON.stringify([await admin.get('/businesses'), await admin.get('/sync')]);
  expect(Buffer.from(stored[0].sealed_key, 'base64').includes(DEMO_KEY)).toBe(false);
  expect(sent + stored[0].sealed_key).not.toContain(DEMO_KEY);
  expect(sent).not.toContain(stored[0].sealed_key);

  await admin.delete('/card-setup');
  const { message } = await refusal(422, askForSession(admin, await sentInvoice(admin)));
  expect(message).toMatch(/aren’t set up/);
});

test('a server without a gateway, or with a new secret, says what to do', async () => {
  const admin = await takingCards();
  const invoice = await sentInvoice(admin);
  vi.spyOn(services.settings, 'appSecret', 'get').mockReturnValue('another secret');
  expect((await refusal(422, askForSession(admin, invoice))).message).toMatch(
    /Enter a current one/,
  );
  vi.spyOn(services, 'cardGateway', 'get').mockReturnValue(null);
  expect((await refusal(422, askForSession(admin, invoice))).message).toMatch(/no card gateway/);
});

test('a checkout is for the balance, and paying it ends on a page that thanks the client', async () => {
  const admin = await takingCards({ name: '<b>Dupont</b>', locale: 'fr' });
  const invoice = await sentInvoice(admin);
  await admin.post('/payments', cash(invoice, 6000));
  const { url, payment, read } = await openCheckout(admin, invoice);

  await fetch(`${url}/pay`, { method: 'POST' });

  await eventually(async () => (await read()).status === 'paid');
  expect(await paymentsOf(admin)).toMatchObject([
    { method: 'card', amountMinor: 5000, externalRef: payment.payment_id },
    { method: 'cash' },
  ]);
  const page = await (await fetch(payment.return_url)).text();
  expect(page).toMatch(/Paiement reçu.*&lt;b&gt;Dupont/s);
  await refusal(422, askForSession(admin, invoice));
});

test('only an admin of its business can charge an invoice, and only one that can be paid', async () => {
  const admin = await takingCards();
  const unpriced = await sentInvoice(admin, {
    status: 'draft',
    lines: [QUOTED, { ...QUOTED, description: 'Valve', unitPriceMinor: null }],
  });
  await refusal(403, askForSession(await server.join(admin, 'dispatcher'), unpriced));
  await refusal(404, askForSession(await takingCards(), unpriced));
  expect((await refusal(422, askForSession(admin, unpriced))).message).toMatch(/a price/);
});

test('many taps share one checkout, and one success reported many times is one payment', async () => {
  const admin = await takingCards();
  const invoice = await sentInvoice(admin, { status: 'draft' });
  const answers = await Promise.all([1, 2, 3].map(() => askForSession(admin, invoice)));
  const { url, payment, check } = await openCheckout(admin, invoice);
  expect(answers.map(answer => answer.json())).toEqual([{ url }, { url }, { url }]);

  payment.status = 'succeeded';
  await Promise.all([check(), check(), check(), fetch(payment.return_url)]);

  expect(await check()).toMatchObject({ status: 'paid', refundDueMinor: 0, checkout: null });
  expect(await paymentsOf(admin)).toHaveLength(1);
});

test.each([
  ['hangs', 503],
  ['breaks', 503],
  ['refuses', 422],
] as const)(
  'a gateway that %s gives an error, and a draft stays a draft',
  async (fault, status) => {
    const admin = await takingCards();
    const invoice = await sentInvoice(admin, { status: 'draft' });
    const impatient = createHyperswitch(gateway.url, fault === 'hangs' ? 200 : undefined);
    vi.spyOn(services, 'cardGateway', 'get').mockReturnValue(impatient);
    ledger.fault = fault;

    expect((await refusal(status, askForSession(admin, invoice))).message).toMatch(/card gateway/);
    expect(await admin.get(`/invoices/${invoice.id}`)).toEqual(invoice);
  },
);

test('the business isn’t locked while the gateway thinks, and a balance that moved meanwhile isn’t charged', async () => {
  const admin = await takingCards();
  const invoice = await sentInvoice(admin);
  const { openCheckout: open } = services.cardGateway;
  vi.spyOn(services.cardGateway, 'openCheckout').mockImplementation(async (...given) => {
    await admin.post('/payments', cash(invoice, 6000));
    return open(...given);
  });
  await refusal(409, askForSession(admin, invoice));
});

test('neither a decline nor what the return address claims records anything', async () => {
  const admin = await takingCards();
  const { invoice, url, payment, check } = await openCheckout(admin);
  const page = await fetch(`${payment.return_url}?status=succeeded`);
  expect(await page.text()).toContain('Checking your payment');
  expect((await check()).checkout.state).toBe('open');

  await fetch(`${url}/decline`, { method: 'POST' });

  expect(await check()).toMatchObject({ paidMinor: 0, checkout: { state: 'declined' } });
  expect((await openCheckout(admin, invoice)).url).not.toBe(url);
});

test('where the gateway lets the client try another card, that card’s charge is found', async () => {
  const { payment, check } = await openCheckout(await takingCards());
  Object.assign(payment, { status: 'failed', manual_retry_allowed: true });
  expect((await check()).checkout.state).toBe('declined');
  payment.status = 'succeeded';
  expect((await check()).status).toBe('paid');
});

test('a checkout that runs out is cancelled and shows as expired', async () => {
  const { payment, check, runOut } = await openCheckout(await takingCards());
  await runOut();
  await check();
  expect(await check()).toMatchObject({ paidMinor: 0, checkout: { state: 'expired' } });
  expect(payment.status).toBe('cancelled');
});

test('a charge is found long after, when the gateway is back', async () => {
  const { payment, check, runOut, read } = await openCheckout(await takingCards());
  ledger.fault = 'breaks';
  await runOut();
  expect((await check()).checkout.state).toBe('unconfirmed');

  payment.status = 'succeeded';
  ledger.fault = null;
  await checkUnfinishedCheckouts.run(services, null, { isLast: false });

  await expect.poll(read, { timeout: 20_000 }).toMatchObject({ status: 'paid' });
});

test('a charge is found after its key was removed, or revoked for a new one', async () => {
  const admin = await takingCards({}, 'dev_old');
  const [first, second] = [await openCheckout(admin), await openCheckout(admin)];

  await admin.delete('/card-setup');
  first.payment.status = 'succeeded';
  expect((await first.check()).status).toBe('paid');

  ledger.revokedKeys.add('dev_old');
  await admin.put('/card-setup', { key: 'dev_new' });
  second.payment.status = 'succeeded';
  expect((await second.check()).status).toBe('paid');
});

test('after a new key is entered, no one is sent to the checkout of the old one’s account', async () => {
  const admin = await takingCards({}, 'dev_sandbox');
  const old = await openCheckout(admin);

  await admin.put('/card-setup', { key: 'dev_live' });

  expect((await openCheckout(admin, old.invoice)).url).not.toBe(old.url);
  await old.check();
  expect(old.payment.status).toBe('cancelled');
});

test('a currency whose decimals the gateway counts differently isn’t charged', async () => {
  const admin = await takingCards({ currency: 'MGA' });
  const { message } = await refusal(422, askForSession(admin, await sentInvoice(admin)));
  expect(message).toMatch(/can’t charge amounts in MGA/);
});

test.each([
  ['another payment', (admin, invoice) => admin.post('/payments', cash(invoice, 1000))],
  ['a void', (admin, { id }) => admin.patch(`/invoices/${id}`, { status: 'void' })],
  ['a correction', (admin, invoice) => admin.post('/invoices', correctionOf(invoice))],
])('%s cancels an open checkout', async (_name, change) => {
  const admin = await takingCards();
  const { invoice, payment, check } = await openCheckout(admin);
  await change(admin, invoice);
  expect((await check()).checkout).toBeNull();
  expect(payment.status).toBe('cancelled');
});

test('a card that is charged although cash was recorded pays the rest, and the excess is a refund due', async () => {
  const admin = await takingCards();
  const { invoice, payment, check } = await openCheckout(admin);
  payment.status = 'processing';
  await admin.post('/payments', cash(invoice, 6000));
  expect((await check()).status).toBe('partly_paid');

  payment.status = 'succeeded';

  expect(await check()).toMatchObject({ status: 'paid', paidMinor: 11_000, refundDueMinor: 6000 });
});
