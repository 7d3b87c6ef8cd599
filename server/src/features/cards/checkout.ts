import { randomBytes, randomUUID } from 'node:crypto';
import { amountToCharge, assertCan, Refusal, shift, translator } from '@vanclerk/core';
import type { FastifyRequest } from 'fastify';
import { Op } from 'sequelize';
import { contextOf, type BusinessContext, type MemberContext } from '../../records/context';
import { getVisible } from '../../records/visibility';
import { writeAsMember } from '../../records/write';
import { detailsOnIssue, issueInvoice } from '../invoices/issue';
import { invoices, type InvoiceRow } from '../invoices/model';
import { cardKeys, checkouts, type CheckoutRow } from './model';
import { unsealKey } from './sealing';
import { askGateway } from './setup';
import { queueCheck } from './watch';

const MINUTES_OPEN = 30;
/** Time enough to find a card and type it in. */
const MINUTES_TO_PAY = 5;

/** Hyperswitch gives these other decimals than ISO 4217, so a charge would be off a hundredfold. */
const MISCOUNTED_CURRENCIES = ['IRR', 'ISK', 'MGA'];

async function keyToChargeWith({ store, business: { currency } }: BusinessContext) {
  const key = await store.findOne(cardKeys, {});
  if (!key) {
    throw new Refusal('invalid', 'cards.rules.notSetUp');
  }
  if (MISCOUNTED_CURRENCIES.includes(currency)) {
    throw new Refusal('invalid', { key: 'cards.rules.currency', values: { currency } });
  }
  return key.sealedKey;
}

/** One that an earlier key opened may pay into another account, such as a test account. */
const usableCheckout = async (
  { store, now }: BusinessContext,
  { checkout }: InvoiceRow,
  sealedKey: string,
) =>
  checkout &&
  store.findOne(checkouts, {
    id: checkout.id,
    state: 'open',
    sealedKey,
    expiresAt: { [Op.gt]: shift(now, MINUTES_TO_PAY, 'minute') },
  });

async function openAtGateway(context: MemberContext, invoice: InvoiceRow, sealedKey: string) {
  const { services, business, member, now } = context;
  const amountMinor = amountToCharge(invoice);
  const { language } = invoice.particulars ?? (await detailsOnIssue(context, invoice)).particulars;
  const id = randomUUID();
  const reference = `pay_${randomBytes(13).toString('hex')}`;
  const url = await askGateway(services, gateway =>
    gateway.openCheckout(unsealKey(context, sealedKey), {
      reference,
      amountMinor,
      currency: business.currency,
      seller: business.name,
      description: translator(language)('invoices.numbered', { number: invoice.number ?? '' }),
      language,
      minutesOpen: MINUTES_OPEN,
      returnUrl: `${services.settings.publicUrl}/checkouts/${id}`,
    }),
  );
  return {
    id,
    invoiceId: invoice.id,
    amountMinor,
    state: 'open',
    reference,
    url,
    sealedKey,
    expiresAt: shift(now, MINUTES_OPEN, 'minute'),
    createdBy: member.id,
  } as const;
}

/**
 * The invoice's open checkout, or a new one. The gateway is called before the business is locked.
 * If the write then fails, nobody has learnt the checkout's address, so it lapses unpaid.
 */
export async function startCheckout(
  request: FastifyRequest,
  invoiceId: string,
): Promise<CheckoutRow> {
  assertCan(request.member.role, 'invoices.manage');
  const reading = contextOf(request);
  const before = await getVisible(reading, invoices, invoiceId);
  const sealedKey = await keyToChargeWith(reading);
  const usable = await usableCheckout(reading, before, sealedKey);
  if (usable) {
    return usable;
  }
  const opened = await openAtGateway(reading, before, sealedKey);

  const checkoutId = await writeAsMember(request, 'invoices.manage', async context => {
    const { store } = context;
    const invoice = await store.get(invoices, invoiceId);
    if (amountToCharge(invoice) !== opened.amountMinor) {
      throw new Refusal('conflict', 'errors.changedMeanwhile');
    }
    const quicker = await usableCheckout(context, invoice, sealedKey);
    if (quicker) {
      return quicker;
    }
    const checkout = await store.create(checkouts, opened);
    const { id, amountMinor, state } = checkout;
    await issueInvoice(context, invoice);
    await store.update(invoices, invoiceId, { checkout: { id, amountMinor, state } });
    await queueCheck(store, checkout);
    return checkout;
  });
  return reading.store.get(checkouts, checkoutId);
}
