import type { Job } from '@vanclerk/core';
import { useTranslation } from 'react-i18next';
import { Text } from '../../../shared/components';
import { useTeam } from '../../team';
import { TeamAvatars } from './TeamAvatars';

/** Faces and names, for one line of a row. */
export function JobTeam({ job: { assigneeIds } }: { job: Job }) {
  const { t } = useTranslation();
  const { nameOf, firstNameOf } = useTeam();
  const names = assigneeIds.map(assigneeIds.length > 1 ? firstNameOf : nameOf).join(', ');
  return (
    <>
      {names ? <TeamAvatars ids={assigneeIds} /> : null}
      <Text variant="small" tone={names ? 'secondary' : 'muted'} numberOfLines={1} grow>
        {names || t('jobs.unassigned')}
      </Text>
    </>
  );
}
