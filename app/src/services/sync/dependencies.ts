import type { Entry } from './entry';

const ID = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

const named = new WeakMap<Entry, Set<string>>();

function idsNamedBy(entry: Entry): Set<string> {
  const ids = named.get(entry) ?? new Set(`${entry.path} ${JSON.stringify(entry.body)}`.match(ID));
  named.set(entry, ids);
  return ids;
}

/**
 * An entry waits for an earlier one that changes a record it names. Once that one is refused, it
 * waits only if it needs the record to exist or changes the same record: a note on a job doesn't
 * wait for that job's refused status.
 */
export function waitsFor(later: Entry, earlier: Entry): boolean {
  if (earlier.state === 'sent') {
    return false;
  }
  const [subject] = later.effects;
  if (earlier.state === 'refused') {
    return (
      earlier.effects[0].id === subject.id ||
      earlier.effects.some(({ id, kind }) => kind === 'create' && idsNamedBy(later).has(id))
    );
  }
  return (
    earlier.effects.some(({ id }) => idsNamedBy(later).has(id)) ||
    (subject.kind === 'delete' && idsNamedBy(earlier).has(subject.id))
  );
}

/** The entries that can't be sent until this one is, directly or through one another. */
export function dependentsOf(entry: Entry, entries: readonly Entry[]): Entry[] {
  const chain = [entry];
  for (const later of entries.slice(entries.findIndex(({ id }) => id === entry.id) + 1)) {
    if (later.state === 'waiting' && chain.some(earlier => waitsFor(later, earlier))) {
      chain.push(later);
    }
  }
  return chain.slice(1);
}

/** The first waiting entry that suits, and waits for no other. */
export const firstSendable = (entries: readonly Entry[], suits: (entry: Entry) => boolean) =>
  entries.find(
    (entry, index) =>
      entry.state === 'waiting' &&
      suits(entry) &&
      !entries.slice(0, index).some(earlier => waitsFor(entry, earlier)),
  );
