import swagger from '@fastify/swagger';
import { errorBodySchema, notFound, validate } from '@vanclerk/core';
import plugin from 'fastify-plugin';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import type * as z from 'zod';
import manifest from '../../package.json' with { type: 'json' };

/** More than any list in a request may have. */
const TOO_MANY_ITEMS = 10_001;

/**
 * A schema checks each item of a list before it counts them, and a million bad ones would fill the
 * memory. Cut short, the list is still too long, and is refused by its own limit.
 */
function cutLongLists(value: unknown, depth = 3): void {
  if (Array.isArray(value)) {
    value.length = Math.min(value.length, TOO_MANY_ITEMS);
  } else if (value && typeof value === 'object' && depth > 0) {
    Object.values(value).forEach(inner => cutLongLists(inner, depth - 1));
  }
}

/** Checks requests by the same schemas as the app's forms, and publishes them as OpenAPI. */
export const schemas = plugin(async app => {
  app.setValidatorCompiler<z.ZodType>(({ schema, httpPart }) => input => {
    cutLongLists(input);
    try {
      return { value: validate(schema, input ?? {}) };
    } catch (error) {
      return { error: httpPart === 'params' ? notFound() : (error as Error) };
    }
  });
  // Response schemas are documentation. `present` has already chosen what may leave.
  app.setSerializerCompiler(() => body => JSON.stringify(body));

  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Vanclerk', version: manifest.version },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
      security: [{ session: [] }],
    },
    transform: ({ schema = {}, ...route }) =>
      jsonSchemaTransform({
        ...route,
        schema: {
          ...schema,
          response: { ...(schema.response as object), default: errorBodySchema },
        },
      }),
  });
  app.get('/openapi.json', { schema: { hide: true } }, async () => app.swagger());
});
