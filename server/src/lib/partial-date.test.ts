import { expect, it } from 'vitest';

import { parsePartialDate } from './partial-date.js';

it.each([
  ['2027-04-20', { date: '2027-04-20', precision: 'day' }],
  ['2028-02', { date: '2028-02-29', precision: 'month' }],
  ['2027-Q3', { date: '2027-09-30', precision: 'quarter' }],
  ['2028', { date: '2028-12-31', precision: 'year' }],
])('parses %s as the end of its period', (text, expected) => {
  expect(parsePartialDate(text)).toEqual(expected);
});

it.each([null, '', '0001-01-01', '9999-12-31', '2027-02-30', '2027-13', 'soon'])(
  'returns null for %j',
  (text) => {
    expect(parsePartialDate(text)).toBeNull();
  },
);
