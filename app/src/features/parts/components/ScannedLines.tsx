import type { JobLine } from '@vanclerk/core';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { IconButton, IconTile, ListRow, positionIn, Row, Text } from '../../../shared/components';
import { useFormat } from '../../../shared/hooks/useFormat';
import { radii, spacing } from '../../../theme';

interface ScannedLinesProps {
  lines: JobLine[];
  onStep(line: JobLine, by: 1 | -1): void;
}

export function ScannedLines({ lines, onStep }: ScannedLinesProps) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <ScrollView aria-live="polite" style={styles.list}>
      {lines.map((line, index) => (
        <ListRow
          key={line.id}
          position={positionIn(index, lines.length)}
          leading={<IconTile round icon="checkmark" tone="green" size={24} />}
          title={line.description}
          action={
            <Row gap="none" style={styles.stepper}>
              <IconButton
                variant="quiet"
                icon={line.qty > 1 ? 'remove' : 'trash-outline'}
                label={t('parts.scan.fewer', { name: line.description })}
                onPress={() => onStep(line, -1)}
              />
              <Text variant="amount" align="center" style={styles.quantity}>
                {format.quantity(line.qty)}
              </Text>
              <IconButton
                variant="quiet"
                icon="add"
                label={t('parts.scan.more', { name: line.description })}
                onPress={() => onStep(line, 1)}
              />
            </Row>
          }
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { maxHeight: 150, borderRadius: radii.card },
  stepper: { paddingVertical: spacing.sm },
  quantity: { minWidth: 32 },
});
