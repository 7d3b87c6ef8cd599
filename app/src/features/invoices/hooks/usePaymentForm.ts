import {
  balanceOf,
  checkPayment,
  checkRefund,
  enteredPaymentSchema,
  fromWallClock,
  isCalendarDate,
  validate,
  type PaymentMethod,
} from '@vanclerk/core';
import { useBusiness, useToday } from '../../../services/workspace';
import { useForm } from '../../../shared/forms';
import { useErrorText } from '../../../shared/hooks/useErrorText';
import type { OpenInvoice } from './useInvoices';

export type PaymentKind = 'payment' | 'refund';

export function usePaymentForm(
  { invoice, billing }: OpenInvoice,
  kind: PaymentKind,
  onSaved: () => void,
) {
  const today = useToday();
  const { timeZone } = useBusiness();
  const textOf = useErrorText();
  const { dueMinor, check, save } =
    kind === 'refund'
      ? { dueMinor: invoice.refundDueMinor, check: checkRefund, save: billing.refund }
      : { dueMinor: balanceOf(invoice), check: checkPayment, save: billing.pay };
  const noonOf = (date: string) =>
    isCalendarDate(date) ? fromWallClock({ date, time: '12:00' }, timeZone) : date;

  const form = useForm({
    initial: {
      method: 'cash' as PaymentMethod,
      amountMinor: dueMinor,
      receivedAt: today,
      externalRef: '',
    },
    check: ({ receivedAt: day, ...values }) =>
      validate(
        enteredPaymentSchema,
        day === today ? values : { ...values, receivedAt: day && noonOf(day) },
      ),
    save: input => save(invoice, input),
    onSaved,
  });

  /** Said while typing. Once saving has begun, the balance already has this amount taken off. */
  function objection(): string | undefined {
    try {
      check(invoice, form.values.amountMinor);
    } catch (error) {
      return form.busy || form.isSaved() ? undefined : textOf(error).fields.amountMinor;
    }
  }

  return { form, dueMinor, objection: objection() };
}
