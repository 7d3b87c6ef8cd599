import { oncePer } from '@vanclerk/core';
import type { Entry } from './entry';

const ID = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

const idsNamedBy = oncePer(
  (entry: Entry) => new Set<string>(`${entry.path} ${JSON.stringify(entry.body)}`.match(ID)),
);

/** It makes no sense without the earlier one: it changes the same record, or names one made there. */
const needs = (later: Entry, earlier: Entry) =>
  earlier.effects[0].id === later.effects[0].id ||
  earlier.effects.some(({ id, kind }) => kind === 'create' && idsNamedBy(later).has(id));

/** Their order matters: it names a record that the earlier one changes, or deletes one named there. */
function follows(later: Entry, earlier: Entry): boolean {
  const [subject] = later.effects;
  return (
    earlier.effects.some(({ id }) => idsNamedBy(later).has(id)) ||
    (subject.kind === 'delete' && idsNamedBy(earlier).has(subject.id))
  );
}

/** The entries that can't do without this one, directly or through one another. */
export function dependentsOf(entry: Entry, entries: readonly Entry[]): Entry[] {
  const chain = [entry];
  for (const later of entries.slice(entries.findIndex(({ id }) => id === entry.id) + 1)) {
    if (later.state === 'waiting' && chain.some(earlier => needs(later, earlier))) {
      chain.push(later);
    }
  }
  return chain.slice(1);
}

/**
 * The first waiting entry that suits, and whose turn it is. A refusal holds up only what needs it:
 * a note on a job goes out, however many of that job's status changes are stuck before it.
 */
export function firstSendable(entries: readonly Entry[], suits: (entry: Entry) => boolean) {
  const stuck: Entry[] = [];
  const ahead: Entry[] = [];
  for (const entry of entries.filter(({ state }) => state !== 'sent')) {
    if (entry.state === 'refused' || stuck.some(earlier => needs(entry, earlier))) {
      stuck.push(entry);
    } else if (suits(entry) && !ahead.some(earlier => follows(entry, earlier))) {
      return entry;
    } else {
      ahead.push(entry);
    }
  }
  return undefined;
}
