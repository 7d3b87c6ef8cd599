import type { Doubt, DraftFields, Evidence, FieldEvidence } from '@vanclerk/core';
import type { Candidate } from '../weigh';
import { confidenceOf, placeOf, type Span } from '../layout/span';

export interface Option<Value> {
  value: Value;
  spans: Span[];
  addsUp?: boolean;
}

/** A field's value, with what the person who checks it should know. */
export interface Choice<Value> extends Option<Value> {
  doubt: Doubt | null;
  alternatives: Option<Value>[];
}

export type Choices = { [Field in keyof DraftFields]?: Choice<NonNullable<DraftFields[Field]>> };

/** The scores at which a candidate is taken at all, and without a doubt. */
export interface Bar {
  taken: number;
  sure: number;
}

export const MOST_ALTERNATIVES = 3;
const NARROW_LEAD = 0.5;
/** How sure the characters must be. A word survives a wrong one better than an amount does. */
export const LEGIBLE = { text: 0.5, amount: 0.85 };

export const plainly = <Value>(value: Value, spans: Span[] = []): Choice<Value> => ({
  value,
  spans,
  doubt: null,
  alternatives: [],
});

/** The first doubt that holds. */
export const firstDoubt = (doubts: Partial<Record<Doubt, unknown>>) =>
  (Object.keys(doubts) as Doubt[]).find(doubt => doubts[doubt]) ?? null;

/** Takes the first of ranked candidates, if it clears the bar. */
export function choose<Value>(candidates: Candidate<Value>[], bar: Bar): Choice<Value> | undefined {
  const [best, ...others] = candidates.filter(({ score }) => score >= bar.taken);
  return (
    best && {
      value: best.value,
      spans: best.spans,
      doubt: firstDoubt({
        several_candidates: others.some(other => best.score - other.score < NARROW_LEAD),
        unconfirmed: best.score < bar.sure,
        hard_to_read: confidenceOf(best.spans) < LEGIBLE.text,
      }),
      alternatives: others.slice(0, MOST_ALTERNATIVES),
    }
  );
}

const evidenceFor = ({ spans, doubt, alternatives }: Choice<unknown>): FieldEvidence => ({
  ...placeOf(spans),
  doubt,
  alternatives: alternatives.flatMap(({ value, spans: at, addsUp = false }) =>
    typeof value === 'string' || typeof value === 'number'
      ? [{ ...placeOf(at), value, addsUp }]
      : [],
  ),
});

export function fieldsAndEvidenceOf(choices: Choices): {
  fields: Partial<DraftFields>;
  evidence: Evidence;
} {
  const made = Object.entries<Choice<unknown> | undefined>(choices).flatMap(([field, choice]) =>
    choice ? [{ field, choice }] : [],
  );
  return {
    fields: Object.fromEntries(made.map(({ field, choice }) => [field, choice.value])),
    evidence: Object.fromEntries(made.map(({ field, choice }) => [field, evidenceFor(choice)])),
  };
}
