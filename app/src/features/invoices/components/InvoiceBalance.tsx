import {
  awaitsPayment,
  balanceOf,
  daysBetween,
  isInvoiceOverdue,
  type Invoice,
} from '@vanclerk/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../../../services/workspace';
import { ProgressBar, Row, Stack, Text } from '../../../shared/components';
import { useFormat } from '../../../shared/hooks/useFormat';
import { colors } from '../../../theme';
import { useInvoiceWords } from '../hooks/useInvoiceWords';
import { InvoiceStatusBadge, shownStatusOf } from './InvoiceBadge';

export function InvoiceBalance({ invoice }: { invoice: Invoice }) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const today = useToday();
  const { shortDate } = useInvoiceWords();
  const { status, dueDate, totalMinor, paidMinor } = invoice;
  const isOwed = awaitsPayment(invoice);

  return (
    <Stack role="group" aria-label={t('invoices.fields.balance')}>
      <Row wrap justify="between">
        <View>
          <Text variant="small" tone="muted">
            {isOwed
              ? t('invoices.balanceDue', { date: shortDate(dueDate) })
              : t('invoices.fields.total')}
          </Text>
          <Text variant="figure" style={status === 'void' && styles.struck}>
            {money(isOwed ? balanceOf(invoice) : totalMinor)}
          </Text>
        </View>
        <InvoiceStatusBadge status={shownStatusOf(invoice)} />
      </Row>
      {(isOwed || status === 'paid') && (
        <>
          <ProgressBar
            label={t('invoices.fields.paid')}
            value={totalMinor > 0 ? paidMinor / totalMinor : 1}
            color={colors.success}
            height={8}
          />
          <Row wrap justify="between">
            <Text variant="small" tone="muted">
              <Text variant="smallLabel" tone={paidMinor > 0 ? 'success' : 'muted'}>
                {t('invoices.paidAmount', { amount: money(paidMinor) })}
              </Text>{' '}
              {t('invoices.ofTotal', { amount: money(totalMinor) })}
            </Text>
            {isInvoiceOverdue(invoice, today) && (
              <Text variant="smallLabel" tone="brand">
                {t('invoices.daysOverdue', { count: daysBetween(dueDate, today) })}
              </Text>
            )}
          </Row>
        </>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  struck: { color: colors.textMuted, textDecorationLine: 'line-through' },
});
