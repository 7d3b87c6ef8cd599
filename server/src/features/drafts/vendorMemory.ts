import {
  categoriesOf,
  doubtsOf,
  isSameName,
  nameKeyOf,
  sortBy,
  wordsIn,
  type Expense,
  type Reading,
} from '@vanclerk/core';
import type { BusinessContext } from '../../records/context';
import { drafts, vendors, type DraftRow, type VendorRow } from './model';

const LETTERHEAD_ROWS = 5;
const LETTERHEAD_WORDS = 20;
/** The share of a letterhead's words that bears a name out, and that stands in for one. */
const SIMILAR = 0.4;
const SAME = 0.75;

/** Numbers are left out, as the date and the till's counter often stand at the top too. */
function letterheadOf(text: string): string[] {
  const words = wordsIn(text.split('\n', LETTERHEAD_ROWS).join(' '));
  return [...new Set(words.filter(word => /^\D{3,30}$/.test(word)))].slice(0, LETTERHEAD_WORDS);
}

const sharedBy = (one: string[], other: string[]) =>
  one.filter(word => other.includes(word)).length / Math.max(one.length, other.length, 1);

function asKnown(context: BusinessContext, reading: Reading, known: VendorRow) {
  const { fields, evidence, text } = reading;
  const read = fields.vendor;
  const { page = null, box = null } = evidence.vendor ?? {};
  // "Customer copy", once corrected to one shop's name, may head another shop's receipt too.
  const isSure =
    isSameName(read, known.name) ||
    (nameKeyOf(read ?? '') === known.key &&
      (known.letterhead.length === 0 || sharedBy(letterheadOf(text), known.letterhead) >= SIMILAR));
  const isInUse = categoriesOf(context.business).includes(known.category);
  return {
    fields: { ...fields, vendor: known.name, category: isInUse ? known.category : fields.category },
    evidence: {
      ...evidence,
      vendor: {
        page,
        box,
        doubt: isSure ? null : ('unconfirmed' as const),
        alternatives: !isSure && read ? [{ value: read, page, box, addsUp: false }] : [],
      },
    },
  };
}

async function findVendor({ store }: BusinessContext, { fields, evidence, text }: Reading) {
  const named = fields.vendor && (await store.findOne(vendors, { key: nameKeyOf(fields.vendor) }));
  const letterhead = letterheadOf(text);
  if (named || (fields.vendor && !evidence.vendor?.doubt) || letterhead.length < 4) {
    return named || undefined;
  }
  // A logo is read differently each time, or not at all. The address under it is not.
  const likeness = (vendor: VendorRow) => sharedBy(letterhead, vendor.letterhead);
  const alike = (await store.findAll(vendors)).filter(vendor => likeness(vendor) >= SAME);
  return sortBy(alike, likeness, 'descending')[0];
}

/** The reading, with the name and category that the business last gave this vendor. */
export async function recallVendor(context: BusinessContext, reading: Reading): Promise<Reading> {
  const known = reading.fields.clientName ? undefined : await findVendor(context, reading);
  return known ? { ...reading, ...asKnown(context, reading, known) } : reading;
}

/** The rest of a pile was read before the correction was made. */
async function correctOpenDrafts(context: BusinessContext, taught: VendorRow[], exceptId: string) {
  const { store } = context;
  const open = await store.query<{ id: string; vendor: string }>(
    `SELECT id, vendor_as_read AS vendor FROM drafts
     WHERE business_id = $businessId AND status = 'ready' AND vendor_as_read IS NOT NULL AND id <> $exceptId`,
    { exceptId },
  );
  for (const { id, vendor } of open) {
    const known = taught.find(({ key }) => key === nameKeyOf(vendor));
    if (known) {
      const draft = await store.get(drafts, id);
      const corrected = asKnown(context, { ...draft, fields: { ...draft.fields, vendor } }, known);
      await store.update(drafts, id, { ...corrected, doubts: doubtsOf(corrected) });
    }
  }
}

/** Keeps what a member made of a draft's vendor, under the name as read and as saved. */
export async function rememberVendor(
  context: BusinessContext,
  draft: DraftRow,
  { vendor: name, category }: Pick<Expense, 'vendor' | 'category'>,
): Promise<void> {
  const { store } = context;
  const learned = { name, category, letterhead: letterheadOf(draft.text) };
  const keys = [...new Set([nameKeyOf(name), nameKeyOf(draft.vendorAsRead ?? '')])].filter(Boolean);

  await store.removeWhere(vendors, { key: keys });
  const spellings = await store.updateWhere(vendors, { name }, { category });
  const added = await store.createMany(
    vendors,
    keys.map(key => ({ key, ...learned })),
  );
  await correctOpenDrafts(context, [...spellings, ...added], draft.id);
}
