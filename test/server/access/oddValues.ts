import fc from 'fast-check';
import { RECORD_KINDS } from '../../support/records';

// prettier-ignore
const ODD_TEXTS = [
  '', ' ', '\0', 'a\0b', '\ud800', '\u202e\u200b', '\u0301', '🔧', 'İßǅ', '漢字', 'a\r\nb', '=1+1', '<b>x</b>',
  "'", '\\', '%_', '$1', '$$', '$businessId', ' :memberId', '?', '{{max}}', '$t(errors.server)',
  '__proto__', 'constructor', 'null', '0', '-1', '1e400', '0050000463916', 'fuel',
  'a@b.example', '+1 503 555 0148', 'JPY', 'KWD', 'ZZ', 'DE', 'UTC', 'Pacific/Kiritimati', '+23:59',
];
const ODD_DATES = [
  '1900-01-01',
  '2999-12-31',
  '2028-02-29',
  '2026-10-15',
  '2027-02-29',
  '0000-00-00',
];
const ODD_TIMES = ['T00:00:00+23:59', 'T23:59:59.999999999-23:59', 'T12:00:00Z', 'T12:00:00.001Z'];
const ODD_NUMBERS = [0, 1, -1, 0.001, 0.333, 1e-7, 5e-324, 2 ** 31, 2 ** 53, 1e21, 1.7e308];

const oddText = fc.constantFrom(...ODD_TEXTS);
const oddNumber = fc.constantFrom(...ODD_NUMBERS);
const oddDate = fc.constantFrom(...ODD_DATES);

/** The id of a real record of any kind, or of none. */
const anyId = fc.oneof(
  { arbitrary: fc.constantFrom(...RECORD_KINDS.map(kind => `$${kind}`)), weight: 3 },
  fc.uuid(),
);

const anyCursor = fc
  .record({
    createdAt: fc.constantFrom(...ODD_DATES.map(date => date + ODD_TIMES[0])),
    id: fc.uuid(),
    sequence: fc.constantFrom(-1, 0, 2 ** 53 - 1),
    firstSync: fc.constantFrom(-1, 2 ** 53 - 1),
    role: fc.constant('admin'),
    epoch: fc.option(fc.uuid()),
  })
  .map(position => Buffer.from(JSON.stringify(position)).toString('base64url'));

function textFitting({ format, maxLength = 50 }, name) {
  if (format === 'uuid') {
    const fitting = RECORD_KINDS.find(kind => name.toLowerCase().includes(`${kind}id`));
    return fitting ? fc.oneof({ arbitrary: fc.constant(`$${fitting}`), weight: 4 }, anyId) : anyId;
  }
  if (format === 'date-time') {
    return fc.tuple(oddDate, fc.constantFrom(...ODD_TIMES)).map(parts => parts.join(''));
  }
  const special = { date: oddDate, cursor: anyCursor }[format ?? name];
  const longest = oddText.map(text => text.padEnd(maxLength, text));
  return special ?? fc.oneof(oddText, longest, fc.string({ unit: 'binary' }));
}

function fitting(schema, name) {
  if (schema.anyOf) {
    return fc.oneof(...schema.anyOf.map(choice => fitting(choice, name)));
  }
  if (schema.enum) {
    return fc.constantFrom(...schema.enum);
  }
  const { type, properties = {}, required = [], minimum = -1e9, maximum = 1e9 } = schema;
  switch (type) {
    case 'string':
      return textFitting(schema, name);
    case 'integer':
    case 'number':
      return fc.oneof(fc.constantFrom(minimum, maximum), fc.nat(20_000), oddNumber);
    case 'boolean':
      return fc.boolean();
    case 'null':
      return fc.constant(null);
    case 'array': {
      const item = fitting(schema.items, name);
      const fullest = item.map(one => Array(Math.min(schema.maxItems ?? 50, 500)).fill(one));
      return fc.oneof({ arbitrary: fc.array(item, { maxLength: 3 }), weight: 6 }, fullest);
    }
    case 'object': {
      const fields = Object.entries(properties).map(([key, inner]) => [key, fitting(inner, key)]);
      return fc.record(Object.fromEntries(fields), { requiredKeys: required });
    }
    default:
      return fc.jsonValue({ maxDepth: 2 });
  }
}

/** Mostly values at the edge of what the schema allows, since only those get past it. */
export const oddValueFor = (schema, name: string) =>
  fc.oneof(
    { arbitrary: fitting(schema, name), weight: 15 },
    fc.jsonValue({ maxDepth: 2 }),
    oddText,
    oddNumber,
  );
