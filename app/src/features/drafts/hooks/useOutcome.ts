import type { Draft } from '@vanclerk/core';
import { useCan } from '../../../services/workspace';

/** The kind of record that a draft becomes when this member confirms it. */
export function useOutcome({ docType }: Draft) {
  const work = useCan('jobs.write') ? 'job' : 'request';
  return docType === 'work_order' ? work : 'expense';
}
