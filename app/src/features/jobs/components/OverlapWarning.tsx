import { joinFilled, overlapsWith, type Job } from '@vanclerk/core';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCollection } from '../../../services/workspace';
import { Notice } from '../../../shared/components';
import { useTeam } from '../../team';
import { useJobWords } from '../hooks/useJobWords';
import { openJobs } from '../indexes';

const MOST_NAMED = 3;

interface OverlapWarningProps {
  job: Pick<Job, 'id' | 'status' | 'assigneeIds' | 'start' | 'end'>;
  /** A last line, under the other jobs. */
  advice?: string;
  /** A new job shows in the list before its form has closed, and would overlap itself. */
  isSaving?: boolean;
}

/** Says who on the job's team is booked elsewhere at the same time, if anyone is. */
export function OverlapWarning({
  job: { id, status, assigneeIds, start, end },
  advice,
  isSaving,
}: OverlapWarningProps) {
  const { t } = useTranslation();
  const { firstNameOf } = useTeam();
  const { windowOf } = useJobWords();
  const open = useCollection('jobs').listed(openJobs);
  const [jobs, setJobs] = useState(open);
  if (jobs !== open && !isSaving) {
    setJobs(open);
  }
  const overlaps = useMemo(
    () => overlapsWith({ id, status, assigneeIds, start, end }, jobs),
    [id, status, assigneeIds, start, end, jobs],
  );
  if (overlaps.length === 0) {
    return null;
  }
  const names = [...new Set(overlaps.map(overlap => overlap.memberId))].map(firstNameOf);
  const others = [...new Set(overlaps.map(overlap => overlap.other))].slice(0, MOST_NAMED);
  return (
    <Notice
      tone="amber"
      icon="warning"
      title={t('jobs.doubleBooked', { count: names.length, names: names.join(', ') })}
      message={joinFilled(
        [...others.map(other => `${other.title} · ${windowOf(other)}`), advice],
        '\n',
      )}
    />
  );
}
