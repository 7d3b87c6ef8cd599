/** Every operation of the server's OpenAPI document, by names such as "GET /jobs/{id}". */
export async function operationsOf(server): Promise<Record<string, any>> {
  const { paths } = await server.anonymous.get('/openapi.json');
  const operations = Object.entries<any>(paths).flatMap(([path, methods]) =>
    Object.entries<any>(methods).map(([method, { parameters = [], requestBody, responses }]) => {
      const partIn = place => {
        const own = parameters.filter(parameter => parameter.in === place);
        return {
          type: 'object',
          properties: Object.fromEntries(own.map(({ name, schema }) => [name, schema])),
          required: own.filter(({ required }) => required).map(({ name }) => name),
        };
      };
      const body = requestBody?.content['application/json']?.schema;
      const operation = { params: partIn('path'), query: partIn('query'), body, responses };
      return [`${method.toUpperCase()} ${path}`, operation];
    }),
  );
  return Object.fromEntries(operations);
}

/** Each place that a schema describes, such as `['lines', 0, 'partId']`, with the schema there. */
export const placesIn = (schema, at = []) => [
  { at, schema },
  ...(schema.anyOf ?? []).flatMap(choice => placesIn(choice, at)),
  ...(schema.items ? placesIn(schema.items, [...at, 0]) : []),
  ...Object.entries(schema.properties ?? {}).flatMap(([name, inner]) =>
    placesIn(inner, [...at, name]),
  ),
];

/** A copy with that value in that place. `fill` gives whatever is missing on the way there. */
export function withValueAt(whole, [step, ...rest], value, fill) {
  if (step === undefined) {
    return value;
  }
  const copy = typeof step === 'number' ? [whole].flat() : { ...whole };
  copy[step] = withValueAt(copy[step] ?? fill[step], rest as any, value, fill);
  return copy;
}
