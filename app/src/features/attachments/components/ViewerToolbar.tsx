import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton, Row, Text } from '../../../shared/components';
import { colors, radii, spacing } from '../../../theme';
import type { PageView } from '../hooks/usePageView';
import { useShareAttachment } from '../hooks/useShareAttachment';

const STEP = 1.5;

export function ViewerToolbar({ view, onExpand }: { view: PageView; onExpand?(): void }) {
  const { t } = useTranslation();
  const share = useShareAttachment(view.attachment, view.page);
  return (
    <Row gap="none" style={styles.bar}>
      {view.size && view.image.data ? (
        <>
          <IconButton
            variant="dark"
            icon="remove"
            label={t('attachments.viewer.zoomOut')}
            onPress={() => view.scale(1 / STEP)}
          />
          <Button
            variant="dark"
            size="pill"
            label={t('attachments.viewer.fit')}
            onPress={view.fit}
          />
          <IconButton
            variant="dark"
            icon="add"
            label={t('attachments.viewer.zoomIn')}
            onPress={() => view.scale(STEP)}
          />
          <View style={styles.divider} />
          <RotateButton view={view} />
          {onExpand && <ExpandButton onPress={onExpand} />}
        </>
      ) : null}
      <IconButton variant="dark" {...share} />
    </Row>
  );
}

export function RotateButton({ view }: { view: PageView }) {
  const { t } = useTranslation();
  const label = t('attachments.viewer.rotate');
  return <IconButton variant="dark" icon="refresh-outline" label={label} onPress={view.rotate} />;
}

export function ExpandButton({ onPress }: { onPress(): void }) {
  const { t } = useTranslation();
  const label = t('attachments.viewer.expand');
  return <IconButton variant="dark" icon="expand-outline" label={label} onPress={onPress} />;
}

export function Pager({ view: { page, pageCount, openPage } }: { view: PageView }) {
  const { t } = useTranslation();
  return (
    <Row gap="none" style={styles.bar}>
      <IconButton
        variant="dark"
        icon="chevron-back"
        iconSize={18}
        label={t('attachments.viewer.previousPage')}
        disabled={page === 1}
        onPress={() => openPage(page - 1)}
      />
      <Text variant="smallLabel" tone="inverse">
        {page} / {pageCount}
      </Text>
      <IconButton
        variant="dark"
        icon="chevron-forward"
        iconSize={18}
        label={t('attachments.viewer.nextPage')}
        disabled={page === pageCount}
        onPress={() => openPage(page + 1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { borderRadius: radii.full, backgroundColor: colors.dark.control },
  divider: {
    width: 1,
    height: spacing.xl,
    marginHorizontal: spacing.xs,
    backgroundColor: colors.inputLine,
  },
});
