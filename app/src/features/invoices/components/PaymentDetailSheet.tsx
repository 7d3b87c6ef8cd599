import { signedAmountOf, type Payment } from '@vanclerk/core';
import { useTranslation } from 'react-i18next';
import { Button, Footer, KeyValue, Sheet } from '../../../shared/components';
import { useDestructiveAction } from '../../../shared/hooks/useDestructiveAction';
import { useFormat } from '../../../shared/hooks/useFormat';
import { useTeam } from '../../team';

interface PaymentDetailSheetProps {
  payment: Payment;
  reverse(): Promise<unknown>;
  onClose(): void;
}

export function PaymentDetailSheet({ payment, reverse, onClose }: PaymentDetailSheetProps) {
  const { t } = useTranslation();
  const { money, dayOf } = useFormat();
  const { nameOf } = useTeam();
  const { method, reversedAt, reversedBy } = payment;
  const kind = payment.isRefund ? 'refund' : 'payment';
  const label = t(`payments.${kind}.reverse`);

  const reversing = useDestructiveAction(
    {
      title: t(`payments.${kind}.reverseTitle`),
      message: t(method === 'card' ? 'payments.reversal.card' : 'payments.reversal.message'),
      confirmLabel: label,
      cancelLabel: t('payments.reversal.keep'),
    },
    async () => {
      await reverse();
      onClose();
    },
  );

  const facts = [
    ['payments.fields.amount', money(signedAmountOf(payment))],
    ['payments.fields.method', t(`payments.methods.${method}`)],
    [`payments.${kind}.date`, dayOf(payment.receivedAt)],
    ['payments.fields.reference', payment.externalRef],
    ['payments.fields.recordedBy', nameOf(payment.createdBy)],
    ['payments.fields.reversedOn', reversedAt && dayOf(reversedAt)],
    ['payments.fields.reversedBy', reversedBy && nameOf(reversedBy)],
  ] as const;
  const footer = (
    <Footer>
      <Button
        variant="danger"
        icon="arrow-undo-outline"
        label={label}
        busy={reversing.busy}
        onPress={reversing.run}
      />
    </Footer>
  );

  return (
    <Sheet
      title={t(`payments.${kind}.name`)}
      onClose={onClose}
      footer={reversedAt ? undefined : footer}
    >
      {facts.map(([key, value]) =>
        value ? <KeyValue key={key} label={t(key)} value={value} /> : null,
      )}
    </Sheet>
  );
}
