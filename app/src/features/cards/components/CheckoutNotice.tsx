import { awaitsPayment, type Invoice } from '@vanclerk/core';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../shared/components';
import { useFormat } from '../../../shared/hooks/useFormat';

const LOOKS = {
  open: { tone: 'sky', icon: 'card-outline' },
  unconfirmed: { tone: 'amber' },
  declined: { tone: 'red' },
  expired: { tone: 'red' },
  cancelled: { tone: 'red' },
} as const;

/** A checkout that is open, or that ended without a payment. */
export function CheckoutNotice({ invoice }: { invoice: Invoice }) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const { checkout } = invoice;
  if (!checkout || checkout.state === 'paid' || !awaitsPayment(invoice)) {
    return null;
  }
  return (
    <Notice
      {...LOOKS[checkout.state]}
      title={t(`cards.state.${checkout.state}.title`, { amount: money(checkout.amountMinor) })}
      message={t(`cards.state.${checkout.state}.message`)}
    />
  );
}
