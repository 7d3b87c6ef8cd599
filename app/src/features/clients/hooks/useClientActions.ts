import { useNavigation } from '@react-navigation/native';
import { joinFilled, type Client } from '@vanclerk/core';
import { useTranslation } from 'react-i18next';
import { useWrites, type Effect } from '../../../services/workspace';
import { useToast } from '../../../shared/components';
import { useAction } from '../../../shared/hooks/useAction';
import { useDestructiveAction } from '../../../shared/hooks/useDestructiveAction';
import { useWorkOf } from './useWorkOf';

const DELETED_WITH_CLIENT = ['requests', 'quotes', 'jobs'] as const;

export function useClientActions(client: Client) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const writes = useWrites();
  const work = useWorkOf(client.id);

  function whatGoesToo() {
    const counts = DELETED_WITH_CLIENT.filter(kind => work[kind].length > 0).map(kind =>
      t(`clients.delete.${kind}`, { count: work[kind].length }),
    );
    const sentences = [
      counts.length > 0 && t('clients.delete.withWork', { work: counts.join(', ') }),
      work.jobs.length > 0 && t('clients.delete.withJobs'),
      t('clients.delete.forGood'),
    ];
    return joinFilled(sentences, ' ');
  }

  return {
    hasInvoices: work.invoices.length > 0,
    archive: useAction(() => writes.update('clients', client, { archived: true })),
    restore: useAction(() => writes.update('clients', client, { archived: false })),
    remove: useDestructiveAction(
      {
        title: t('clients.delete.title', { name: client.name }),
        message: whatGoesToo(),
        confirmLabel: t('clients.delete.action'),
      },
      async () => {
        const also = DELETED_WITH_CLIENT.flatMap(collection =>
          work[collection].map(({ id }): Effect => ({ collection, id, kind: 'delete' })),
        );
        await writes.remove('clients', client, { also });
        toast(t('clients.delete.done'));
        navigation.goBack();
      },
    ),
  };
}
