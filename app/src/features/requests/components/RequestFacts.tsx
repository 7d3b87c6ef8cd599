import { useNavigation } from '@react-navigation/native';
import { summaryOf, type ServiceRequest } from '@vanclerk/core';
import { useTranslation } from 'react-i18next';
import { useCollection } from '../../../services/workspace';
import { KeyValue, ListRow, Section, Stack, Text } from '../../../shared/components';
import { useDayWords } from '../../../shared/hooks/useDayWords';
import { useFormat } from '../../../shared/hooks/useFormat';
import { Thumbnail } from '../../attachments';
import { useTeam } from '../../team';
import { useRequestWords } from '../hooks/useRequestWords';
import { RequestBadge } from './RequestBadge';

/** A longer first line is a paragraph, and would shout as a heading. */
const LONGEST_HEADING = 80;

export function RequestFacts({ request }: { request: ServiceRequest }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { time } = useFormat();
  const { shortDayOf } = useDayWords();
  const { nameOf } = useTeam();
  const { dayWantedOf } = useRequestWords();
  const workOrder = useCollection('attachments').get(request.attachmentId);
  const { createdAt, description, orderReference } = request;
  const heading = summaryOf(request).length <= LONGEST_HEADING ? summaryOf(request) : '';
  const details = description.slice(heading.length).trim();

  return (
    <>
      <Stack padding="lg" align="start">
        <RequestBadge status={request.status} />
        {heading !== '' && (
          <Text variant="title" heading={2}>
            {heading}
          </Text>
        )}
        {details !== '' && <Text tone={heading ? 'secondary' : 'default'}>{details}</Text>}
      </Stack>
      <Section icon="information-circle-outline" title={t('requests.details')} gap="md">
        <KeyValue label={t('requests.fields.preferredDate')} value={dayWantedOf(request)} />
        {orderReference && (
          <KeyValue label={t('requests.fields.orderReference')} value={orderReference} />
        )}
        <KeyValue
          label={t('requests.fields.received')}
          value={`${shortDayOf(createdAt)}, ${time(createdAt)}`}
        />
        <KeyValue label={t('requests.fields.takenBy')} value={nameOf(request.createdBy)} />
        {workOrder && (
          <ListRow
            leading={<Thumbnail attachmentId={workOrder.id} height={46} />}
            title={t('requests.workOrder')}
            subtitle={workOrder.name}
            onPress={() => navigation.navigate('File', { id: workOrder.id })}
          />
        )}
      </Section>
    </>
  );
}
