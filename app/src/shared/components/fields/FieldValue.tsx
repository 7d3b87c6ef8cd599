import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, TextSlot } from '../ui/Text';
import { FIELD_INSET } from './FieldFrame';

export interface FieldValueProps {
  text: string | null | undefined;
  placeholder?: string;
  /** A line under the value, inside the box. */
  note?: ReactNode;
}

/** The value of a field that is picked, not typed. */
export function FieldValue({ text, placeholder, note }: FieldValueProps) {
  return (
    <View style={styles.value}>
      {text ? (
        <Text variant="label" numberOfLines={2}>
          {text}
        </Text>
      ) : (
        <Text variant="label" weight="regular" tone="muted">
          {placeholder}
        </Text>
      )}
      <TextSlot variant="small" tone="muted">
        {note}
      </TextSlot>
    </View>
  );
}

const styles = StyleSheet.create({
  value: { minHeight: 27, paddingLeft: FIELD_INSET, paddingBottom: 7 },
});
