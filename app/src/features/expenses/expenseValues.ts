import {
  EXPENSE_DEFAULTS,
  fitTaxes,
  foreignCurrencyOf,
  type Business,
  type Draft,
  type Expense,
  type ExpenseBilling,
  type ExpensePatch,
} from '@vanclerk/core';
import type { BaseFieldProps } from '../../shared/components';
import type { Form } from '../../shared/forms';

export interface SplitValues {
  jobId: string | null;
  amountMinor: number | null;
  billing: ExpenseBilling;
}

type Unfinished = 'date' | 'amountMinor' | 'splits' | 'repaidAt' | 'attachmentId';

/** An expense while it is being entered. It is plain data, so it can be stored and taken up again. */
export interface ExpenseValues extends Required<Omit<ExpensePatch, Unfinished>> {
  date: string | null;
  amountMinor: number | null;
  splits: SplitValues[];
}

export type ExpenseFormState = Form<ExpenseValues> & {
  /** The expense is billed or repaid, and keeps this as it is. */
  isLocked(name: keyof ExpenseValues): boolean;
  billedJobIds: string[];
  /** The member whose expense it is. */
  ownerId: string;
};

/** What each group of an expense's fields takes. */
export interface ExpenseFieldsProps {
  form: ExpenseFormState;
  /** More props for a field, such as Review's doubt and highlight. */
  propsOf?(name: keyof ExpenseValues): Partial<Omit<BaseFieldProps, 'ref'>> | undefined;
}

const { repaidAt, attachmentId, billedJobIds, draftId, confirmedBy, history, ...ENTERED } =
  EXPENSE_DEFAULTS;

export const EMPTY_VALUES: ExpenseValues = {
  ...ENTERED,
  vendor: '',
  date: null,
  amountMinor: null,
  category: 'materials',
};

/** The form's part of a record. Whatever that lacks stays empty. */
export const valuesOf = (record: { [Name in keyof ExpenseValues]?: ExpenseValues[Name] | null }) =>
  Object.fromEntries(
    Object.entries(EMPTY_VALUES).map(([name, empty]) => [
      name,
      record[name as keyof ExpenseValues] ?? empty,
    ]),
  ) as unknown as ExpenseValues;

/** One that is unpaid or has a due date opens as an invoice, or the form would hide and drop those. */
export const valuesOfExpense = (expense: Expense) =>
  valuesOf(
    expense.isPaid && !expense.dueDate ? expense : { ...expense, docType: 'supplier_invoice' },
  );

/** What was read. Amounts in another currency never pass for the business's own. */
export function valuesOfDraft({ fields, docType }: Draft, business: Business): ExpenseValues {
  const isInvoice = docType === 'supplier_invoice';
  const originalCurrency = foreignCurrencyOf({ fields, docType }, business.currency);
  return valuesOf({
    ...fields,
    docType: isInvoice ? docType : 'receipt',
    isPaid: isInvoice ? (fields.isPaid ?? false) : true,
    ...(originalCurrency && {
      originalCurrency,
      originalAmountMinor: fields.amountMinor,
      amountMinor: null,
      taxMinor: null,
      taxes: [],
    }),
  });
}

/** The rates that will be saved with the total and tax as they now stand. */
export const taxesOf = ({ amountMinor, taxMinor, taxes }: ExpenseValues) =>
  Number.isInteger(amountMinor) && Number.isInteger(taxMinor)
    ? fitTaxes({ amountMinor: amountMinor ?? 0, taxMinor, taxes })
    : [];
