import { isEquivalentRegistration } from './device-registration';

const ALERTS = [{ dedupeKey: 'listed' }];
const REGISTRATION = {
  hasNotificationPermission: true,
  scheduledAlertKeys: ['listed', 'canceled'],
};

it.each([
  [{ scheduledAlertKeys: ['listed'] }, true],
  [{ scheduledAlertKeys: ['canceled'] }, false],
  [{ hasNotificationPermission: false }, false],
])('compares a registration changed to %j as equivalent: %s', (changes, expected) => {
  expect(isEquivalentRegistration(REGISTRATION, { ...REGISTRATION, ...changes }, ALERTS)).toBe(
    expected,
  );
});
