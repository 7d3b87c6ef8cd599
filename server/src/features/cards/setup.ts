import { invalid, Refusal } from '@vanclerk/core';
import type { BusinessContext } from '../../records/context';
import type { Services } from '../../services';
import { GatewayFailure, type CardGateway } from '../../services/cardGateway';
import { businesses } from '../businesses/model';
import { cardKeys } from './model';
import { sealKey } from './sealing';

/** A call that a member waits for. Its failure becomes a refusal that says what to do. */
export async function askGateway<Answer>(
  { cardGateway, log }: Services,
  ask: (gateway: CardGateway) => Promise<Answer>,
): Promise<Answer> {
  if (!cardGateway) {
    throw new Refusal('invalid', 'cards.rules.noGateway');
  }
  try {
    return await ask(cardGateway);
  } catch (error) {
    if (!(error instanceof GatewayFailure)) {
      throw error;
    }
    log.warn(error.message);
    if (error.reason === 'unreachable') {
      throw new Refusal('unavailable', 'cards.rules.unreachable');
    }
    throw error.reason === 'wrongKey'
      ? invalid('key', 'cards.rules.wrongKey')
      : new Refusal('invalid', 'cards.rules.refused');
  }
}

/** Null turns card payments off. */
export async function storeKey(context: BusinessContext, key: string | null) {
  const { store, business } = context;
  await store.removeWhere(cardKeys, {});
  if (key) {
    await store.create(cardKeys, { sealedKey: sealKey(context, key) });
  }
  return store.update(businesses, business.id, { takesCards: key !== null });
}
