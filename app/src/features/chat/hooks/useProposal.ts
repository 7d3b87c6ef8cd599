import {
  keyOfAction,
  pathOf,
  type ChatAction,
  type ChatMessage,
  type ChatMessagePatch,
} from '@vanclerk/core';
import { useState } from 'react';
import { hasStatus, type ApiRequest } from '../../../services/api';
import { useWorkspace } from '../../../services/workspace';
import { useAction } from '../../../shared/hooks/useAction';
import { reasonIn, useErrorText } from '../../../shared/hooks/useErrorText';
import { useHistoryEdits } from './useHistory';

const requestFor = ({ type, entity, recordId, patch }: ChatAction, key: string): ApiRequest => ({
  ...(type === 'create'
    ? { method: 'POST', path: pathOf(entity) }
    : { method: 'PATCH', path: `${pathOf(entity)}/${recordId}` }),
  body: patch,
  headers: { 'Idempotency-Key': key },
});

/** Apply and Dismiss, for the actions of one reply. */
export function useProposal(messageId: string) {
  const { send, sync } = useWorkspace();
  const history = useHistoryEdits();
  const textOf = useErrorText();
  const [failure, setFailure] = useState<string>();
  const path = `/chat/${messageId}`;

  const close = async (body: ChatMessagePatch) =>
    history.replace(await send({ method: 'PATCH', path, body }));

  async function applyTheRest() {
    // It may be out of date by now, or another device may have applied or dismissed it.
    const message = await send<ChatMessage>({ method: 'POST', path: `${path}/check` });
    history.replace(message);
    for (const [index, action] of message.proposedActions.entries()) {
      if (!message.closedAs && !action.applied) {
        await send(requestFor(action, keyOfAction(messageId, index)));
        void sync.catchUp();
        const proposedActions = message.proposedActions.map((one, at) =>
          at <= index ? { ...one, applied: true } : one,
        );
        history.replace({ ...message, proposedActions });
      }
    }
  }

  const apply = useAction(async () => {
    setFailure(undefined);
    await applyTheRest().catch(error =>
      hasStatus(error, 409) ? close({ closedAs: 'outdated' }) : setFailure(reasonIn(textOf(error))),
    );
  });
  const dismiss = useAction(() => close({ closedAs: 'dismissed' }));

  return { apply, dismiss, failure };
}
