import { addQuantities, sortBy, type JobLine, type Part } from '@vanclerk/core';
import { useState } from 'react';
import { useCollection, useMember } from '../../../services/workspace';
import { useShowError } from '../../../shared/hooks/useShowError';
import { useJobWrites } from '../../jobs';

/** The parts that the member has put on a job since the scanner opened, the latest first. */
export function useScannedLines(jobId = '') {
  const member = useMember();
  const { addPart, changeLine, removeLine } = useJobWrites();
  const onJob = useCollection('jobLines').where('jobId', jobId);
  const [earlierIds] = useState(() => new Set(onJob.map(line => line.id)));
  const lines = sortBy(
    onJob.filter(line => line.createdBy === member.id && !earlierIds.has(line.id)),
    line => line.createdAt,
    'descending',
  );

  // Not `useAction`, which would drop a scan that comes while the last is being saved.
  const showError = useShowError();

  function step(line: JobLine, by: 1 | -1) {
    const qty = addQuantities(line.qty, by);
    (qty > 0 ? changeLine(line, { qty }) : removeLine(line)).catch(showError);
  }

  function add(part: Part) {
    const line = lines.find(({ partId }) => partId === part.id);
    return line ? step(line, 1) : void addPart(jobId, part).catch(showError);
  }

  return { lines, add, step };
}
