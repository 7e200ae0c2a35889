import { formatTimeZone } from './time-zones';

it.each([
  ['America/New_York', 'New York time'],
  ['America/Argentina/Buenos_Aires', 'Buenos Aires time'],
  ['Etc/GMT+5', 'Local time'],
  ['UTC', 'Local time'],
])('formats %s as "%s"', (timeZone, expected) => {
  expect(formatTimeZone(timeZone)).toBe(expected);
});
