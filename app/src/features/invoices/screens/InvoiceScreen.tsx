import { useTranslation } from 'react-i18next';
import { ActionMenu, Columns, HeaderAction, Stack } from '../../../shared/components';
import { MissingRecord, RecordScreen, type ScreenProps } from '../../../shared/navigation';
import { CheckoutNotice } from '../../cards';
import { PlaceSection } from '../../clients';
import { MailingNotice } from '../../delivery';
import { DraftNotices } from '../components/DraftNotices';
import { InvoiceBalance } from '../components/InvoiceBalance';
import { InvoiceDetails } from '../components/InvoiceDetails';
import { InvoiceFooter } from '../components/InvoiceFooter';
import { InvoiceLines } from '../components/InvoiceLines';
import { InvoiceNotices } from '../components/InvoiceNotices';
import { InvoicePayments } from '../components/InvoicePayments';
import { RecordPaymentSheet } from '../components/RecordPaymentSheet';
import { SendInvoiceSheet } from '../components/SendInvoiceSheet';
import { useInvoiceActions } from '../hooks/useInvoiceActions';
import { useInvoice, type OpenInvoice } from '../hooks/useInvoices';
import { useInvoiceWords } from '../hooks/useInvoiceWords';

export function InvoiceScreen(props: ScreenProps<'Invoice'>) {
  const { t } = useTranslation();
  const open = useInvoice(props.route.params.id);
  return open ? (
    <InvoiceView {...props} open={open} />
  ) : (
    <MissingRecord title={t('invoices.invoice')} />
  );
}

function InvoiceView({ open, navigation, route }: ScreenProps<'Invoice'> & { open: OpenInvoice }) {
  const { t } = useTranslation();
  const { titleOf, subjectOf } = useInvoiceWords();
  const actions = useInvoiceActions(open);
  const { invoice, billing } = open;
  const { sheet } = route.params;
  const isDraft = invoice.status === 'draft';
  const closeSheet = () => navigation.setParams({ sheet: undefined });

  const headerActions = (
    <>
      {isDraft ? (
        <HeaderAction icon="create-outline" label={t('common.edit')} onPress={actions.edit} />
      ) : (
        <HeaderAction {...actions.share} />
      )}
      <ActionMenu title={titleOf(invoice)} actions={actions.menu} />
    </>
  );

  return (
    <RecordScreen
      title={titleOf(invoice)}
      subtitle={subjectOf(invoice)}
      actions={headerActions}
      footer={<InvoiceFooter invoice={invoice} actions={actions} />}
    >
      <Columns
        weights={[3, 2]}
        left={
          <>
            <Stack padding="lg" gap="md">
              <InvoiceBalance invoice={invoice} />
              <CheckoutNotice invoice={invoice} />
              {invoice.mailing && invoice.status !== 'void' && (
                <MailingNotice
                  recordId={invoice.id}
                  mailing={invoice.mailing}
                  onRetry={actions.send.onPress}
                />
              )}
              {isDraft ? (
                <DraftNotices {...open} onEdit={actions.edit} />
              ) : (
                <InvoiceNotices {...open} />
              )}
            </Stack>
            <InvoiceLines {...open} />
          </>
        }
        right={
          <>
            <InvoicePayments {...open} />
            <InvoiceDetails {...open} />
            <PlaceSection clientId={invoice.clientId} siteId={billing.books.job.siteId} />
          </>
        }
      />
      {sheet === 'send' && <SendInvoiceSheet {...open} onClose={closeSheet} />}
      {(sheet === 'payment' || sheet === 'refund') && (
        <RecordPaymentSheet {...open} kind={sheet} onClose={closeSheet} />
      )}
    </RecordScreen>
  );
}
