import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing, tones } from '../../../theme';
import { Row } from './Stack';
import { Text, TextSlot } from './Text';

const LOOKS = {
  brand: { fill: colors.brand, text: colors.textInverse },
  green: { fill: colors.successTint, text: tones.green.text },
  red: tones.red,
  slate: tones.slate,
};

interface TotalBarProps {
  label: string;
  value: string;
  detail?: string;
  tone?: keyof typeof LOOKS;
}

export function TotalBar({ label, value, detail, tone = 'brand' }: TotalBarProps) {
  const { fill, text } = LOOKS[tone];
  return (
    <Row style={[styles.bar, { backgroundColor: fill }]}>
      <Row grow wrap align="baseline" style={styles.words}>
        <Text variant="label" color={text}>
          {label}
        </Text>
        <TextSlot variant="small" color={text}>
          {detail}
        </TextSlot>
      </Row>
      <Text variant={tone === 'brand' ? 'title' : 'heading'} color={text}>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
  },
  words: { rowGap: 0 },
});
