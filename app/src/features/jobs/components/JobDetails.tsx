import { useNavigation } from '@react-navigation/native';
import { awaitsBooking, joinFilled, type Job } from '@vanclerk/core';
import { useTranslation } from 'react-i18next';
import { useCollection } from '../../../services/workspace';
import { Avatar, IconTile, KeyValue, ListRow, Section, Stack } from '../../../shared/components';
import { useFormat } from '../../../shared/hooks/useFormat';
import { useJobWords } from '../hooks/useJobWords';

/** The records that the job belongs with, and its lesser facts. */
export function JobDetails({ job }: { job: Job }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const { momentOf } = useJobWords();
  const client = useCollection('clients').get(job.clientId);
  const site = useCollection('sites').get(job.siteId);
  const request = useCollection('requests').get(job.requestId);
  const quote = useCollection('quotes').get(job.quoteId);

  const facts = {
    siteContact: joinFilled([site?.contactName, site?.contactPhone], '\n'),
    orderReference: job.orderReference,
    preferredDate:
      awaitsBooking(job) && job.preferredDate && format.date(job.preferredDate, 'weekdayAndDate'),
    completedAt: job.completedAt && momentOf(job.completedAt),
  };
  const known = (Object.keys(facts) as (keyof typeof facts)[]).filter(name => facts[name]);

  return (
    <Section icon="information-circle-outline" title={t('jobs.details')}>
      <Stack gap="none">
        {client && (
          <ListRow
            position="plain"
            leading={<Avatar name={client.name} />}
            title={client.name}
            subtitle={client.phone ?? client.email ?? t('jobs.fields.client')}
            onPress={() => navigation.navigate('Client', { id: client.id })}
          />
        )}
        {quote && (
          <ListRow
            position="plain"
            leading={<IconTile icon="document-text-outline" />}
            title={t('jobs.fields.quote')}
            subtitle={quote.number ?? t('common.numberPending')}
            trailing={format.money(quote.totalMinor)}
            onPress={() => navigation.navigate('Quote', { id: quote.id })}
          />
        )}
        {request && (
          <ListRow
            position="plain"
            leading={<IconTile icon="chatbox-outline" />}
            title={t('jobs.fields.request')}
            subtitle={momentOf(request.createdAt)}
            onPress={() => navigation.navigate('Request', { id: request.id })}
          />
        )}
      </Stack>
      {known.map(name => (
        <KeyValue key={name} label={t(`jobs.fields.${name}`)} value={facts[name]} />
      ))}
    </Section>
  );
}
