import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsOnline } from '../../../services/workspace';
import { Card, FieldRow, IconTile, Row, Text, type Action } from '../../../shared/components';
import { colors } from '../../../theme';

function Shortcut({ icon, label, onPress, disabled }: Required<Action> & { disabled?: boolean }) {
  return (
    <Card
      role="button"
      aria-disabled={disabled}
      raised
      onPress={disabled ? undefined : onPress}
      style={[styles.shortcut, disabled && styles.disabled]}
    >
      <Row>
        <IconTile icon={icon} tone={disabled ? 'slate' : 'brand'} />
        <Text variant="label" tone={disabled ? 'muted' : 'default'} grow>
          {label}
        </Text>
      </Row>
    </Card>
  );
}

/** Offline the camera still takes photos, which are read later. The assistant needs the server. */
export function Shortcuts() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  return (
    <FieldRow>
      <Shortcut
        icon="camera"
        label={t(isOnline ? 'today.scanReceipt' : 'today.takePhoto')}
        onPress={() => navigation.navigate('Capture')}
      />
      <Shortcut
        icon="sparkles"
        label={t('today.askAssistant')}
        disabled={!isOnline}
        onPress={() => navigation.navigate('Chat')}
      />
    </FieldRow>
  );
}

const styles = StyleSheet.create({
  shortcut: { flexGrow: 1, justifyContent: 'center', padding: 10 },
  disabled: { backgroundColor: colors.quiet, borderColor: colors.quiet, boxShadow: 'none' },
});
