import { signedAmountOf, sortBy, type Payment } from '@vanclerk/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconTile, ListRow, Section, Text } from '../../../shared/components';
import { useDayWords } from '../../../shared/hooks/useDayWords';
import { useFormat } from '../../../shared/hooks/useFormat';
import { useTeam } from '../../team';
import type { OpenInvoice } from '../hooks/useInvoices';
import { METHOD_ICONS } from '../methods';
import { PaymentDetailSheet } from './PaymentDetailSheet';

function PaymentRow({ payment, onPress }: { payment: Payment; onPress(): void }) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const { shortDayOf } = useDayWords();
  const { firstNameOf } = useTeam();
  const { method, isRefund, reversedBy } = payment;
  const isIncome = !isRefund && !reversedBy;
  const how = t(`payments.methods.${method}`);
  const origin =
    method === 'card' && isIncome
      ? t('payments.paidOnline')
      : t(reversedBy ? 'payments.reversedBy' : 'payments.recordedBy', {
          name: firstNameOf(reversedBy ?? payment.createdBy),
        });

  return (
    <ListRow
      position="plain"
      leading={
        <IconTile icon={METHOD_ICONS[method]} tone={isIncome ? 'green' : 'slate'} size={40} />
      }
      title={isRefund ? `${t('payments.refund.name')} · ${how}` : how}
      subtitle={`${shortDayOf(payment.receivedAt)} · ${origin}`}
      trailing={
        <Text
          variant="amount"
          tone={isIncome ? 'success' : 'secondary'}
          style={reversedBy ? styles.struck : undefined}
        >
          {money(signedAmountOf(payment))}
        </Text>
      }
      onPress={onPress}
    />
  );
}

export function InvoicePayments({ invoice, billing }: OpenInvoice) {
  const { t } = useTranslation();
  const [openId, setOpenId] = useState<string>();
  const payments = sortBy(billing.books.paymentsOf(invoice), one => one.receivedAt + one.createdAt);
  const opened = payments.find(({ id }) => id === openId);
  if (payments.length === 0 && invoice.status !== 'sent') {
    return null;
  }

  return (
    <Section icon="wallet-outline" title={t('payments.title')} gap="none">
      {payments.map(payment => (
        <PaymentRow key={payment.id} payment={payment} onPress={() => setOpenId(payment.id)} />
      ))}
      {payments.length === 0 && <Text tone="muted">{t('payments.none')}</Text>}
      {opened && (
        <PaymentDetailSheet
          payment={opened}
          reverse={() => billing.reverse(invoice, opened)}
          onClose={() => setOpenId(undefined)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  struck: { textDecorationLine: 'line-through' },
});
