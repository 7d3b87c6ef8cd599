import type { Draft } from '@vanclerk/core';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type FlatList } from 'react-native';
import { Content, List, Row, Text } from '../../../../shared/components';
import { spacing } from '../../../../theme';
import { useInbox, useInboxSummary } from '../../hooks/useInbox';
import type { PileOptions } from '../../hooks/usePile';
import { DraftRow } from './DraftRow';
import { DropZone } from './DropZone';

/** The inbox beside the draft under review. */
export function InboxPane({ id, onOpen }: Pick<PileOptions, 'id' | 'onOpen'>) {
  const { t } = useTranslation();
  const { open, stateOf } = useInbox();
  const summary = useInboxSummary();
  const list = useRef<FlatList<Draft>>(null);
  const index = open.findIndex(draft => draft.id === id);

  useEffect(() => {
    if (index >= 0) {
      list.current?.scrollToIndex({ index, viewPosition: 0.5 });
    }
  }, [index]);

  return (
    <View style={styles.pane}>
      <Content>
        <Row wrap justify="between" style={styles.heading}>
          <Text variant="title" heading={2}>
            {t('navigation.sections.Drafts')}
          </Text>
          <Text variant="small" tone="muted">
            {summary}
          </Text>
        </Row>
      </Content>
      <List
        ref={list}
        items={open}
        keyOf={draft => draft.id}
        renderItem={draft => (
          <DraftRow
            compact
            draft={draft}
            state={stateOf(draft)}
            selected={draft.id === id}
            onOpen={onOpen}
          />
        )}
        onScrollToIndexFailed={({ averageItemLength }) =>
          list.current?.scrollToOffset({ offset: index * averageItemLength })
        }
      />
      <Content>
        <DropZone />
      </Content>
    </View>
  );
}

const styles = StyleSheet.create({
  pane: {
    width: '25%',
    minWidth: 260,
    maxWidth: 380,
    gap: spacing.md,
    paddingVertical: spacing.xl,
  },
  heading: { rowGap: 0 },
});
