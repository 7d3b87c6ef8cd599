import { sumOf, type ExpenseLine } from '@vanclerk/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider, KeyValue, Stack, Text, Touchable } from '../../../shared/components';
import { useFormat } from '../../../shared/hooks/useFormat';
import { radii, sizes, spacing } from '../../../theme';

interface ExpenseLinesProps {
  lines: readonly ExpenseLine[];
  /** The document's, where that isn't the business's. */
  currency: string | null;
  onPress?(index: number): void;
}

/** The items on a document, and their sum. */
export function ExpenseLines({ lines, currency, onPress }: ExpenseLinesProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const money = (minor: number) => format.money(minor, currency ?? undefined);
  const cellsOf = ({ description, qty, unitPriceMinor, totalMinor }: ExpenseLine) => (
    <>
      <Text grow>{description}</Text>
      <Text variant="small" tone="muted">
        {format.quantity(qty)} ×{unitPriceMinor === null ? '' : ` ${money(unitPriceMinor)}`}
      </Text>
      <Text variant="amount" weight="medium" align="right" style={styles.total}>
        {money(totalMinor)}
      </Text>
    </>
  );

  return (
    <Stack>
      <View>
        {lines.map((line, index) =>
          onPress ? (
            <Touchable
              key={index}
              onPress={() => onPress(index)}
              style={[styles.line, styles.pressable]}
            >
              {cellsOf(line)}
            </Touchable>
          ) : (
            <View key={index} style={styles.line}>
              {cellsOf(line)}
            </View>
          ),
        )}
      </View>
      <Divider />
      <KeyValue
        label={t('expenses.lines.sum')}
        value={money(sumOf(lines, line => line.totalMinor))}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  pressable: {
    minHeight: sizes.touch,
    marginHorizontal: -spacing.sm,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.input,
  },
  total: { minWidth: 72 },
});
