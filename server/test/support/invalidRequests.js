import fc from 'fast-check';
import {encodeCursor} from '../../src/database/cursor.js';
import {resolveSchema} from './openApiOperations.js';

const EXTREME_DATES = ['2026-02-30', '0000-01-01', '1900-01-01', '2199-12-31', '9999-12-31'];
const EXTREME_INSTANTS = [
  '2026-01-01T24:60:00Z',
  '1900-01-01T00:00:00+23:59',
  '2199-12-31T23:59:59.999999999-23:59',
];
const EXTREME_AMOUNTS = ['0', '-1', '0.0001', '999999999999.99', '1e400', 'NaN', '9'.repeat(400)];
const EXTREME_NUMBERS = [0, 1, -1, 0.5, 1e-320, 32768, 2 ** 31, 2 ** 53, -1e308, 1e308];
const EXTREME_TEXTS = [
  '',
  ' ',
  'a\0b',
  '%_\\',
  `'";--`,
  '__proto__',
  'constructor',
  'a\r\nb',
  'infinity',
  '😀'.repeat(50),
  'ﷺ'.repeat(100),
  'x'.repeat(6000),
];
export const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

const anyValue = fc.oneof(
  fc.constantFrom(null, true, [], {}, [null], [[]], {a: {}}, '\ud800', UNKNOWN_ID),
  fc.constantFrom(...EXTREME_TEXTS),
  fc.constantFrom(...EXTREME_NUMBERS, ...EXTREME_AMOUNTS, ...EXTREME_DATES),
  fc.jsonValue({maxDepth: 2}),
);

const forgedCursor = fc
  .array(fc.constantFrom('a', 'a\0', UNKNOWN_ID, '2026-02-30', '2026-02-02', 1e308, 0.5, true), {
    minLength: 1,
    maxLength: 3,
  })
  .map(encodeCursor);

/** Bodies that JSON.stringify cannot or would not write. */
export const MALFORMED_BODIES = [
  '{"title":',
  '[]',
  '{"__proto__":{"name":"a"}}',
  `{"name":"${'x'.repeat(200_000)}"}`,
  `${'['.repeat(40_000)}${']'.repeat(40_000)}`,
];

export const DEEPLY_NESTED_JSON = `${'{"a":'.repeat(15_000)}1${'}'.repeat(15_000)}`;

function hasType(schema, type) {
  return [schema.type].flat().includes(type);
}

function isAmountSchema({pattern}) {
  return pattern !== undefined && new RegExp(pattern).test('10.50');
}

/** Values of the right type at the edges of its range, which pass validation most often. */
function listEdgeValues(schema) {
  const valuesByFormat = {date: EXTREME_DATES, 'date-time': EXTREME_INSTANTS, uuid: [UNKNOWN_ID]};
  if (hasType(schema, 'number') || hasType(schema, 'integer')) {
    return EXTREME_NUMBERS;
  }
  return (
    schema.enum ??
    valuesByFormat[schema.format] ??
    (isAmountSchema(schema) ? EXTREME_AMOUNTS : EXTREME_TEXTS)
  );
}

/** A value that `fieldSchema` probably accepts, so that a request gets past validation. */
function buildValidValue(field, fieldSchema, context) {
  const schema = resolveSchema(fieldSchema);
  const valuesByFormat = {
    date: context.today,
    'date-time': `${context.today}T00:00:00Z`,
    email: 'new@example.com',
    uuid: UNKNOWN_ID,
  };
  if (hasType(schema, 'object')) {
    return buildValidFields(schema, context);
  }
  if (hasType(schema, 'array')) {
    return [buildValidValue(field, schema.items, context)];
  }
  if (hasType(schema, 'number') || hasType(schema, 'integer')) {
    return Math.max(1, schema.minimum ?? 1);
  }
  if (hasType(schema, 'boolean')) {
    return true;
  }
  return (
    context.knownValues[field] ??
    valuesByFormat[schema.format] ??
    schema.enum?.[0] ??
    (isAmountSchema(schema) ? '10.50' : 'Sample')
  );
}

export function buildValidFields({properties, required = []}, context) {
  return Object.fromEntries(
    required.map(field => [field, buildValidValue(field, properties[field], context)]),
  );
}

function createFieldArbitrary(field, fieldSchema) {
  const schema = resolveSchema(fieldSchema);
  if (field === 'cursor') {
    return forgedCursor;
  }
  if (hasType(schema, 'array')) {
    return fc.oneof(anyValue, fc.array(createFieldArbitrary(field, schema.items), {maxLength: 3}));
  }
  return fc.oneof(anyValue, fc.constantFrom(...listEdgeValues(schema)));
}

/** Generates the required fields of `objectSchema` with valid values, and one field with a hostile one. */
export function createFieldsArbitrary(objectSchema, context) {
  const schema = resolveSchema(objectSchema);
  const validFields = buildValidFields(schema, context);
  const fields = Object.entries(schema.properties ?? {});
  return fc.oneof(
    ...(fields.length > 0 ? fields : [['unknownField', {}]]).map(([field, fieldSchema]) =>
      createFieldArbitrary(field, fieldSchema).map(value => ({...validFields, [field]: value})),
    ),
  );
}

export const fileArbitrary = fc.record({
  fileName: fc.constantFrom('a.pdf', 'a.csv', 'a/../b.pdf', 'é"\\.pdf', `${'x'.repeat(600)}.pdf`),
  content: fc
    .constantFrom('', '%PDF-1.4\n%%EOF', 'name\n"a', 'name,title,tag\na\0,b\0,c\0', '\uffff\0\0')
    .map(text => Buffer.from(text)),
});

export const pathParameterArbitrary = fc.constantFrom(
  'a%00',
  '%E0',
  '__proto__',
  'constructor',
  UNKNOWN_ID,
);
