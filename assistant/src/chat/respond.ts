import { translator } from '@vanclerk/core';
import type { ChatReply, ChatTurn } from './turn';

export async function respond({ member }: ChatTurn): Promise<ChatReply> {
  const text = translator(member.language)('replies.notUnderstood');
  return { text, proposedActions: [], choices: [], links: [], memory: {} };
}
