import { useNavigation } from '@react-navigation/native';
import type { Client } from '@vanclerk/core';
import { useTranslation } from 'react-i18next';
import { useCan, useCollection } from '../../../services/workspace';
import {
  ActionMenu,
  Button,
  Columns,
  Footer,
  HeaderAction,
  Notice,
} from '../../../shared/components';
import { useIsWide } from '../../../shared/hooks/useIsWide';
import { MissingRecord, RecordScreen, type ScreenProps } from '../../../shared/navigation';
import { ClientContact } from '../components/ClientContact';
import { ClientDetails } from '../components/ClientDetails';
import { ClientFigures } from '../components/ClientFigures';
import { ClientSites } from '../components/ClientSites';
import { ClientSummary } from '../components/ClientSummary';
import { ClientWork } from '../components/ClientWork';
import { useClientActions } from '../hooks/useClientActions';

export function ClientScreen({ route }: ScreenProps<'Client'>) {
  const { t } = useTranslation();
  const client = useCollection('clients').get(route.params.id);
  return client ? <ClientDetail client={client} /> : <MissingRecord title={t('clients.client')} />;
}

function ClientDetail({ client }: { client: Client }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isWide = useIsWide();
  const isOffice = useCan('clients.write');
  const { hasInvoices, ...changes } = useClientActions(client);
  const { id: clientId, archived } = client;

  const newQuote = {
    icon: 'pricetag-outline',
    label: t('quotes.new'),
    onPress: () => navigation.navigate('QuoteForm', { clientId }),
  } as const;
  const newJob = {
    icon: 'briefcase-outline',
    label: t('jobs.new'),
    onPress: () => navigation.navigate('JobForm', { clientId }),
  } as const;
  const restore = { label: t('clients.restore'), onPress: changes.restore.run };
  const archive = {
    label: t('clients.archive'),
    subtitle: t('clients.archiveHint'),
    onPress: changes.archive.run,
  };

  const actions = isOffice && (
    <>
      <HeaderAction
        icon="create-outline"
        label={t('common.edit')}
        onPress={() => navigation.navigate('ClientForm', { id: clientId })}
      />
      <ActionMenu
        title={client.name}
        actions={[
          !isWide && newQuote,
          !isWide && newJob,
          { ...(archived ? restore : archive), icon: 'archive-outline' },
          {
            icon: 'trash-outline',
            label: t('clients.delete.action'),
            subtitle: hasInvoices ? t('clients.rules.hasInvoices') : undefined,
            destructive: true,
            disabled: hasInvoices,
            onPress: changes.remove.run,
          },
        ]}
      />
    </>
  );

  return (
    <RecordScreen
      title={t('clients.client')}
      actions={actions}
      footer={
        <Footer>
          {isWide && isOffice && <Button {...newQuote} variant="secondary" />}
          {isWide && isOffice && <Button {...newJob} variant="secondary" />}
          <Button
            icon="add"
            label={t('requests.new')}
            onPress={() => navigation.navigate('RequestForm', { clientId })}
          />
        </Footer>
      }
    >
      {isWide && isOffice && <ClientFigures clientId={clientId} />}
      <Columns
        weights={[2, 3]}
        left={
          <>
            {archived && (
              <Notice
                banner
                tone="slate"
                icon="archive-outline"
                message={t('clients.isArchived')}
                action={isOffice ? restore : undefined}
              />
            )}
            <ClientSummary client={client} />
            <ClientContact client={client} />
            <ClientSites clientId={clientId} />
            <ClientDetails client={client} />
          </>
        }
        right={<ClientWork clientId={clientId} />}
      />
    </RecordScreen>
  );
}
