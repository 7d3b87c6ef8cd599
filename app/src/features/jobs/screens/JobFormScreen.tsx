import { isOpenQuote } from '@vanclerk/core';
import { useTranslation } from 'react-i18next';
import { useCollection } from '../../../services/workspace';
import { Notice, Section, TextField, useToast } from '../../../shared/components';
import { FormFooter, useLeaveGuard } from '../../../shared/forms';
import { useFormat } from '../../../shared/hooks/useFormat';
import { MissingRecord, RecordScreen, type ScreenProps } from '../../../shared/navigation';
import { PlaceFields } from '../../clients';
import { BookingFields } from '../components/BookingFields';
import { useJobForm } from '../hooks/useJobForm';

export function JobFormScreen({ navigation, route: { params } }: ScreenProps<'JobForm'>) {
  const { t } = useTranslation();
  const toast = useToast();
  const { money } = useFormat();
  const job = useCollection('jobs').get(params?.id);
  const { form, quote, keepsClient } = useJobForm(job, params, (id, wasMadeMeanwhile) => {
    if (wasMadeMeanwhile) {
      toast(t('jobs.madeTwice.toast'), { tone: 'error' });
      return navigation.replace('Job', { id, tab: 'notes' });
    }
    toast(t('common.saved'));
    return job ? navigation.goBack() : navigation.replace('Job', { id });
  });
  useLeaveGuard(form);

  const title = t(params?.id ? 'jobs.edit' : 'jobs.new');
  if (params?.id && !job) {
    return <MissingRecord title={title} />;
  }
  const optional = (label: string) => t('common.optional', { label });
  return (
    <RecordScreen
      width="narrow"
      title={title}
      subtitle={job?.number ?? undefined}
      footer={<FormFooter form={form} />}
    >
      {quote && isOpenQuote(quote) && (
        <Notice banner message={t('jobs.form.acceptsQuote', { total: money(quote.totalMinor) })} />
      )}
      <Section icon="construct-outline" title={t('jobs.form.work')} gap="md">
        <PlaceFields form={form} lockClient={keepsClient} />
        <TextField
          {...form.field('title')}
          label={t('jobs.fields.title')}
          placeholder={t('jobs.fields.titlePlaceholder')}
        />
      </Section>
      <Section icon="calendar-outline" title={t('jobs.form.booking')} gap="md">
        <BookingFields form={form} job={job} />
      </Section>
      <Section icon="reader-outline" title={t('jobs.details')} gap="md">
        <TextField
          {...form.field('notes')}
          kind="multiline"
          label={optional(t('jobs.fields.instructions'))}
        />
        <TextField
          {...form.field('orderReference')}
          kind="code"
          label={optional(t('jobs.fields.orderReference'))}
        />
      </Section>
    </RecordScreen>
  );
}
