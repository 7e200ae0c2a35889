import { formatExpiredBody } from './expired-body';

/** It is due at 08:00 on 12 February. */
const ALERT = { itemId: 'tides', sendAt: '2027-02-11T21:00:00Z', timeZone: 'Australia/Sydney' };

it.each([
  ['release', 'Out today: New album by Tomorrow', 'Out 12 Feb: New album by Tomorrow'],
  ['release', 'Expected yesterday: S2 E6', 'Expected 11 Feb: S2 E6'],
  ['release', 'Today: Live at 20:00', '12 Feb: Live at 20:00'],
  ['tickets', 'Tickets go on sale tomorrow at 00:30', 'Tickets go on sale 13 Feb at 00:30'],
  ['family', 'Maya added Yesterday', 'Maya added Yesterday'],
])('words the expired %s alert "%s" as "%s"', (kind, body, expected) => {
  expect(formatExpiredBody({ ...ALERT, kind, body })).toBe(expected);
});

it('keeps the titles in a summary', () => {
  const summary = { ...ALERT, kind: 'release', itemId: null, body: 'Ash and Yesterday' };

  expect(formatExpiredBody(summary)).toBe('Ash and Yesterday');
});
