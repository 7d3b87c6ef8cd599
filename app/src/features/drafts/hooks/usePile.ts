import { awaitsReview } from '@vanclerk/core';
import { useState } from 'react';
import { useInbox } from './useInbox';

export interface PileOptions {
  id: string;
  /** The drafts that were just captured. Without them, the pile is all that awaits review. */
  ids?: string[];
  onOpen(id: string, options?: { manually: boolean }): void;
  /** Nothing is left to go to. */
  onEnd(): void;
}

/** The draft under review, and the way through the others. */
export function usePile({ id, ids, onOpen, onEnd }: PileOptions) {
  const { open, stateOf } = useInbox();
  const current = open.find(draft => draft.id === id);
  const openIds = open.map(draft => draft.id);
  const waitingIds = open.flatMap(draft =>
    awaitsReview(draft) || draft.id === id ? draft.id : [],
  );

  // A draft stays in view after it was confirmed, because the server may still refuse that.
  const [seen, setSeen] = useState({ draft: current, index: waitingIds.indexOf(id) });
  if (current && (current !== seen.draft || waitingIds[seen.index] !== id)) {
    setSeen({ draft: current, index: waitingIds.indexOf(id) });
  }
  if (!current) {
    waitingIds.splice(seen.index, 0, id);
  }

  const all = ids?.includes(id) ? ids : waitingIds;
  const index = all.indexOf(id);
  const rest = [...all.slice(index + 1), ...all.slice(0, index)].filter(one =>
    openIds.includes(one),
  );
  const [next] = rest;
  const previous = rest.at(-1);

  return {
    draft: current ?? (seen.draft?.id === id ? seen.draft : undefined),
    next: open.find(draft => draft.id === next),
    stateOf,
    isOpen: Boolean(current),
    position: index + 1,
    total: all.length,
    skip: next ? () => onOpen(next) : undefined,
    stepBack: previous ? () => onOpen(previous) : undefined,
    advance: () => (next ? onOpen(next) : onEnd()),
  };
}

export type Pile = ReturnType<typeof usePile>;
