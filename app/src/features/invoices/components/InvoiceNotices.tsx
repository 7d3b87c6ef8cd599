import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../shared/components';
import { useFormat } from '../../../shared/hooks/useFormat';
import type { OpenInvoice } from '../hooks/useInvoices';
import { useInvoiceWords } from '../hooks/useInvoiceWords';

/** What there is to know about an invoice that is issued or void. */
export function InvoiceNotices({ invoice, billing }: OpenInvoice) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { money } = useFormat();
  const { numberOf } = useInvoiceWords();

  function linkTo(id: string | null, relation: 'replaces' | 'replacedBy') {
    const other = billing.books.invoices.find(one => one.id === id);
    const open = () => navigation.dispatch(StackActions.push('Invoice', { id }));
    return (
      other && (
        <Notice
          tone="slate"
          icon="swap-horizontal"
          message={t(`invoices.correct.${relation}`, { number: numberOf(other) })}
          action={{ label: t('invoices.open'), onPress: open }}
        />
      )
    );
  }

  return (
    <>
      {invoice.refundDueMinor > 0 && (
        <Notice
          tone="orange"
          title={t('payments.refund.due', { amount: money(invoice.refundDueMinor) })}
          message={t('payments.refund.why')}
        />
      )}
      {linkTo(invoice.replacedById, 'replacedBy')}
      {invoice.status === 'void' && !invoice.replacedById && (
        <Notice tone="slate" icon="ban-outline" message={t('invoices.void.notice')} />
      )}
      {linkTo(invoice.replacesId, 'replaces')}
    </>
  );
}
