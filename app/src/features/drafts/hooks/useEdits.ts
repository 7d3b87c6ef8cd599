import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useCollection, usePreference } from '../../../services/workspace';

interface Edits {
  /** The form's values that the member has typed or picked. The others follow the reading. */
  values: Record<string, unknown>;
  /** They didn't wait for the reading, or it failed. */
  isManual: boolean;
}

/** What the member has done to a draft so far. The device keeps it for as long as the draft is open. */
export function useEdits(draftId: string, startsManual: boolean) {
  const drafts = useCollection('drafts');
  const [stored = {}, store] = usePreference<Record<string, Edits>>('draftEdits');
  const [opened] = useState<Edits>({
    values: stored[draftId]?.values ?? {},
    isManual: startsManual || Boolean(stored[draftId]?.isManual),
  });
  const [edits, setEdits] = useState(opened);

  const keep = useEffectEvent((changed: Edits) => {
    const others = Object.entries(stored).filter(([id]) => drafts.get(id));
    store({ ...Object.fromEntries(others), [draftId]: changed });
  });
  useEffect(() => {
    if (edits !== opened) {
      keep(edits);
    }
  }, [edits, opened]);

  return {
    ...edits,
    add: (values: Edits['values']) =>
      setEdits(last => ({ ...last, values: { ...last.values, ...values } })),
    setManual: (isManual: boolean) => setEdits(last => ({ ...last, isManual })),
  };
}

export type DraftEdits = ReturnType<typeof useEdits>;

/** Adds each change of a form to the edits. The values named in `together` only make sense as one. */
export function useKeptInEdits(edits: DraftEdits, values: object, together: string[] = []) {
  // The form changes its values in place, so only a copy shows what they were.
  const copy = JSON.stringify(values);
  const lastCopy = useRef(copy);

  const compare = useEffectEvent((before: Edits['values'], now: Edits['values']) => {
    const differs = (name: string) => JSON.stringify(now[name]) !== JSON.stringify(before[name]);
    const changed = [
      ...Object.keys(now).filter(differs),
      ...(together.some(differs) ? together : []),
    ];
    if (changed.length > 0) {
      edits.add(Object.fromEntries(changed.map(name => [name, now[name]])));
    }
  });
  useEffect(() => {
    compare(JSON.parse(lastCopy.current), JSON.parse(copy));
    lastCopy.current = copy;
  }, [copy]);
}
