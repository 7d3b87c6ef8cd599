import { fold, oncePer, searchFor, type Expense } from '@vanclerk/core';
import { useState } from 'react';
import { useCollection } from '../../../../services/workspace';
import { Pill, Row } from '../../../../shared/components';
import type { ExpenseFieldsProps } from '../../expenseValues';
import { newestExpenses } from '../../indexes';

const MOST_OFFERED = 3;

const vendorsOf = oncePer((newestFirst: readonly Expense[]) => {
  const latest = new Map<string, Expense>();
  for (const expense of newestFirst) {
    latest.set(expense.vendor, latest.get(expense.vendor) ?? expense);
  }
  return [...latest.values()].map(({ vendor, category }) => ({
    vendor,
    category,
    text: fold(vendor),
  }));
});

/** Earlier vendors that fit what is being typed. One tap takes the name and its last category. */
export function VendorSuggestions({ form }: ExpenseFieldsProps) {
  const [earlier] = useState(useCollection('expenses').listed(newestExpenses));

  const typed = form.values.vendor.trim();
  const matches = searchFor(typed);
  const fitting = typed.length < 2 ? [] : vendorsOf(earlier).filter(({ text }) => matches(text));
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
