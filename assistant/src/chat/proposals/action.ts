import {
  assertMaySet,
  pick,
  validate,
  type ActionCard,
  type ActionEntity,
  type ChatAction,
  type LinkedEntity,
} from '@vanclerk/core';
import type { Change, ChangeKind } from '../changes/change';
import type { Talk } from '../talk';

type Schema = Parameters<typeof validate>[0];
type Row = ActionCard['rows'][number];
type Write = Omit<ChatAction, 'card' | 'applied'>;

export interface Proposal extends Write {
  title: string;
  detail?: string;
  rows: (Row | false | undefined | null | '')[];
  warnings?: string[];
  opens: ActionCard['opens'];
}

/** Checks a change by the rules of its route, and words its card. `earlier` are the message's other changes. */
export type Proposer<Kind extends ChangeKind> = (
  talk: Talk,
  change: Change<Kind>,
  earlier: readonly Change[],
) => Proposal | Promise<Proposal>;

export const row = (label: string, after: string, before: string | null = null): Row => ({
  label,
  before,
  after,
});

export const opening = (entity: LinkedEntity, { id }: { id: string }) => ({ entity, recordId: id });

function checked(talk: Talk, entity: ActionEntity, schema: Schema, values: object) {
  assertMaySet(talk.member.role, entity, values);
  return validate(schema, values) as Record<string, unknown>;
}

export function creating(talk: Talk, entity: ActionEntity, schema: Schema, values: object) {
  const body = { id: talk.newId(), ...values };
  const write: Write = {
    type: 'create',
    entity,
    recordId: null,
    patch: checked(talk, entity, schema, body),
  };
  return { write, id: body.id };
}

const isSame = (one: unknown, other: unknown) =>
  String([one].flat().sort()) === String([other].flat().sort());

/** It carries the values that it replaces, so that a record changed meanwhile isn't overwritten. */
export function updating<Item extends { id: string }>(
  talk: Talk,
  entity: LinkedEntity,
  schema: Schema,
  record: Item,
  values: object,
) {
  const body = checked(talk, entity, schema, values);
  const shown = pick(record, Object.keys(body) as (keyof Item)[]);
  const write: Write = { type: 'update', entity, recordId: record.id, patch: { ...body, shown } };
  return { ...write, opens: opening(entity, record) };
}

export function changesNothing({ type, patch: { shown = {}, ...body } }: Write): boolean {
  return (
    type === 'update' &&
    Object.entries(shown as object).every(([name, was]) => isSame(was, body[name]))
  );
}
