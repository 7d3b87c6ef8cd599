import { useNavigation } from '@react-navigation/native';
import { sumOf } from '@vanclerk/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Card, IconTile, KeyValue, ListRow, Row, Text } from '../../../shared/components';
import { useFormat } from '../../../shared/hooks/useFormat';
import { useIsWide } from '../../../shared/hooks/useIsWide';
import { spacing } from '../../../theme';
import { useJobWords } from '../../jobs';
import type { JobToBill } from '../jobsToBill';

const SHOWN = 2;

interface ToBillCardProps {
  toBill: readonly JobToBill[];
  onShowAll(): void;
}

/** The completed jobs that have something to bill: a card on a desktop, one row on a phone. */
export function ToBillCard({ toBill, onShowAll }: ToBillCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { money } = useFormat();
  const { numberOf, clientOf } = useJobWords();
  const count = toBill.length;
  const amount = money(sumOf(toBill, one => one.amountMinor));
  const icon = <IconTile icon="checkmark-done-outline" tone="green" />;

  if (!useIsWide()) {
    return count > 0 ? (
      <ListRow
        leading={icon}
        title={t('invoices.toBill.count', { count })}
        subtitle={t('invoices.toBill.worth', { amount })}
        onPress={onShowAll}
      />
    ) : null;
  }

  return (
    <Card raised gap="xs" style={styles.card}>
      <Row justify="between">
        <Text variant="smallLabel" heading={2}>
          {t('invoices.toBill.title')}
        </Text>
        {count > SHOWN && (
          <Button
            variant="link"
            size="pill"
            label={t('invoices.toBill.showAll')}
            onPress={onShowAll}
            style={styles.link}
          />
        )}
      </Row>
      {toBill.slice(0, SHOWN).map(({ job, amountMinor }) => (
        <ListRow
          key={job.id}
          position="plain"
          leading={icon}
          title={job.title}
          subtitle={`${numberOf(job)} · ${clientOf(job)}`}
          trailing={money(amountMinor)}
          onPress={() => navigation.navigate('Job', { id: job.id })}
        />
      ))}
      {count > 0 ? (
        <KeyValue
          variant="small"
          label={t('invoices.toBill.count', { count })}
          value={t('invoices.toBill.worth', { amount })}
        />
      ) : (
        <Row grow gap="md">
          {icon}
          <Text tone="secondary" grow>
            {t('invoices.toBill.none')}
          </Text>
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'space-between' },
  link: { marginVertical: -spacing.lg, marginRight: -spacing.sm },
});
