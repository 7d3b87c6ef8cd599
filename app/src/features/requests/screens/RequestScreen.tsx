import { isOpenRequest, type ServiceRequest } from '@vanclerk/core';
import { useTranslation } from 'react-i18next';
import { useCan, useCollection } from '../../../services/workspace';
import { ActionMenu, Columns, HeaderAction, Section, Text } from '../../../shared/components';
import { MissingRecord, RecordScreen, type ScreenProps } from '../../../shared/navigation';
import { PlaceSection } from '../../clients';
import { JobRow, useJobWords } from '../../jobs';
import { QuoteRow } from '../../quotes';
import { RequestFacts } from '../components/RequestFacts';
import { RequestFooter } from '../components/RequestFooter';
import { useRequestActions } from '../hooks/useRequestActions';
import { useRequestWords } from '../hooks/useRequestWords';

export function RequestScreen({ route }: ScreenProps<'Request'>) {
  const { t } = useTranslation();
  const request = useCollection('requests').get(route.params.id);
  return request ? (
    <RequestDetail request={request} />
  ) : (
    <MissingRecord title={t('requests.request')} />
  );
}

function RequestDetail({ request }: { request: ServiceRequest }) {
  const { t } = useTranslation();
  const isOffice = useCan('requests.write');
  const { clientOf } = useRequestWords();
  const { windowOf } = useJobWords();
  const actions = useRequestActions(request);
  const { quotes, jobs } = actions;

  const headerActions = isOffice && (
    <>
      <HeaderAction icon="create-outline" label={t('common.edit')} onPress={actions.edit} />
      <ActionMenu
        title={t('requests.request')}
        actions={[
          isOpenRequest(request) && {
            icon: 'archive-outline',
            label: t('requests.close'),
            subtitle: t('requests.closeHint'),
            onPress: actions.close.run,
          },
          {
            icon: 'trash-outline',
            label: t('requests.delete.action'),
            destructive: true,
            onPress: actions.remove.run,
          },
        ]}
      />
    </>
  );

  return (
    <RecordScreen
      title={t('requests.request')}
      subtitle={clientOf(request)}
      actions={headerActions}
      footer={isOffice && <RequestFooter status={request.status} actions={actions} />}
    >
      <Columns
        weights={[3, 2]}
        left={<RequestFacts request={request} />}
        right={
          <>
            <PlaceSection
              clientId={request.clientId}
              siteId={request.siteId}
              entered={{ name: request.enteredName, address: request.enteredAddress }}
            />
            <Section icon="albums-outline" title={t('clients.work.title')}>
              {jobs.map(job => (
                <JobRow key={job.id} job={job} subtitle={windowOf(job)} />
              ))}
              {quotes.map(quote => (
                <QuoteRow key={quote.id} quote={quote} />
              ))}
              {jobs.length + quotes.length === 0 && (
                <Text tone="muted">
                  {t(isOffice ? 'requests.noWork' : 'requests.withTheOffice')}
                </Text>
              )}
            </Section>
          </>
        }
      />
    </RecordScreen>
  );
}
