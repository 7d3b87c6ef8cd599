import { dayWindow, partsOnReceipt } from '@vanclerk/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useBusiness, useCollection } from '../../../../services/workspace';
import { Icon, Notice, Pill, Row, Section, Text } from '../../../../shared/components';
import { ExpenseJobFields, type ExpenseFormState } from '../../../expenses';
import { jobsDuring, useJobWords } from '../../../jobs';
import type { Review } from '../../hooks/useReview';

const MOST_OFFERED = 4;

/** The job with the reason for suggesting it, or the capturer's jobs of that day to choose from. */
export function JobSection({ review, form }: { review: Review; form: ExpenseFormState }) {
  const { t } = useTranslation();
  const { timeZone } = useBusiness();
  const jobs = useCollection('jobs');
  const { labelOf, numberOf, streetOf } = useJobWords();
  const { fields, jobReason, createdBy } = review.draft;
  const { jobId, date, lines, billing } = form.values;
  const parts = useCollection('parts');
  const used = useCollection('jobLines').where('jobId', jobId ?? undefined);
  const doubled = partsOnReceipt(lines, used, id => parts.get(id)).map(line => line.description);

  const suggested = jobId === fields.jobId ? jobs.get(jobId) : undefined;
  const reason = suggested && jobReason && jobReason !== 'captured_for' && (
    <Row gap="xs">
      <Icon name="sparkles" size={14} tone="success" />
      <Text variant="small" tone="success" grow>
        {t(`drafts.job.${jobReason}`, { number: numberOf(suggested), street: streetOf(suggested) })}
      </Text>
    </Row>
  );
  const thatDay = useMemo(
    () =>
      (date ? jobsDuring(jobs, dayWindow(date, timeZone)) : [])
        .filter(job => job.assigneeIds.includes(createdBy))
        .slice(0, MOST_OFFERED),
    [jobs, date, timeZone, createdBy],
  );

  return (
    <Section icon="briefcase-outline" title={t('expenses.sections.job')}>
      <ExpenseJobFields
        form={form}
        propsOf={() => review.propsOf('orderReference')}
        jobLabel={reason ? t('drafts.job.suggested') : undefined}
        jobNote={reason || undefined}
      >
        {!jobId && thatDay.length > 0 && (
          <Row wrap gap="xs">
            <Text variant="small" tone="muted">
              {t('drafts.job.thatDay')}
            </Text>
            {thatDay.map(job => (
              <Pill
                key={job.id}
                icon="add"
                label={labelOf(job)}
                onPress={() => form.set('jobId', job.id)}
              />
            ))}
          </Row>
        )}
        {doubled.length > 0 && billing !== 'in_parts' && (
          <Notice
            tone={billing === 'billable' ? 'amber' : 'slate'}
            message={t('drafts.job.doubled', { parts: doubled.join(' · ') })}
          />
        )}
      </ExpenseJobFields>
    </Section>
  );
}
