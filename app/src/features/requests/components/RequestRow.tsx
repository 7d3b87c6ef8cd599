import { useNavigation } from '@react-navigation/native';
import { summaryOf, type ServiceRequest } from '@vanclerk/core';
import { IconTile, ListRow, type ListRowProps } from '../../../shared/components';
import { useRequestWords } from '../hooks/useRequestWords';
import { RequestBadge } from './RequestBadge';

export function RequestRow({
  request,
  ...row
}: { request: ServiceRequest } & Partial<ListRowProps>) {
  const navigation = useNavigation();
  const { clientOf, dayWantedOf } = useRequestWords();
  return (
    <ListRow
      leading={<IconTile icon="chatbox-outline" />}
      title={summaryOf(request)}
      titleTrailing={<RequestBadge status={request.status} />}
      subtitle={`${clientOf(request)} · ${dayWantedOf(request)}`}
      onPress={() => navigation.navigate('Request', { id: request.id })}
      {...row}
    />
  );
}
