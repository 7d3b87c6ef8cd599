import {
  addMonths,
  firstDayOf,
  monthOf,
  signedAmountOf,
  sumOf,
  type CalendarMonth,
} from '@vanclerk/core';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../../../services/workspace';
import { Button, IconButton, OptionSheet, Pill, Row } from '../../../../shared/components';
import { useFormat } from '../../../../shared/hooks/useFormat';
import { useIsWide } from '../../../../shared/hooks/useIsWide';
import { useAllExpenses } from '../../hooks/useAllExpenses';

interface MonthPickerProps {
  month: CalendarMonth;
  onPick(month: CalendarMonth): void;
}

export function MonthPicker({ month, onPick }: MonthPickerProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const isWide = useIsWide();
  const thisMonth = monthOf(useToday());
  const { byMonth } = useAllExpenses();
  const [isOpen, setIsOpen] = useState(false);
  const options = useMemo(
    () =>
      [...new Set([thisMonth, ...(isOpen ? byMonth.keys() : [])])]
        .sort()
        .reverse()
        .map(value => ({
          value,
          label: format.date(firstDayOf(value), 'monthAndYear'),
          trailing: format.money(sumOf(byMonth.get(value) ?? [], signedAmountOf)),
        })),
    [byMonth, format, thisMonth, isOpen],
  );
  const face = {
    label: format.date(firstDayOf(month), isWide ? 'monthAndYear' : 'shortMonthAndYear'),
    onPress: () => setIsOpen(true),
  };

  return (
    <Row>
      {isWide ? (
        <>
          <IconButton
            variant="outlined"
            icon="chevron-back"
            label={t('expenses.overview.previous')}
            onPress={() => onPick(addMonths(month, -1))}
          />
          <Button {...face} variant="secondary" icon="calendar-outline" />
          <IconButton
            variant="outlined"
            icon="chevron-forward"
            label={t('expenses.overview.next')}
            onPress={() => onPick(addMonths(month, 1))}
          />
        </>
      ) : (
        <Pill {...face} trailingIcon="chevron-down" />
      )}
      <OptionSheet
        visible={isOpen}
        searchable={false}
        title={t('expenses.overview.byMonth')}
        options={options}
        selected={[month]}
        onSelect={onPick}
        onClose={() => setIsOpen(false)}
      />
    </Row>
  );
}
