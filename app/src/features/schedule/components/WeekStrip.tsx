import type { CalendarDate } from '@vanclerk/core';
import { StyleSheet } from 'react-native';
import { useToday } from '../../../services/workspace';
import { Row, Text, Touchable } from '../../../shared/components';
import { useFormat } from '../../../shared/hooks/useFormat';
import { colors, radii, sizes } from '../../../theme';
import { weekOf } from '../layout/week';

export function WeekStrip({
  date,
  onChange,
}: {
  date: CalendarDate;
  onChange(date: CalendarDate): void;
}) {
  const format = useFormat();
  const today = useToday();
  return (
    <Row role="radiogroup" gap="none" grow>
      {weekOf(date).map(day => {
        const isChosen = day === date;
        const tone = isChosen ? 'inverse' : day === today ? 'brand' : undefined;
        return (
          <Touchable
            key={day}
            role="radio"
            aria-checked={isChosen}
            aria-label={format.date(day, 'long')}
            activeColor={isChosen ? colors.brandPressed : undefined}
            style={[styles.day, isChosen && styles.chosen]}
            onPress={() => onChange(day)}
          >
            <Text variant="caption" tone={tone ?? 'muted'} numberOfLines={1}>
              {format.date(day, 'weekday')}
            </Text>
            <Text variant="heading" tone={tone}>
              {Number(day.slice(8))}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  day: {
    flex: 1,
    minHeight: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
  },
  chosen: { backgroundColor: colors.brand },
});
