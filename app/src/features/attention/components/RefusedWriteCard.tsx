import { joinFacts } from '@vanclerk/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { dependentsOf } from '../../../services/sync/dependencies';
import { useQueue, useWorkspace, type Entry } from '../../../services/workspace';
import { Button, Card, IconTile, Notice, Row, Stack, Text } from '../../../shared/components';
import { useAction } from '../../../shared/hooks/useAction';
import { useDestructiveAction } from '../../../shared/hooks/useDestructiveAction';
import { useFormat } from '../../../shared/hooks/useFormat';
import { Thumbnail } from '../../attachments';
import { correctionsFor } from '../corrections';
import { FixSheet } from './FixSheet';

const LINKED = ['clients', 'sites', 'requests', 'quotes', 'jobs', 'parts', 'invoices'] as const;

export function RefusedWriteCard({ entry }: { entry: Entry }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { sync } = useWorkspace();
  const dependents = useQueue(entries => dependentsOf(entry, entries));
  const [isFixing, setIsFixing] = useState(false);
  const [subject] = entry.effects;
  const [field, reason] = Object.entries(entry.refusal?.fields ?? {})[0] ?? [];
  // "This no longer exists" may be about a note's job, and not the note.
  const linked = LINKED.find(collection => field === collection.replace(/s$/, 'Id'));

  const nameOf = ({ effects: [{ collection }], title }: Entry) =>
    joinFacts([t(`sync.records.${collection}`), title]);

  const retry = useAction(() => sync.retry(entry));
  const drop = useDestructiveAction(
    {
      title: t('sync.attention.dropTitle', { count: dependents.length + 1 }),
      message: t('sync.attention.dropMessage'),
      confirmLabel: t('common.discard'),
    },
    () => sync.drop(entry),
  );

  return (
    <Card gap="md">
      <Row gap="md">
        {entry.files.length > 0 ? (
          <Thumbnail attachmentId={subject.id} />
        ) : (
          <IconTile icon="alert-circle-outline" tone="red" size={40} />
        )}
        <Stack gap="none" grow>
          <Text variant="label" numberOfLines={4} selectable>
            {nameOf(entry)}
          </Text>
          <Text variant="small" tone="muted">
            {t(`sync.kinds.${subject.kind}`, {
              date: format.dayOf(entry.savedAt, 'short'),
              time: format.time(entry.savedAt),
            })}
          </Text>
        </Stack>
      </Row>
      <Notice
        tone="red"
        title={linked && t(`sync.records.${linked}`)}
        message={reason ?? entry.refusal?.message}
      />
      {dependents.length > 0 && (
        <Stack gap="xs">
          <Text variant="overline" tone="muted">
            {t('sync.attention.waiting')}
          </Text>
          {dependents.map(dependent => (
            <Text key={dependent.id} variant="small" tone="secondary" numberOfLines={2}>
              {nameOf(dependent)}
            </Text>
          ))}
        </Stack>
      )}
      <Row wrap>
        {correctionsFor(entry).length > 0 && (
          <Button
            size="pill"
            variant="tinted"
            icon="create-outline"
            label={t('sync.attention.fix')}
            onPress={() => setIsFixing(true)}
          />
        )}
        <Button size="pill" variant="secondary" label={t('common.retry')} onPress={retry.run} />
        <Button size="pill" variant="danger" label={t('common.discard')} onPress={drop.run} />
      </Row>
      {isFixing && <FixSheet entry={entry} onClose={() => setIsFixing(false)} />}
    </Card>
  );
}
