import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, ScrollView, StyleSheet, View } from 'react-native';
import { Button, CountBadge, Row, Stack, Text, Touchable } from '../../../shared/components';
import { useDestructiveAction } from '../../../shared/hooks/useDestructiveAction';
import { colors, radii, spacing } from '../../../theme';
import { Thumbnail } from '../../attachments';
import type { Capture } from '../hooks/useCapture';

const SHOT = { width: 44, height: 52 };

/** What has been shot so far, and the way on to Review. */
export function Tray({ capture }: { capture: Capture }) {
  const { t } = useTranslation();
  const strip = useRef<ScrollView>(null);
  const { documents, pages, done } = capture;
  if (documents.length + pages.length === 0) {
    return null;
  }
  const areReceipts = documents.every(({ docType }) => docType === 'receipt');

  return (
    <Row>
      <ScrollView
        ref={strip}
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        onContentSizeChange={() => strip.current?.scrollToEnd()}
      >
        {documents.map(({ id, sourceAttachmentId }, index) => (
          <Shot
            key={id}
            kind="document"
            number={index + 1}
            onRemove={() => capture.removeDocument(id)}
          >
            <Thumbnail attachmentId={sourceAttachmentId} {...SHOT} />
          </Shot>
        ))}
        {pages.map(({ uri }, index) => (
          <Shot
            key={index}
            kind="page"
            number={index + 1}
            onRemove={() => capture.removePage(index)}
          >
            <Image source={{ uri }} resizeMethod="resize" style={SHOT} />
          </Shot>
        ))}
      </ScrollView>
      <Stack role="status" gap="none" grow>
        <Text variant="label" tone="inverse">
          {pages.length > 0
            ? t('drafts.pages', { count: pages.length })
            : t(areReceipts ? 'capture.receipts' : 'capture.documents', {
                count: documents.length,
              })}
        </Text>
        <Text variant="small" tone="inverseMuted">
          {t('capture.more')}
        </Text>
      </Stack>
      <Button icon="checkmark" label={t('common.done')} busy={done.busy} onPress={done.run} />
    </Row>
  );
}

interface ShotProps {
  kind: 'document' | 'page';
  number: number;
  onRemove(): void;
  children: ReactNode;
}

function Shot({ kind, number, onRemove, children }: ShotProps) {
  const { t } = useTranslation();
  const title = t(`capture.remove.${kind}`, { number });
  const remove = useDestructiveAction({ title, confirmLabel: t('common.remove') }, onRemove);

  return (
    <Touchable aria-label={title} style={styles.shot} onPress={() => remove.run()}>
      <View style={styles.picture}>{children}</View>
      <View style={styles.number}>
        <CountBadge count={number} variant="white" size={20} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, maxWidth: '33%' },
  shot: { paddingTop: spacing.sm, paddingRight: 10 },
  picture: {
    overflow: 'hidden',
    borderWidth: 2,
    borderColor: colors.textInverse,
    borderRadius: radii.card,
  },
  number: { position: 'absolute', top: 0, right: spacing.xs },
});
