import { shift, type Checkout, type Instant } from '@vanclerk/core';
import { Op } from 'sequelize';
import type { Store } from '../../database/store';
import type { Identified } from '../../database/table';
import { openBusiness, type BusinessContext } from '../../records/context';
import { writeAsServer } from '../../records/write';
import { GatewayFailure, type CardPayment } from '../../services/cardGateway';
import { enqueue, type Task } from '../../services/tasks';
import { invoices } from '../invoices/model';
import { recordCardCharge } from '../payments/actions';
import { cardKeys, checkouts, type CheckoutRow } from './model';
import { unsealKey } from './sealing';

const PAUSE_MS = 3000;
const PAUSE_AFTER_FAILURE_MS = 30_000;
const DAYS_WITHOUT_ANSWER = 30;

interface Outcome {
  state: Checkout['state'];
  isFinal: boolean;
}

/** Asks about the payment, and cancels it if it is no longer wanted. Null is no answer. */
async function enquire(
  context: BusinessContext,
  checkout: CheckoutRow,
): Promise<CardPayment | null> {
  const { store, now } = context;
  const { cardGateway, log } = context.services;
  const invoice = await store.get(invoices, checkout.invoiceId);
  const isWanted = invoice.checkout?.id === checkout.id && now < checkout.expiresAt;
  // The key that opened it may have been revoked, in favour of the business's present one.
  const present = await store.findOne(cardKeys, {});
  for (const sealedKey of new Set([checkout.sealedKey, present?.sealedKey])) {
    try {
      if (cardGateway && sealedKey) {
        const key = unsealKey(context, sealedKey);
        const payment = await cardGateway.findPayment(key, checkout.reference);
        return payment.status === 'waiting' && !isWanted
          ? await cardGateway.cancelPayment(key, checkout.reference)
          : payment;
      }
    } catch (error) {
      if (!(error instanceof GatewayFailure)) {
        throw error;
      }
      log.warn({ reference: checkout.reference }, error.message);
    }
  }
  return null;
}

function outcomeOf(
  { expiresAt, state }: CheckoutRow,
  payment: CardPayment | null,
  now: Instant,
): Outcome {
  const isOver = now >= expiresAt;
  switch (payment?.status) {
    case 'paid':
    case 'expired':
      return { state: payment.status, isFinal: true };
    case 'cancelled':
      return { state: isOver ? 'expired' : 'cancelled', isFinal: true };
    case 'declined':
      // The gateway's clock decides how long another card may be tried, so ours leaves it a margin.
      return {
        state: 'declined',
        isFinal: !payment.allowsRetry || now > shift(expiresAt, 1, 'hour'),
      };
    case 'waiting':
    case 'processing':
      return { state: isOver ? 'unconfirmed' : 'open', isFinal: false };
    case undefined:
      return {
        state: isOver ? 'unconfirmed' : state,
        isFinal: now > shift(expiresAt, DAYS_WITHOUT_ANSWER, 'day'),
      };
  }
}

async function noteOutcome({ store }: BusinessContext, id: string, { state, isFinal }: Outcome) {
  // Two checks may overlap, and the slower one's news is older.
  const [checkout] = await store.updateWhere(
    checkouts,
    { id, sealedKey: { [Op.ne]: null } },
    isFinal ? { state, sealedKey: null } : { state },
  );
  const invoice = checkout && (await store.get(invoices, checkout.invoiceId));
  if (invoice?.checkout?.id === id) {
    await store.update(invoices, invoice.id, { checkout: { ...invoice.checkout, state } });
  }
}

/** The only way in which a card payment is recorded. */
export const checkCheckout: Task<Identified> = {
  name: 'check_checkout',
  async run(services, { id }) {
    const checkout = await services.database.findOne(checkouts, { id });
    if (!checkout?.sealedKey) {
      return;
    }
    const { businessId, invoiceId, createdBy, reference: externalRef } = checkout;
    const reading = await openBusiness(services, businessId);
    const payment = await enquire(reading, checkout);
    const outcome = outcomeOf(checkout, payment, reading.now);

    if (outcome.isFinal || outcome.state !== checkout.state) {
      await writeAsServer(services, businessId, async context => {
        await noteOutcome(context, id, outcome);
        if (payment?.status === 'paid') {
          const { amountMinor } = payment;
          await recordCardCharge(context, { invoiceId, amountMinor, externalRef, createdBy });
        }
      });
    }
    if (!outcome.isFinal && reading.now < checkout.expiresAt) {
      await queueCheck(services.database, checkout, payment ? PAUSE_MS : PAUSE_AFTER_FAILURE_MS);
    }
  },
};

export function queueCheck(
  store: Pick<Store, 'query'>,
  { id }: Identified,
  inMs = 0,
): Promise<void> {
  const runAt = inMs ? new Date(Date.now() + inMs).toISOString() : undefined;
  return enqueue(store, checkCheckout, { id }, { runAt, key: `checkout:${id}` });
}

/** Goes on asking about checkouts whose time is up, and about those that a killed worker dropped. */
export const checkUnfinishedCheckouts: Task<unknown> = {
  name: 'check_unfinished_checkouts',
  schedule: '*/5 * * * *',
  async run({ database }) {
    const where = { sealedKey: { [Op.ne]: null } };
    for (const checkout of await database.findAll(checkouts, { where })) {
      await queueCheck(database, checkout);
    }
  },
};
