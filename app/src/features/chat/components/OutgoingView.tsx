import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Icon, Row, Text } from '../../../shared/components';
import { spacing } from '../../../theme';
import type { Outgoing } from '../hooks/useOutbox';
import { Bubble, WaitingBubble } from './Bubble';

interface OutgoingViewProps {
  outgoing: Outgoing;
  canRetry: boolean;
  onRetry(): void;
  onEdit(): void;
}

/** A message that waits for its reply, or has failed. */
export function OutgoingView({ outgoing, canRetry, onRetry, onEdit }: OutgoingViewProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.outgoing}>
      <Bubble isOwn text={outgoing.message.text} />
      {outgoing.failure ? (
        <View>
          <Row role="alert" gap="xs" justify="end">
            <Text variant="small" tone="danger" align="right">
              {t('chat.notSent', { reason: outgoing.failure })}
            </Text>
            <Icon name="alert-circle" size={18} tone="danger" />
          </Row>
          <Row wrap justify="end">
            <Button variant="secondary" size="pill" label={t('common.edit')} onPress={onEdit} />
            <Button
              variant="tinted"
              size="pill"
              icon="refresh"
              label={t('common.retry')}
              disabled={!canRetry}
              onPress={onRetry}
            />
          </Row>
        </View>
      ) : (
        <WaitingBubble />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  outgoing: { gap: 10, paddingTop: spacing.md },
});
