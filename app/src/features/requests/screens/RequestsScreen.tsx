import { REQUEST_STATUSES, shortAddress, summaryOf, type ServiceRequest } from '@vanclerk/core';
import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { defineIndex, useCollection } from '../../../services/workspace';
import type { Column } from '../../../shared/components';
import { useDayWords } from '../../../shared/hooks/useDayWords';
import { ListScreen } from '../../../shared/lists';
import type { ScreenProps } from '../../../shared/navigation';
import { ClientCell } from '../../clients';
import { RequestBadge } from '../components/RequestBadge';
import { RequestRow } from '../components/RequestRow';
import { useRequestWords } from '../hooks/useRequestWords';

/** Those that nobody has dealt with come first, however old they are. */
const byUrgency = defineIndex('requests', {
  sortKeyOf: ({ status, createdAt }) => `${status === 'new' ? 1 : 0} ${createdAt}`,
  order: 'descending',
});

export function RequestsScreen({ navigation }: ScreenProps<'Requests'>) {
  const { t } = useTranslation();
  const { shortDayOf } = useDayWords();
  const requests = useCollection('requests');
  const { clientOf, addressOf, dayWantedOf } = useRequestWords();
  const items = requests.listed(byUrgency);
  const count = requests.where('status', 'new').length;

  const wordsOf = useCallback(
    (request: ServiceRequest) => [
      request.description,
      request.orderReference,
      clientOf(request),
      addressOf(request),
    ],
    [clientOf, addressOf],
  );
  const filters = useMemo(
    () =>
      REQUEST_STATUSES.map(value => ({
        value,
        label: t(`requests.status.${value}`),
        test: ({ status }: ServiceRequest) => status === value,
      })),
    [t],
  );
  const columns: Column<ServiceRequest>[] = [
    { title: t('requests.request'), render: summaryOf, flex: 4, strong: true },
    { title: t('clients.client'), render: one => <ClientCell name={clientOf(one)} />, flex: 4 },
    { title: t('clients.site.label'), render: one => shortAddress(addressOf(one)), flex: 3 },
    { title: t('requests.fields.preferredDate'), render: dayWantedOf, width: 124 },
    { title: t('requests.fields.received'), render: one => shortDayOf(one.createdAt), width: 110 },
    {
      title: t('requests.fields.status'),
      render: one => <RequestBadge status={one.status} />,
      width: 116,
    },
  ];

  return (
    <ListScreen
      {...{ items, wordsOf, filters, columns }}
      title={t('navigation.sections.Requests')}
      subtitle={count > 0 ? t('requests.newCount', { count }) : undefined}
      searchPlaceholder={t('requests.search')}
      renderRow={request => <RequestRow request={request} />}
      onOpen={({ id }) => navigation.navigate('Request', { id })}
      add={{ label: t('requests.new'), onPress: () => navigation.navigate('RequestForm') }}
      empty={{
        icon: 'chatbox-outline',
        title: t('requests.empty.title'),
        message: t('requests.empty.message'),
      }}
    />
  );
}
