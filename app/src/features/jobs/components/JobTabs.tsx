import type { Job } from '@vanclerk/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCollection } from '../../../services/workspace';
import { Stack, Tabs } from '../../../shared/components';
import { useForm, useLeaveGuard, type Form } from '../../../shared/forms';
import { useIsWide } from '../../../shared/hooks/useIsWide';
import { JobExpenses, useJobExpenses } from '../../expenses';
import { useJobWrites } from '../hooks/useJobWrites';
import { JobFiles } from './JobFiles';
import { JobNotes } from './JobNotes';
import { PartsUsed } from './PartsUsed';

const TABS = ['photos', 'documents', 'parts', 'expenses', 'notes'] as const;

interface JobTabsProps {
  job: Job;
  wanted: string | undefined;
  onChange(tab: string): void;
}

export function JobTabs({ job, wanted, onChange }: JobTabsProps) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const { addNote } = useJobWrites();
  const tab = TABS.find(name => name === wanted) ?? 'photos';
  const files = useCollection('attachments').where('jobId', job.id);
  const contents = {
    photos: files.filter(file => file.kind === 'photo'),
    documents: files.filter(file => file.kind === 'document'),
    parts: useCollection('jobLines').where('jobId', job.id),
    expenses: useJobExpenses(job.id).expenses,
    notes: useCollection('jobNotes').where('jobId', job.id),
  };

  // Held here, so that a half-written note outlives a look at another tab.
  const noteForm: Form<{ text: string }> = useForm({
    initial: { text: '' },
    check: ({ text }) => text,
    save: text => addNote(job.id, text).then(() => noteForm.set('text', '')),
  });
  useLeaveGuard(noteForm);

  return (
    <View>
      <Tabs
        label={t('jobs.job')}
        options={TABS.map(value => ({
          value,
          label: t(`jobs.tabs.${value}`),
          // A phone has room for one count, and notes are what must not be missed.
          count: isWide || value === 'notes' ? contents[value].length : undefined,
        }))}
        value={tab}
        onChange={onChange}
      />
      <View role="tabpanel" aria-label={t(`jobs.tabs.${tab}`)}>
        {tab === 'photos' && <JobFiles jobId={job.id} kind="photo" files={contents.photos} />}
        {tab === 'documents' && (
          <JobFiles jobId={job.id} kind="document" files={contents.documents} />
        )}
        {tab === 'parts' && <PartsUsed job={job} lines={contents.parts} />}
        {tab === 'expenses' && (
          <Stack padding="lg">
            <JobExpenses jobId={job.id} />
          </Stack>
        )}
        {tab === 'notes' && <JobNotes notes={contents.notes} form={noteForm} />}
      </View>
    </View>
  );
}
