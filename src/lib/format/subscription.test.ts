import { createDateContext } from './dates';
import { formatFollowUsage, formatPaywallReason, formatSubscription } from './subscription';

const context = createDateContext('2027-01-08', 'GB', true);
const PURCHASE = { period: 'annual', expiresAt: '2028-01-08T09:00:00Z', isRenewing: true };
const CANCELED_PURCHASE = { ...PURCHASE, isRenewing: false };

it.each([
  ['Annual, renews 8 Jan 2028', false, PURCHASE],
  ['Annual, renews 8 Jan 2028', true, PURCHASE],
  ['Annual, ends 8 Jan 2028', false, CANCELED_PURCHASE],
  ['Complimentary', true, CANCELED_PURCHASE],
  [undefined, false, null],
])('formats a subscription as "%s" when isGranted is %s', (expected, isGranted, purchase) => {
  expect(formatSubscription({ isGranted, purchase }, context)).toBe(expected);
});

it.each([
  [25, 25, '25 of 25 follows used'],
  [31, 25, '31 follows, 6 over the limit'],
  [1, null, '1 follow, no limit'],
])('formats followCount %i with followLimit %s', (followCount, followLimit, expected) => {
  expect(formatFollowUsage({ followCount, followLimit })).toBe(expected);
});

it.each([
  [0, '', 'The free plan includes 25 follows.'],
  [18, '', 'You have used 18 of 25 free follows.'],
  [25, '', 'You have used all 25 free follows.'],
  [27, '', 'You keep all 27 follows. To add another on the free plan, unfollow 3.'],
  [24, 'Perihelion', 'You have used all 25 free follows, so there is no room for Perihelion.'],
])('explains the Paywall at followCount %i', (followCount, refusedNames, expected) => {
  expect(formatPaywallReason({ followCount, followLimit: 25 }, refusedNames)).toBe(expected);
});

it('names the refused title when followCount exceeds followLimit', () => {
  expect(formatPaywallReason({ followCount: 27, followLimit: 25 }, 'Perihelion')).toContain(
    'no room for Perihelion',
  );
});
