import type { Job } from '@vanclerk/core';
import { positionIn, SectionHeading, Stack, type Action } from '../../../shared/components';
import { useIsWide } from '../../../shared/hooks/useIsWide';
import { JobRow } from '../../jobs';

interface JobGroupProps {
  title: string;
  jobs: readonly Job[];
  action?: Action;
}

/** Draws nothing without jobs. */
export function JobGroup({ jobs, ...heading }: JobGroupProps) {
  const isWide = useIsWide();
  if (jobs.length === 0) {
    return null;
  }
  return (
    <Stack role="group" aria-label={heading.title}>
      <SectionHeading {...heading} />
      <Stack gap={isWide ? 'none' : 'sm'}>
        {jobs.map((job, index) => (
          <JobRow
            key={job.id}
            job={job}
            withTeam={isWide}
            position={isWide ? positionIn(index, jobs.length) : 'only'}
          />
        ))}
      </Stack>
    </Stack>
  );
}
