import { createDateContext } from '@/lib/format/dates';

import { createRelease } from '../../../test/support/factories/brief';
import { getCountdownEnd, getRemainingTime, getUnavailableReason, isAwaited } from './countdown';

const NOW = Date.parse('2027-01-08T12:00:00Z');

function getReason(fields) {
  const item = { status: 'coming_soon', latestRelease: null, nextRelease: null };
  return getUnavailableReason(
    { ...item, ...fields },
    NOW,
    createDateContext('2027-01-08', 'GB', true),
  );
}

it('ends a release without a time at local midnight', () => {
  expect(getCountdownEnd(createRelease('2027-07-01'), NOW)).toBe(Date.parse('2027-06-30T23:00Z'));
});

it('rounds the remaining time up to a whole second', () => {
  expect(getRemainingTime(Date.parse('2027-01-10T15:04:04.5Z'), NOW)).toEqual({
    day: 2,
    hour: 3,
    minute: 4,
    second: 5,
  });
});

it('allows an episode that airs later today', () => {
  const latestRelease = createRelease('2027-01-08', { startsAt: '2027-01-08T21:00:00Z' });

  expect(getReason({ latestRelease })).toBeNull();
});

it.each([
  ['April 2027', { nextRelease: createRelease('2027-04-30', { datePrecision: 'month' }) }],
  ['none is announced', { nextRelease: createRelease(null) }],
])('gives the reason "%s"', (expectedText, fields) => {
  expect(getReason(fields)).toContain(expectedText);
});

it.each([
  ['an undated item', true, 'coming_soon', createRelease(null)],
  ['a released item with a later date', true, 'out_now', createRelease('2027-02-01')],
  ['a released item', false, 'out_now', null],
  ['a show without a next season', false, 'awaiting_season', createRelease(null)],
  ['a canceled item', false, 'coming_soon', null],
])('offers a countdown for %s: %s', (_name, isExpected, status, nextRelease) => {
  expect(isAwaited({ status, latestRelease: null, nextRelease }, NOW)).toBe(isExpected);
});
