import { createHash, randomBytes, randomUUID } from 'node:crypto';
import { Refusal, shift, type Instant, type Tokens } from '@vanclerk/core';
import { Op } from 'sequelize';
import type { Services } from '../../services';
import { businesses } from '../businesses/model';
import { members } from '../members/model';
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

const oldestValidToken = ({ clock }: Services) => shift(clock(), -TOKEN_HOURS, 'hour');

export const findSession = (services: Services, token: string): Promise<Session> =>
  redeem(services, { tokenHash: hash(token) }, oldestValidToken(services));

/** `user` is SQL for the user's id. */
async function membershipsOf({ database }: Services, user: string, values: Record<string, string>) {
  const isTheirs = `active AND user_id = ${user}`;
  const [found, employers] = await database.findTogether(
    [
      { table: members, where: isTheirs },
      { table: businesses, where: `id IN (SELECT business_id FROM members WHERE ${isTheirs})` },
    ],
    values,
  );
  return employers.flatMap(business =>
    found.filter(member => member.businessId === business.id).map(member => ({ member, business })),
  );
}

/** One query, unless the token is bad or has yet to retire its predecessor. */
export async function findMemberships(services: Services, token: string) {
  const found = await membershipsOf(
    services,
    `(SELECT user_id FROM token_pairs
      WHERE token_hash = :tokenHash AND created_at > :issuedAfter AND predecessor_id IS NULL)`,
    { tokenHash: hash(token), issuedAfter: oldestValidToken(services) },
  );
  if (found.length > 0) {
    return found;
  }
  const { userId } = await findSession(services, token);
  return membershipsOf(services, ':userId', { userId });
}

export async function refreshSession(services: Services, refreshToken: string): Promise<Tokens> {
  const issuedAfter = shift(services.clock(), -REFRESH_DAYS, 'day');
  const pair = await redeem(services, { refreshHash: hash(refreshToken) }, issuedAfter);
  return issueTokens(services, pair, pair.id);
}

export const endSession = ({ database }: Services, { sessionId }: Session) =>
  database.remove(tokenPairs, { sessionId });
