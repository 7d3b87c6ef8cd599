import { can, COLLECTIONS, sortBy } from '@vanclerk/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMember } from '../../../services/workspace';
import {
  EmptyState,
  FilterPills,
  IconTile,
  ListRow,
  positionIn,
  Section,
} from '../../../shared/components';
import { useFirstFew } from '../../../shared/lists';
import { useWorkEntries, WORK_KINDS, type WorkKind } from '../hooks/useWorkEntries';

const ICONS = {
  requests: 'chatbox-outline',
  quotes: 'pricetag-outline',
  jobs: 'briefcase-outline',
  invoices: 'document-text-outline',
} as const;

/** A client's requests, quotes, jobs and invoices in one list, newest first. */
export function ClientWork({ clientId }: { clientId: string }) {
  const { t } = useTranslation();
  const { role } = useMember();
  const [chosen, setChosen] = useState<WorkKind | 'all'>('all');
  const all = useWorkEntries(clientId);
  const entries = all.filter(({ kind }) => chosen === 'all' || kind === chosen);
  const { shown, more } = useFirstFew(
    sortBy(entries, entry => entry.createdAt, 'descending'),
    12,
  );
  const options = WORK_KINDS.filter(kind => can(role, COLLECTIONS[kind].read)).map(value => ({
    value,
    label: t(`clients.work.${value}`),
  }));

  return (
    <Section icon="albums-outline" title={t('clients.work.title')} gap="md">
      {all.length > 0 && (
        <FilterPills
          options={[{ value: 'all' as const, label: t('common.all') }, ...options]}
          value={chosen}
          onChange={kind => setChosen(kind)}
        />
      )}
      <View>
        {shown.map(({ id, kind, describe }, index) => (
          <ListRow
            key={id}
            position={positionIn(index, shown.length)}
            leading={<IconTile icon={ICONS[kind]} />}
            {...describe()}
          />
        ))}
        {shown.length === 0 && (
          <EmptyState
            compact
            tone="slate"
            icon={chosen === 'all' ? 'albums-outline' : ICONS[chosen]}
            title={t('clients.work.none')}
            message={t('clients.work.noneHint')}
          />
        )}
      </View>
      {more}
    </Section>
  );
}
