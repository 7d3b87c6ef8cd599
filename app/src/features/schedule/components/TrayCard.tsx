import { joinFacts, summaryOf, type Job, type ServiceRequest } from '@vanclerk/core';
import { useTranslation } from 'react-i18next';
import { useCollection } from '../../../services/workspace';
import { Card, Icon, Row, Stack, Text } from '../../../shared/components';
import { useFormat } from '../../../shared/hooks/useFormat';

export type Waiting =
  { job: Job; request?: undefined } | { request: ServiceRequest; job?: undefined };

/** A job or a request that has no place on the board yet. Without `onPress` it is a drag's ghost. */
export function TrayCard({ job, request, onPress }: Waiting & { onPress?(): void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { clientId, preferredDate } = job ?? request;
  const client = useCollection('clients').get(clientId);
  const details = [
    request && t('sync.records.requests'),
    job?.plannedMinutes && t('jobs.parts.hours', { hours: format.hours(job.plannedMinutes) }),
    preferredDate ? format.date(preferredDate, 'short') : t('schedule.anyDay'),
  ];

  return (
    <Card padding="sm" selected={!onPress} onPress={onPress}>
      <Row padding="xs">
        <Stack gap="none" grow>
          <Text variant="smallLabel" numberOfLines={1}>
            {job ? job.title : summaryOf(request)}
          </Text>
          <Text variant="small" tone="muted" numberOfLines={1}>
            {client?.name}
          </Text>
          {onPress && (
            <Text variant="caption" tone="muted" numberOfLines={1}>
              {joinFacts(details)}
            </Text>
          )}
        </Stack>
        {onPress && <Icon name="reorder-two-outline" tone="muted" />}
      </Row>
    </Card>
  );
}
