import { expect, it } from 'vitest';

import { parsePartialDate } from '../../../lib/partial-date.js';
import { detectDateChange } from './date-change.js';

function parseDateValue(text) {
  const partialDate = parsePartialDate(text);
  return { date: partialDate?.date ?? null, datePrecision: partialDate?.precision ?? null };
}

it.each([
  [null, '2027-04', 'date_set'],
  ['2027-Q3', '2027-09-24', 'date_set'],
  ['2027-Q3', '2027-06-30', 'date_moved'],
  ['2027-02-12', '2027', 'date_moved'],
  ['2027-Q3', '2027-10-01', 'delay'],
  ['2027-02-12', '2027-03', 'delay'],
  ['2027-02-12', null, 'delay'],
  ['2027-01-29', '2027-03-19', 'delay'],
  ['2027-02-12', '2027-02-12', undefined],
  ['2009', '2009-05-04', undefined],
  [null, '1996', undefined],
])('classifies %s becoming %s as %s', (previous, next, expected) => {
  const change = detectDateChange(parseDateValue(previous), parseDateValue(next), '2027-02-01');

  expect(change?.isDelay ? 'delay' : change?.kind).toBe(expected);
});
