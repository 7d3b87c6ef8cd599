import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useIsOnline } from '../../../services/workspace';
import { Button, Row, Stack, Text } from '../../../shared/components';
import { colors, sizes, spacing } from '../../../theme';
import { usePageView, type Highlight, type PageView } from '../hooks/usePageView';
import { useWheelZoom } from '../hooks/useWheelZoom';
import { DarkNotice } from './DarkNotice';
import { ExpandButton, Pager, RotateButton, ViewerToolbar } from './ViewerToolbar';
import { ZoomablePage } from './ZoomablePage';

interface DocumentViewerProps {
  attachmentId: string;
  highlight?: Highlight;
  /** For each page, the clockwise quarter turns that make it upright. */
  pageTurns?: readonly number[];
  /** For a viewer with room: all the controls, a line over the page, and the wheel zooms. */
  toolbar?: boolean;
  /** Starts that line. */
  caption?: string;
  /** For a small viewer: no button to rotate lies over the page. */
  bare?: boolean;
  onExpand?(): void;
  /** It must give the viewer a height. */
  style?: StyleProp<ViewStyle>;
}

/** A photo, the photos of one document, or a PDF's pages. */
export function DocumentViewer({
  attachmentId,
  highlight,
  pageTurns,
  toolbar = false,
  caption,
  bare,
  onExpand,
  style,
}: DocumentViewerProps) {
  const { t } = useTranslation();
  const view = usePageView(attachmentId, highlight, pageTurns);
  const frame = useWheelZoom(toolbar, view.scale);
  const { page, pageCount } = view;
  const uri = view.isUndecodable ? null : view.image.data;
  const pager = pageCount > 1 && <Pager view={view} />;

  return (
    <View style={[styles.viewer, style]}>
      {toolbar && (
        <Row style={styles.caption}>
          <Text variant="small" tone="inverseMuted" numberOfLines={1} grow>
            {caption}
          </Text>
          {pageCount > 0 && (
            <Text variant="small" tone="inverseMuted">
              {t('attachments.viewer.pageOf', { page, total: pageCount })}
            </Text>
          )}
        </Row>
      )}
      <View
        ref={frame}
        style={styles.frame}
        onLayout={({ nativeEvent: { layout } }) => view.setFrame(layout)}
      >
        {uri ? (
          <ZoomablePage view={view} uri={uri} isDoubt={highlight?.isDoubt} />
        ) : (
          <NoPicture view={view} />
        )}
      </View>
      {toolbar ? (
        <Row wrap justify="center" padding="lg">
          {pager}
          <ViewerToolbar view={view} onExpand={onExpand} />
        </Row>
      ) : (
        <Row justify="between" align="end" padding="md" style={styles.corners}>
          <View>{pager}</View>
          <Stack>
            {uri && !bare ? <RotateButton view={view} /> : null}
            {onExpand && <ExpandButton onPress={onExpand} />}
          </Stack>
        </Row>
      )}
    </View>
  );
}

function NoPicture({ view: { attachment, image, isUndecodable } }: { view: PageView }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const wordsFor = (state: 'locked' | 'unsent' | 'offline') => ({
    title: t(`attachments.viewer.${state}.title`),
    message: t(`attachments.viewer.${state}.message`),
  });

  if (attachment?.pages.length === 0) {
    return <DarkNotice icon="lock-closed-outline" {...wordsFor('locked')} />;
  }
  if (attachment && attachment.uploadState !== 'uploaded' && (image.isSuccess || isUndecodable)) {
    return <DarkNotice icon="document-text-outline" {...wordsFor('unsent')} />;
  }
  if (!isOnline && !image.isFetching) {
    return <DarkNotice icon="cloud-offline-outline" {...wordsFor('offline')} />;
  }
  if (image.isPending || image.isFetching) {
    return (
      <ActivityIndicator
        aria-label={t('attachments.viewer.loading')}
        color={colors.dark.textMuted}
        style={StyleSheet.absoluteFill}
      />
    );
  }
  return (
    <DarkNotice icon="image-outline" title={t('attachments.viewer.failed')}>
      <Button variant="dark" size="pill" label={t('common.retry')} onPress={image.refetch} />
    </DarkNotice>
  );
}

const styles = StyleSheet.create({
  viewer: { overflow: 'hidden', backgroundColor: colors.dark.viewer },
  frame: { flex: 1, overflow: 'hidden' },
  caption: {
    paddingHorizontal: sizes.wideGutter,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xs,
  },
  corners: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'box-none' },
});
