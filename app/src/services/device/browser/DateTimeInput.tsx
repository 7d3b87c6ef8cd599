import { isCalendarDate } from '@vanclerk/core';
import { useEffect, useRef, useState, type CSSProperties } from 'react';
import { View } from 'react-native';
import type { DateTimeInputProps } from '../device';

/** Without a last day, browsers let a year run to six digits. */
const DATE_RANGE = { min: '1900-01-01', max: '2999-12-31' };

/** The browser's own input lies unseen over the face, and shows while a keyboard works in it. */
export function DateTimeInput(props: DateTimeInputProps) {
  const { mode, label, value, locale, onChange, onFocus, onBlur, children } = props;
  const input = useRef<HTMLInputElement>(null);
  const [usedBy, setUsedBy] = useState<'pointer' | 'keyboard' | null>(null);
  const isInUse = usedBy !== null;

  // A half-typed date has no value yet. A controlled input would wipe what was typed so far.
  useEffect(() => {
    if (!input.current || input.current.value === value) return;
    if (value !== null || !isInUse) input.current.value = value ?? '';
  }, [value, isInUse]);

  function change(text: string) {
    const isComplete = mode === 'date' ? isCalendarDate(text) : text !== '';
    onChange(isComplete ? text : null);
  }

  return (
    <View>
      <View aria-hidden>{children}</View>
      <input
        ref={input}
        type={mode}
        aria-label={label}
        lang={locale}
        {...(mode === 'date' && DATE_RANGE)}
        style={usedBy === 'keyboard' ? shown : unseen}
        onInput={event => change(event.currentTarget.value)}
        onPointerDown={() => setUsedBy(current => current ?? 'pointer')}
        onPointerCancel={() => setUsedBy(null)}
        onClick={event => usedBy !== 'keyboard' && event.currentTarget.showPicker()}
        onKeyDown={() => setUsedBy('keyboard')}
        onFocus={() => {
          setUsedBy(current => current ?? 'keyboard');
          onFocus?.();
        }}
        onBlur={() => {
          setUsedBy(null);
          onBlur?.();
        }}
      />
    </View>
  );
}

// The inset leaves the face's own border and focus ring in sight.
const shown: CSSProperties = {
  position: 'absolute',
  inset: 2,
  width: 'calc(100% - 4px)',
  height: 'calc(100% - 4px)',
  boxSizing: 'border-box',
  padding: '0 10px',
  border: 0,
  borderRadius: 6,
  outline: 0,
  font: 'inherit',
};

const unseen: CSSProperties = { ...shown, opacity: 0, cursor: 'pointer' };
