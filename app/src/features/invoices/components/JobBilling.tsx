import { isOpenJob, sortBy, wantsNewInvoice, type Job } from '@vanclerk/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, positionIn, Row, Section, Text } from '../../../shared/components';
import { useBilling } from '../hooks/useBilling';
import { useStartInvoice } from '../hooks/useStartInvoice';
import { InvoiceRow } from './InvoiceRow';
import { JobMargin } from './JobMargin';

/** An admin's sections of a job's screen: its margin and its invoices. */
export function JobBilling({ job }: { job: Job }) {
  const { t } = useTranslation();
  const { books } = useBilling()(job);
  const start = useStartInvoice();
  const invoices = sortBy(books.invoices, one => one.createdAt, 'descending');
  // A completed job has this as its main button.
  const offersInvoice = isOpenJob(job) && wantsNewInvoice(books);

  return (
    <>
      <JobMargin books={books} />
      {(invoices.length > 0 || offersInvoice) && (
        <Section icon="document-text-outline" title={t('navigation.sections.Invoices')}>
          <View>
            {invoices.map((invoice, index) => (
              <InvoiceRow
                key={invoice.id}
                byNumber
                invoice={invoice}
                position={positionIn(index, invoices.length)}
              />
            ))}
            {invoices.length === 0 && (
              <Text variant="small" tone="muted">
                {t('invoices.depositHint')}
              </Text>
            )}
          </View>
          {offersInvoice && (
            <Row>
              <Button
                variant="secondary"
                size="pill"
                icon="add"
                label={t('invoices.create')}
                busy={start.busy}
                onPress={() => start.run(job)}
              />
            </Row>
          )}
        </Section>
      )}
    </>
  );
}
