import { firstDayOf, toMajor, type CalendarMonth, type Format } from '@vanclerk/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row, Text, Touchable } from '../../../../shared/components';
import { useFormat } from '../../../../shared/hooks/useFormat';
import { useIsWide } from '../../../../shared/hooks/useIsWide';
import { chartColors, radii, spacing } from '../../../../theme';
import type { MonthOverview } from '../../hooks/useMonthOverview';

const TALLEST = { phone: 88, desktop: 108 };
const EMPTY_HEIGHT = 3;

/** Six figures share a phone's width, so from five digits on they are counted in thousands. */
function shortMoney(format: Format, minor: number, mostMinor: number) {
  const most = toMajor(mostMinor, format.currency);
  if (most < 10_000) {
    return format.wholeMoney(minor);
  }
  const [unit, letter] = most < 1_000_000 ? [1_000, 'k'] : [1_000_000, 'M'];
  return format.quantity(Math.round((toMajor(minor, format.currency) / unit) * 10) / 10) + letter;
}

interface MonthChartProps {
  overview: MonthOverview;
  onPick(month: CalendarMonth): void;
}

/** A bar for each month, made up of its categories. */
export function MonthChart({ overview, onPick }: MonthChartProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const isWide = useIsWide();
  const most = Math.max(1, ...overview.charted.map(({ totalMinor }) => totalMinor));

  return (
    <Row
      gap="none"
      align="stretch"
      role="radiogroup"
      aria-label={t('expenses.overview.byMonth')}
      style={styles.chart}
    >
      {overview.charted.map(({ month, totalMinor, categories }) => {
        const isChosen = month === overview.month;
        const words = isChosen ? ({ weight: 'bold' } as const) : ({ tone: 'muted' } as const);
        const height = (TALLEST[isWide ? 'desktop' : 'phone'] * totalMinor) / most;
        const slices = totalMinor > 0 && (isChosen || isWide) ? categories : [];
        return (
          <Touchable
            key={month}
            role="radio"
            aria-checked={isChosen}
            aria-label={`${format.date(firstDayOf(month), 'monthAndYear')}, ${format.money(totalMinor)}`}
            onPress={() => onPick(month)}
            style={styles.column}
          >
            <Text {...words} variant="caption" align="center">
              {isWide ? format.wholeMoney(totalMinor) : shortMoney(format, totalMinor, most)}
            </Text>
            <View
              style={[
                styles.bar,
                { height: Math.max(EMPTY_HEIGHT, height) },
                slices.length === 0 ? styles.idle : !isChosen && styles.faded,
              ]}
            >
              {slices
                .filter(slice => slice.totalMinor > 0)
                .map(({ category, color, totalMinor: flexGrow }) => (
                  <View key={category} style={{ flexGrow, backgroundColor: color }} />
                ))}
            </View>
            <Text {...words} variant="caption">
              {format.date(firstDayOf(month), 'shortMonth')}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  chart: { flexGrow: 1, marginHorizontal: -spacing.xs },
  column: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
    borderRadius: radii.input,
  },
  bar: {
    flexDirection: 'column-reverse',
    gap: 1,
    width: '66%',
    maxWidth: 56,
    overflow: 'hidden',
    borderRadius: 6,
  },
  idle: { backgroundColor: chartColors.idle },
  faded: { opacity: 0.32 },
});
