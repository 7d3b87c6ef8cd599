import { useNavigation } from '@react-navigation/native';
import { Suspense } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState, Header, Screen, ScreenSkeleton } from '../../../../shared/components';
import { useIsWide } from '../../../../shared/hooks/useIsWide';
import { useShortcuts } from '../../../../shared/hooks/useShortcuts';
import { useImage } from '../../../attachments';
import { usePile, type PileOptions } from '../../hooks/usePile';
import { InboxPane } from '../inbox/InboxPane';
import { DraftReview } from './DraftReview';

/** One draft after another. A desktop has the inbox beside them. */
export function ReviewDesk({ manually, ...options }: PileOptions & { manually: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isWide = useIsWide();
  const pile = usePile(options);
  const { draft } = pile;
  // Fetched now, so that it is there the moment this one is confirmed.
  useImage(pile.next?.sourceAttachmentId, 1);
  useShortcuts({ 'Alt+ArrowDown': pile.skip, 'Alt+ArrowUp': pile.stepBack });

  return (
    // The header is the draft's own, and keeps clear of the status bar by itself.
    <Screen scroll={false} ground="white" width="full" header={<View />}>
      <View style={styles.desk}>
        {isWide && <InboxPane {...options} />}
        <View style={styles.fill}>
          <Suspense fallback={<ScreenSkeleton />}>
            {draft ? (
              <DraftReview key={draft.id} draft={draft} pile={pile} manually={manually} />
            ) : (
              <>
                {!isWide && <Header title={t('drafts.card.review')} onBack={navigation.goBack} />}
                <EmptyState
                  icon="checkmark-done-outline"
                  title={t('navigation.missing')}
                  message={t('drafts.review.gone')}
                  action={{ label: t('common.continue'), onPress: pile.advance }}
                />
              </>
            )}
          </Suspense>
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  desk: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
});
