import { useNavigation } from '@react-navigation/native';
import { can } from '@vanclerk/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useMember } from '../../../services/workspace';
import { Card, IconTile, Row, Stack, Text } from '../../../shared/components';
import { useWorkCounts } from '../hooks/useWorkCounts';

const TILES = [
  { name: 'Clients', icon: 'people-outline', tone: 'brand', permission: 'clients.read' },
  { name: 'Requests', icon: 'chatbox-outline', tone: 'sky', permission: 'requests.read' },
  { name: 'Quotes', icon: 'pricetag-outline', tone: 'violet', permission: 'quotes.manage' },
  { name: 'Jobs', icon: 'briefcase-outline', tone: 'orange', permission: 'jobs.read' },
  { name: 'Invoices', icon: 'document-text-outline', tone: 'green', permission: 'invoices.manage' },
  { name: 'Parts', icon: 'cube-outline', tone: 'slate', permission: 'parts.read' },
] as const;

const LETTER_WIDTH = 9;
/** A tile's icon, padding and share of the gutters. */
const AROUND_NAME = 98;

export function WorkTiles() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useMember();
  const counts = useWorkCounts();
  const { width, fontScale } = useWindowDimensions();
  const letters = Math.max(...TILES.map(({ name }) => t(`navigation.sections.${name}`).length));
  // A name is one word, which can't wrap: a long one goes under its icon.
  const isStacked = letters * LETTER_WIDTH * fontScale > width / 2 - AROUND_NAME;
  const Face = isStacked ? Stack : Row;

  return (
    <Row wrap align="stretch">
      {TILES.filter(({ permission }) => can(role, permission)).map(({ name, icon, tone }) => (
        <Card
          key={name}
          raised
          padding="md"
          style={styles.tile}
          onPress={() => navigation.navigate(name)}
        >
          <Face>
            <IconTile icon={icon} tone={tone} size={isStacked ? 36 : 44} />
            <Stack gap="none" grow={!isStacked}>
              <Text variant="label">{t(`navigation.sections.${name}`)}</Text>
              <Text variant="small" tone="muted">
                {t(`settings.more.counts.${name}`, { count: counts[name] })}
              </Text>
            </Stack>
          </Face>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: '40%', minWidth: 160, justifyContent: 'center' },
});
