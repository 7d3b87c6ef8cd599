import type { Draft } from '@vanclerk/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  Card,
  Icon,
  ProgressBar,
  Row,
  Stack,
  Text,
  Touchable,
} from '../../../../shared/components';
import { colors, radii, spacing } from '../../../../theme';
import { Thumbnail } from '../../../attachments';
import { useDraftActions } from '../../hooks/useDraftActions';
import { useDraftWords } from '../../hooks/useDraftWords';
import type { DraftState } from '../../hooks/useInbox';
import type { PileOptions } from '../../hooks/usePile';
import { DraftBadge } from '../DraftBadge';

const THUMBNAIL = { width: 52, height: 64 };

interface DraftRowProps {
  draft: Draft;
  state: DraftState;
  /** For the desktop's side pane, next to the draft itself. */
  compact?: boolean;
  selected?: boolean;
  onOpen: PileOptions['onOpen'];
}

function DraftRowView({ draft, state, compact, selected, onOpen }: DraftRowProps) {
  const { t } = useTranslation();
  const { title, details, amount, note } = useDraftWords(draft, state);
  const { retry, upload } = useDraftActions(draft);
  const isBusy = state === 'uploading' || state === 'reading';
  const hasButtons = !compact && (state === 'failed' || state === 'upload_failed');

  return (
    <Card padding="none" selected={selected}>
      <Touchable aria-current={selected} style={styles.body} onPress={() => onOpen(draft.id)}>
        <Thumbnail attachmentId={draft.sourceAttachmentId} {...THUMBNAIL} />
        <Stack gap="xs" grow>
          <View>
            <Row>
              <Text variant="label" numberOfLines={1} grow>
                {title}
              </Text>
              {amount ? <Text variant="amount">{amount}</Text> : null}
            </Row>
            <Text variant="small" tone="muted" numberOfLines={compact ? 1 : 2}>
              {details}
            </Text>
          </View>
          <Row wrap={!isBusy} style={styles.status}>
            <DraftBadge state={state} />
            {isBusy && <ProgressBar label={t(`drafts.states.${state}`)} style={styles.progress} />}
            {!compact && !isBusy && (
              <Text variant="small" tone="secondary">
                {state === 'waiting' ? t('drafts.card.saved') : (upload.reason ?? note)}
              </Text>
            )}
          </Row>
        </Stack>
        {!compact && <Icon name="chevron-forward" size={18} color={colors.inputLine} />}
      </Touchable>
      {hasButtons && (
        <Row wrap style={styles.buttons}>
          {state === 'failed' && (
            <Button
              variant="tinted"
              size="pill"
              icon="create-outline"
              label={t('drafts.enterManually')}
              onPress={() => onOpen(draft.id, { manually: true })}
            />
          )}
          <Button variant="secondary" size="pill" label={t('common.retry')} onPress={retry} />
        </Row>
      )}
    </Card>
  );
}

export const DraftRow = memo(DraftRowView);

const styles = StyleSheet.create({
  body: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: 10,
    borderRadius: radii.card,
    outlineOffset: -2,
  },
  status: { rowGap: 2 },
  progress: { flex: 1 },
  buttons: {
    rowGap: 0,
    marginTop: -spacing.xs,
    paddingLeft: THUMBNAIL.width + 20,
    paddingBottom: spacing.xs,
  },
});
