import { useQuery } from '@tanstack/react-query';
import { addDays, dayWindow, LIMITS, type Attachment } from '@vanclerk/core';
import { useMemo } from 'react';
import type { ImageName } from '../../../services/sync/images';
import { useBusiness, useCollection, useToday, useWorkspace } from '../../../services/workspace';
import { openJobs } from '../indexes';
import { tryEach } from '../tryEach';

const DAYS_AHEAD = 3;

const imagesOf = ({ pages }: Attachment): ImageName[] => [
  'thumbnail',
  ...pages.slice(0, LIMITS.pagesRead).map((_size, index) => index + 1),
];

/** Fetches the photos and documents of the member's coming jobs, which may have no signal. */
export function useKeptJobFiles(): void {
  const { sync, memberId } = useWorkspace();
  const { timeZone } = useBusiness();
  const today = useToday();
  const jobs = useCollection('jobs').listed(openJobs);
  const attachments = useCollection('attachments');

  const files = useMemo(() => {
    const { end } = dayWindow(addDays(today, DAYS_AHEAD), timeZone);
    return jobs
      .filter(job => job.start && job.start < end && job.assigneeIds.includes(memberId))
      .flatMap(job => attachments.where('jobId', job.id))
      .filter(file => file.uploadState === 'uploaded');
  }, [jobs, attachments, today, timeZone, memberId]);

  useQuery({
    queryKey: ['keptJobFiles', files.map(({ id }) => id).sort()],
    staleTime: Infinity,
    async queryFn({ signal }) {
      const wanted = files.flatMap(file => imagesOf(file).map(image => [file.id, image] as const));
      await tryEach(wanted, ([id, image]) => sync.images.uriOf(id, image, signal));
      return wanted.length;
    },
  });
}
