import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCollection } from '../../../services/workspace';
import { Avatar, Button, ListRow, Section } from '../../../shared/components';
import { useReachOut } from '../hooks/useReachOut';
import { ClientRow } from './ClientRow';
import { SiteRow } from './SiteRow';

interface PlaceSectionProps {
  clientId: string;
  siteId: string | null;
  /** Shown to a member who may not see the client or the site. */
  entered?: { name: string; address: string };
}

/** Whom a request or quote is for, and where. */
export function PlaceSection({ clientId, siteId, entered }: PlaceSectionProps) {
  const { t } = useTranslation();
  const { call } = useReachOut();
  const client = useCollection('clients').get(clientId);
  const site = useCollection('sites').get(siteId) ?? entered;
  const phone = client?.phone;
  const position = site ? 'first' : 'only';

  return (
    <Section icon="person-outline" title={t('clients.client')}>
      <View>
        {client ? (
          <ClientRow
            client={client}
            position={position}
            subtitle={phone ?? client.email}
            action={
              phone && (
                <Button
                  variant="tinted"
                  size="pill"
                  icon="call"
                  label={t('clients.reach.call')}
                  onPress={() => call(phone)}
                />
              )
            }
          />
        ) : (
          entered && (
            <ListRow
              position={position}
              leading={<Avatar name={entered.name} />}
              title={entered.name}
            />
          )
        )}
        {site && <SiteRow site={site} position="last" />}
      </View>
    </Section>
  );
}
