import type { Instant } from '@vanclerk/core';
import { column, type Table } from '../../database/table';

export interface UserRow {
  id: string;
  email: string;
  createdAt: Instant;
}

export const users: Table<UserRow> = {
  name: 'users',
  columns: { id: column.id, email: column.text, createdAt: column.instant },
};

export interface SignInCodeRow {
  id: string;
  email: string;
  codeHash: string;
  wrongTries: number;
  /** Neither used nor replaced. Closed codes stay for a day, because their wrong tries count. */
  isOpen: boolean;
  createdAt: Instant;
}

export const signInCodes: Table<SignInCodeRow> = {
  name: 'sign_in_codes',
  columns: {
    id: column.id,
    email: column.text,
    codeHash: column.text,
    wrongTries: column.integer,
    isOpen: column.flag,
    createdAt: column.instant,
  },
};

export interface TokenPairRow {
  id: string;
  sessionId: string;
  userId: string;
  tokenHash: string;
  refreshHash: string;
  /** The pair that this one was refreshed from, until this one is first used. */
  predecessorId: string | null;
  createdAt: Instant;
}

export const tokenPairs: Table<TokenPairRow> = {
  name: 'token_pairs',
  columns: {
    id: column.id,
    sessionId: column.id,
    userId: column.id,
    tokenHash: column.text,
    refreshHash: column.text,
    predecessorId: column.id,
    createdAt: column.instant,
  },
};
