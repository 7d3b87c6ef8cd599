import { useNavigation } from '@react-navigation/native';
import type { Client } from '@vanclerk/core';
import { useTranslation } from 'react-i18next';
import { Avatar, Badge, ListRow, type ListRowProps } from '../../../shared/components';
import { useWhereabouts } from '../hooks/useWhereabouts';

export function ClientRow({ client, ...row }: { client: Client } & Partial<ListRowProps>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const whereaboutsOf = useWhereabouts();
  return (
    <ListRow
      leading={<Avatar name={client.name} />}
      title={client.name}
      subtitle={whereaboutsOf(client) ?? client.phone ?? client.email}
      trailing={client.archived && <Badge label={t('clients.archived')} />}
      onPress={() => navigation.navigate('Client', { id: client.id })}
      {...row}
    />
  );
}
