import { awaitsReview, sortBy, verdictOn, type Draft, type DraftVerdict } from '@vanclerk/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useBusiness, useCollection, useIsOnline, useQueue } from '../../../services/workspace';

/** Before the server can say anything, a draft waits on the device, or its upload has failed. */
export type DraftState = DraftVerdict | 'waiting' | 'uploading' | 'upload_failed';

/** The open drafts, newest first, and where each stands. */
export function useInbox() {
  const drafts = useCollection('drafts');
  // From the queue, so that Today needn't wait for all of the business's attachments.
  const uploads = useQueue(entries =>
    entries
      .flatMap(({ effects }) => effects)
      .flatMap(one =>
        one.collection === 'attachments' && one.kind === 'create' ? one.values : [],
      ),
  );
  const { currency } = useBusiness();
  const isOnline = useIsOnline();

  return useMemo(() => {
    function stateOf(draft: Draft): DraftState {
      const uploadState = uploads.find(({ id }) => id === draft.sourceAttachmentId)?.uploadState;
      if (uploadState === 'failed') {
        return 'upload_failed';
      }
      const verdict = verdictOn(draft, currency);
      if (verdict === 'reading' && !isOnline) {
        return 'waiting';
      }
      return verdict === 'reading' && uploadState === 'pending' ? 'uploading' : verdict;
    }

    const open = sortBy(
      drafts.all.filter(draft => draft.status === 'processing' || awaitsReview(draft)),
      draft => draft.createdAt + draft.id,
      'descending',
    );
    return {
      open,
      stateOf,
      inState: (...states: DraftState[]) => open.filter(draft => states.includes(stateOf(draft))),
      toReview: open.filter(awaitsReview),
    };
  }, [drafts, uploads, currency, isOnline]);
}

/** "5 to review · 1 being read" */
export function useInboxSummary(): string {
  const { t } = useTranslation();
  const { toReview, inState } = useInbox();
  const counts = [
    ['toReview', toReview],
    ['reading', inState('uploading', 'reading')],
    ['waiting', inState('waiting')],
  ] as const;
  return counts
    .flatMap(([name, { length: count }]) =>
      count > 0 ? t(`drafts.summary.${name}`, { count }) : [],
    )
    .join(' · ');
}
