import { useNavigation } from '@react-navigation/native';
import type { CardSession, Invoice } from '@vanclerk/core';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../../services/device';
import { useBusiness, useIsOnline, useWhenSent, useWorkspace } from '../../../services/workspace';
import { useConfirm } from '../../../shared/components';
import { useAction } from '../../../shared/hooks/useAction';

/** The button that opens an invoice's checkout, or explains the set-up where there is none. */
export function useCardPayment({ id }: Invoice) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const device = useDevice();
  const { send, sync } = useWorkspace();
  const { takesCards } = useBusiness();
  const whenSent = useWhenSent();
  const isOnline = useIsOnline();

  async function checkoutUrl() {
    await whenSent(id);
    const { url } = await send<CardSession>({
      method: 'POST',
      path: `/invoices/${id}/card-session`,
    });
    void sync.catchUp();
    return url;
  }

  async function explainSetup() {
    const question = {
      title: t('cards.explain.title'),
      message: t('cards.explain.message'),
      confirmLabel: t('cards.explain.action'),
    };
    if (await confirm(question)) {
      navigation.navigate('CardPayments');
    }
  }

  const { run, busy } = useAction(() =>
    takesCards ? device.openInBrowser(checkoutUrl()) : explainSetup(),
  );
  return { label: t('cards.take'), disabled: !isOnline, busy, onPress: run };
}
