import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  FilterPills,
  Header,
  HeaderAction,
  Icon,
  List,
  Row,
  Screen,
  Stack,
  Text,
} from '../../../../shared/components';
import { useIsWide } from '../../../../shared/hooks/useIsWide';
import { useInbox, useInboxSummary, type DraftState } from '../../hooks/useInbox';
import type { PileOptions } from '../../hooks/usePile';
import { DraftRow } from './DraftRow';
import { DropZone } from './DropZone';

const FILTERS = {
  ready: ['ready'],
  toCheck: ['needs_look', 'duplicate'],
  failed: ['failed', 'upload_failed'],
} satisfies Record<string, DraftState[]>;

type Filter = keyof typeof FILTERS;

/** The inbox as a screen of its own. */
export function InboxList({ onOpen }: Pick<PileOptions, 'onOpen'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isWide = useIsWide();
  const { open, stateOf, inState } = useInbox();
  const summary = useInboxSummary();
  const [chosen, setChosen] = useState<Filter | 'all'>('all');

  const filters = (Object.keys(FILTERS) as Filter[])
    .map(value => ({
      value,
      label: t(`drafts.filters.${value}`),
      count: inState(...FILTERS[value]).length,
    }))
    .filter(({ count }) => count > 0);
  const filter = filters.find(({ value }) => value === chosen)?.value;
  const capture = {
    icon: 'camera-outline',
    label: t('navigation.capture'),
    onPress: () => navigation.navigate('Capture'),
  } as const;

  const header = (
    <Header
      title={t('navigation.sections.Drafts')}
      subtitle={summary}
      onBack={isWide ? undefined : navigation.goBack}
      actions={!isWide && <HeaderAction {...capture} />}
    />
  );
  if (open.length === 0) {
    return (
      <Screen width="narrow" header={header}>
        <EmptyState
          icon="file-tray-outline"
          title={t('drafts.empty.title')}
          message={t('drafts.empty.message')}
          action={capture}
        />
        {isWide && <DropZone />}
      </Screen>
    );
  }
  return (
    <Screen scroll={false} width="narrow" header={header}>
      <List
        items={filter ? inState(...FILTERS[filter]) : open}
        keyOf={({ id }) => id}
        renderItem={draft => <DraftRow draft={draft} state={stateOf(draft)} onOpen={onOpen} />}
        header={
          <FilterPills<Filter | 'all'>
            options={[{ value: 'all', label: t('common.all'), count: open.length }, ...filters]}
            value={filter ?? 'all'}
            onChange={setChosen}
          />
        }
        footer={
          <Stack gap="md">
            {isWide && <DropZone />}
            <Row justify="center" padding="sm">
              <Icon name="lock-closed-outline" size={16} tone="muted" />
              <Text variant="small" tone="muted">
                {t('drafts.nothingRecorded')}
              </Text>
            </Row>
          </Stack>
        }
      />
    </Screen>
  );
}
