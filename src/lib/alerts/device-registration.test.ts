import { createRegistration, getRegistrationSignature } from './device-registration';

const RELEASE = { dedupeKey: 'release', kind: 'release', localDate: '2027-02-12' };
const PROMPT = { dedupeKey: 'prompt', kind: 'did_you_watch', localDate: '2027-02-13' };

it('reports every key, and the local date of each release', () => {
  expect(createRegistration(true, [RELEASE, PROMPT])).toEqual({
    hasNotificationPermission: true,
    scheduledAlertKeys: ['release', 'prompt'],
    releaseDatesByKey: { release: '2027-02-12' },
  });
});

it.each([
  ['a canceled prompt', false, true, [RELEASE]],
  ['a canceled release', true, true, [PROMPT]],
  ['a release on another day', true, true, [{ ...RELEASE, localDate: '2027-02-13' }, PROMPT]],
  ['a revoked permission', true, false, [RELEASE, PROMPT]],
])('changes the signature for %s: %s', (_description, expected, hasPermission, alerts) => {
  const signature = getRegistrationSignature(true, [RELEASE, PROMPT]);

  expect(getRegistrationSignature(hasPermission, alerts) !== signature).toBe(expected);
});
