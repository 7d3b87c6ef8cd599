import { fold, searchFor, type Expense } from '@vanclerk/core';
import { useMemo } from 'react';
import { Pill, Row } from '../../../../shared/components';
import type { ExpenseFieldsProps } from '../../expenseValues';
import { useAllExpenses } from '../../hooks/useAllExpenses';

const MOST_OFFERED = 3;

/** Earlier vendors that fit what is being typed. One tap takes the name and its last category. */
export function VendorSuggestions({ form }: ExpenseFieldsProps) {
  const { newestFirst } = useAllExpenses();
  const vendors = useMemo(() => {
    const latest = new Map<string, Expense>();
    newestFirst.forEach(
      expense => latest.has(expense.vendor) || latest.set(expense.vendor, expense),
    );
    return [...latest.values()].map(({ vendor, category }) => ({
      vendor,
      category,
      text: fold(vendor),
    }));
  }, [newestFirst]);

  const typed = form.values.vendor.trim();
  const matches = searchFor(typed);
  const fitting = typed.length < 2 ? [] : vendors.filter(({ text }) => matches(text));
  if (fitting.length === 0 || fitting.some(({ vendor }) => vendor === typed)) {
    return null;
  }

  function take(vendor: string, category: string) {
    form.set('vendor', vendor);
    form.set('category', category);
  }
  return (
    <Row wrap gap="xs">
      {fitting.slice(0, MOST_OFFERED).map(({ vendor, category }) => (
        <Pill
          key={vendor}
          icon="time-outline"
          label={vendor}
          onPress={() => take(vendor, category)}
        />
      ))}
    </Row>
  );
}
