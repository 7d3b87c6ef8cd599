import { isSameName, numberKeyOf, type DocumentFacts } from '@vanclerk/core';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Card, Divider, EmptyState, Icon, Row, Stack, Text } from '../../../../shared/components';
import { useFormat } from '../../../../shared/hooks/useFormat';
import { useIsWide } from '../../../../shared/hooks/useIsWide';
import { colors, radii } from '../../../../theme';
import { DocumentViewer } from '../../../attachments';
import { useTeam } from '../../../team';
import type { ComparedDocument } from '../../hooks/useOriginal';

/** Two documents, and what they agree and differ in. */
export function Comparison({ sides }: { sides: [ComparedDocument, ComparedDocument] }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [{ facts: own }, { facts: other }] = sides;

  const row = (isSame: boolean, write: (facts: DocumentFacts) => string | null) => ({
    isSame,
    left: write(own),
    right: write(other),
  });
  const rows = [
    row(isSameName(own.party, other.party), ({ party }) => party),
    row(own.date === other.date, ({ date }) => date && format.date(date)),
    row(
      numberKeyOf(own.number) === numberKeyOf(other.number),
      ({ number }) => number && t('drafts.duplicate.number', { number }),
    ),
    row(own.amountMinor === other.amountMinor, ({ amountMinor, currency }) =>
      amountMinor ? format.money(amountMinor, currency ?? undefined) : null,
    ),
  ].filter(({ left, right }) => left || right);

  return (
    <>
      <Row gap="md" align="start">
        {sides.map(side => (
          <Side key={side.kind} {...side} />
        ))}
      </Row>
      {rows.length > 0 && (
        <Card padding="md" gap="sm">
          {rows.map(({ isSame, left, right }, index) => (
            <Fragment key={index}>
              {index > 0 && <Divider />}
              <Row gap="md">
                <Row gap="xs" grow>
                  <View
                    role="img"
                    aria-label={t(isSame ? 'drafts.duplicate.agrees' : 'drafts.duplicate.differs')}
                  >
                    <Icon
                      name={isSame ? 'checkmark-circle' : 'alert-circle'}
                      size={16}
                      color={isSame ? colors.success : colors.doubt.line}
                    />
                  </View>
                  <Text
                    variant={isSame ? 'small' : 'smallLabel'}
                    tone={isSame ? 'default' : 'warning'}
                    grow
                  >
                    {left || '–'}
                  </Text>
                </Row>
                <Text variant={isSame ? 'small' : 'smallLabel'} grow>
                  {right || '–'}
                </Text>
              </Row>
            </Fragment>
          ))}
        </Card>
      )}
    </>
  );
}

function Side({ kind, attachmentId, createdBy, createdAt }: ComparedDocument) {
  const { t } = useTranslation();
  const format = useFormat();
  const isWide = useIsWide();
  const { firstNameOf } = useTeam();
  return (
    <Stack grow>
      {/* On Android a sheet is outside the app's own root for gestures. */}
      <GestureHandlerRootView style={[styles.picture, isWide && styles.large]}>
        {attachmentId ? (
          <DocumentViewer bare attachmentId={attachmentId} style={StyleSheet.absoluteFill} />
        ) : (
          <EmptyState
            compact
            icon="image-outline"
            tone="slate"
            title={t('drafts.duplicate.noReceipt')}
          />
        )}
      </GestureHandlerRootView>
      <View>
        <Text variant="label">{t(`drafts.duplicate.sides.${kind}`)}</Text>
        <Text variant="small" tone="muted">
          {firstNameOf(createdBy)} · {format.dayOf(createdAt, 'short')}
        </Text>
      </View>
    </Stack>
  );
}

const styles = StyleSheet.create({
  picture: {
    height: 190,
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.quiet,
  },
  large: { height: 360 },
});
