import { shift, type ChatChoice } from '@vanclerk/core';
import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { VIRTUALISED } from '../../../shared/components';
import { useDayWords } from '../../../shared/hooks/useDayWords';
import { useIsWide } from '../../../shared/hooks/useIsWide';
import { sizes, spacing } from '../../../theme';
import type { Exchange } from '../hooks/useHistory';
import { ExchangeView } from './ExchangeView';

/** After a pause this long, and on each new day, the time is shown. */
const PAUSE_MINUTES = 60;

interface ConversationProps {
  ref: Ref<FlatList<Exchange>>;
  /** Newest first. */
  exchanges: Exchange[];
  /** Answers the newest reply. */
  onChoose?(choice: ChatChoice): void;
  onLoadEarlier(): void;
  /** Goes under the newest exchange. */
  children: ReactNode;
}

export function Conversation({
  ref,
  exchanges,
  onChoose,
  onLoadEarlier,
  children,
}: ConversationProps) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const { dayOf, momentOf } = useDayWords();

  function momentBefore({ reply: { createdAt } }: Exchange, index: number) {
    const earlier = exchanges[index + 1]?.reply.createdAt;
    const carriesOn =
      earlier &&
      shift(earlier, PAUSE_MINUTES, 'minute') > createdAt &&
      dayOf(earlier) === dayOf(createdAt);
    return carriesOn ? undefined : momentOf(createdAt);
  }

  return (
    <FlatList
      {...VIRTUALISED}
      ref={ref}
      inverted
      role="log"
      aria-label={t('chat.conversation')}
      initialNumToRender={8}
      data={exchanges}
      keyExtractor={({ reply }) => reply.id}
      renderItem={({ item, index }) => (
        <ExchangeView
          {...item}
          moment={momentBefore(item, index)}
          onChoose={index === 0 ? onChoose : undefined}
        />
      )}
      ListHeaderComponent={<View style={styles.newest}>{children}</View>}
      onEndReached={onLoadEarlier}
      contentContainerStyle={[styles.content, isWide && styles.roomy]}
    />
  );
}

const styles = StyleSheet.create({
  // The list is upside down, so its end is the top, where a short chat begins.
  content: { flexGrow: 1, justifyContent: 'flex-end', paddingHorizontal: sizes.gutter },
  roomy: { paddingHorizontal: sizes.wideGutter, paddingVertical: spacing.sm },
  newest: { paddingBottom: spacing.md },
});
