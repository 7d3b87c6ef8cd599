import { isOpenJob, sumOf } from '@vanclerk/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCan } from '../../../services/workspace';
import { Card, Row, Text } from '../../../shared/components';
import { useFormat } from '../../../shared/hooks/useFormat';
import { spacing } from '../../../theme';
import { useWorkOf } from '../hooks/useWorkOf';

/** Where things stand with a client, for the office's desktop. */
export function ClientFigures({ clientId }: { clientId: string }) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const seesInvoices = useCan('invoices.manage');
  const { quotes, jobs, invoices } = useWorkOf(clientId);
  const awaited = quotes.filter(({ status }) => status === 'sent');
  const completed = jobs.filter(({ status }) => status === 'completed');

  return (
    <Row gap="lg" align="stretch" style={styles.figures}>
      <Figure label={t('clients.figures.openJobs')} value={jobs.filter(isOpenJob).length} />
      <Figure label={t('clients.figures.completedJobs')} value={completed.length} />
      <Figure
        label={t('clients.figures.quoted')}
        value={money(sumOf(awaited, quote => quote.totalMinor))}
      />
      {seesInvoices && (
        <Figure
          label={t('clients.figures.paid')}
          value={money(sumOf(invoices, invoice => invoice.paidMinor))}
        />
      )}
    </Row>
  );
}

function Figure({ label, value }: { label: string; value: string | number }) {
  return (
    <Card raised gap="xs" style={styles.figure}>
      <Text variant="smallLabel" tone="secondary">
        {label}
      </Text>
      <Text variant="figure">{value}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: { paddingBottom: spacing.lg },
  figure: { flex: 1 },
});
