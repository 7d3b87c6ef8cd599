import { sortBy, type JobNote } from '@vanclerk/core';
import { useTranslation } from 'react-i18next';
import { Avatar, Button, Row, Stack, Text, TextField } from '../../../shared/components';
import { FormError, type Form } from '../../../shared/forms';
import { useTeam } from '../../team';
import { useJobWords } from '../hooks/useJobWords';

interface JobNotesProps {
  notes: readonly JobNote[];
  form: Form<{ text: string }>;
}

export function JobNotes({ notes, form }: JobNotesProps) {
  const { t } = useTranslation();
  const { nameOf } = useTeam();
  const { momentOf } = useJobWords();
  return (
    <Stack gap="lg" padding="lg">
      <Stack>
        <TextField
          {...form.field('text')}
          kind="multiline"
          label={t('jobs.notes.new')}
          placeholder={t('jobs.notes.placeholder')}
        />
        <FormError form={form} />
        <Row>
          <Text variant="small" tone="muted" grow>
            {t('jobs.notes.hint')}
          </Text>
          <Button
            variant="tinted"
            size="pill"
            icon="add"
            label={t('jobs.notes.add')}
            busy={form.busy}
            onPress={form.submit}
          />
        </Row>
      </Stack>
      {sortBy(notes, note => note.createdAt, 'descending').map(note => (
        <Row key={note.id} gap="md" align="start">
          <Avatar name={nameOf(note.createdBy)} />
          <Stack gap="none" grow>
            <Text variant="small" tone="muted">
              <Text variant="smallLabel" tone="default">
                {nameOf(note.createdBy)}
              </Text>
              {` · ${momentOf(note.createdAt)}`}
            </Text>
            <Text selectable>{note.text}</Text>
          </Stack>
        </Row>
      ))}
    </Stack>
  );
}
