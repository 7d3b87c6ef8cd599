import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, radii, shadows, spacing } from '../../../theme';
import { ButtonRow } from '../layout/Footer';
import { Button } from '../ui/Button';
import { Text, TextSlot } from '../ui/Text';
import { Layer } from './Layer';
import type { Question } from './OverlayContext';
import { useCloseThen } from './useCloseThen';

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive,
  answer,
}: Question) {
  const { t } = useTranslation();
  const [visible, setVisible] = useState(true);
  const { closeThen, onDismiss } = useCloseThen(() => setVisible(false));
  const cancel = () => closeThen(() => answer(false));

  return (
    <Layer visible={visible} label={title} onClose={cancel} onDismiss={onDismiss}>
      <View style={styles.centre}>
        <View style={styles.dialog}>
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.words}>
            <Text variant="title" heading={2}>
              {title}
            </Text>
            <TextSlot tone="secondary">{message}</TextSlot>
          </ScrollView>
          <ButtonRow>
            <Button
              variant="secondary"
              label={cancelLabel ?? t('common.cancel')}
              onPress={cancel}
            />
            <Button
              variant={destructive ? 'destructive' : 'primary'}
              label={confirmLabel}
              onPress={() => closeThen(() => answer(true))}
            />
          </ButtonRow>
        </View>
      </View>
    </Layer>
  );
}

const styles = StyleSheet.create({
  centre: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xxl,
    pointerEvents: 'box-none',
  },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 420,
    gap: spacing.xl,
    padding: spacing.xxl,
    backgroundColor: colors.card,
    borderRadius: radii.dialog,
    ...shadows.high,
  },
  words: { gap: spacing.sm },
});
