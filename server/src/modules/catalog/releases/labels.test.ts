import { expect, it } from 'vitest';

import { formatDay } from './labels.js';

it.each([
  ['2027-01-08', 'Today'],
  ['2027-01-09', 'Tomorrow'],
  ['2028-01-15', '15 Jan 2028'],
])('formats %s as "%s"', (date, expected) => {
  expect(formatDay(date, { today: '2027-01-08', region: 'GB' })).toBe(expected);
});
