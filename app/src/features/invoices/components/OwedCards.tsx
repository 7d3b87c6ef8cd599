import {
  dayWindow,
  firstDayOf,
  isInvoiceOverdue,
  monthOf,
  owedByAge,
  owedOn,
  receivedOf,
} from '@vanclerk/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCollection, useToday } from '../../../services/workspace';
import { Card, Divider, KeyValue, ProgressBar, Stack, Text } from '../../../shared/components';
import { useFormat } from '../../../shared/hooks/useFormat';
import { colors, tones } from '../../../theme';
import { useUnpaidInvoices } from '../hooks/useInvoices';

const AGE_COLORS = {
  notDue: tones.sky.dot,
  upTo30: tones.amber.dot,
  upTo60: tones.orange.dot,
  older: colors.brand,
};

export function OwedCard() {
  const { t } = useTranslation();
  const { money, timeZone } = useFormat();
  const today = useToday();
  const { all: payments } = useCollection('payments');
  const unpaid = useUnpaidInvoices();
  const receivedMinor = useMemo(() => {
    const { start } = dayWindow(firstDayOf(monthOf(today)), timeZone);
    return receivedOf(payments.filter(({ receivedAt }) => receivedAt >= start));
  }, [payments, today, timeZone]);
  const overdueMinor = owedOn(unpaid.filter(invoice => isInvoiceOverdue(invoice, today)));

  return (
    <Card raised gap="md" role="group" aria-label={t('invoices.summary.owed')} style={styles.card}>
      <View>
        <Text variant="smallLabel" heading={2}>
          {t('invoices.summary.owed')}
        </Text>
        <Text variant="figure">{money(owedOn(unpaid))}</Text>
        <Text variant="small" tone="muted">
          {t('invoices.summary.unpaid', { count: unpaid.length })}
        </Text>
      </View>
      <Divider />
      <Stack gap="xs">
        <KeyValue
          variant="small"
          label={t('invoices.summary.overdue')}
          value={money(overdueMinor)}
          tone={overdueMinor > 0 ? 'brand' : undefined}
        />
        <KeyValue
          variant="small"
          label={t('invoices.summary.received')}
          value={money(receivedMinor)}
        />
      </Stack>
    </Card>
  );
}

export function OwedByAgeCard() {
  const { t } = useTranslation();
  const { money } = useFormat();
  const today = useToday();
  const unpaid = useUnpaidInvoices();
  const ages = owedByAge(unpaid, today);
  const allMinor = owedOn(unpaid);

  return (
    <Card raised gap="sm" style={styles.card}>
      <Text variant="smallLabel" heading={2}>
        {t('invoices.summary.byAge')}
      </Text>
      {ages.map(({ age, owedMinor }) => (
        <Stack key={age} gap="xs">
          <KeyValue variant="small" label={t(`invoices.ages.${age}`)} value={money(owedMinor)} />
          <ProgressBar
            label={t(`invoices.ages.${age}`)}
            value={owedMinor && owedMinor / allMinor}
            color={AGE_COLORS[age]}
            height={6}
          />
        </Stack>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'space-between' },
});
