import type { ChatAction, ChatMessage } from '@vanclerk/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsOnline } from '../../../services/workspace';
import { Button, ButtonRow, Card, Notice, Row, Stack } from '../../../shared/components';
import { sizes, spacing } from '../../../theme';
import { useOpenRecord } from '../hooks/useOpenRecord';
import { useProposal } from '../hooks/useProposal';
import { ProposedChange } from './ProposedChange';

/** Kept to the left, so that the second tap of a double tap on Apply doesn't land on one. */
function OpenButtons({ actions }: { actions: ChatAction[] }) {
  const { t } = useTranslation();
  const open = useOpenRecord();
  const cards = [...new Map(actions.map(({ card }) => [card.opens.recordId, card])).values()];
  return (
    <Row wrap style={styles.opens}>
      {cards.map(({ opens, title }) => (
        <Button
          key={opens.recordId}
          variant="secondary"
          size="pill"
          label={cards.length > 1 ? title : t(`chat.open.${opens.entity}`)}
          trailingIcon="chevron-forward"
          onPress={() => open(opens)}
        />
      ))}
    </Row>
  );
}

/** All that one reply proposes, with Apply and Dismiss. */
export function ProposalCard({ message }: { message: ChatMessage }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { id, proposedActions: actions, closedAs } = message;
  const { apply, dismiss, failure } = useProposal(id);
  const done = actions.filter(action => action.applied);
  const next = actions.find(action => !action.applied);
  const isOpen = next !== undefined && !closedAs;
  const isOutdated = next !== undefined && closedAs === 'outdated';
  const progress =
    done.length > 0 && t('chat.card.partly', { count: done.length, total: actions.length });
  const toOpen = isOutdated && next.type === 'update' ? [...done, next] : done;

  return (
    <Card raised padding="none">
      <Stack gap="xs" style={styles.changes}>
        {actions.map(({ card, applied }, index) => (
          <ProposedChange
            key={index}
            card={card}
            state={applied ? 'applied' : (closedAs ?? 'open')}
          />
        ))}
      </Stack>
      {(isOpen || isOutdated || done.length > 0) && (
        <Stack style={styles.foot}>
          {isOutdated && (
            <Notice
              tone="orange"
              title={progress || t('chat.card.nothingOverwritten')}
              message={t('chat.card.outdated', { record: next.card.title })}
            />
          )}
          {isOpen && failure ? (
            <Notice tone="red" title={progress || undefined} message={failure} />
          ) : null}
          {isOpen ? (
            <ButtonRow>
              <Button
                variant="secondary"
                label={t('chat.card.dismiss')}
                busy={dismiss.busy}
                disabled={!isOnline || apply.busy}
                onPress={dismiss.run}
                style={styles.dismiss}
              />
              <Button
                icon="checkmark"
                label={t(progress && !apply.busy ? 'chat.card.applyRest' : 'chat.card.apply')}
                busy={apply.busy}
                disabled={!isOnline || dismiss.busy}
                onPress={apply.run}
              />
            </ButtonRow>
          ) : (
            toOpen.length > 0 && <OpenButtons actions={toOpen} />
          )}
        </Stack>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  // Hides the first band's top line under the card's border.
  changes: { marginTop: -1, paddingBottom: spacing.xs },
  foot: { paddingHorizontal: sizes.gutter, paddingTop: 2, paddingBottom: 14 },
  dismiss: { flexGrow: 2 },
  opens: { minHeight: sizes.control, alignContent: 'center', rowGap: 0 },
});
