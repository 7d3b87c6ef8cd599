import { PDF } from '@vanclerk/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDevice, type PickedFile } from '../../../../services/device';
import { Icon, Text, Touchable } from '../../../../shared/components';
import { useAction } from '../../../../shared/hooks/useAction';
import { useDroppedFiles } from '../../../../shared/hooks/useDroppedFiles';
import { colors, radii, spacing } from '../../../../theme';
import { useNewDrafts } from '../../hooks/useNewDrafts';

/** Files dropped or pasted anywhere on its screen become drafts. */
export function DropZone() {
  const { t } = useTranslation();
  const { pickDocuments } = useDevice();
  const addDrafts = useNewDrafts();

  // No one was asked for the type. Where this guess is wrong, the reader says so in Review.
  const add = (files: PickedFile[]) =>
    addDrafts(
      files.map(file => ({
        files: [file],
        docType: file.mime === PDF ? 'supplier_invoice' : 'receipt',
      })),
    );
  const isOver = useDroppedFiles(add);
  const choose = useAction(async () => add(await pickDocuments({ multiple: true })));

  return (
    <Touchable style={[styles.zone, isOver && styles.over]} onPress={() => choose.run()}>
      <Icon name="cloud-upload-outline" size={28} tone={isOver ? 'brand' : 'muted'} />
      <Text variant="label" align="center">
        {t('drafts.drop.title')}
      </Text>
      <Text variant="small" tone="muted" align="center">
        {t('drafts.drop.or')}{' '}
        <Text weight="semibold" tone="brand">
          {t('drafts.drop.choose')}
        </Text>
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  zone: {
    alignItems: 'center',
    gap: 2,
    padding: spacing.xxl,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.inputLine,
    borderRadius: radii.card,
  },
  over: { borderColor: colors.brand, backgroundColor: colors.brandTint },
});
