import type { Format } from '../format';
import type { MessageKey, Translate } from '../messages';

/** Something wrong, not yet put into anyone's language. */
export interface Problem {
  key: MessageKey;
  values?: Record<string, string | number>;
  /** Values in minor units, written as money when the problem is explained. */
  amounts?: Record<string, number>;
}

/** By the field's path, such as `amountMinor` or `lines.2.qty`. */
export type FieldProblems = Record<string, Problem>;

export const REFUSAL_STATUS = {
  bad_request: 400,
  unauthorized: 401,
  forbidden: 403,
  not_a_member: 403,
  not_found: 404,
  already_deleted: 404,
  conflict: 409,
  too_large: 413,
  invalid: 422,
  rate_limited: 429,
  unavailable: 503,
} as const;

export type RefusalCode = keyof typeof REFUSAL_STATUS;

interface RefusalDetails {
  fields?: FieldProblems;
  /** The record that the refused one would repeat. A queued write carries on with that one. */
  existingId?: string;
}

const toProblem = (problem: Problem | MessageKey): Problem =>
  typeof problem === 'string' ? { key: problem } : problem;

/** What a rule throws. A form shows it beside the field, a route answers with it, the chat says it. */
export class Refusal extends Error {
  readonly code: RefusalCode;
  readonly problem: Problem;
  readonly details: RefusalDetails;

  constructor(code: RefusalCode, problem: Problem | MessageKey, details: RefusalDetails = {}) {
    super(toProblem(problem).key);
    this.code = code;
    this.problem = toProblem(problem);
    this.details = details;
  }
}

/** A broken rule, with its message beside one field. */
export const invalid = (field: string, problem: Problem | MessageKey, existingId?: string) =>
  new Refusal('invalid', problem, { fields: { [field]: toProblem(problem) }, existingId });

export const notFound = () => new Refusal('not_found', 'errors.notFound');

export function explain(problem: Problem, t: Translate, format: Pick<Format, 'money'>): string {
  const amounts = Object.entries(problem.amounts ?? {}).map(([name, minor]) => [
    name,
    format.money(minor),
  ]);
  return t(problem.key, { ...problem.values, ...Object.fromEntries(amounts) });
}
