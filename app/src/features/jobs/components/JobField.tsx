import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCollection } from '../../../services/workspace';
import { SelectField, type SelectFieldProps } from '../../../shared/components';
import { useJobWords } from '../hooks/useJobWords';
import { openJobsFirst } from '../indexes';

/** Picks one of the member's jobs, by its number, title, client or address. */
export function JobField(props: Omit<SelectFieldProps<string>, 'options'>) {
  const { t } = useTranslation();
  const jobs = useCollection('jobs');
  const chosen = jobs.get(props.value);
  // While closed, the field needs the name of one job, and not of thousands.
  const [isOpen, setIsOpen] = useState(false);
  const { labelOf, clientOf, addressOf } = useJobWords();
  const options = useMemo(
    () =>
      (isOpen ? openJobsFirst(jobs) : [chosen ?? []].flat()).map(job => ({
        value: job.id,
        label: labelOf(job),
        subtitle: `${clientOf(job)} · ${addressOf(job)}`,
        keywords: job.orderReference ?? undefined,
      })),
    [isOpen, jobs, chosen, labelOf, clientOf, addressOf],
  );
  return (
    <SelectField
      emptyMessage={t('jobs.noJobsToPick')}
      {...props}
      options={options}
      onToggle={setIsOpen}
    />
  );
}
