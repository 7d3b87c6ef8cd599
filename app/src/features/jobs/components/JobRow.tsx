import { useNavigation } from '@react-navigation/native';
import type { Job } from '@vanclerk/core';
import { ListRow, type RowPosition } from '../../../shared/components';
import { useJobWords } from '../hooks/useJobWords';
import { JobStatusBadge } from './JobStatusBadge';
import { StartTile } from './StartTile';

interface JobRowProps {
  job: Job;
  position?: RowPosition;
  /** Instead of the client and the street. */
  subtitle?: string;
}

export function JobRow({ job, position, subtitle }: JobRowProps) {
  const navigation = useNavigation();
  const { clientOf, streetOf } = useJobWords();
  return (
    <ListRow
      position={position}
      leading={<StartTile start={job.start} />}
      title={job.title}
      titleTrailing={<JobStatusBadge status={job.status} />}
      subtitle={subtitle ?? [clientOf(job), streetOf(job)].filter(Boolean).join(' · ')}
      onPress={() => navigation.navigate('Job', { id: job.id })}
    />
  );
}
