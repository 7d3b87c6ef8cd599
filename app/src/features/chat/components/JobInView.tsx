import type { Job } from '@vanclerk/core';
import { useTranslation } from 'react-i18next';
import { IconButton, Row, Stack, Text } from '../../../shared/components';
import { useJobWords } from '../../jobs';
import { RecordTile } from './RecordTile';

/** Says which job "this job" means. */
export function JobInView({ job, onRemove }: { job: Job; onRemove(): void }) {
  const { t } = useTranslation();
  const { labelOf, clientOf } = useJobWords();
  return (
    <Row gap="md">
      <RecordTile entity="jobs" id={job.id} />
      <Stack gap="none" grow>
        <Text variant="small" tone="muted" numberOfLines={1}>
          {t('chat.job.about', { client: clientOf(job) })}
        </Text>
        <Text variant="label" numberOfLines={1}>
          {labelOf(job)}
        </Text>
      </Stack>
      <IconButton variant="muted" icon="close" label={t('chat.job.remove')} onPress={onRemove} />
    </Row>
  );
}
