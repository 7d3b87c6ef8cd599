import { partMatcher } from '../parts';
import type { JobLine, Part } from '../records/collections';
import type { ExpenseLine } from '../records/expense';
import { fold } from '../text/fold';

const wordsOf = (text: string) => fold(text).match(/[a-z]{3,}/g) ?? [];

/** Tills cut words short: "COPP PIPE" is copper pipe. One shared word of several is too little. */
function readsLike(printed: string[], name: string[]): boolean {
  const shared = name.filter(word => printed.some(short => word.startsWith(short)));
  return shared.length > 0 && shared.length >= Math.min(name.length, 2);
}

/** The job's parts that a receipt seems to list too, by code or by name. Billing both would charge twice. */
export function partsOnReceipt<Used extends Pick<JobLine, 'kind' | 'partId' | 'description'>>(
  printed: readonly Pick<ExpenseLine, 'sku' | 'description'>[],
  used: readonly Used[],
  partOf: (id: string | null) => Pick<Part, 'sku' | 'barcode'> | undefined,
): Used[] {
  const lines = printed.map(({ sku, description }) => ({ sku, words: wordsOf(description) }));
  return used.filter(({ kind, partId, description }) => {
    const part = partOf(partId);
    const hasCode = partMatcher(part ? [part] : []);
    const name = wordsOf(description);
    return (
      kind !== 'labour' && lines.some(({ sku, words }) => hasCode(sku) ?? readsLike(words, name))
    );
  });
}
