import type * as z from 'zod';
import { isMessageKey } from '../messages';
import { Refusal, type FieldProblems, type Problem } from './refusal';

function problemOf(issue: z.core.$ZodIssue): Problem {
  if (issue.input === undefined || issue.input === null || issue.input === '') {
    return { key: 'validation.required' };
  }
  if (isMessageKey(issue.message)) {
    return { key: issue.message };
  }
  if (issue.code === 'too_big') {
    const values = { max: Number(issue.maximum) };
    if (issue.origin === 'string') {
      return { key: 'validation.tooLong', values };
    }
    return { key: issue.origin === 'array' ? 'validation.tooMany' : 'validation.tooBig', values };
  }
  return { key: 'validation.invalid' };
}

function fieldProblemsOf(issues: readonly z.core.$ZodIssue[]): FieldProblems {
  const problems = issues.flatMap((issue): [string, Problem][] =>
    issue.code === 'unrecognized_keys'
      ? issue.keys.map(key => [[...issue.path, key].join('.'), { key: 'validation.notAllowed' }])
      : [[issue.path.join('.'), problemOf(issue)]],
  );
  // Reversed, so that a field's first problem is the one that stays.
  return Object.fromEntries(problems.reverse());
}

/** The parsed input, or a refusal with a problem for each bad field. */
export function validate<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input, { reportInput: true });
  if (result.success) {
    return result.data;
  }
  throw new Refusal('invalid', 'errors.invalid', { fields: fieldProblemsOf(result.error.issues) });
}
