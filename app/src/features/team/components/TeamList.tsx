import { joinFacts, ROLES, sortBy, type Member } from '@vanclerk/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCan, useCollection, useMember } from '../../../services/workspace';
import {
  Avatar,
  Button,
  ListRow,
  positionIn,
  SectionHeading,
  Stack,
  Text,
} from '../../../shared/components';
import { useTeam } from '../hooks/useTeam';
import { InviteSheet } from './InviteSheet';
import { MemberSheet } from './MemberSheet';
import { PendingInviteRow } from './PendingInviteRow';

export function TeamList() {
  const { t } = useTranslation();
  const me = useMember();
  const managesTeam = useCan('team.manage');
  const members = sortBy(useTeam().active, member => ROLES.indexOf(member.role));
  const invites = sortBy(useCollection('invites').all, invite => invite.createdAt);
  const [opened, setOpened] = useState<Member | 'invite' | null>(null);
  const close = () => setOpened(null);

  const rows = members.length + invites.length;
  const counts = [
    t('team.members', { count: members.length }),
    invites.length > 0 && t('team.invitedCount', { count: invites.length }),
  ];

  return (
    <Stack>
      <SectionHeading
        title={t('team.title')}
        detail={joinFacts(counts)}
        trailing={
          managesTeam && (
            <Button
              size="pill"
              variant="tinted"
              icon="person-add-outline"
              label={t('team.invite')}
              onPress={() => setOpened('invite')}
            />
          )
        }
      />
      <View>
        {members.map((member, index) => (
          <ListRow
            key={member.id}
            position={positionIn(index, rows)}
            leading={<Avatar name={member.name} />}
            title={member.id === me.id ? t('team.you', { name: member.name }) : member.name}
            subtitle={member.email ?? undefined}
            trailing={
              <Text variant="smallLabel" tone="secondary">
                {t(`team.roles.${member.role}`)}
              </Text>
            }
            onPress={managesTeam || member.id === me.id ? () => setOpened(member) : undefined}
          />
        ))}
        {invites.map((invite, index) => (
          <PendingInviteRow
            key={invite.id}
            invite={invite}
            position={positionIn(members.length + index, rows)}
          />
        ))}
      </View>
      {opened === 'invite' ? (
        <InviteSheet onClose={close} />
      ) : (
        opened && <MemberSheet member={opened} onClose={close} />
      )}
    </Stack>
  );
}
