import type { ChatChoice, ChatMessage } from '@vanclerk/core';
import { StyleSheet } from 'react-native';
import { Card, CheckMark, Pill, Row, Stack, Text } from '../../../shared/components';
import { RecordTile } from './RecordTile';

interface ChoicesProps {
  message: ChatMessage;
  /** Absent once the question can't be answered any more. */
  onChoose?(choice: ChatChoice): void;
}

export function Choices({ message: { text, choices, chosen }, onChoose }: ChoicesProps) {
  const asRadio = (choice: ChatChoice) =>
    ({
      role: 'radio',
      'aria-checked': choice.value === chosen,
      'aria-disabled': !onChoose,
      selected: choice.value === chosen,
      onPress: onChoose && (() => onChoose(choice)),
    }) as const;
  const pills = choices.filter(choice => !choice.entity);

  return (
    <Stack role="radiogroup" aria-label={text}>
      {choices.map(
        choice =>
          choice.entity && (
            <Card key={choice.value} {...asRadio(choice)} padding="md" style={styles.record}>
              <Row gap="md">
                <RecordTile entity={choice.entity} id={choice.value} />
                <Stack gap="none" grow>
                  <Text variant="label">{choice.label}</Text>
                  {choice.detail ? (
                    <Text variant="small" tone="muted">
                      {choice.detail}
                    </Text>
                  ) : null}
                </Stack>
                <CheckMark round checked={choice.value === chosen} />
              </Row>
            </Card>
          ),
      )}
      {pills.length > 0 && (
        <Row wrap style={styles.pills}>
          {pills.map(choice => (
            <Pill
              key={choice.value}
              {...asRadio(choice)}
              label={choice.label}
              disabled={!onChoose}
              style={styles.pill}
            />
          ))}
        </Row>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  record: { width: '87%', maxWidth: 420, paddingVertical: 10 },
  pills: { rowGap: 0 },
  pill: { maxWidth: '100%' },
});
