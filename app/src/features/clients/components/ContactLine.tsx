import { StyleSheet } from 'react-native';
import { Button, Icon, Row, Text, type Action, type IconName } from '../../../shared/components';

interface ContactLineProps {
  icon: IconName;
  text: string;
  action?: Action;
}

/** A number or an address, with the button that uses it. */
export function ContactLine({ icon, text, action }: ContactLineProps) {
  return (
    <Row gap="md">
      <Icon name={icon} tone="secondary" />
      <Text grow selectable>
        {text}
      </Text>
      {action && <Button {...action} variant="tinted" size="pill" style={styles.button} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { minWidth: 68 },
});
