import fc from 'fast-check';
import { Temporal } from 'temporal-polyfill';
import { expect, it } from 'vitest';

import { formatInstant, getLocalDateTime, getZonedInstant } from './time.js';

it('converts instants as Temporal does', () => {
  const instants = fc.integer({ min: Date.parse('2027-03-10'), max: Date.parse('2027-04-10') });
  const timeZones = fc.constantFrom(
    'America/New_York',
    'Europe/London',
    'Australia/Lord_Howe',
    'Asia/Kathmandu',
  );

  fc.assert(
    fc.property(instants, timeZones, (instant, timeZone) => {
      const { date, time } = getLocalDateTime(instant, timeZone);
      const expected = Temporal.Instant.fromEpochMilliseconds(instant).toZonedDateTimeISO(timeZone);
      expect(`${date}T${time}`).toBe(expected.toString().slice(0, 16));
    }),
    { seed: 1, numRuns: 2000 },
  );
});

it.each([
  ['a skipped hour', '2027-03-14', 2, '2027-03-14T07:00:00.000Z'],
  ['a repeated hour', '2027-11-07', 1, '2027-11-07T05:00:00.000Z'],
])('resolves %s to one instant', (_description, date, hour, expected) => {
  expect(formatInstant(getZonedInstant(date, hour, 'America/New_York'))).toBe(expected);
});
