import { joinFacts, signedAmountOf, signedFor, signedTaxOf, type Expense } from '@vanclerk/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row, Stack, Text } from '../../../../shared/components';
import { useFormat } from '../../../../shared/hooks/useFormat';
import { colors, spacing } from '../../../../theme';
import { useCategories } from '../../hooks/useCategories';

const FACTS_A_LINE = 3;

/** Who, when and how much, and the figures under the total. */
export function ExpenseFacts({ expense }: { expense: Expense }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { labelOf } = useCategories();
  const { taxMinor, taxes, isRefund, originalAmountMinor, originalCurrency, dueDate } = expense;
  const money = (minor: number, currency?: string) =>
    format.money(signedFor(expense, minor), currency);
  const tax = t('expenses.fields.tax');
  const rates = taxes.length === 0 && taxMinor !== null ? [{ rate: null, taxMinor }] : taxes;

  const facts = [
    [
      t('expenses.fields.net'),
      taxMinor !== null && format.money(signedAmountOf(expense) - signedTaxOf(expense)),
    ],
    ...rates.map(one => [
      one.rate === null ? tax : `${tax} ${format.percent(one.rate)}`,
      money(one.taxMinor),
    ]),
    [t(`expenses.fields.number.${expense.docType}`), expense.number],
    [t('expenses.fields.dueDate'), expense.isPaid && dueDate && format.date(dueDate)],
    [
      t('exports.columns.originalAmount'),
      originalAmountMinor && originalCurrency && money(originalAmountMinor, originalCurrency),
    ],
  ].filter(([, value]) => value);
  const about = [
    format.date(expense.date),
    labelOf(expense.category),
    isRefund && t('expenses.refund'),
  ];

  return (
    <>
      <Row wrap justify="between">
        <Stack gap="none" style={styles.names}>
          <Text variant="title" heading={2}>
            {expense.vendor}
          </Text>
          <Text variant="small" tone="muted">
            {joinFacts(about)}
          </Text>
        </Stack>
        <Text variant="figure" tone={isRefund ? 'success' : 'default'}>
          {money(expense.amountMinor)}
        </Text>
      </Row>
      {facts.length > 0 && (
        <View style={styles.facts}>
          {facts.map(([label, value], index) => (
            <View key={index} style={[styles.fact, index % FACTS_A_LINE > 0 && styles.later]}>
              <Text variant="caption" tone="muted">
                {label}
              </Text>
              <Text variant="label" selectable>
                {value}
              </Text>
            </View>
          ))}
        </View>
      )}
      {expense.notes ? (
        <Text tone="secondary" selectable>
          {expense.notes}
        </Text>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  names: { flexGrow: 1, flexShrink: 1, flexBasis: 160 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
  fact: { width: `${100 / FACTS_A_LINE}%`, gap: 2, paddingRight: spacing.xs },
  later: { paddingLeft: spacing.md, borderLeftWidth: 1, borderColor: colors.line },
});
