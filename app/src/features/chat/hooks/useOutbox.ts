import type { NewChatMessage, ChatMessage } from '@vanclerk/core';
import { useRef, useState } from 'react';
import { v4 as newId } from 'uuid';
import { useSend } from '../../../services/workspace';
import { reasonIn, useErrorText } from '../../../shared/hooks/useErrorText';
import { useHistoryEdits } from './useHistory';

/** A message with no reply yet. */
export interface Outgoing {
  /** Stays the same on a retry, so that a lost reply doesn't make a second card. */
  key: string;
  message: NewChatMessage;
  failure?: string;
}

/** Sends one message at a time, and holds on to those that fail. */
export function useOutbox() {
  const send = useSend();
  const textOf = useErrorText();
  const history = useHistoryEdits();
  const [outgoing, setOutgoing] = useState<Outgoing[]>([]);
  const isSending = useRef(false);

  const settle = ({ key }: Outgoing, ...left: Outgoing[]) =>
    setOutgoing(all => [...all.filter(other => other.key !== key), ...left]);

  async function deliver({ key, message }: Outgoing) {
    if (isSending.current) {
      return;
    }
    isSending.current = true;
    const attempt = { key, message };
    settle(attempt, attempt);
    try {
      const reply = await send<ChatMessage>({
        method: 'POST',
        path: '/chat',
        body: message,
        headers: { 'Idempotency-Key': key },
      });
      history.add({ asked: message.text, reply }, message.choice);
      settle(attempt);
    } catch (error) {
      settle(attempt, { ...attempt, failure: reasonIn(textOf(error)) });
    } finally {
      isSending.current = false;
    }
  }

  return {
    outgoing,
    isWaiting: outgoing.some(({ failure }) => !failure),
    send: (message: NewChatMessage) => void deliver({ key: newId(), message }),
    retry: (failed: Outgoing) => void deliver(failed),
    drop: (failed: Outgoing) => settle(failed),
  };
}
