import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useIsOnline, useQueue } from '../../../services/workspace';
import { Badge, Button, IconTile, ListRow, Stack } from '../../../shared/components';
import { sizes } from '../../../theme';
import { useHeldPages } from '../hooks/useHeldPages';
import { useInbox } from '../hooks/useInbox';

/** For Today: the drafts that need a person, and the photos that wait for a connection. */
export function DraftsCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { open, toReview, inState } = useInbox();
  const unsent = useQueue(
    entries => entries.filter(({ files, state }) => files.length > 0 && state === 'waiting').length,
  );

  const { pages } = useHeldPages();
  const [first] = toReview;
  const ready = inState('ready').length;
  const reading = first ? 0 : inState('uploading', 'reading').length;
  const waiting = isOnline ? 0 : unsent;
  const openInbox = () => navigation.navigate('Drafts');
  if (!first && reading + waiting + pages.length === 0) {
    return null;
  }

  return (
    <Stack>
      {first && (
        <ListRow
          leading={<IconTile icon="file-tray-full-outline" tone="amber" size={sizes.touch} />}
          title={t('drafts.card.toReview', { count: toReview.length })}
          subtitle={
            ready > 0 ? t('drafts.card.ready', { count: ready }) : t('drafts.card.noneReady')
          }
          onPress={openInbox}
          action={
            <Button
              label={t('drafts.card.review')}
              onPress={() => navigation.navigate('Review', { id: first.id })}
            />
          }
        />
      )}
      {pages.length > 0 && (
        <ListRow
          leading={<IconTile icon="documents-outline" tone="orange" size={sizes.touch} />}
          title={t('drafts.card.unfinished')}
          subtitle={t('drafts.pages', { count: pages.length })}
          onPress={() => navigation.navigate('Capture')}
        />
      )}
      {reading > 0 && (
        <ListRow
          leading={<IconTile icon="scan-outline" tone="sky" size={sizes.touch} />}
          title={t('drafts.card.reading', { count: reading })}
          subtitle={t('drafts.card.soon')}
          onPress={openInbox}
        />
      )}
      {waiting > 0 && (
        <ListRow
          leading={<IconTile icon="cloud-upload-outline" size={sizes.touch} />}
          title={t('drafts.card.waiting', { count: waiting })}
          subtitle={t('drafts.card.saved')}
          trailing={<Badge tone="amber" label={t('common.pending')} />}
          chevron={false}
          onPress={open.length > 0 ? openInbox : undefined}
        />
      )}
    </Stack>
  );
}
