import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDevice } from '../../../services/device';
import { spacing } from '../../../theme';
import { useFormat } from '../../hooks/useFormat';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { useField, type FieldProps } from './field';
import { FieldBox, FieldFrame } from './FieldFrame';
import { FieldValue } from './FieldValue';
import { useFocusTarget } from './useFocusTarget';

export interface DateTimeFieldProps extends FieldProps<string, string | null> {
  placeholder?: string;
  /** Offers a button that empties it. */
  clearable?: boolean;
}

interface PickerFieldProps extends DateTimeFieldProps {
  mode: 'date' | 'time';
  write(value: string): string;
}

const ICONS = { date: 'calendar-outline', time: 'time-outline' } as const;
const ICON_FROM_WIDTH = { date: 156, time: 116 };

function PickerField({
  ref,
  mode,
  write,
  value = null,
  onChange,
  placeholder,
  clearable,
  ...props
}: PickerFieldProps) {
  const { t } = useTranslation();
  const { DateTimeInput } = useDevice();
  const { locale } = useFormat();
  const { look, frame, described, focusEvents } = useField(props);
  const group = useFocusTarget<View>(ref);
  const [isTight, setIsTight] = useState(false);
  const { label, disabled } = props;
  const canClear = clearable && Boolean(value) && !disabled;

  const face = (
    <FieldBox
      label={label}
      look={look}
      trailing={
        canClear ? (
          <View style={styles.clearRoom} />
        ) : (
          !isTight && <Icon name={ICONS[mode]} size={18} tone="muted" />
        )
      }
    >
      <FieldValue text={value && write(value)} placeholder={placeholder} />
    </FieldBox>
  );

  return (
    <FieldFrame {...frame}>
      <View
        ref={group}
        role="group"
        tabIndex={-1}
        {...described}
        onLayout={event => setIsTight(event.nativeEvent.layout.width < ICON_FROM_WIDTH[mode])}
      >
        {disabled ? (
          face
        ) : (
          <DateTimeInput
            {...focusEvents}
            mode={mode}
            label={label}
            value={value}
            locale={locale}
            onChange={onChange}
          >
            {face}
          </DateTimeInput>
        )}
        {canClear && (
          <IconButton
            icon="close-circle"
            iconSize={18}
            variant="muted"
            label={t('kit.clear')}
            accessibilityHint={label}
            onPress={() => onChange(null)}
            style={styles.clear}
          />
        )}
      </View>
    </FieldFrame>
  );
}

/** Its value is a calendar date, `YYYY-MM-DD`. */
export function DateField(field: DateTimeFieldProps) {
  return <PickerField {...field} mode="date" write={useFormat().date} />;
}

/** Its value is a time on the clock, `HH:mm`, in no zone. */
export function TimeField(field: DateTimeFieldProps) {
  const { locale } = useFormat();
  const write = (time: string) =>
    new Date(`2000-01-01T${time}Z`).toLocaleTimeString(locale, {
      hour: 'numeric',
      minute: '2-digit',
      timeZone: 'UTC',
    });
  return <PickerField {...field} mode="time" write={write} />;
}

const styles = StyleSheet.create({
  clearRoom: { width: spacing.xxl },
  clear: { position: 'absolute', top: 3, right: 0 },
});
