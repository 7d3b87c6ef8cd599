import type { Client } from '@vanclerk/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useCan, useCollection } from '../../../services/workspace';
import { type Column } from '../../../shared/components';
import { useFormat } from '../../../shared/hooks/useFormat';
import { ListScreen, type ListFilter } from '../../../shared/lists';
import type { ScreenProps } from '../../../shared/navigation';
import { CsvActions, ImportLink } from '../../imports';
import { ClientCell } from '../components/ClientCell';
import { ClientRow } from '../components/ClientRow';
import { useBalances } from '../hooks/useBalances';
import { useClientsByName } from '../hooks/useClientsByName';
import { useClientSearchWords } from '../hooks/useClientSearchWords';
import { useWhereabouts } from '../hooks/useWhereabouts';

export function ClientsScreen({ navigation }: ScreenProps<'Clients'>) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const mayWrite = useCan('clients.write');
  const seesMoney = useCan('invoices.manage');
  const items = useClientsByName();
  const wordsOf = useClientSearchWords();
  const activeCount = useCollection('clients').where('archived', false).length;
  const hasArchived = activeCount < items.length;
  const balances = useBalances();
  const whereaboutsOf = useWhereabouts();
  const owedBy = ({ id }: Client) => (balances.has(id) ? money(balances.get(id) ?? 0) : undefined);

  const filters = useMemo(() => {
    const filter = (value: 'all' | 'owing' | 'archived', test: ListFilter<Client>['test']) => ({
      value,
      label: t(`clients.filters.${value}`),
      test,
    });
    return [
      filter('all', ({ archived }) => !archived),
      ...(balances.size > 0 ? [filter('owing', ({ id }) => balances.has(id))] : []),
      ...(hasArchived ? [filter('archived', ({ archived }) => archived)] : []),
    ];
  }, [t, balances, hasArchived]);

  const balance = {
    title: t('clients.balanceDue'),
    render: owedBy,
    width: 120,
    align: 'right',
    strong: true,
  } as const;
  const columns: Column<Client>[] = [
    { title: t('clients.client'), render: ({ name }) => <ClientCell strong name={name} /> },
    { title: t('clients.site.label'), render: whereaboutsOf },
    { title: t('clients.fields.phone'), render: ({ phone }) => phone, width: 150 },
    { title: t('clients.fields.email'), render: ({ email }) => email },
    ...(seesMoney ? [balance] : []),
  ];

  return (
    <ListScreen
      {...{ items, wordsOf, filters, columns }}
      title={t('navigation.sections.Clients')}
      subtitle={t('clients.activeCount', { count: activeCount })}
      searchPlaceholder={t('clients.search')}
      renderRow={client => (
        <ClientRow client={client} {...(owedBy(client) && { trailing: owedBy(client) })} />
      )}
      onOpen={({ id }) => navigation.navigate('Client', { id })}
      add={
        mayWrite && { label: t('clients.new'), onPress: () => navigation.navigate('ClientForm') }
      }
      actions={<CsvActions kind="clients" />}
      empty={{
        icon: 'people-outline',
        title: t('clients.empty.title'),
        message: t(mayWrite ? 'clients.empty.message' : 'clients.empty.ofOwnJobs'),
        children: <ImportLink kind="clients" />,
      }}
    />
  );
}
