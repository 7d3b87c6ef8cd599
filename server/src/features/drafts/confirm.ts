import { invalid } from '@vanclerk/core';
import type { Where } from '../../database/store';
import type { MemberContext } from '../../records/context';
import type { Owned, Resource } from '../../records/resource';
import { getReferenced } from '../../records/visibility';
import { drafts, type DraftRow } from './model';

/** Makes a draft's record once. Whoever confirms it again gets the record that it became. */
export async function confirmDraft<Row extends Owned>(
  context: MemberContext,
  draftId: string,
  resource: Resource<Row>,
  create: (draft: DraftRow) => Promise<Row>,
): Promise<Row> {
  const { store } = context;
  const draft = await getReferenced(context, drafts, draftId, 'draftId');
  if (draft.status === 'discarded') {
    throw invalid('draftId', 'drafts.rules.discarded');
  }
  if (draft.targetRecordId) {
    const made = await store.findOne(resource, { id: draft.targetRecordId } as Where<Row>);
    return made ?? Promise.reject(invalid('draftId', 'drafts.rules.alreadyConfirmed'));
  }
  const record = await create(draft);
  await store.update(drafts, draft.id, { status: 'confirmed', targetRecordId: record.id });
  return record;
}
