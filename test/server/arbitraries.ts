import fc from 'fast-check';

export const hostileValue = fc.constantFrom(
  ...['\0', 'a\0b', '\ud800', '', ' ', 'x'.repeat(5_000), "'; --", '<script>', '%', '\\', '../..'],
  ...[
    '2027-02-30',
    '0000-01-01',
    '9999-12-31',
    '0000-01-01T00:00:00Z',
    '9999-12-31T23:59:59Z',
    '2027-13-01T00:00:00Z',
  ],
  ...[
    '00000000-0000-0000-0000-000000000000',
    'ffffffff-ffff-7fff-bfff-ffffffffffff',
    '99999999999999999999',
  ],
  ...[-1, 0, 0.5, 2 ** 31, Number.MAX_SAFE_INTEGER, 1e308, -1e308],
  ...[null, true, [], {}, [null], [[]]],
);

/** Replaces one value, at any depth, with a hostile one. */
export function mutateValue(value: unknown): fc.Arbitrary<unknown> {
  const keys = typeof value === 'object' && value !== null ? Object.keys(value) : [];
  if (keys.length === 0) return hostileValue;
  return fc
    .constantFrom(...keys)
    .chain((key) =>
      mutateValue(value[key]).map((child) =>
        Object.assign(structuredClone(value), { [key]: child }),
      ),
    );
}

function buildStringArbitrary(schema) {
  const date = fc
    .integer({ min: -48, max: 96 })
    .map((hourOffset) => new Date(Date.UTC(2060, 0, 8, hourOffset)).toISOString());
  if (schema.format === 'date-time') return date;
  if (schema.format === 'date') return date.map((timestamp) => timestamp.slice(0, 10));
  if (schema.pattern && !/\(\?[=!<]/.test(schema.pattern))
    return fc.stringMatching(new RegExp(schema.pattern));
  return fc.constantFrom('13900001234', '13900005678', '测试');
}

/**
 * Values that mostly satisfy a JSON Schema. `getIdArbitrary` supplies existing IDs by field name, and
 * `fieldArbitraries` the values whose rules the schema does not express.
 */
export function buildSchemaArbitrary(
  schema,
  { getIdArbitrary, fieldArbitraries = {} },
  fieldName = '',
): fc.Arbitrary<unknown> {
  const buildChild = (childSchema, childName = fieldName) =>
    buildSchemaArbitrary(childSchema, { getIdArbitrary, fieldArbitraries }, childName);
  if (fieldName in fieldArbitraries) return fieldArbitraries[fieldName];
  const alternatives = schema.anyOf ?? schema.oneOf;
  if (alternatives) return fc.oneof(...alternatives.map((alternative) => buildChild(alternative)));
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (schema.format === 'uuid') return getIdArbitrary(fieldName);

  switch (schema.type) {
    case 'object': {
      const properties = Object.entries(schema.properties ?? {}).map(([name, property]) => [
        name,
        buildChild(property, name),
      ]);
      return fc.record(Object.fromEntries(properties), { requiredKeys: schema.required ?? [] });
    }
    case 'array':
      return fc.array(buildChild(schema.items ?? {}), {
        minLength: schema.minItems ?? 0,
        maxLength: (schema.minItems ?? 0) + 1,
      });
    case 'integer':
    case 'number':
      return fc.constantFrom(schema.minimum ?? 0, schema.maximum ?? 100, 1, 2);
    case 'boolean':
      return fc.boolean();
    default:
      return buildStringArbitrary(schema);
  }
}
