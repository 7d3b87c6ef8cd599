import { isDeepStrictEqual } from 'node:util';
import {
  factsOfDraft,
  factsOfExpense,
  likenessOf,
  numberKeyOf,
  type DocumentFacts,
  type Duplicate,
} from '@vanclerk/core';
import type { BusinessStore } from '../../records/businessStore';
import type { BusinessContext } from '../../records/context';
import { expenses } from '../expenses/model';
import { drafts, type DraftRow } from './model';

const SUREST_FIRST = ['same_file', 'same_number', 'same_amount'] as const;

/** An expense or a draft that another draft may repeat. */
interface Original extends Omit<Duplicate, 'reason'> {
  ownerId: string;
  checksum: string | undefined;
  facts: DocumentFacts;
}

type Compared = Pick<
  DraftRow,
  'id' | 'createdBy' | 'docType' | 'fields' | 'duplicate' | 'duplicateOwnerId'
> & { checksum: string };

/** Without their words, evidence and lines, since this runs under the business's lock. */
const findDrafts = (store: BusinessStore, condition: string, bind = {}) =>
  store.query<Compared>(
    `SELECT drafts.id, drafts.created_by AS "createdBy", doc_type AS "docType", checksum,
            fields - 'lines' AS fields, duplicate, duplicate_owner_id AS "duplicateOwnerId"
     FROM drafts JOIN attachments ON attachments.id = source_attachment_id
     WHERE drafts.business_id = $businessId AND ${condition}
     ORDER BY drafts.created_at, drafts.id`,
    bind,
  );

const originalOf = (draft: Compared): Original => ({
  expenseId: null,
  draftId: draft.id,
  ownerId: draft.createdBy,
  checksum: draft.checksum,
  facts: factsOfDraft(draft),
});

/** Every expense that could be like one of the drafts, each way by an index. */
async function expensesNear(store: BusinessStore, open: Compared[]): Promise<Original[]> {
  const near = await store.query<{ id: string; checksum: string | null }>(
    `SELECT id, NULL AS checksum FROM expenses
     WHERE business_id = $businessId
       AND regexp_replace(lower(number), '[^a-z0-9]', '', 'g') = ANY ($numbers)
     UNION ALL
     SELECT id, NULL FROM expenses
     JOIN unnest($dates::date[], $amounts::bigint[]) AS printed (date, amount) USING (date)
     WHERE business_id = $businessId AND coalesce(original_amount_minor, amount_minor) = amount
     UNION ALL
     SELECT expense_id, checksum FROM attachments
     WHERE business_id = $businessId AND checksum = ANY ($checksums) AND expense_id IS NOT NULL`,
    {
      numbers: open.map(({ fields }) => numberKeyOf(fields.number)).filter(Boolean),
      dates: open.map(({ fields }) => fields.date),
      amounts: open.map(({ fields }) => fields.amountMinor),
      checksums: open.map(({ checksum }) => checksum),
    },
  );
  const search = { where: { id: near.map(({ id }) => id) }, order: ['createdAt', 'id'] };
  return (near.length > 0 ? await store.findAll(expenses, search) : []).map(expense => ({
    expenseId: expense.id,
    draftId: null,
    ownerId: expense.createdBy,
    checksum: near.find(({ id, checksum }) => id === expense.id && checksum)?.checksum ?? undefined,
    facts: factsOfExpense(expense),
  }));
}

/** A confirmed work order leaves no expense, so its draft stands for the job or request. */
async function workOrdersNear(store: BusinessStore, open: Compared[]): Promise<Original[]> {
  const orders = open.filter(({ docType }) => docType === 'work_order');
  if (orders.length === 0) {
    return [];
  }
  const confirmed = await findDrafts(
    store,
    `doc_type = 'work_order' AND status = 'confirmed'
     AND (checksum = ANY ($checksums) OR fields ->> 'number' = ANY ($numbers))`,
    {
      checksums: orders.map(({ checksum }) => checksum),
      numbers: orders.map(({ fields }) => fields.number),
    },
  );
  return confirmed.map(originalOf);
}

function duplicateAmong(originals: Original[], own: Original) {
  const reasons = originals.map(other =>
    other.checksum === own.checksum ? 'same_file' : likenessOf(own.facts, other.facts),
  );
  const reason = SUREST_FIRST.find(each => reasons.includes(each));
  const original = reason && originals[reasons.indexOf(reason)];
  return original
    ? {
        duplicate: { reason, expenseId: original.expenseId, draftId: original.draftId },
        duplicateOwnerId: original.ownerId,
      }
    : { duplicate: null, duplicateOwnerId: null };
}

/**
 * Flags each open draft that repeats an expense or an earlier draft, whoever's it is. The write
 * path calls it, so that no way of confirming, changing or deleting the other leaves a stale flag.
 */
export async function refreshDuplicates({ store }: BusinessContext): Promise<void> {
  const isTouched = store.changed.has('drafts') || store.changed.has('expenses');
  const open = isTouched ? await findDrafts(store, `status IN ('ready', 'failed')`) : [];
  if (open.length === 0) {
    return;
  }
  const originals = [...(await expensesNear(store, open)), ...(await workOrdersNear(store, open))];
  for (const draft of open) {
    const own = originalOf(draft);
    const found = duplicateAmong(originals, own);
    if (!isDeepStrictEqual(found.duplicate, draft.duplicate)) {
      await store.update(drafts, draft.id, found);
    }
    originals.push(own);
  }
}
