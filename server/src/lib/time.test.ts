import { expect, it } from 'vitest';

import { formatInstant, getLocalDateTime, getZonedInstant } from './time.js';

it.each([
  ['2027-03-14T06:59:00Z', 'America/New_York', '2027-03-14', '01:59'],
  ['2027-03-14T07:00:00Z', 'America/New_York', '2027-03-14', '03:00'],
  ['2027-03-15T02:00:00Z', 'America/New_York', '2027-03-14', '22:00'],
  ['2027-03-14T18:15:00Z', 'Asia/Kathmandu', '2027-03-15', '00:00'],
])('converts %s in %s to %s %s', (instant, timeZone, date, time) => {
  expect(getLocalDateTime(Date.parse(instant), timeZone)).toEqual({ date, time });
});

it.each([
  ['a skipped hour', '2027-03-14', 2, '2027-03-14T07:00:00.000Z'],
  ['a repeated hour', '2027-11-07', 1, '2027-11-07T05:00:00.000Z'],
])('resolves %s to one instant', (_description, date, hour, expected) => {
  expect(formatInstant(getZonedInstant(date, hour, 'America/New_York'))).toBe(expected);
});
