import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';
import { useToday } from '../../../services/workspace';
import { Text } from '../../../shared/components';
import { useFormat } from '../../../shared/hooks/useFormat';
import { colors, radii, spacing } from '../../../theme';
import type { BoardLayout, Column } from '../layout/board';
import { IDLE_WEEKEND_WIDTH } from '../layout/week';

const NOW_WIDTH = 64;

const Flag = ({ label }: { label: string }) => (
  <View style={styles.flag}>
    <Text variant="caption" weight="bold" tone="inverse" numberOfLines={1}>
      {label}
    </Text>
  </View>
);

function DayHead({ column: { key: date, left, width } }: { column: Column }) {
  const { t } = useTranslation();
  const format = useFormat();
  const isToday = date === useToday();
  const isNarrow = Math.round(width) <= IDLE_WEEKEND_WIDTH;
  return (
    <View style={[styles.head, isNarrow ? styles.centred : styles.day, { left, width }]}>
      <Text
        variant={isNarrow ? 'caption' : 'smallLabel'}
        tone={isToday ? 'brand' : 'default'}
        align="center"
      >
        {[format.date(date, 'weekday'), Number(date.slice(8))].join(isNarrow ? '\n' : ' ')}
      </Text>
      {isToday && !isNarrow && <Flag label={t('common.today')} />}
    </View>
  );
}

interface ColumnHeadsProps {
  layout: BoardLayout;
  now: string;
  shift: Animated.Value;
}

/** The hours or the days, which follow the board as it scrolls sideways. */
export function ColumnHeads({ layout, now, shift }: ColumnHeadsProps) {
  const format = useFormat();
  const nowLeft = (layout.leftOf?.(now) ?? -Infinity) - NOW_WIDTH / 2;
  const isUnderNow = (left: number) => left > nowLeft - 36 && left < nowLeft + NOW_WIDTH;

  return (
    <View style={styles.window}>
      <Animated.View style={[styles.strip, { transform: [{ translateX: shift }] }]}>
        {layout.columns.map(column =>
          layout.view === 'week' ? (
            <DayHead key={column.key} column={column} />
          ) : (
            !isUnderNow(column.left) && (
              <View
                key={column.key}
                style={[styles.head, { left: column.left, width: column.width }]}
              >
                <Text variant="caption" tone="muted" numberOfLines={1}>
                  {format.time(column.key).replace(/:00(?=\s)/, '')}
                </Text>
              </View>
            )
          ),
        )}
        {layout.leftOf && (
          <View style={[styles.head, styles.centred, { left: nowLeft, width: NOW_WIDTH }]}>
            <Flag label={format.time(now)} />
          </View>
        )}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, alignSelf: 'stretch', overflow: 'hidden' },
  strip: { flex: 1 },
  head: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  day: { paddingLeft: spacing.md },
  centred: { justifyContent: 'center' },
  flag: {
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radii.full,
    backgroundColor: colors.brand,
  },
});
