import { addDays, type CalendarDate } from '../dates/calendar';
import type { Invoice } from '../records/collections';
import { balanceOf } from './balance';
import { awaitsPayment } from './status';

/** Each takes what is late by up to so many days. The last takes the rest. */
const AGES = [
  { age: 'notDue', days: 0 },
  { age: 'upTo30', days: 30 },
  { age: 'upTo60', days: 60 },
  { age: 'older', days: null },
] as const;

/** What is owed, by how late it is. */
export function owedByAge(invoices: readonly Invoice[], today: CalendarDate) {
  const groups = AGES.map(({ age, days }) => ({
    age,
    dueFrom: days === null ? '' : addDays(today, -days),
    owedMinor: 0,
  }));
  for (const invoice of invoices.filter(awaitsPayment)) {
    const group = groups.find(({ dueFrom }) => invoice.dueDate >= dueFrom);
    if (group) {
      group.owedMinor += balanceOf(invoice);
    }
  }
  return groups;
}
