import { awaitsReview } from '@vanclerk/core';
import { useTranslation } from 'react-i18next';
import { useBusiness, useCollection, useIsOnline, useMember } from '../../../services/workspace';
import {
  Avatar,
  Card,
  CountBadge,
  GroupLabel,
  Header,
  Icon,
  IconTile,
  ListRow,
  Row,
  Screen,
  Stack,
  Text,
} from '../../../shared/components';
import type { ScreenProps } from '../../../shared/navigation';
import { WorkTiles } from '../components/WorkTiles';

export function MoreScreen({ navigation }: ScreenProps<'More'>) {
  const { t } = useTranslation();
  const member = useMember();
  const business = useBusiness();
  const isOnline = useIsOnline();
  const draftCount = useCollection('drafts').all.filter(awaitsReview).length;
  const openSettings = () => navigation.navigate('Settings');

  return (
    <Screen width="narrow" gap="lg" header={<Header title={t('navigation.sections.More')} />}>
      <Card raised padding="md" onPress={openSettings}>
        <Row gap="md">
          <Avatar name={member.name} tone="brand" size={56} />
          <Stack gap="none" grow>
            <Text variant="heading">{member.name}</Text>
            <Text
              variant="small"
              tone="muted"
            >{`${t(`team.roles.${member.role}`)} · ${business.name}`}</Text>
          </Stack>
          <Icon name="chevron-forward" size={16} tone="muted" />
        </Row>
      </Card>
      <Stack>
        <GroupLabel title={t('settings.more.work')} />
        <WorkTiles />
      </Stack>
      <Stack>
        <GroupLabel title={t('settings.more.assistant')} />
        <ListRow
          leading={<IconTile icon="file-tray-full-outline" tone="amber" />}
          title={t('navigation.sections.Drafts')}
          subtitle={t('settings.more.draftsHint')}
          trailing={draftCount > 0 && <CountBadge count={draftCount} />}
          onPress={() => navigation.navigate('Drafts')}
        />
        <ListRow
          leading={<IconTile icon="sparkles" tone="brand" />}
          title={t('navigation.askAssistant')}
          subtitle={t('settings.more.chatHint')}
          disabled={!isOnline}
          onPress={() => navigation.navigate('Chat')}
        />
      </Stack>
      <Stack>
        <GroupLabel title={t('settings.details.business')} />
        <ListRow
          leading={<IconTile icon="settings-outline" />}
          title={t('navigation.sections.Settings')}
          subtitle={t('settings.more.settingsHint')}
          onPress={openSettings}
        />
      </Stack>
    </Screen>
  );
}
