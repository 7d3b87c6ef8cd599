import { minutesBetween, sumOf, type TimeWindow } from '@vanclerk/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar, IconTile, Text } from '../../../shared/components';
import { useFormat } from '../../../shared/hooks/useFormat';
import { useIsWide } from '../../../shared/hooks/useIsWide';
import { colors, sizes, spacing } from '../../../theme';
import { useTeam } from '../../team';
import type { BoardRow } from '../layout/board';

export const NAME_COLUMN_WIDTH = 128;

/** Whose row it is and how full: beside the row on a desktop, above its jobs on a phone. */
function RowHeadView({ row, name, period }: { row: BoardRow; name: string; period: TimeWindow }) {
  const { t } = useTranslation();
  const format = useFormat();
  const isWide = useIsWide();
  const { isActive } = useTeam();
  const hasLeft = row.memberId !== null && !isActive(row.memberId);
  const size = isWide && row.memberId ? 36 : 24;
  const minutes = sumOf(row.jobs, ({ start, end }) =>
    minutesBetween(
      start < period.start ? period.start : start,
      end > period.end ? period.end : end,
    ),
  );
  const load =
    row.jobs.length > 0
      ? t('schedule.load', { count: row.jobs.length, hours: format.hours(minutes) })
      : t('schedule.free');

  return (
    <View style={[styles.row, { top: row.top, height: row.height }]}>
      <View style={isWide ? styles.beside : styles.above}>
        {row.memberId && !hasLeft ? (
          <Avatar name={name} size={size} />
        ) : (
          <IconTile
            icon={hasLeft ? 'person-remove-outline' : 'help'}
            tone="amber"
            round
            size={size}
          />
        )}
        <Text
          variant="smallLabel"
          numberOfLines={isWide && !row.memberId ? 2 : 1}
          style={styles.name}
        >
          {name}
        </Text>
        <Text variant="caption" tone={hasLeft ? 'warning' : 'muted'} style={!isWide && styles.load}>
          {hasLeft ? t('team.hasLeft') : load}
        </Text>
      </View>
    </View>
  );
}

export const RowHead = memo(RowHeadView);

const styles = StyleSheet.create({
  // The grid's lines pass behind the words.
  name: { flexShrink: 1, backgroundColor: colors.card },
  load: { marginLeft: 'auto', padding: 2, backgroundColor: colors.card },
  row: {
    position: 'absolute',
    left: 0,
    right: 0,
    borderBottomWidth: 1,
    borderColor: colors.line,
    pointerEvents: 'none',
  },
  beside: {
    width: NAME_COLUMN_WIDTH,
    gap: 3,
    paddingTop: spacing.md,
    paddingLeft: sizes.gutter,
    paddingRight: spacing.xs,
  },
  above: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: 6,
    paddingHorizontal: sizes.gutter,
  },
});
