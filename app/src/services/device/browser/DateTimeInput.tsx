import { isCalendarDate } from '@vanclerk/core';
import { useEffect, useRef, useState, type CSSProperties } from 'react';
import { View } from 'react-native';
import { colors, sizes } from '../../../theme';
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

const unseen: CSSProperties = {
  position: 'absolute',
  bottom: 0,
  left: 0,
  width: '100%',
  height: '100%',
  padding: 0,
  border: 0,
  outline: 0,
  fontFamily: 'inherit',
  opacity: 0,
  cursor: 'pointer',
};

// Covers the face's value, and leaves its label, ring and button in sight.
const shown: CSSProperties = {
  ...unseen,
  bottom: 6,
  left: 10,
  width: `calc(100% - ${10 + sizes.touch}px)`,
  height: '46%',
  fontSize: 15,
  fontWeight: 600,
  color: colors.text,
  background: colors.card,
  opacity: 1,
  cursor: 'text',
};
