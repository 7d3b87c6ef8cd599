import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useBusiness } from '../../../../services/workspace';
import {
  AmountField,
  DateField,
  FieldRow,
  SelectField,
  TextField,
} from '../../../../shared/components';
import type { ExpenseFieldsProps } from '../../expenseValues';
import { useCategories } from '../../hooks/useCategories';
import { ForeignCurrencyNotice } from './ExpenseCurrencyFields';

export function CategoryField({ form, propsOf }: ExpenseFieldsProps) {
  const { t } = useTranslation();
  const { options } = useCategories();
  return (
    <SelectField
      {...form.field('category')}
      label={t('expenses.fields.category')}
      options={options}
      {...propsOf?.('category')}
    />
  );
}

interface MainFieldsProps extends ExpenseFieldsProps {
  belowVendor?: ReactNode;
  /** Puts a panel around the total and the tax. The category then gets a line of its own. */
  wrapAmounts?(fields: ReactElement): ReactNode;
  belowAmounts?: ReactNode;
}

/** What every expense has: vendor, date, total, tax and category. */
export function ExpenseFields({
  belowVendor,
  wrapAmounts,
  belowAmounts,
  ...group
}: MainFieldsProps) {
  const { form, propsOf } = group;
  const { t } = useTranslation();
  const { currency } = useBusiness();
  const { isRefund, originalCurrency } = form.values;
  const totalLabel = t(isRefund ? 'expenses.fields.refunded' : 'expenses.fields.total');
  const category = <CategoryField {...group} />;

  const amounts = (
    <FieldRow weights={wrapAmounts ? [7, 4] : [5, 4, 6]} minWidth={wrapAmounts ? undefined : 112}>
      <AmountField
        {...form.field('amountMinor')}
        label={originalCurrency ? t('expenses.fields.costIn', { currency }) : totalLabel}
        disabled={form.isLocked('amountMinor')}
        {...propsOf?.('amountMinor')}
      />
      <AmountField
        {...form.field('taxMinor')}
        label={t('expenses.fields.tax')}
        disabled={form.isLocked('taxMinor')}
        {...propsOf?.('taxMinor')}
      />
      {!wrapAmounts && category}
    </FieldRow>
  );

  return (
    <>
      <FieldRow weights={[3, 2]}>
        <TextField
          {...form.field('vendor')}
          label={t('expenses.fields.vendor')}
          {...propsOf?.('vendor')}
        />
        <DateField
          {...form.field('date')}
          label={t('expenses.fields.date')}
          {...propsOf?.('date')}
        />
      </FieldRow>
      {belowVendor}
      <ForeignCurrencyNotice form={form} />
      {wrapAmounts ? wrapAmounts(amounts) : amounts}
      {belowAmounts}
      {wrapAmounts && category}
    </>
  );
}
