import { balanceOf, type Invoice } from '@vanclerk/core';
import { useTranslation } from 'react-i18next';
import { Button, Footer } from '../../../shared/components';
import type { InvoiceActions } from '../hooks/useInvoiceActions';

/** The invoice's next step. One that is settled has none. */
export function InvoiceFooter({ invoice, actions }: { invoice: Invoice; actions: InvoiceActions }) {
  const { t } = useTranslation();
  const recordPayment = { label: t('payments.payment.record'), onPress: actions.recordPayment };
  const isOwed = balanceOf(invoice) > 0;

  if (invoice.refundDueMinor > 0) {
    return (
      <Footer>
        <Button label={t('payments.refund.record')} onPress={actions.markRefunded} />
      </Footer>
    );
  }
  if (invoice.status === 'draft') {
    const addLines = { icon: 'add', label: t('invoices.addLines'), onPress: actions.edit } as const;
    return (
      <Footer>
        {isOwed && <Button {...recordPayment} variant="secondary" />}
        <Button {...(invoice.lines.length > 0 ? actions.send : addLines)} />
      </Footer>
    );
  }
  return isOwed ? (
    <Footer>
      <Button {...actions.takeCard} variant="secondary" />
      <Button {...recordPayment} />
    </Footer>
  ) : null;
}
