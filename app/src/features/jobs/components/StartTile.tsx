import { dateIn, type Instant } from '@vanclerk/core';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../../../services/workspace';
import { Icon, Text } from '../../../shared/components';
import { useFormat } from '../../../shared/hooks/useFormat';
import { colors, radii, spacing } from '../../../theme';

/** When a job starts: the time if that is today, otherwise the day. */
export function StartTile({ start }: { start: Instant | null }) {
  const format = useFormat();
  const today = useToday();

  function wordsFor(instant: Instant): string[] {
    const date = dateIn(instant, format.timeZone);
    if (date !== today) {
      return [String(Number(date.slice(-2))), format.date(date, 'shortMonth')];
    }
    const [, digits = '', halfOfDay = ''] = /^(.*\d)\s*(.*)$/.exec(format.time(instant)) ?? [];
    return [digits, halfOfDay];
  }

  const [figure, unit] = start ? wordsFor(start) : [];
  return (
    <View style={styles.tile}>
      {figure ? (
        <Text variant="smallLabel" weight="bold">
          {figure}
        </Text>
      ) : (
        <Icon name="file-tray-outline" tone="muted" />
      )}
      {unit ? (
        <Text variant="caption" weight="semibold" tone="muted">
          {unit}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 46,
    minHeight: 44,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.input,
    backgroundColor: colors.quiet,
  },
});
