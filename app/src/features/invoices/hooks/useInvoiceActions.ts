import { useNavigation } from '@react-navigation/native';
import { checkSendable } from '@vanclerk/core';
import { useTranslation } from 'react-i18next';
import { useToast, type MenuAction } from '../../../shared/components';
import { useAction } from '../../../shared/hooks/useAction';
import { useDestructiveAction } from '../../../shared/hooks/useDestructiveAction';
import type { ScreenProps } from '../../../shared/navigation';
import { useCardPayment } from '../../cards';
import { usePdf } from '../../delivery';
import type { OpenInvoice } from './useInvoices';

/** What the buttons of an invoice's screen do, and its menu. */
export function useInvoiceActions({ invoice, billing }: OpenInvoice) {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<'Invoice'>['navigation']>();
  const toast = useToast();
  const pdf = usePdf(invoice);
  const takeCard = useCardPayment(invoice);
  const { id, status, paidMinor } = invoice;

  const issuing = useAction(async (sheet: 'send' | 'payment') => {
    checkSendable(invoice);
    navigation.setParams({ sheet });
  });
  const voiding = useDestructiveAction(
    {
      title: t('invoices.void.title'),
      message: t('invoices.void.message'),
      confirmLabel: t('invoices.void.action'),
      cancelLabel: t('invoices.void.keep'),
    },
    async () => {
      await billing.void(invoice);
      toast(t('invoices.void.done'));
    },
  );

  const edit = () => navigation.navigate('InvoiceForm', { id });
  const send: MenuAction = {
    icon: 'paper-plane-outline',
    label: t(invoice.sentAt ? 'invoices.sendAgain' : 'invoices.send'),
    onPress: () => issuing.run('send'),
  };
  const isIssued = status !== 'draft' && status !== 'void';
  const menu: (MenuAction | false)[] = [
    pdf.preview,
    status === 'draft' &&
      invoice.totalMinor > 0 && {
        ...takeCard,
        icon: 'card-outline',
        subtitle: t('cards.issuesDraft'),
      },
    isIssued && send,
    isIssued && {
      icon: 'create-outline',
      label: t('invoices.correct.action'),
      subtitle: t('invoices.correct.hint'),
      onPress: edit,
    },
    status !== 'void' && {
      icon: 'ban-outline',
      label: t('invoices.void.action'),
      subtitle: paidMinor > 0 ? t('invoices.void.blocked') : undefined,
      destructive: true,
      disabled: paidMinor > 0,
      onPress: voiding.run,
    },
  ];

  return {
    menu,
    edit,
    send,
    share: pdf.share,
    takeCard,
    recordPayment: () => issuing.run('payment'),
    markRefunded: () => navigation.setParams({ sheet: 'refund' }),
  };
}

export type InvoiceActions = ReturnType<typeof useInvoiceActions>;
