import {
  createFormat,
  explain,
  invalid,
  languageOf,
  notFound,
  Refusal,
  REFUSAL_STATUS,
  translator,
  type ErrorBody,
  type Problem,
} from '@vanclerk/core';
import type { FastifyError, FastifyRequest } from 'fastify';
import plugin from 'fastify-plugin';
import { ForeignKeyConstraintError, UniqueConstraintError } from 'sequelize';
import { isOutage } from '../database/connect';
import { openBusiness } from '../records/context';

/** Room for 500 lines, twice over for a write that also carries what was shown. */
export const BODY_MEGABYTES = 4;

const MOST_FIELDS_NAMED = 1000;

function refusalFor(error: FastifyError): Refusal | null {
  if (error instanceof Refusal) {
    return error;
  }
  if (error instanceof UniqueConstraintError) {
    return invalid('id', 'validation.taken');
  }
  if (error instanceof ForeignKeyConstraintError) {
    return invalid('id', 'validation.inUse');
  }
  if (isOutage(error)) {
    return new Refusal('unavailable', 'errors.unavailable');
  }
  if (error.code === 'ENOSPC' || error.code === 'EDQUOT') {
    return new Refusal('unavailable', 'errors.diskFull');
  }
  if (error.statusCode === 413) {
    const values = { max: BODY_MEGABYTES };
    return new Refusal('too_large', { key: 'errors.requestTooLarge', values });
  }
  return (error.statusCode ?? 500) < 500 ? new Refusal('bad_request', 'errors.badRequest') : null;
}

/** The member's language; before there is a member, the one that the app asks for. */
export const languageFor = (request: FastifyRequest) =>
  request.member?.language ?? languageOf(request.headers['accept-language']);

async function wordsFor(request: FastifyRequest, problem: Problem): Promise<string> {
  const language = languageFor(request);
  const t = translator(language);
  if (!problem.amounts) {
    return t(problem.key, problem.values);
  }
  const { business } = await openBusiness(request.server.services, request.member.businessId);
  return explain(problem, t, createFormat({ ...business, language }));
}

async function bodyFor(
  request: FastifyRequest,
  { code, problem, details }: Refusal,
): Promise<ErrorBody> {
  const fields = await Promise.all(
    Object.entries(details.fields ?? {})
      .slice(0, MOST_FIELDS_NAMED)
      .map(async ([name, one]) => [name, await wordsFor(request, one)]),
  );
  return {
    error: {
      code,
      message: await wordsFor(request, problem),
      fields: details.fields && Object.fromEntries(fields),
      existingId: details.existingId,
    },
  };
}

/** Every failure leaves the server in one shape, in the member's language. */
export const errors = plugin(async app => {
  app.setNotFoundHandler(async () => Promise.reject(notFound()));

  app.setErrorHandler(async (error: FastifyError, request, reply) => {
    const refusal = refusalFor(error);
    if (!refusal || refusal.code === 'unavailable') {
      // Not the whole error: a database error carries the query's values.
      request.log.error({ stack: error.stack }, `${error.name}: ${error.message}`);
    }
    reply.type('application/json');
    if (refusal) {
      return reply.code(REFUSAL_STATUS[refusal.code]).send(await bodyFor(request, refusal));
    }
    const message = await wordsFor(request, { key: 'errors.server' });
    return reply.code(500).send({ error: { code: 'server_error', message } });
  });
});
