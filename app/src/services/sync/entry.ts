import {
  pick,
  type CollectionName,
  type ErrorBody,
  type Instant,
  type Records,
} from '@vanclerk/core';
import type { KeptFile, PickedFile } from '../device/storage';

/** What a write will have done to one record. Screens show it until the feed has caught up. */
export type Effect<Name extends CollectionName = CollectionName> = {
  [Each in Name]: { collection: Each; id: string } & (
    | { kind: 'create'; values: Records[Each] }
    | { kind: 'update'; values: Partial<Records[Each]> }
    | { kind: 'delete'; values?: undefined }
  );
}[Name];

export const changing = <Name extends CollectionName>(
  collection: Name,
  id: string,
  values: Partial<Records[Name]>,
) => ({ collection, id, kind: 'update', values }) as Effect;

/** What a new record does to the draft that it is confirmed from, if any. */
export const confirmingDraft = (id: string | undefined) =>
  id ? [changing('drafts', id, { status: 'confirmed' })] : [];

export interface Write {
  method: 'POST' | 'PATCH' | 'DELETE';
  path: string;
  body?: Record<string, unknown>;
  /** With files, the body is sent as a form's fields. */
  files?: PickedFile[];
  /** The first is on the record that the write is about. */
  effects: [Effect, ...Effect[]];
  /** That record's name, for Needs attention. */
  title: string;
}

/** Entries outlive an upgrade. Raise this with a migration whenever their shape changes. */
export const QUEUE_FORMAT = 1;

export interface Entry extends Omit<Write, 'files'> {
  format: typeof QUEUE_FORMAT;
  /** Also the write's idempotency key. */
  id: string;
  position: number;
  savedAt: Instant;
  files: KeptFile[];
  /** A sent entry stays until the feed has brought its result. */
  state: 'waiting' | 'sent' | 'refused';
  refusal: ErrorBody['error'] | null;
  /** How often a healthy server failed on it, and when it is due again. */
  failures: number;
  dueAt: number;
}

export const isUpload = (entry: Entry) => entry.files.length > 0;

export function inState(
  entry: Entry,
  state: Entry['state'],
  refusal: Entry['refusal'] = null,
): Entry {
  const uploadState = state === 'refused' ? 'failed' : 'pending';
  const effects = entry.effects.map(effect =>
    effect.collection === 'attachments' && effect.kind === 'create'
      ? { ...effect, values: { ...effect.values, uploadState } }
      : effect,
  ) as Entry['effects'];
  return { ...entry, effects, state, refusal, failures: 0, dueAt: 0 };
}

/** The entry once the server has taken it. A new record shows as it was answered, with its number. */
export function asSent({ effects: [subject, ...others], ...entry }: Entry, answer: object): Entry {
  const answered = Object.keys(subject.values ?? {}).filter(name => name in answer);
  const values = { ...subject.values, ...pick(answer as Record<string, unknown>, answered) };
  const shown = subject.kind === 'create' ? ({ ...subject, values } as Effect) : subject;
  return inState({ ...entry, effects: [shown, ...others] }, 'sent');
}

/** The entry, naming the server's record wherever it named the one made on this device. */
export const withIdReplaced = (entry: Entry, ownId: string, serverId: string): Entry =>
  JSON.parse(JSON.stringify(entry).replaceAll(ownId, serverId));
