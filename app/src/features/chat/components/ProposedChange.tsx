import type { ActionCard, ChatMessage } from '@vanclerk/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge, Icon, Notice, Row, SectionBand, Stack, Text } from '../../../shared/components';
import { colors, sizes, spacing, type Tone } from '../../../theme';

export type ChangeState = 'open' | 'applied' | NonNullable<ChatMessage['closedAs']>;

const TONES: Record<ChangeState, Tone> = {
  open: 'amber',
  applied: 'green',
  dismissed: 'neutral',
  outdated: 'orange',
};

/** Longer values, such as a note, go under their label. */
const LONGEST_BESIDE_LABEL = 26;

type ChangeRowProps = ActionCard['rows'][number] & { isDropped: boolean };

function ChangeRow({ label, before, after, isDropped }: ChangeRowProps) {
  const { t } = useTranslation();
  const isLong = after.length + (before?.length ?? 0) > LONGEST_BESIDE_LABEL;
  return (
    <View
      accessible
      role="group"
      aria-label={t(before === null ? 'chat.card.value' : 'chat.card.change', {
        label,
        before,
        after,
      })}
      style={[styles.row, !isLong && styles.beside]}
    >
      <Text variant="small" tone="secondary">
        {label}
      </Text>
      <Row wrap justify={isLong ? undefined : 'end'} style={styles.values}>
        {before !== null && before !== after && (
          <Row style={styles.was}>
            <Text variant="small" tone="muted" style={styles.before}>
              {before}
            </Text>
            <Icon name="arrow-forward" size={15} tone="muted" />
          </Row>
        )}
        <Text
          variant={isLong ? 'label' : 'amount'}
          tone={isDropped ? 'muted' : 'success'}
          style={!isLong && styles.after}
        >
          {after}
        </Text>
      </Row>
    </View>
  );
}

/** One action of a card: the record, and each field before and after. */
export function ProposedChange({ card, state }: { card: ActionCard; state: ChangeState }) {
  const { t } = useTranslation();
  const isDropped = state === 'dismissed' || state === 'outdated';
  return (
    <View>
      <SectionBand
        icon="sparkles"
        title={card.heading}
        trailing={<Badge label={t(`chat.state.${state}`)} tone={TONES[state]} />}
      />
      <Stack style={styles.body}>
        <View>
          <Text variant="label">{card.title}</Text>
          {card.detail ? (
            <Text variant="small" tone="muted">
              {card.detail}
            </Text>
          ) : null}
        </View>
        <View>
          {card.rows.map((row, index) => (
            <ChangeRow key={index} {...row} isDropped={isDropped} />
          ))}
        </View>
      </Stack>
      {!isDropped &&
        card.warnings.map(warning => (
          <View key={warning} style={styles.warning}>
            <Notice tone="amber" message={warning} />
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  body: { paddingHorizontal: sizes.gutter, paddingTop: 10 },
  row: { paddingVertical: 7, borderTopWidth: 1, borderColor: colors.lineSoft },
  beside: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  values: { flexGrow: 1, flexShrink: 1, rowGap: 0 },
  was: { maxWidth: '100%' },
  before: { textDecorationLine: 'line-through' },
  // Lines the arrows up.
  after: { minWidth: 76, textAlign: 'right' },
  warning: { paddingHorizontal: sizes.gutter, paddingBottom: spacing.sm },
});
