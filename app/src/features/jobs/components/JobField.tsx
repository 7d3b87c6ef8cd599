import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useCollection } from '../../../services/workspace';
import { SelectField, type SelectFieldProps } from '../../../shared/components';
import { useJobWords } from '../hooks/useJobWords';
import { openJobsFirst } from '../order';

/** Picks one of the member's jobs, by its number, title, client or address. */
export function JobField(props: Omit<SelectFieldProps<string>, 'options'>) {
  const { t } = useTranslation();
  const { all } = useCollection('jobs');
  const { labelOf, clientOf, streetOf, addressOf } = useJobWords();
  const options = useMemo(
    () =>
      openJobsFirst(all).map(job => ({
        value: job.id,
        label: labelOf(job),
        subtitle: `${clientOf(job)} · ${streetOf(job)}`,
        keywords: `${addressOf(job)} ${job.orderReference ?? ''}`,
      })),
    [all, labelOf, clientOf, streetOf, addressOf],
  );
  return <SelectField emptyMessage={t('jobs.noJobsToPick')} {...props} options={options} />;
}
