import { useQuery } from '@tanstack/react-query';
import type { Draft, DraftEvidence, Evidence } from '@vanclerk/core';
import { useCollection, useWorkspace } from '../../../services/workspace';

const POLL_MS = 400;

/** Where each field was read, which the feed leaves out. While the draft is being read, it keeps asking. */
export function useEvidence({ id, status, doubts }: Draft): Evidence {
  const { send, sync } = useWorkspace();
  const isSent = !useCollection('drafts').isPending(id);
  const { data } = useQuery({
    queryKey: ['draft', id, status, doubts],
    async queryFn() {
      const current = await send<Draft & DraftEvidence>({ path: `/drafts/${id}` });
      if (current.status !== status) {
        void sync.feed.pull();
      }
      return current.evidence;
    },
    enabled: isSent,
    refetchInterval: status === 'processing' && POLL_MS,
    placeholderData: last => last,
  });
  return (status === 'ready' && data) || {};
}
