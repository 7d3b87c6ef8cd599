import { pathOf, PDF } from '@vanclerk/core';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../../services/device';
import { onServer } from '../../../services/sync/images';
import { useIsOnline, useSend, useShareFile, useWhenSent } from '../../../services/workspace';
import { useAction } from '../../../shared/hooks/useAction';
import { collectionOf, HANDOVER, type Sendable } from '../sendable';

/** The buttons that show a quote's or an invoice's PDF, and hand it over as it is. */
export function usePdf(record: Sendable) {
  const { t } = useTranslation();
  const device = useDevice();
  const send = useSend();
  const shareFile = useShareFile();
  const whenSent = useWhenSent();
  const disabled = !useIsOnline();

  async function link() {
    await whenSent(record.id);
    const path = `${pathOf(collectionOf(record))}/${record.id}/pdf`;
    return send<{ url: string; name: string }>({ path });
  }
  const handOver = async () => shareFile({ ...(await link()), mime: PDF });
  const sharing = useAction(handOver);
  const previewing = useAction(() =>
    device.openInBrowser(link().then(({ url }) => onServer(device.serverUrl, url))),
  );

  return {
    handOver,
    share: {
      icon: HANDOVER.icon,
      label: t(`delivery.actions.${HANDOVER.way}`),
      disabled,
      onPress: sharing.run,
    },
    preview: {
      icon: 'eye-outline',
      label: t('delivery.actions.preview'),
      disabled,
      onPress: previewing.run,
    },
  } as const;
}
