import { joinFacts, type Site } from '@vanclerk/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCan } from '../../../services/workspace';
import { Button, Icon, Row, Section, Text } from '../../../shared/components';
import { useFirstFew } from '../../../shared/lists';
import { spacing } from '../../../theme';
import { useReachOut } from '../hooks/useReachOut';
import { useSitesOf } from '../hooks/useSitesOf';
import { SiteRow } from './SiteRow';
import { SiteSheet } from './SiteSheet';

export function ClientSites({ clientId }: { clientId: string }) {
  const { t } = useTranslation();
  const mayWrite = useCan('clients.write');
  const { shown, more } = useFirstFew(useSitesOf(clientId), 8);
  const [editing, setEditing] = useState<{ site?: Site }>();
  const add = { icon: 'add', label: t('clients.site.add'), onPress: () => setEditing({}) } as const;

  return (
    <Section
      icon="location-outline"
      title={t('clients.site.title')}
      action={mayWrite ? add : undefined}
      gap="none"
    >
      {shown.map(site => (
        <View key={site.id}>
          <SiteRow
            site={site}
            position="plain"
            leading={<Icon name="home-outline" tone="secondary" />}
            onPress={mayWrite ? () => setEditing({ site }) : undefined}
          />
          <SiteContact site={site} />
        </View>
      ))}
      {shown.length === 0 && <Text tone="muted">{t('clients.site.noneYet')}</Text>}
      {more}
      {editing && (
        <SiteSheet clientId={clientId} site={editing.site} onClose={() => setEditing(undefined)} />
      )}
    </Section>
  );
}

function SiteContact({ site: { contactName, contactPhone } }: { site: Site }) {
  const { t } = useTranslation();
  const { call } = useReachOut();
  const contact = joinFacts([contactName, contactPhone]);
  return contact ? (
    <Row style={styles.contact}>
      <Text variant="small" tone="secondary" grow>
        {contact}
      </Text>
      {contactPhone && (
        <Button
          variant="link"
          size="pill"
          icon="call"
          label={t('clients.reach.call')}
          onPress={() => call(contactPhone)}
        />
      )}
    </Row>
  ) : null;
}

const styles = StyleSheet.create({
  contact: { paddingLeft: spacing.xxxl, marginTop: -spacing.xs },
});
