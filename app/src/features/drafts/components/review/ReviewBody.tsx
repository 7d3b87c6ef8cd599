import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, StyleSheet } from 'react-native';
import {
  Button,
  ButtonRow,
  ClearOfToasts,
  Notice,
  Stack,
  Text,
  type ButtonProps,
} from '../../../../shared/components';
import { useIsWide } from '../../../../shared/hooks/useIsWide';
import { useShortcuts } from '../../../../shared/hooks/useShortcuts';
import { colors, sizes, spacing } from '../../../../theme';
import type { Review } from '../../hooks/useReview';

interface ReviewBodyProps {
  review: Review;
  /** Beside Discard. Its key works even while it is disabled, so that the form can say why. */
  main: ButtonProps;
  error?: string;
  children: ReactNode;
}

/** What scrolls, and the two buttons under it. */
export function ReviewBody({ review, main, error, children }: ReviewBodyProps) {
  const { t } = useTranslation();
  const hasKeys = useIsWide() && Platform.OS === 'web';
  const { discard, pile } = review;
  const isGone = review.isGone && !main.busy;
  const isIdle = pile.isOpen && !main.busy && !discard.busy;
  const whenIdle = (act: () => void) => () => isIdle && act();
  const [onMain, onDiscard] = [whenIdle(main.onPress), whenIdle(discard.run)];
  useShortcuts({ 'Mod+Enter': onMain, 'Alt+KeyX': onDiscard });

  return (
    <>
      <ScrollView keyboardShouldPersistTaps="handled">{children}</ScrollView>
      <ClearOfToasts>
        <Stack style={styles.footer}>
          {error ? <Notice tone="red" message={error} /> : null}
          {isGone ? (
            <Notice
              message={t('drafts.review.gone')}
              action={{ label: t('common.continue'), onPress: pile.advance }}
            />
          ) : (
            <ButtonRow>
              <Button
                variant="secondary"
                label={t('common.discard')}
                busy={discard.busy}
                onPress={onDiscard}
              />
              <Button {...main} onPress={onMain} />
            </ButtonRow>
          )}
          {hasKeys && (
            <Text variant="caption" tone="muted" align="center">
              {t('drafts.review.keys')}
            </Text>
          )}
        </Stack>
      </ClearOfToasts>
    </>
  );
}

const styles = StyleSheet.create({
  footer: {
    paddingHorizontal: sizes.gutter,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
});
