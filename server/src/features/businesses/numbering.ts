import type { BusinessContext } from '../../records/context';
import { businesses } from './model';

const SEQUENCES = {
  quote: { prefix: 'Q', counter: 'nextQuoteNumber' },
  job: { prefix: 'J', counter: 'nextJobNumber' },
  invoice: { prefix: 'INV', counter: 'nextInvoiceNumber' },
} as const;

/** The next number, such as INV-0001. A write that fails gives it back, so there are no gaps. */
export async function takeNumber(
  { store, business }: BusinessContext,
  kind: keyof typeof SEQUENCES,
) {
  const { prefix, counter } = SEQUENCES[kind];
  const { [counter]: next } = await store.get(businesses, business.id);
  await store.update(businesses, business.id, { [counter]: next + 1 });
  return `${prefix}-${String(next).padStart(4, '0')}`;
}
