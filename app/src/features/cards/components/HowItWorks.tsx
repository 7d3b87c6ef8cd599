import { useTranslation } from 'react-i18next';
import { IconTile, Row, Section, Stack, Text } from '../../../shared/components';

const STEPS = [
  { name: 'open', icon: 'receipt-outline', tone: 'brand' },
  { name: 'pay', icon: 'card-outline', tone: 'violet' },
  { name: 'done', icon: 'checkmark-circle-outline', tone: 'green' },
] as const;

export function HowItWorks() {
  const { t } = useTranslation();
  return (
    <Section icon="help-circle-outline" title={t('cards.steps.title')} gap="lg">
      {STEPS.map(({ name, ...tile }) => (
        <Row key={name} gap="md" align="start">
          <IconTile {...tile} />
          <Stack gap="none" grow>
            <Text variant="label">{t(`cards.steps.${name}.title`)}</Text>
            <Text variant="small" tone="secondary">
              {t(`cards.steps.${name}.message`)}
            </Text>
          </Stack>
        </Row>
      ))}
    </Section>
  );
}
