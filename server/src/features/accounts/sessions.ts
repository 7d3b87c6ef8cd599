import { createHash, randomBytes, randomUUID } from 'node:crypto';
import { Refusal, shift, type Instant, type Tokens } from '@vanclerk/core';
import { Op } from 'sequelize';
import type { Services } from '../../services';
import { tokenPairs, type TokenPairRow } from './model';

const TOKEN_HOURS = 1;
export const REFRESH_DAYS = 180;

export type Session = Pick<TokenPairRow, 'sessionId' | 'userId'>;

const newToken = () => randomBytes(32).toString('base64url');
const hash = (token: string) => createHash('sha256').update(token).digest('base64url');

async function issueTokens(
  { database, clock }: Services,
  { sessionId, userId }: Session,
  predecessorId: string | null,
): Promise<Tokens> {
  const tokens = { token: newToken(), refreshToken: newToken() };
  await database.insert(tokenPairs, [
    {
      id: randomUUID(),
      sessionId,
      userId,
      tokenHash: hash(tokens.token),
      refreshHash: hash(tokens.refreshToken),
      predecessorId,
      createdAt: clock(),
    },
  ]);
  return tokens;
}

/** A pair outlives its refresh until its successor is first used, so a lost reply signs no one out. */
async function redeem(
  { database }: Services,
  match: Partial<TokenPairRow>,
  issuedAfter: Instant,
): Promise<TokenPairRow> {
  const pair = await database.findOne(tokenPairs, {
    ...match,
    createdAt: { [Op.gt]: issuedAfter },
  });
  if (!pair) {
    throw new Refusal('unauthorized', 'errors.signedOut');
  }
  const { id, sessionId, predecessorId } = pair;
  if (predecessorId) {
    await database.remove(tokenPairs, {
      sessionId,
      id: { [Op.ne]: id },
      [Op.or]: [{ id: predecessorId }, { predecessorId }],
    });
    await database.update(tokenPairs, { id }, { predecessorId: null });
  }
  return pair;
}

export const startSession = (services: Services, userId: string) =>
  issueTokens(services, { sessionId: randomUUID(), userId }, null);

export const findSession = (services: Services, token: string): Promise<Session> =>
  redeem(services, { tokenHash: hash(token) }, shift(services.clock(), -TOKEN_HOURS, 'hour'));

export async function refreshSession(services: Services, refreshToken: string): Promise<Tokens> {
  const issuedAfter = shift(services.clock(), -REFRESH_DAYS, 'day');
  const pair = await redeem(services, { refreshHash: hash(refreshToken) }, issuedAfter);
  return issueTokens(services, pair, pair.id);
}

export const endSession = ({ database }: Services, { sessionId }: Session) =>
  database.remove(tokenPairs, { sessionId });
