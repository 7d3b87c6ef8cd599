import { concernsOf, type Draft, type DraftFields, type FieldEvidence } from '@vanclerk/core';
import { useState } from 'react';
import { useBusiness } from '../../../services/workspace';
import { useDraftActions } from './useDraftActions';
import { useEdits } from './useEdits';
import { useEvidence } from './useEvidence';
import type { Pile } from './usePile';

type FieldName = keyof DraftFields;
type Place = Pick<FieldEvidence, 'page' | 'box'>;

/** The form's value that each field fills, where that has another name. */
const VALUE_NAMES: Partial<Record<FieldName, string>> = {
  clientName: 'clientId',
  address: 'siteId',
};

/** All that the parts of Review share about one draft. */
export function useReview(draft: Draft, pile: Pile, startsManual: boolean) {
  const { currency } = useBusiness();
  const evidence = useEvidence(draft);
  const edits = useEdits(draft.id, startsManual);
  const [focused, setFocused] = useState<{ name: FieldName; place?: Place }>();
  const [isFinished, setIsFinished] = useState(false);

  function finish() {
    setIsFinished(true);
    pile.advance();
  }
  const actions = useDraftActions(draft, finish);

  const isSettled = (name: FieldName) => (VALUE_NAMES[name] ?? name) in edits.values;
  const concerns =
    draft.status === 'ready'
      ? concernsOf(draft, currency).filter(({ field }) => !isSettled(field))
      : [];
  const isInDoubt = (name: FieldName) => concerns.some(({ field }) => field === name);

  function placeOf(name: FieldName, place: Place | undefined = evidence[name]) {
    return place?.page && place.box ? { name, page: place.page, box: place.box } : undefined;
  }
  const doubted = concerns.map(({ field }) => placeOf(field)).find(Boolean);
  const shown = focused
    ? placeOf(focused.name, focused.place)
    : (doubted ?? placeOf('amountMinor'));

  return {
    ...actions,
    draft,
    pile,
    state: pile.stateOf(draft),
    evidence,
    edits,
    /** Those that the member hasn't dealt with yet. */
    concerns,
    isSettled,
    highlight: shown && {
      ...shown,
      isDoubt: isInDoubt(shown.name),
      isPassive: !focused && !doubted,
    },
    /** Highlights where a field, or another reading of it, stands on the document. */
    point: (name: FieldName, place?: Place) => setFocused({ name, place }),
    /** For the form's field that shows this field of the reading. */
    propsOf: (name: FieldName) => ({
      doubt: isInDoubt(name),
      onFocus: () => setFocused({ name }),
    }),
    finish,
    /** It was confirmed or discarded somewhere else. */
    isGone: !pile.isOpen && !isFinished && !actions.discard.busy,
  };
}

export type Review = ReturnType<typeof useReview>;
