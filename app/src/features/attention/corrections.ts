import { field, isCalendarDate } from '@vanclerk/core';
import type { Entry } from '../../services/workspace';

export const CORRECTION_SCHEMAS = {
  amount: field.signedAmount,
  number: field.signedQuantity,
  date: field.date,
  text: field.note,
};

export interface Correction {
  name: string;
  kind: keyof typeof CORRECTION_SCHEMAS;
  value: unknown;
  reason: string;
}

/** Nobody types an id, a status or a timestamp. */
const NOT_TYPED = /(Ids?|At|^id|^status|^role|^start|^end|^billing)$/;

function kindOf(name: string, value: unknown): Correction['kind'] | undefined {
  if (typeof value === 'number') {
    return name.endsWith('Minor') ? 'amount' : 'number';
  }
  if (typeof value === 'string' && !NOT_TYPED.test(name)) {
    return isCalendarDate(value) ? 'date' : 'text';
  }
}

/** The refused values of a write that its member can put right by typing. */
export const correctionsFor = ({ body = {}, refusal }: Entry): Correction[] =>
  Object.entries(refusal?.fields ?? {}).flatMap(([name, reason]) => {
    const kind = kindOf(name, body[name]);
    return kind ? [{ name, kind, value: body[name], reason }] : [];
  });
