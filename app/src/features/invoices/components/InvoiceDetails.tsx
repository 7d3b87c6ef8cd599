import { datesOnIssue } from '@vanclerk/core';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../../services/workspace';
import { KeyValue, Section } from '../../../shared/components';
import { useFormat } from '../../../shared/hooks/useFormat';
import { JobRow, useJobWords } from '../../jobs';
import { useTeam } from '../../team';
import type { OpenInvoice } from '../hooks/useInvoices';

export function InvoiceDetails({ invoice, billing: { books } }: OpenInvoice) {
  const { t } = useTranslation();
  const { date, dayOf } = useFormat();
  const today = useToday();
  const { nameOf } = useTeam();
  const { numberOf, windowOf } = useJobWords();
  const { issueDate, sentAt, voidedAt } = invoice;
  const { serviceDate, dueDate } =
    invoice.status === 'draft' ? datesOnIssue(invoice, books, today) : invoice;
  const facts = [
    ['issueDate', issueDate && date(issueDate)],
    ['serviceDate', serviceDate && date(serviceDate)],
    ['dueDate', !voidedAt && date(dueDate)],
    ['sentOn', sentAt && dayOf(sentAt)],
    ['voidedOn', voidedAt && dayOf(voidedAt)],
    ['createdBy', nameOf(invoice.createdBy)],
  ] as const;

  return (
    <Section icon="calendar-outline" title={t('invoices.details')} gap="md">
      {facts.map(([name, value]) =>
        value ? <KeyValue key={name} label={t(`invoices.fields.${name}`)} value={value} /> : null,
      )}
      <JobRow job={books.job} subtitle={`${numberOf(books.job)} · ${windowOf(books.job)}`} />
    </Section>
  );
}
