import { PAYMENT_METHODS, RECORDED_METHODS } from '@vanclerk/core';
import { useTranslation } from 'react-i18next';
import {
  AmountField,
  Button,
  ChoiceTiles,
  DateField,
  FieldRow,
  Notice,
  Sheet,
  TextField,
  useToast,
} from '../../../shared/components';
import { FormFooter, useAskToLeave } from '../../../shared/forms';
import { useFormat } from '../../../shared/hooks/useFormat';
import type { OpenInvoice } from '../hooks/useInvoices';
import { useInvoiceWords } from '../hooks/useInvoiceWords';
import { usePaymentForm, type PaymentKind } from '../hooks/usePaymentForm';
import { METHOD_ICONS } from '../methods';

interface RecordPaymentSheetProps extends OpenInvoice {
  kind: PaymentKind;
  onClose(): void;
}

/** Records money that came in, or a refund that went back. */
export function RecordPaymentSheet({ kind, onClose, ...open }: RecordPaymentSheetProps) {
  const { t } = useTranslation();
  const toast = useToast();
  const { money } = useFormat();
  const { numberOf } = useInvoiceWords();
  const { form, dueMinor, objection } = usePaymentForm(open, kind, () => {
    onClose();
    toast(t(`payments.${kind}.saved`));
  });
  const askToLeave = useAskToLeave(form);

  const amount = money(dueMinor);
  const methods = (kind === 'refund' ? PAYMENT_METHODS : RECORDED_METHODS).map(value => ({
    value,
    icon: METHOD_ICONS[value],
    label: t(`payments.methods.${value}`),
  }));
  const offerAll = dueMinor > 0 && !form.busy && form.values.amountMinor !== dueMinor && (
    <Button
      variant="secondary"
      size="pill"
      label={t('payments.useAmount', { amount })}
      onPress={() => form.set('amountMinor', dueMinor)}
    />
  );

  return (
    <Sheet
      title={t(`payments.${kind}.record`)}
      subtitle={`${numberOf(open.invoice)} · ${t(`payments.${kind}.due`, { amount })}`}
      onClose={() => askToLeave(onClose)}
      footer={
        <FormFooter form={form} label={t(`payments.${kind}.save`)} disabled={Boolean(objection)} />
      }
    >
      <ChoiceTiles
        {...form.field('method')}
        label={t('payments.fields.method')}
        options={methods}
      />
      <AmountField
        {...form.field('amountMinor')}
        label={t('payments.fields.amount')}
        error={objection ?? form.errorOf('amountMinor')}
        aside={offerAll}
        onSubmit={form.submit}
      />
      <FieldRow>
        <DateField {...form.field('receivedAt')} label={t(`payments.${kind}.date`)} />
        <TextField
          {...form.field('externalRef')}
          label={t('common.optional', { label: t('payments.fields.reference') })}
          onSubmit={form.submit}
        />
      </FieldRow>
      {open.invoice.status === 'draft' && (
        <Notice tone="slate" message={t('payments.issuesDraft')} />
      )}
    </Sheet>
  );
}
