import { LIMITS, type ImportKind } from '@vanclerk/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDevice } from '../../../services/device';
import { useIsOnline } from '../../../services/workspace';
import {
  Button,
  Card,
  EmptyState,
  IconTile,
  Notice,
  Row,
  Screen,
  Stack,
  Text,
  type IconName,
} from '../../../shared/components';
import { useAction } from '../../../shared/hooks/useAction';
import { useDroppedFiles } from '../../../shared/hooks/useDroppedFiles';
import { useErrorText } from '../../../shared/hooks/useErrorText';
import { useIsWide } from '../../../shared/hooks/useIsWide';
import { colors } from '../../../theme';
import type { Importing } from '../hooks/useImport';

interface FileStepProps {
  header: ReactNode;
  kind: ImportKind;
  upload: Importing['upload'];
}

export function FileStep({ header, kind, upload: { mutate, error, isPending } }: FileStepProps) {
  const { t } = useTranslation();
  const device = useDevice();
  const isOnline = useIsOnline();
  const isWide = useIsWide();
  const textOf = useErrorText();
  const isHovering = useDroppedFiles(([file]) => file && mutate(file));

  const choose = useAction(async () => {
    const [file] = await device.pickSpreadsheet();
    return file && mutate(file);
  });

  const promises: [IconName, string, string][] = [
    ['grid-outline', t('imports.file.anyLayout'), t(`imports.${kind}.needs`)],
    ['copy-outline', t('imports.file.noDuplicates'), t(`imports.${kind}.again`)],
    ['lock-closed-outline', t('imports.file.youCheck'), t('imports.file.nothingSaved')],
  ];

  return (
    <Screen header={header} gap="lg">
      {error && <Notice tone="red" message={textOf(error).message} />}
      {!isOnline && !error && <Notice tone="amber" message={t('imports.file.offline')} />}
      <Card padding={isWide ? 'xxxl' : 'none'} style={[styles.target, isHovering && styles.hover]}>
        <EmptyState
          icon="cloud-upload-outline"
          title={t(`imports.${kind}.invitation`)}
          message={t('imports.file.message', { max: LIMITS.importRows })}
        >
          <Button
            icon="document-outline"
            label={t('imports.file.choose')}
            busy={isPending}
            disabled={!isOnline}
            onPress={choose.run}
          />
          {isWide && (
            <Text variant="small" tone="muted">
              {t('imports.file.drop')}
            </Text>
          )}
        </EmptyState>
      </Card>
      <Stack gap="lg" style={isWide && styles.sideBySide}>
        {promises.map(([icon, title, message]) => (
          <Row key={icon} gap="md" align="start" style={isWide && styles.fill}>
            <IconTile icon={icon} />
            <Stack gap="none" style={styles.fill}>
              <Text variant="label">{title}</Text>
              <Text variant="small" tone="secondary">
                {message}
              </Text>
            </Stack>
          </Row>
        ))}
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({
  target: { borderStyle: 'dashed', borderColor: colors.inputLine },
  hover: { borderColor: colors.brand, backgroundColor: colors.brandTint },
  sideBySide: { flexDirection: 'row' },
  fill: { flex: 1 },
});
