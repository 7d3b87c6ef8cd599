import type { DateRange } from '@vanclerk/core';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../../services/workspace';
import { DateField, FieldRow, SelectField, type FieldProps } from '../../../shared/components';
import { isSameRange, usualPeriods } from '../periods';

type End = Omit<FieldProps<string, string | null>, 'label'>;

interface PeriodFieldsProps {
  from: End;
  to: End;
  /** Either end may be left empty. */
  open?: boolean;
}

/** One of the usual periods, or any two days. */
export function PeriodFields({ from, to, open }: PeriodFieldsProps) {
  const { t } = useTranslation();
  const usual = usualPeriods(useToday());
  const periods = open ? [{ name: 'allTime' as const, range: {} as DateRange }, ...usual] : usual;
  const shown = { from: from.value ?? undefined, to: to.value ?? undefined };

  function choose(chosen: string | null) {
    const range = periods.find(({ name }) => name === chosen)?.range;
    from.onChange(range?.from ?? null);
    to.onChange(range?.to ?? null);
  }

  return (
    <>
      <SelectField
        label={t('expenses.periods.label')}
        placeholder={t('expenses.periods.custom')}
        options={periods.map(({ name }) => ({ value: name, label: t(`expenses.periods.${name}`) }))}
        value={periods.find(({ range }) => isSameRange(range, shown))?.name}
        onChange={choose}
      />
      <FieldRow>
        <DateField {...from} clearable={open} label={t('expenses.periods.from')} />
        <DateField {...to} clearable={open} label={t('expenses.periods.to')} />
      </FieldRow>
    </>
  );
}
