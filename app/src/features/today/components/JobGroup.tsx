import type { Job } from '@vanclerk/core';
import { positionIn, SectionHeading, Stack, type Action } from '../../../shared/components';
import { useIsWide } from '../../../shared/hooks/useIsWide';
import { useFirstFew } from '../../../shared/lists';
import { JobRow } from '../../jobs';

/** The office of a large business has over a hundred a day. */
const SHOWN_AT_FIRST = 20;

interface JobGroupProps {
  title: string;
  jobs: readonly Job[];
  action?: Action;
}

/** Draws nothing without jobs. */
export function JobGroup({ jobs, ...heading }: JobGroupProps) {
  const isWide = useIsWide();
  const { shown, more } = useFirstFew(jobs, SHOWN_AT_FIRST);
  if (jobs.length === 0) {
    return null;
  }
  return (
    <Stack role="group" aria-label={heading.title}>
      <SectionHeading {...heading} />
      <Stack gap={isWide ? 'none' : 'sm'}>
        {shown.map((job, index) => (
          <JobRow
            key={job.id}
            job={job}
            withTeam={isWide}
            position={isWide ? positionIn(index, shown.length) : 'only'}
          />
        ))}
      </Stack>
      {more}
    </Stack>
  );
}
