import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { Touchable } from '../../../shared/components';
import type { DateTimeInputProps } from '../device';
import { PickerSheet } from './PickerSheet';
import { fromPickerDate, toPickerDate } from './pickerValue';

const SPOKEN = {
  date: { year: 'numeric', month: 'long', day: 'numeric' },
  time: { hour: 'numeric', minute: '2-digit' },
} as const;

export function DateTimeInput(props: DateTimeInputProps) {
  const { mode, label, value, locale, onChange, onFocus, onBlur, children } = props;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const current = toPickerDate(mode, value);

  function close() {
    setIsSheetOpen(false);
    onBlur?.();
  }

  function pick(date: Date) {
    onChange(fromPickerDate(mode, date));
    close();
  }

  function open() {
    Keyboard.dismiss();
    onFocus?.();
    if (Platform.OS === 'ios') return setIsSheetOpen(true);
    DateTimePickerAndroid.open({
      mode,
      value: current,
      onValueChange: (_event, date) => pick(date),
      onDismiss: close,
    });
  }

  return (
    <>
      <Touchable
        aria-label={label}
        aria-valuetext={value ? current.toLocaleString(locale, SPOKEN[mode]) : undefined}
        onPress={open}
      >
        {children}
      </Touchable>
      {isSheetOpen && (
        <PickerSheet
          mode={mode}
          label={label}
          locale={locale}
          initial={current}
          onPick={pick}
          onClose={close}
        />
      )}
    </>
  );
}
