import fc from 'fast-check';

const SEED = 20270201;

/** No field of the API accepts one of these. */
export const INVALID_TEXTS = ['a\0b', 'x'.repeat(5000)];

/** A URL cannot carry these. No body field of the API accepts one. */
export const INVALID_JSON_VALUES = [
  'a\0b',
  'a\ud800b',
  'x'.repeat(30_000),
  { $ne: null },
  [[]],
  ['a\0b'],
];

/** Whether one of these is valid depends on the field. */
export const UNUSUAL_VALUES = [
  undefined,
  null,
  true,
  '',
  [],
  ['a', 'b'],
  -1,
  0.5,
  1e308,
  '__proto__',
  `'"; -- $1 $userId :id ? % * \\ \r\n<b>`,
  '0000-01-01',
  '9999-12-31',
  '0000-01-01T00:00:00+23:59',
  '9999-12-31T23:59:59-23:59',
];

/** Returns the same generated JSON values for the same `fieldIndex`. */
export function generateValues(fieldIndex: number) {
  const arbitrary = fc.oneof(fc.string({ unit: 'binary' }), fc.jsonValue({ maxDepth: 2 }));
  return fc.sample(arbitrary, { seed: SEED + fieldIndex, numRuns: 3 });
}
