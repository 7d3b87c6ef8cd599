import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { useDevice } from '../../../services/device';
import { useBusiness, useWrites } from '../../../services/workspace';
import { Button, IconButton, IconTile, Row, Stack, Text } from '../../../shared/components';
import { useAction } from '../../../shared/hooks/useAction';
import { useImage, useUpload } from '../../attachments';

export function LogoRow() {
  const { t } = useTranslation();
  const device = useDevice();
  const business = useBusiness();
  const writes = useWrites();
  const upload = useUpload();
  const { data: uri } = useImage(business.logoAttachmentId, 1);
  const setLogo = (logoAttachmentId: string | null) =>
    writes.update('businesses', business, { logoAttachmentId });

  const remove = useAction(() => setLogo(null));
  const choose = useAction(async () => {
    const files = await device.pickPhotos({ multiple: false });
    return files.length > 0 && setLogo(await upload(files, { kind: 'logo' }));
  });

  return (
    <Row gap="md">
      {uri ? (
        <Image
          source={{ uri }}
          aria-label={t('settings.logo.title')}
          resizeMode="contain"
          style={styles.logo}
        />
      ) : (
        <IconTile icon="image-outline" size={56} />
      )}
      <Stack gap="none" grow>
        <Text variant="label">{t('settings.logo.title')}</Text>
        <Text variant="small" tone="muted">
          {t('settings.logo.hint')}
        </Text>
      </Stack>
      <Button
        size="pill"
        variant="secondary"
        label={t('settings.logo.choose')}
        onPress={choose.run}
      />
      {business.logoAttachmentId ? (
        <IconButton
          icon="trash-outline"
          variant="muted"
          label={t('settings.logo.remove')}
          onPress={remove.run}
        />
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  logo: { width: 72, height: 56 },
});
