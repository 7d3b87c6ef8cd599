import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TextTone } from '../../../theme';
import { Row } from './Stack';
import { Text, TextSlot } from './Text';

interface KeyValueProps {
  label: string;
  value: ReactNode;
  /** Muted words after the label, such as "2 × $24.00". */
  detail?: string;
  /** A muted line underneath. */
  note?: string;
  /** `quiet` for sums and facts, `item` for a document's lines, `strong` for what matters most. */
  variant?: 'quiet' | 'item' | 'strong' | 'small';
  /** Of the value. */
  tone?: TextTone;
}

const LOOKS = {
  quiet: { label: { variant: 'body', tone: 'secondary' }, value: { variant: 'label' } },
  item: { label: { variant: 'body' }, value: { variant: 'label', weight: 'medium' } },
  strong: { label: { variant: 'label' }, value: { variant: 'label' } },
  small: { label: { variant: 'small', tone: 'secondary' }, value: { variant: 'smallLabel' } },
} as const;

export function KeyValue({ label, value, detail, note, variant = 'quiet', tone }: KeyValueProps) {
  const look = LOOKS[variant];
  return (
    <View>
      <Row gap="md" justify="between" align="start">
        <Row wrap align="baseline" style={styles.label}>
          <Text {...look.label}>{label}</Text>
          <TextSlot variant="small" tone="muted">
            {detail}
          </TextSlot>
        </Row>
        <View style={styles.value}>
          <TextSlot {...look.value} tone={tone} align="right">
            {value}
          </TextSlot>
        </View>
      </Row>
      <TextSlot variant="small" tone="muted">
        {note}
      </TextSlot>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1, rowGap: 0 },
  value: { maxWidth: '62%' },
});
