import { useTranslation } from 'react-i18next';
import {
  Columns,
  DateField,
  FieldRow,
  Notice,
  Section,
  useToast,
} from '../../../shared/components';
import { FormFooter, useLeaveGuard } from '../../../shared/forms';
import { MissingRecord, RecordScreen, type ScreenProps } from '../../../shared/navigation';
import { LineEditor, TaxRateField } from '../../lines';
import { UnbilledNotice } from '../components/UnbilledNotice';
import { useInvoiceForm } from '../hooks/useInvoiceForm';
import { useInvoice, type OpenInvoice } from '../hooks/useInvoices';
import { useInvoiceWords } from '../hooks/useInvoiceWords';

export function InvoiceFormScreen(props: ScreenProps<'InvoiceForm'>) {
  const { t } = useTranslation();
  const open = useInvoice(props.route.params?.id);
  return open ? (
    <InvoiceEditor {...props} open={open} />
  ) : (
    <MissingRecord title={t('invoices.invoice')} />
  );
}

function InvoiceEditor({ open, navigation }: ScreenProps<'InvoiceForm'> & { open: OpenInvoice }) {
  const { t } = useTranslation();
  const toast = useToast();
  const { titleOf, numberOf, subjectOf, sourceOf } = useInvoiceWords();
  const { invoice } = open;
  const { form, isCorrection } = useInvoiceForm(open, id => {
    const isReplaced = id !== invoice.id;
    toast(t(isReplaced ? 'invoices.correct.done' : 'common.saved'));
    navigation.popTo('Invoice', isReplaced ? { id, sheet: 'send' } : { id });
  });
  useLeaveGuard(form);

  return (
    <RecordScreen
      title={isCorrection ? t('invoices.correct.action') : titleOf(invoice)}
      subtitle={subjectOf(invoice)}
      footer={
        <FormFooter
          form={form}
          label={t(isCorrection ? 'invoices.correct.save' : 'invoices.saveDraft')}
        />
      }
    >
      <Columns
        weights={[2, 1]}
        left={
          <>
            {isCorrection && (
              <Notice
                banner
                tone="amber"
                message={t('invoices.correct.notice', { number: numberOf(invoice) })}
              />
            )}
            <UnbilledNotice
              {...open}
              banner
              lines={form.values.lines}
              onAdd={lines => form.set('lines', lines)}
            />
            <LineEditor
              form={form}
              clientId={invoice.clientId}
              sourceOf={line => sourceOf(line, open.billing.books)}
            />
          </>
        }
        right={
          <Section icon="calculator-outline" title={t('quotes.terms')}>
            <TaxRateField {...form.field('taxRate')} />
            <FieldRow>
              <DateField {...form.field('serviceDate')} label={t('invoices.fields.serviceDate')} />
              <DateField {...form.field('dueDate')} label={t('invoices.fields.dueDate')} />
            </FieldRow>
          </Section>
        }
      />
    </RecordScreen>
  );
}
