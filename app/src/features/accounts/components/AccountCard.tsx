import { LANGUAGE_NAMES, languageOf } from '@vanclerk/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDevice } from '../../../services/device';
import { speak } from '../../../services/language';
import { Card, Logo, OptionSheet, Pill, Screen, Stack, Text } from '../../../shared/components';
import { radii, spacing } from '../../../theme';
import { LANGUAGE_OPTIONS } from '../options';

interface AccountCardProps {
  title: string;
  message: ReactNode;
  children: ReactNode;
}

/** The frame of every screen that comes before a business is open. */
export function AccountCard({ title, message, children }: AccountCardProps) {
  const { t, i18n } = useTranslation();
  const device = useDevice();
  const [isChoosing, setIsChoosing] = useState(false);
  const language = languageOf(i18n.language);

  return (
    <Screen>
      <Stack role="main" grow gap="lg" align="center" justify="center">
        <Card raised padding="xl" gap="lg" style={styles.card}>
          <Stack align="center">
            <Logo shape="round" size={80} />
            <Text variant="heading" tone="brand">
              Vanclerk
            </Text>
          </Stack>
          <Stack style={styles.words}>
            <Text variant="largeTitle" heading={1} align="center">
              {title}
            </Text>
            <Text tone="secondary" align="center">
              {message}
            </Text>
          </Stack>
          {children}
        </Card>
        <Pill
          icon="globe-outline"
          trailingIcon="chevron-down"
          label={LANGUAGE_NAMES[language]}
          onPress={() => setIsChoosing(true)}
        />
      </Stack>
      <OptionSheet
        visible={isChoosing}
        title={t('accounts.language')}
        options={LANGUAGE_OPTIONS}
        selected={[language]}
        onSelect={chosen => speak(device, chosen)}
        onClose={() => setIsChoosing(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { width: '100%', maxWidth: 420, paddingTop: spacing.xxxl, borderRadius: radii.signIn },
  words: { marginVertical: spacing.xs },
});
