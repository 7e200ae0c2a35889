import fc from 'fast-check';
import { expect, it } from 'vitest';

import { parseDate } from './dates.js';

it.each([
  '2026-09-20',
  '2026/09/20',
  '2026/9/20',
  '20260920',
  '46285',
  '20/09/2026',
  '9/20/2026',
  '9/20/26',
  '20.09.2026',
  '20-Sep-26',
  '20 Sept 2026',
  'September 20, 2026',
  'Sunday, 20th September 2026',
  '2026-09-20 00:00:00',
])('reads %s as a day', (text) => {
  expect(parseDate(text)).toEqual({ day: '2026-09-20' });
});

it.each([
  '2026-09-20 21:05:00',
  '2026-09-20T21:05:00.000Z',
  '2026-09-20T23:05:00+02:00',
  '20/09/2026 21:05',
  '9/20/2026 9:05 PM',
])('reads %s as an instant', (text) => {
  expect(parseDate(text)).toEqual({ instant: Date.parse('2026-09-20T21:05:00Z') });
});

it.each([
  '########',
  '2026',
  '2026-02-30',
  '13/13/2026',
  '0001-01-01 00:00:00',
  '2026-09-20 25:00',
])('cannot read %s', (text) => {
  expect(parseDate(text)).toEqual({ problem: 'date_unreadable' });
});

it('never swaps a day and a month', () => {
  const dates = fc.date({
    min: new Date('1990-01-01'),
    max: new Date('2027-01-01'),
    noInvalidDate: true,
  });
  const property = fc.property(dates, fc.boolean(), (date, isDayFirst) => {
    const expectedDay = date.toISOString().slice(0, 10);
    const [year, month, day] = expectedDay.split('-');
    const isAmbiguous = day !== month && Number(day) <= 12;

    const result = parseDate(isDayFirst ? `${day}/${month}/${year}` : `${month}/${day}/${year}`);

    expect(result).toEqual(isAmbiguous ? { problem: 'date_ambiguous' } : { day: expectedDay });
  });
  fc.assert(property, { seed: 20270201, numRuns: 500 });
});
