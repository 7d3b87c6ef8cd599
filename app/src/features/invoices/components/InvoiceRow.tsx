import { useNavigation } from '@react-navigation/native';
import { awaitsPayment, balanceOf, joinFacts, type Invoice } from '@vanclerk/core';
import { useTranslation } from 'react-i18next';
import { IconTile, ListRow, Text, type ListRowProps } from '../../../shared/components';
import { useFormat } from '../../../shared/hooks/useFormat';
import { useInvoiceWords } from '../hooks/useInvoiceWords';
import { InvoiceBadge } from './InvoiceBadge';

interface InvoiceRowProps extends Partial<ListRowProps> {
  invoice: Invoice;
  /** Where the screen already names the client. */
  byNumber?: boolean;
}

export function InvoiceRow({ invoice, byNumber, ...row }: InvoiceRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { money } = useFormat();
  const { clientOf, numberOf, titleOf, shortDate } = useInvoiceWords();
  const when = awaitsPayment(invoice)
    ? t('invoices.dueOn', { date: shortDate(invoice.dueDate) })
    : invoice.issueDate && shortDate(invoice.issueDate);

  return (
    <ListRow
      leading={<IconTile icon="document-text-outline" />}
      title={byNumber ? titleOf(invoice) : clientOf(invoice)}
      subtitle={joinFacts([!byNumber && numberOf(invoice), when])}
      trailing={
        <>
          <Text variant="amount">{money(invoice.totalMinor)}</Text>
          <InvoiceBadge invoice={invoice} />
        </>
      }
      onPress={() => navigation.navigate('Invoice', { id: invoice.id })}
      {...row}
    >
      {invoice.status === 'partly_paid' && (
        <Text variant="smallLabel" tone="warning">
          {t('invoices.leftToPay', { amount: money(balanceOf(invoice)) })}
        </Text>
      )}
    </ListRow>
  );
}
