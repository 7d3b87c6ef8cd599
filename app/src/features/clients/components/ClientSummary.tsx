import type { Client } from '@vanclerk/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar, Row, Text } from '../../../shared/components';
import { useFormat } from '../../../shared/hooks/useFormat';
import { useBalances } from '../hooks/useBalances';

export function ClientSummary({ client }: { client: Client }) {
  const { t } = useTranslation();
  const format = useFormat();
  const balance = useBalances().get(client.id);
  return (
    <Row padding="lg" gap="md" wrap>
      <Avatar name={client.name} size={56} />
      <View style={styles.name}>
        <Text variant="title" heading={2}>
          {client.name}
        </Text>
        <Text variant="small" tone="muted">
          {t('clients.since', { month: format.dayOf(client.createdAt, 'shortMonthAndYear') })}
        </Text>
      </View>
      {balance !== undefined && (
        <View style={styles.balance}>
          <Text variant="heading">{format.money(balance)}</Text>
          <Text variant="small" tone="muted">
            {t('clients.balanceDue')}
          </Text>
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  name: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
  balance: { alignItems: 'flex-end', marginLeft: 'auto' },
});
