import { useNavigation } from '@react-navigation/native';
import { awaitsBooking, sortBy } from '@vanclerk/core';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, SectionList, StyleSheet, View } from 'react-native';
import { useCollection } from '../../../services/workspace';
import { Badge, Row, SectionBand, Text } from '../../../shared/components';
import { useIsWide } from '../../../shared/hooks/useIsWide';
import { colors, radii, shadows, sizes, spacing } from '../../../theme';
import { openJobs } from '../../jobs';
import { useDrag, useDragState } from '../drag/drag';
import { Draggable } from '../drag/Draggable';
import { useDropZone } from '../drag/useDropZone';
import { TrayCard, type Waiting } from './TrayCard';

const CARD_WIDTH = 180;

const mostUrgentFirst = <Item extends { preferredDate: string | null; createdAt: string }>(
  items: readonly Item[],
) => sortBy(items, item => `${item.preferredDate ?? '9'} ${item.createdAt}`);

const keyOf = ({ job, request }: Waiting) => (job ?? request).id;

function useWaiting() {
  const open = useCollection('jobs').listed(openJobs);
  const requests = useCollection('requests').where('status', 'new');
  return useMemo(
    () => ({
      jobs: mostUrgentFirst(open.filter(awaitsBooking)).map((job): Waiting => ({ job })),
      requests: mostUrgentFirst(requests).map((request): Waiting => ({ request })),
    }),
    [open, requests],
  );
}

interface TrayProps {
  onBook(jobId: string): void;
}

const DraggableCard = memo(({ onBook, ...waiting }: Waiting & TrayProps) => {
  const navigation = useNavigation();
  const isWide = useIsWide();
  const drag = useDrag();
  const open = ({ job, request }: Waiting) =>
    job ? onBook(job.id) : navigation.navigate('JobForm', { requestId: request.id });

  return (
    <Draggable
      pick={grip => ({ ...waiting, grip, width: CARD_WIDTH })}
      style={isWide ? styles.wideCard : styles.card}
    >
      <TrayCard {...waiting} onPress={() => drag.unlessDragged(() => open(waiting))} />
    </Draggable>
  );
});

/** Unscheduled jobs and new requests. Dropping a job here takes it off the board. */
export function Tray({ onBook }: TrayProps) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const { jobs, requests } = useWaiting();
  const { view } = useDropZone((_pointer, dragged) => dragged.from && 'tray');
  const isTarget = useDragState(state => state.target === 'tray');

  const renderItem = ({ item }: { item: Waiting }) => <DraggableCard {...item} onBook={onBook} />;
  const sections = [
    { icon: 'file-tray-outline', title: t('schedule.unscheduled'), data: jobs },
    { icon: 'chatbox-outline', title: t('navigation.sections.Requests'), data: requests },
  ] as const;
  const count = jobs.length + requests.length;

  return (
    <View
      ref={view}
      collapsable={false}
      style={[isWide ? styles.panel : styles.sheet, isTarget && styles.target]}
    >
      {isWide ? (
        <SectionList<Waiting, (typeof sections)[number]>
          sections={sections}
          keyExtractor={keyOf}
          renderItem={renderItem}
          renderSectionHeader={({ section: { icon, title, data } }) => (
            <SectionBand icon={icon} title={title} trailing={String(data.length)} />
          )}
          renderSectionFooter={({ section }) => (
            <Text
              variant="small"
              tone="muted"
              style={section.data.length ? styles.gap : styles.none}
            >
              {section.data.length === 0 && t('schedule.nothingWaits')}
            </Text>
          )}
        />
      ) : (
        <>
          <Row style={styles.heading}>
            <Text variant="label" weight="bold">
              {t('schedule.unscheduled')}
            </Text>
            <Badge label={String(count)} />
            <Text variant="small" tone="muted" align="right" numberOfLines={1} grow>
              {t(count > 0 ? 'schedule.trayHint' : 'schedule.nothingWaits')}
            </Text>
          </Row>
          <FlatList
            horizontal
            data={[...jobs, ...requests]}
            keyExtractor={keyOf}
            renderItem={renderItem}
            showsHorizontalScrollIndicator={false}
            contentContainerStyle={styles.cards}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    width: 224,
    overflow: 'hidden',
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radii.raised,
  },
  sheet: {
    ...shadows.high,
    backgroundColor: colors.page,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  target: { backgroundColor: colors.focusTint, borderColor: colors.focus },
  heading: { paddingHorizontal: sizes.gutter, paddingVertical: spacing.md },
  cards: { gap: spacing.sm, paddingHorizontal: sizes.gutter },
  card: { width: CARD_WIDTH, marginBottom: spacing.md },
  wideCard: { marginTop: spacing.md, marginHorizontal: spacing.md },
  gap: { height: spacing.md },
  none: { padding: spacing.md },
});
