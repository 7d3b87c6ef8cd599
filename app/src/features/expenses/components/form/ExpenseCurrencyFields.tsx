import { CURRENCIES, toMajor, toMinor } from '@vanclerk/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useBusiness } from '../../../../services/workspace';
import { AmountField, FieldRow, Notice, SelectField } from '../../../../shared/components';
import { useFormat } from '../../../../shared/hooks/useFormat';
import type { ExpenseFieldsProps } from '../../expenseValues';

/** Asks what a document in another currency cost. It goes next to the total. */
export function ForeignCurrencyNotice({ form }: ExpenseFieldsProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { originalCurrency, originalAmountMinor, amountMinor } = form.values;
  if (!originalCurrency) {
    return null;
  }
  const amount = originalAmountMinor
    ? format.money(originalAmountMinor, originalCurrency)
    : originalCurrency;
  return (
    <Notice
      tone={amountMinor ? 'slate' : 'amber'}
      icon="swap-horizontal"
      title={t('expenses.currency.title', { amount })}
      message={t('expenses.currency.ask', { currency: format.currency })}
    />
  );
}

/** The document's own currency and, where that isn't the business's, its total in it. */
export function ExpenseCurrencyFields({ form, propsOf }: ExpenseFieldsProps) {
  const { t } = useTranslation();
  const { currency } = useBusiness();
  const { originalCurrency, originalAmountMinor, amountMinor } = form.values;
  const options = useMemo(
    () => [...new Set([currency, ...CURRENCIES])].map(code => ({ value: code, label: code })),
    [currency],
  );

  function choose(code: string | null) {
    form.set('originalCurrency', code === currency ? null : code);
    // The currency was misread, so the document's total is the cost after all.
    if (code === currency && originalCurrency && originalAmountMinor && amountMinor === null) {
      form.set('amountMinor', toMinor(toMajor(originalAmountMinor, originalCurrency), currency));
    }
  }

  return (
    <FieldRow>
      <SelectField
        {...form.field('originalCurrency')}
        searchable
        label={t('expenses.fields.currency')}
        options={options}
        value={originalCurrency ?? currency}
        onChange={choose}
        {...propsOf?.('originalCurrency')}
      />
      {originalCurrency ? (
        <AmountField
          {...form.field('originalAmountMinor')}
          label={t('expenses.fields.originalAmount', { currency: originalCurrency })}
          currency={originalCurrency}
          {...propsOf?.('originalAmountMinor')}
        />
      ) : null}
    </FieldRow>
  );
}
