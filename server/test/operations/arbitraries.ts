import fc from 'fast-check';
import { apiRoutes } from '../../src/routes/index.js';
import { DROPOFF, PICKUP } from '../support/rides.js';
import { START_TIME } from '../support/testServer.js';

export const DOCUMENT = apiRoutes.getOpenAPI31Document({
  openapi: '3.1.0',
  info: { title: 'Parejo API', version: '1.0.0' },
});

const AWKWARD_TEXTS = [
  ...['', ' ', '\0', 'a\0b', '\ud800', 'a\udfffb', '\u202e', '\u0301', '😀'.repeat(40), 'ß', 'İ'],
  ...["'", '"', '\\', '%', '_', '$1', '$&', ':*', '& | ! ( )', '{}', '=1+1', 'a\r\nb', '__proto__'],
  ...['NaN', 'Infinity', '1e999', '-0', '9'.repeat(30), '0000-01-01', '9999-12-31', '2027-02-30'],
];
const PLAUSIBLE_TEXTS = ['Lucía Hernández', 'Reforma 222', '55 1234 5678', 'A12-BCD', 'N12345678'];
const AWKWARD_NUMBERS = [0, -1, 0.5, 5e-324, 1e-300, 2 ** 31, 2 ** 53, 1e21, 1e308, -1e308];

/** A value of any type, unrelated to the schema in whose place it is sent. */
export const junkValue = fc.oneof(
  fc.constantFrom(...AWKWARD_TEXTS, 'x'.repeat(5000)),
  fc.constantFrom(...AWKWARD_NUMBERS, null, undefined, true, [], {}, [[]], { toString: 1 }),
  fc.jsonValue({ maxDepth: 2 }),
);

function createStringArbitrary(schema, ids, name) {
  if (name === 'estimateId') return fc.constantFrom(...ids);
  if (schema.format === 'uuid') {
    const realId = fc.constantFrom(...ids);
    const upperCaseId = realId.map((id) => id.toUpperCase());
    return fc.oneof({ arbitrary: realId, weight: 6 }, upperCaseId, fc.uuid());
  }
  if (schema.format?.startsWith('date')) {
    const now = START_TIME.toISOString();
    return fc
      .constantFrom(now, now, now, '0000-01-01T00:00:00Z', '9999-12-31T23:59:59.999999Z')
      .map((time) => (schema.format === 'date' ? time.slice(0, 10) : time));
  }
  const { minLength = 0, maxLength = 60, pattern } = schema;
  const texts = fc.oneof(
    fc.constantFrom(...PLAUSIBLE_TEXTS, '1'.repeat(maxLength)),
    fc.constantFrom(...AWKWARD_TEXTS),
    fc.string({ unit: 'binary', minLength, maxLength: Math.max(minLength, maxLength) }),
  );
  if (!pattern) return texts;
  return fc.oneof(
    fc.constant('1'.repeat(minLength)),
    fc.stringMatching(new RegExp(pattern)),
    texts,
  );
}

function createNumberArbitrary(schema, name) {
  const { minimum: min = -1e15, maximum: max = 1e15 } = schema;
  const anyInRange = fc.oneof(
    fc.constantFrom(min, max, ...AWKWARD_NUMBERS.filter((value) => value >= min && value <= max)),
    fc.double({ min, max, noNaN: true }),
  );
  if (name === 'lat' || name === 'lng') {
    const inCity = fc.constantFrom(PICKUP.location[name], DROPOFF.location[name]);
    return fc.oneof({ arbitrary: inCity, weight: 3 }, anyInRange);
  }
  return [schema.type].flat().includes('integer') ? anyInRange.map(Math.round) : anyInRange;
}

function createValidArbitrary(schema, ids, name) {
  const createChild = (child, childName = name) => createArbitrary(child, ids, childName);
  if (schema.$ref) {
    return createValidArbitrary(
      DOCUMENT.components.schemas[schema.$ref.split('/').at(-1)],
      ids,
      name,
    );
  }
  const alternatives = schema.oneOf ?? schema.anyOf ?? schema.allOf;
  if (alternatives) {
    return fc.oneof(...alternatives.map((child) => createValidArbitrary(child, ids, name)));
  }
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if ('const' in schema) return fc.constant(schema.const);
  switch ([schema.type].flat()[0]) {
    case 'object': {
      const entries = Object.entries(schema.properties ?? {});
      const properties = entries.map(([key, child]) => [key, createChild(child, key)]);
      return fc.record(Object.fromEntries(properties), { requiredKeys: schema.required ?? [] });
    }
    case 'array':
      return fc.array(createChild(schema.items), { minLength: schema.minItems, maxLength: 3 });
    case 'string':
      return createStringArbitrary(schema, ids, name);
    case 'number':
    case 'integer':
      return createNumberArbitrary(schema, name);
    case 'boolean':
      return fc.boolean();
    default:
      return fc.constant(null);
  }
}

/** Values that mostly fit `schema`, with junk at any depth. UUIDs are mostly taken from `ids`. */
export function createArbitrary(schema, ids, name = '') {
  return fc.oneof({ arbitrary: createValidArbitrary(schema, ids, name), weight: 12 }, junkValue);
}

/** JSON for `schema`, or bytes that `JSON.stringify` cannot produce. */
export function createJsonArbitrary(schema, ids) {
  return fc.oneof(
    {
      arbitrary: createArbitrary(schema, ids).map((value) => JSON.stringify(value) ?? ''),
      weight: 12,
    },
    createValidArbitrary(schema, ids, '').map((value) =>
      JSON.stringify(value).replace(/(?<=":)-?[\d.e+-]+/, '1e999'),
    ),
    fc.constantFrom('{', '['.repeat(10_000) + ']'.repeat(10_000), Buffer.from([0xff, 0xfe, 0])),
  );
}
