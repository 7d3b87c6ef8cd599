import { jobStatusIn } from '../../changes/status';
import { workedMinutes } from '../../changes/work';
import { partsUsedIn } from '../../find/parts';
import { isNumber, isUnknown } from '../../scan/token';
import type { Test } from './sign';

export const addLabour: Test = clause =>
  workedMinutes(clause) !== undefined ||
  (clause.has('labour', 'hour') &&
    (clause.has('add', 'put', 'jot') || (clause.some(isNumber) && !clause.names('parts'))) &&
    !jobStatusIn(clause));

export const addPart: Test = (clause, talk) =>
  partsUsedIn(talk, clause)[0] ||
  (clause.has('part') && clause.has('add', 'put', 'use')) ||
  (clause.has('use', 'add') &&
    clause.numbers.some(number => !number.isMoney && isUnknown(clause.next(number))));

export const setJobStatus: Test = clause =>
  (jobStatusIn(clause) && !clause.has('unbilled')) ||
  (clause.has('status') && clause.has('change', 'mark'));
