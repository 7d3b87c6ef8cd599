import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet } from 'react-native';
import { Icon, Row, Text } from '../../../shared/components';
import { colors, sizes, spacing } from '../../../theme';

export function OfflineBanner() {
  const { t } = useTranslation();
  return (
    <Row role="status" style={styles.banner}>
      <StatusBar barStyle="light-content" />
      <Icon name="cloud-offline-outline" tone="inverse" />
      <Text variant="small" tone="inverse" grow>
        <Text weight="bold">{t('sync.offline.title')}</Text> {t('sync.offline.message')}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    paddingHorizontal: sizes.gutter,
    paddingVertical: spacing.md,
    backgroundColor: colors.offline.ground,
  },
});
