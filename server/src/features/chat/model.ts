import type { ChatReply } from '@vanclerk/assistant/chat';
import type { ChatMessage, Role } from '@vanclerk/core';
import { column, type Table } from '../../database/table';
import { ownedColumns, type Owned } from '../../records/resource';

/** A member's message with the assistant's reply. Its `id` is the reply's. */
export interface ExchangeRow
  extends Owned, ChatReply, Pick<ChatMessage, 'memberId' | 'closedAs' | 'chosen'> {
  /** The role that the reply was made for. */
  memberRole: Role;
  idempotencyKey: string | null;
  askedId: string;
  asked: string;
  /** A digest of the rows that the card's figures were worked out from. */
  basis: string;
  /** The job that was on screen. */
  jobId: string | null;
}

export const exchanges: Table<ExchangeRow> = {
  name: 'chat_exchanges',
  columns: {
    ...ownedColumns,
    memberId: column.id,
    memberRole: column.text,
    idempotencyKey: column.text,
    askedId: column.id,
    asked: column.text,
    text: column.text,
    proposedActions: column.json,
    basis: column.text,
    closedAs: column.text,
    choices: column.json,
    chosen: column.text,
    links: column.json,
    memory: column.json,
    jobId: column.id,
  },
};
