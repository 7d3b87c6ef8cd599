import { useNavigation } from '@react-navigation/native';
import type { ChatLink, LinkedEntity } from '@vanclerk/core';

const SCREENS = {
  jobs: 'Job',
  clients: 'Client',
  requests: 'Request',
  quotes: 'Quote',
  invoices: 'Invoice',
  parts: 'Part',
  expenses: 'Expense',
} as const satisfies Record<LinkedEntity, string>;

export function useOpenRecord() {
  const navigation = useNavigation();
  return ({ entity, recordId }: Pick<ChatLink, 'entity' | 'recordId'>) =>
    navigation.navigate(SCREENS[entity], { id: recordId });
}
