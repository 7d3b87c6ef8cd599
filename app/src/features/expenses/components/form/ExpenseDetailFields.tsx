import { useTranslation } from 'react-i18next';
import { FieldRow, SwitchRow, TextField } from '../../../../shared/components';
import type { ExpenseFieldsProps } from '../../expenseValues';
import { ExpenseCurrencyFields } from './ExpenseCurrencyFields';
import { TaxRatesField } from './TaxRatesField';

/** What few expenses need: refund, a receipt's number, tax by rate, currency and notes. */
export function ExpenseDetailFields({ form, propsOf }: ExpenseFieldsProps) {
  const { t } = useTranslation();
  return (
    <>
      <SwitchRow
        {...form.field('isRefund')}
        label={t('expenses.fields.isRefund')}
        hint={t('expenses.fields.isRefundHint')}
        disabled={form.isLocked('isRefund')}
      />
      <FieldRow>
        {form.values.docType === 'receipt' && (
          <TextField
            {...form.field('number')}
            kind="code"
            label={t('expenses.fields.number.receipt')}
            {...propsOf?.('number')}
          />
        )}
        <TaxRatesField form={form} />
      </FieldRow>
      <ExpenseCurrencyFields form={form} propsOf={propsOf} />
      <TextField {...form.field('notes')} kind="multiline" label={t('expenses.fields.notes')} />
    </>
  );
}
