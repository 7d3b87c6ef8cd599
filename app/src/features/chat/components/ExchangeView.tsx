import type { ChatChoice } from '@vanclerk/core';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Stack, Text } from '../../../shared/components';
import { spacing } from '../../../theme';
import type { Exchange } from '../hooks/useHistory';
import { Bubble } from './Bubble';
import { Choices } from './Choices';
import { Links } from './Links';
import { ProposalCard } from './ProposalCard';

interface ExchangeViewProps extends Exchange {
  /** "Today, 9:44 AM", where this follows a pause. */
  moment?: string;
  onChoose?(choice: ChatChoice): void;
}

export const ExchangeView = memo(({ asked, reply, moment, onChoose }: ExchangeViewProps) => (
  <View style={styles.exchange}>
    {moment ? (
      <Text variant="caption" tone="muted" align="center">
        {moment}
      </Text>
    ) : null}
    <Bubble isOwn text={asked} />
    <Stack style={styles.reply}>
      <Bubble text={reply.text} />
      {reply.links.length > 0 && <Links links={reply.links} />}
      {reply.choices.length > 0 && (
        <Choices
          message={reply}
          onChoose={reply.proposedActions[0]?.applied ? undefined : onChoose}
        />
      )}
      {reply.proposedActions.length > 0 && <ProposalCard message={reply} />}
    </Stack>
  </View>
));

const styles = StyleSheet.create({
  exchange: { gap: 10, paddingTop: spacing.md },
  reply: { maxWidth: 560 },
});
