import { isBooked, isOpenJob, overlapsWith, type Job } from '@vanclerk/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useCollection } from '../../../services/workspace';
import { Avatar } from '../../../shared/components';
import { useTeam } from '../../team';
import { openJobs } from '../indexes';
import { useJobWords } from './useJobWords';

/** Who could go on a visit, each with whether they are free then. */
export function useTeamOptions(job: Job | undefined, { start, end }: Pick<Job, 'start' | 'end'>) {
  const { t } = useTranslation();
  const { active, isActive, nameOf } = useTeam();
  const { windowOf } = useJobWords();
  const open = useCollection('jobs').listed(openJobs);

  return useMemo(() => {
    // Someone who has left the team can still be taken off the job.
    const assigneeIds = [...new Set([...active.map(({ id }) => id), ...(job?.assigneeIds ?? [])])];
    const visit = {
      id: job?.id ?? '',
      status: job?.status ?? 'scheduled',
      assigneeIds,
      start,
      end,
    };
    const overlaps = overlapsWith(visit, open);

    function availabilityOf(id: string) {
      const other = overlaps.find(({ memberId }) => memberId === id)?.other;
      if (!isActive(id)) {
        return t('team.hasLeft');
      }
      if (other) {
        return t('jobs.form.busy', { title: other.title, time: windowOf(other) });
      }
      return isBooked(visit) && isOpenJob(visit) ? t('jobs.form.free') : undefined;
    }

    return assigneeIds.map(id => ({
      value: id,
      label: nameOf(id),
      subtitle: availabilityOf(id),
      leading: <Avatar name={nameOf(id)} />,
    }));
  }, [t, job, start, end, open, active, isActive, nameOf, windowOf]);
}
