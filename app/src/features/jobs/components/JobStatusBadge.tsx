import type { JobStatus } from '@vanclerk/core';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../shared/components';
import type { Tone } from '../../../theme';

export const JOB_TONES: Record<JobStatus, Tone> = {
  unscheduled: 'neutral',
  scheduled: 'sky',
  en_route: 'amber',
  in_progress: 'orange',
  completed: 'green',
  cancelled: 'red',
};

export function JobStatusBadge({ status }: { status: JobStatus }) {
  const { t } = useTranslation();
  return <Badge label={t(`jobs.status.${status}`)} tone={JOB_TONES[status]} />;
}
