import {
  checkDateRange,
  expenseTotalsOf,
  exportPeriodSchema,
  filterExpenses,
  instantsOfPeriod,
  isCalendarDate,
  validate,
  type CollectionName,
  type DateRange,
  type ExportPeriod,
} from '@vanclerk/core';
import { useMemo } from 'react';
import {
  useBusiness,
  useCollection,
  useQueue,
  useSend,
  useShareFile,
} from '../../../services/workspace';
import { useForm } from '../../../shared/forms';

const EXPORTED: CollectionName[] = ['expenses', 'invoices', 'payments'];

/** The choice of the accountant's period, what it will hold, and the download. */
export function useExport({ from: first, to: last }: DateRange, onDone: () => void) {
  const send = useSend();
  const { timeZone } = useBusiness();
  const shareFile = useShareFile();
  const { all } = useCollection('expenses');
  const hasUnsent = useQueue(entries =>
    entries.some(
      ({ state, effects }) =>
        state !== 'sent' && effects.some(one => EXPORTED.includes(one.collection)),
    ),
  );

  const form = useForm({
    initial: { from: first ?? null, to: last ?? null, by: 'date' as ExportPeriod['by'] },
    check(values) {
      const period = validate(exportPeriodSchema, values);
      checkDateRange(period);
      return period;
    },
    async save({ from, to, by }) {
      const path = `/exports/accountant?from=${from}&to=${to}&by=${by}`;
      const link = await send<{ url: string; name: string }>({ path });
      await shareFile({ ...link, mime: 'application/zip' });
    },
    onSaved: onDone,
  });

  const { from, to, by } = form.values;
  const totals = useMemo(() => {
    if (!from || !to || ![from, to].every(isCalendarDate)) {
      return undefined;
    }
    const { start, end } = instantsOfPeriod({ from, to }, timeZone);
    return expenseTotalsOf(
      by === 'date'
        ? filterExpenses(all, { from, to })
        : all.filter(({ createdAt }) => createdAt >= start && createdAt < end),
    );
  }, [all, by, from, to, timeZone]);

  return { form, totals, hasUnsent };
}
