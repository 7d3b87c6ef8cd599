import { createHmac, timingSafeEqual } from 'node:crypto';
import { notFound, shift } from '@vanclerk/core';
import type { FastifyRequest } from 'fastify';
import type { Services } from '.';

const LINK_MINUTES = 15;
const SIGNATURE = '&signature=';

/** `purpose` keeps a signature that was made for one use from serving another. */
export const sign = ({ settings }: Services, purpose: string, text: string) =>
  createHmac('sha256', settings.appSecret).update(`${purpose}\n${text}`).digest('base64url');

export function isSameSignature(given: string, expected: string): boolean {
  const [left, right] = [Buffer.from(given), Buffer.from(expected)];
  return left.length === right.length && timingSafeEqual(left, right);
}

/** A short-lived address that works without a session, so that no token ever goes into a link. */
export function signedLink(services: Services, path: string, query: Record<string, string> = {}) {
  const expires = String(Date.parse(shift(services.clock(), LINK_MINUTES, 'minute')));
  const link = `${path}?${new URLSearchParams({ ...query, expires })}`;
  return services.settings.publicUrl + link + SIGNATURE + sign(services, 'link', link);
}

/** The `onRequest` hook of a route that `signedLink` leads to. */
export async function requireSignedLink(request: FastifyRequest): Promise<void> {
  const { services } = request.server;
  const [, link = '', expires, signature = ''] =
    /^(.*[?&]expires=(\d+))&signature=([\w-]+)$/.exec(request.url) ?? [];
  const isFresh = Number(expires) > Date.parse(services.clock());
  if (!isFresh || !isSameSignature(signature, sign(services, 'link', link))) {
    throw notFound();
  }
}
