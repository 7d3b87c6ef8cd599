import { extensionOf, PDF, type Attachment, type AttachmentLinks } from '@vanclerk/core';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useIsOnline, useSend, useShareFile } from '../../../services/workspace';
import { useAction } from '../../../shared/hooks/useAction';

/** The button that hands a file over: a whole PDF, or the photo in view. */
export function useShareAttachment(attachment: Attachment | undefined, page = 1) {
  const { t } = useTranslation();
  const send = useSend();
  const shareFile = useShareFile();
  const isOnline = useIsOnline();

  const share = useAction(async () => {
    const { name, mime, url, pageUrls } = await send<Attachment & AttachmentLinks>({
      path: `/attachments/${attachment?.id}`,
    });
    // The server may have converted the photo, so the name that it came with can mislead.
    const stem = name.replace(/\.\w{3,4}$/, '');
    const laterPhoto = mime !== PDF && page > 1 && pageUrls[page - 1];
    await shareFile(
      laterPhoto
        ? { url: laterPhoto, mime: 'image/jpeg', name: `${stem}-${page}.jpg` }
        : { url, mime, name: `${stem}.${extensionOf(mime)}` },
    );
  });

  const downloads = Platform.OS === 'web';
  return {
    label: t(downloads ? 'attachments.viewer.download' : 'common.share'),
    icon: downloads ? 'download-outline' : 'share-outline',
    disabled: !isOnline || attachment?.uploadState !== 'uploaded',
    onPress: share.run,
  } as const;
}
